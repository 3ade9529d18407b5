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

// Reanimated is mocked, so its worklets need no compiling, which is a fifth of the transform time.
const BABEL_PRESET = ['babel-preset-expo', { worklets: false, reanimated: false }];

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
      '\\.m?[jt]sx?$': [transformer, { ...babelOptions, presets: [BABEL_PRESET] }],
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
  // With an empty cache, the first test that renders the app also transforms all of it.
  testTimeout: 180_000,
  maxWorkers: 2,
};
