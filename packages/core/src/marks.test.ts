import { expect, test } from 'vitest';
import { calculatePercent, sumMarks } from './marks';

test.each([
  [11, true],
  [10, false],
])('%i of 20 passes: %s', (earned, expected) => {
  expect(sumMarks([{ earned, possible: 20 }]).passed).toBe(expected);
});

test('the percentage is rounded to one decimal place', () => {
  expect(calculatePercent(20, 30)).toBe(66.7);
});
