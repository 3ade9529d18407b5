const ESM_PACKAGES = [
  '@?react-native',
  '@?expo',
  'standard-navigation',
  'lucide-react-native',
  'sonner-native',
  'gifted-charts-core',
  'marked',
  'double-metaphone',
  'mingo',
];

function createProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const {
    '\\.[jt]sx?$': [transformer, babelOptions],
    ...otherTransforms
  } = preset.transform;
  return {
    ...preset,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/jest-setup.ts'],
    // Lucide's icons are .mjs files, which the preset does not transform.
    transform: {
      '\\.m?[jt]sx?$': [transformer, { ...babelOptions, presets: ['babel-preset-expo'] }],
      ...otherTransforms,
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${ESM_PACKAGES.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 60_000,
  maxWorkers: 2,
};
