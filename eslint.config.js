import { readdirSync } from 'node:fs';
import eslint from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];
const APP_SOURCE = 'apps/mobile/src';
const CORE_SOURCE = 'packages/core/src';

/** What each layer of the app may import, besides itself and core. */
const ALLOWED_IMPORTS_BY_LAYER = {
  app: ['features'],
  features: ['components', 'jobs', 'store', 'services', 'ui'],
  components: ['jobs', 'store', 'services', 'ui'],
  jobs: ['store', 'services'],
  store: ['services'],
  adapters: ['services', 'ui'],
  services: [],
  ui: [],
};

const layerZones = Object.entries(ALLOWED_IMPORTS_BY_LAYER).map(([layer, allowedLayers]) => ({
  target: `${APP_SOURCE}/${layer}`,
  from: APP_SOURCE,
  except: [layer, ...allowedLayers],
  message: `${layer}/ may import only: ${['core', ...allowedLayers].join(', ')}.`,
}));

const featureZones = readdirSync(`${import.meta.dirname}/${APP_SOURCE}/features`).map(
  (feature) => ({
    target: `${APP_SOURCE}/features/${feature}`,
    from: `${APP_SOURCE}/features`,
    except: [feature],
    message: 'A feature never imports another. Move the shared part to components/.',
  }),
);

/** A subject of core may import only those before it, so that there is no cycle. */
// prettier-ignore
const CORE_SUBJECTS = [
  'grid', 'content', 'wine', 'api', 'flags', 'notes', 'tasting', 'study', 'exams', 'flights',
  'analytics', 'practice', 'archive', 'export', 'backup',
];

/** The parts of the wine reference that load without its styles. */
const LIGHT_WINE_ENTRIES = ['aromas/index.ts', 'names/index.ts', 'reveal.ts'];

const coreZones = CORE_SUBJECTS.flatMap((subject, index) => {
  const toPath = (name) => `${CORE_SOURCE}/${name}`;
  return [
    {
      target: ['*.ts', ...CORE_SUBJECTS.slice(0, index)].map(toPath),
      from: toPath(subject),
      message: `Only the subjects after ${subject} in CORE_SUBJECTS may import it.`,
    },
    {
      target: CORE_SUBJECTS.filter((other) => other !== subject).map(toPath),
      from: toPath(subject),
      except: ['index.ts', ...(subject === 'wine' ? LIGHT_WINE_ENTRIES : [])],
      message: `Import ${subject} through its index.`,
    },
  ];
});

const workspaceZones = [
  { target: ['apps', 'packages', 'content'], from: ['dev', 'e2e', 'bench'] },
  { target: 'packages', from: ['apps', 'content'] },
  { target: 'apps/mobile', from: 'apps/server' },
  { target: 'apps/server', from: 'apps/mobile' },
];

export default defineConfig(
  { ignores: ['**/dist/', '**/.expo/', '**/.cache/', 'test-results/'] },
  eslint.configs.recommended,
  typescriptEslint.configs.strictTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{apps,packages,content}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { 'import-x': importX },
    settings: { 'import-x/resolver-next': [createNodeResolver({ extensions: ['.ts', '.tsx'] })] },
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [...workspaceZones, ...coreZones, ...layerZones, ...featureZones],
        },
      ],
    },
  },
  {
    files: ['packages/core/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'import-x/no-nodejs-modules': 'error',
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|expo|rxdb|drizzle|pg$)' }] },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Core takes the time as an argument.' },
        { object: 'Math', property: 'random', message: 'Core takes randomness as an argument.' },
      ],
    },
  },
  {
    files: ['{apps/mobile,dev/app}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import lucide-react-native/icons/<name>; the index bundles every icon.',
        },
      ],
    },
  },
  {
    files: [`${APP_SOURCE}/**/*.{ts,tsx}`],
    ignores: [`${APP_SOURCE}/jobs/grading/**`, ...TEST_FILES],
    rules: {
      'no-restricted-properties': [
        'error',
        {
          property: 'grading',
          message: 'Only jobs/grading calls GradingService, after checking consent.',
        },
      ],
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}', '**/*.config.ts', ...TEST_FILES],
    extends: [typescriptEslint.configs.disableTypeChecked],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
