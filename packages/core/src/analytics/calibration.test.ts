import { expect, test } from 'vitest';
import { getScale, LEVELS, projectOntoScale, SCALE_FIELDS } from '../grid';
import { createSeededRandom } from '../random';
import { isScoredField } from '../tasting';
import { getStyleKey, STYLES } from '../wine';
import { describeBias, findPalateBiases, MIN_CALIBRATION_TASTING_COUNT } from './calibration';
import { CALIBRATION_EXERCISES } from './calibration-exercises';
import { buildTastingSummaries } from './test';

/** The key's acidity is medium+. */
function buildAcidityCalls(countsByCall) {
  return Object.entries(countsByCall).flatMap(([acidity, count]) =>
    buildTastingSummaries(count, { calls: { acidity } }),
  );
}

test.each([
  [{ medium: 7, 'medium+': 2 }, 'You call acidity about one step low, in 7 of 9 wines.'],
  [{ 'medium-': 8 }, 'You call acidity about two steps low, in 8 of 8 wines.'],
  [{ high: 12, 'medium+': 18 }, 'You call acidity about one step high, in 12 of 30 wines.'],
])('the calls %j are a habit', (countsByCall, expected) => {
  expect(findPalateBiases(buildAcidityCalls(countsByCall)).map(describeBias)).toEqual([expected]);
});

test.each([
  ['too few tastings', { medium: MIN_CALIBRATION_TASTING_COUNT - 1 }],
  ['errors both ways', { medium: 12, high: 8 }],
  ['errors that the student has outgrown', { medium: 40, 'medium+': 30 }],
])('%s are no habit', (_, countsByCall) => {
  expect(findPalateBiases(buildAcidityCalls(countsByCall))).toEqual([]);
});

test('blank calls are no habit', () => {
  expect(findPalateBiases(buildTastingSummaries(20, { calls: { acidity: undefined } }))).toEqual(
    [],
  );
});

test('occasional slips on dry wines, which can only go one way, are no habit', () => {
  const tastings = [
    ...buildTastingSummaries(12, { calls: { sweetness: 'off-dry' } }),
    ...buildTastingSummaries(18),
  ];
  expect(findPalateBiases(tastings)).toEqual([]);
});

test('every scored scale has exercises', () => {
  expect(Object.keys(CALIBRATION_EXERCISES)).toEqual(SCALE_FIELDS.filter(isScoredField));
});

test.each(LEVELS)(
  'under 1 in 20 unbiased %s students, exact half the time, are told of a habit',
  (level) => {
    const random = createSeededRandom(1);
    const keys = STYLES.map(getStyleKey);
    const pickItem = (items) => items[Math.floor(random() * items.length)];
    function drawTasting() {
      const key = pickItem(keys);
      const results = Object.keys(CALIBRATION_EXERCISES).map((field) => {
        const scale = getScale(field, level);
        const keyValue = projectOntoScale(field, key[field], level);
        return [
          field,
          0,
          2,
          scale[scale.indexOf(keyValue) + pickItem([-1, 0, 0, 1])] ?? keyValue,
          keyValue,
        ];
      });
      return { level, results };
    }
    const students = Array.from({ length: 480 }, (_, index) =>
      Array.from({ length: 7 + (index % 24) }, drawTasting),
    );
    const falsePositives = students.filter((tastings) => findPalateBiases(tastings).length > 0);
    expect(falsePositives.length / students.length).toBeLessThan(0.05);
  },
);
