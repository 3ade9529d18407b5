import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Jest owns *.test.tsx (screens and phone adapters); Playwright owns e2e/*.spec.ts.
    include: ['{apps,packages,content,dev,scripts,bench}/**/*.test.ts'],
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
