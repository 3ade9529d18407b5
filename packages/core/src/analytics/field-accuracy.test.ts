import { expect, test } from 'vitest';
import { listFieldAccuracy } from './field-accuracy';
import { buildTastingSummary } from './test';

test('accuracy is the share of points earned, the weakest first, and a blank earns none', () => {
  const tastings = [
    buildTastingSummary(),
    buildTastingSummary({ calls: { acidity: 'medium', finish: undefined } }),
  ];
  expect(listFieldAccuracy(tastings).slice(0, 2)).toEqual([
    { field: 'finish', percent: 50, blankCount: 1 },
    { field: 'acidity', percent: 75, blankCount: 0 },
  ]);
});

test('tannin is absent for a student who has tasted only whites', () => {
  const fields = listFieldAccuracy([buildTastingSummary({ key: { wineType: 'white' } })]);
  expect(fields.map(({ field }) => field)).not.toContain('tannin');
});
