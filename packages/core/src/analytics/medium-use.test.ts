import { expect, test } from 'vitest';
import { measureMediumUse } from './medium-use';
import { buildTastingSummaries } from './test';

const MEDIUM_CALLS = { tannin: 'medium+', body: 'medium', finish: 'medium-' };

test('medium calls on a wine of extremes are overuse', () => {
  expect(measureMediumUse(buildTastingSummaries(7, { calls: MEDIUM_CALLS }))).toEqual({
    callPercent: 62.5,
    keyPercent: 25,
    verdict: 'overused',
  });
});

test('medium calls on medium wines are not overuse', () => {
  expect(measureMediumUse(buildTastingSummaries(30, { key: MEDIUM_CALLS })).verdict).toBe(
    'inconclusive',
  );
});

test('extreme calls on medium wines are underuse', () => {
  expect(measureMediumUse(buildTastingSummaries(7, { calls: { acidity: 'high' } })).verdict).toBe(
    'underused',
  );
});

test('medium calls in two tastings of seven are inconclusive', () => {
  const tastings = [
    ...buildTastingSummaries(2, { calls: MEDIUM_CALLS }),
    ...buildTastingSummaries(5),
  ];
  expect(measureMediumUse(tastings).verdict).toBe('inconclusive');
});

test('six tastings are too few to measure', () => {
  expect(measureMediumUse(buildTastingSummaries(6, { calls: MEDIUM_CALLS }))).toBeUndefined();
});
