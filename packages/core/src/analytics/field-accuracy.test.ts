import { expect, test } from 'vitest';
import { listFieldAccuracy } from './field-accuracy';
import { buildTastingSummary } from './test';

const accuracies = listFieldAccuracy([
  buildTastingSummary(),
  buildTastingSummary({ calls: { acidity: 'medium', finish: undefined } }),
]);

test('accuracy is the share of points earned', () => {
  expect(accuracies).toContainEqual({ field: 'acidity', percent: 75, blankCount: 0 });
});

test('a blank call earns no points', () => {
  expect(accuracies).toContainEqual({ field: 'finish', percent: 50, blankCount: 1 });
});

test('the weakest field comes first', () => {
  expect(accuracies.slice(0, 2).map(({ field }) => field)).toEqual(['finish', 'acidity']);
});

test('tannin is absent for a student who has tasted only whites', () => {
  const fields = listFieldAccuracy([buildTastingSummary({ key: { wineType: 'white' } })]);
  expect(fields.map(({ field }) => field)).not.toContain('tannin');
});
