import { expect, test } from 'vitest';
import { findBundleProblems, findHermesProblems } from './bundle-problems';

const ENTRY_PATH = '/apps/mobile/index.tsx';

test.each([
  '/dev/app/local-auth.ts',
  '/packages/core/src/tasting/test/index.ts',
  '/apps/mobile/src/app/home.test.tsx',
])('a bundle that holds %s fails', (modulePath) => {
  expect(findBundleProblems([ENTRY_PATH, modulePath])).toEqual([
    `${modulePath} is a development module`,
  ]);
});

test("a library's own test directory is allowed", () => {
  expect(findBundleProblems([ENTRY_PATH, '/node_modules/library/test/index.js'])).toEqual([]);
});

test('source maps without the entry fail', () => {
  expect(findBundleProblems([])).toEqual([`the source maps do not list ${ENTRY_PATH}`]);
});

test.each([
  'scores.toSorted(compare)',
  'Object.groupBy(cards, getBox)',
  'new Intl.ListFormat("en")',
  'crypto.randomUUID()',
  'crypto.subtle.digest("SHA-256", bytes)',
])('a phone bundle that calls %s fails', (source) => {
  expect(findHermesProblems('/node_modules/library/index.js', source)).toHaveLength(1);
});

test('the built-ins that Hermes has are allowed', () => {
  const source = '[...scores].sort(compare).at(-1); new Intl.DateTimeFormat("en")';
  expect(findHermesProblems(ENTRY_PATH, source)).toEqual([]);
});
