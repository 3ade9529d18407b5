import type { KnipConfig } from 'knip';

export default {
  workspaces: {
    '.': {
      // These are started or bundled by path, so no import or package script names them.
      entry: [
        'bench/*/timing-process.ts',
        'bench/notes/cli.ts',
        'bench/screens/paint-probe.ts',
        'bench/server/bare-server.js',
        'e2e/support/migration-page.ts',
      ],
    },
    'apps/mobile': {
      // The jest-expo preset names these; the project's own configuration does not.
      ignoreDependencies: ['babel-jest', '@expo/vector-icons'],
    },
    'dev/app': {
      // Expo resolves these for the dev entry. Only apps/mobile imports or configures them.
      ignoreDependencies: ['expo-router', 'expo-system-ui'],
    },
    // Only other workspaces import these two, so an entry's export that none of them uses is dead.
    'apps/server': { includeEntryExports: true },
    'packages/core': { includeEntryExports: true },
  },
} satisfies KnipConfig;
