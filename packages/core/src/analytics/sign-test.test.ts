import { expect, test } from 'vitest';
import { getSignTestPValue } from './sign-test';

test.each([
  [0, 0, 1],
  [5, 5, 1],
  [7, 0, 2 / 128],
  [2, 8, 112 / 1024],
])('a split of %i to %i has a p-value of %f', (first, second, expected) => {
  expect(getSignTestPValue(first, second)).toBeCloseTo(expected, 10);
});
