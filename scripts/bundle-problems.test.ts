import { expect, test } from 'vitest';
import { findBundleProblems } from './bundle-problems';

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
