import { defineConfig } from 'vitest/config';

// Jest owns *.test.tsx (screens and phone adapters); Playwright owns e2e/*.spec.ts.
export default defineConfig({
  test: {
    // The default leaves one core idle, which doubles the run on two cores.
    maxWorkers: '100%',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        // Core is pure, so its test files can share one loaded and indexed wine reference.
        test: { name: 'core', include: ['packages/core/**/*.test.ts'], isolate: false },
      },
      {
        extends: true,
        test: { name: 'isolated', include: ['{apps,content,dev,scripts,bench}/**/*.test.ts'] },
      },
    ],
  },
});
