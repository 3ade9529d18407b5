import { expect, test } from 'vitest';
import { measureMediumUse } from './medium-use';
import { buildTastingSummaries } from './test';

const TIMID_CALLS = { tannin: 'medium+', body: 'medium', finish: 'medium-' };

test('medium calls on a wine of extremes are overuse', () => {
  expect(measureMediumUse(buildTastingSummaries(7, { calls: TIMID_CALLS }))).toEqual({
    callPercent: 62.5,
    keyPercent: 25,
    verdict: 'overused',
  });
});

test('medium calls on medium wines are not', () => {
  expect(measureMediumUse(buildTastingSummaries(30, { key: TIMID_CALLS })).verdict).toBe(
    'inconclusive',
  );
});

test('extreme calls on medium wines are underuse', () => {
  expect(measureMediumUse(buildTastingSummaries(7, { calls: { acidity: 'high' } })).verdict).toBe(
    'underused',
  );
});

test('two timid tastings among seven prove nothing', () => {
  const tastings = [
    ...buildTastingSummaries(2, { calls: TIMID_CALLS }),
    ...buildTastingSummaries(5),
  ];
  expect(measureMediumUse(tastings).verdict).toBe('inconclusive');
});

test('six tastings are too few to measure', () => {
  expect(measureMediumUse(buildTastingSummaries(6, { calls: TIMID_CALLS }))).toBeUndefined();
});
