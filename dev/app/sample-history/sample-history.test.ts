import pack from '@coach/content/pack.json';
import { findPalateBiases, summariseTasting } from '@coach/core/analytics';
import { LEVELS } from '@coach/core/grid';
import {
  attemptSchema,
  cardReviewSchema,
  chapterReadSchema,
  countStreakDays,
  dailyGoalSchema,
  summariseAttempt,
  summariseDailyGoal,
} from '@coach/core/study';
import { tastingSchema } from '@coach/core/tasting';
import { openDatabase } from '@coach/mobile/src/store/database';
import { deleteRecords } from '@coach/mobile/src/store/deletions';
import { tastings } from '@coach/mobile/src/store/tastings';
import { createTestDatabaseService } from '@coach/mobile/test/services';
import { expect, onTestFinished, test } from 'vitest';
import { generateHistory, storeSampleHistory } from '.';

const OPTIONS = { user: { id: 'sample', level: 'L3' }, pack, today: '2027-01-08' };
const SCHEMAS = {
  tastings: tastingSchema,
  attempts: attemptSchema,
  cardReviews: cardReviewSchema,
  chapterReads: chapterReadSchema,
  dailyGoals: dailyGoalSchema,
};

const history = generateHistory(OPTIONS);
const tastingSummaries = history.tastings.map(summariseTasting).filter(Boolean);

test.each(LEVELS)('every %s record matches its schema', (level) => {
  const levelHistory = generateHistory({ ...OPTIONS, user: { id: 'sample', level } });
  for (const [name, records] of Object.entries(levelHistory)) {
    expect(SCHEMAS[name].array().parse(records)).toEqual(records);
  }
});

test('equal options give equal records', () => {
  expect(generateHistory(OPTIONS)).toEqual(history);
});

test.each([
  [0, 0, 0],
  [1, 1, 1],
  [300, 1000, 3000],
])(
  'it generates %i tastings, %i attempts and %i reviews with distinct ids',
  (tastingCount, attemptCount, reviewCount) => {
    const sized = generateHistory({ ...OPTIONS, tastingCount, attemptCount, reviewCount });
    const countIds = (records) => new Set(records.map(({ id }) => id)).size;
    expect([sized.tastings, sized.attempts, sized.cardReviews].map(countIds)).toEqual([
      tastingCount,
      attemptCount,
      reviewCount,
    ]);
  },
);

test.each([
  ['tasting', tastingSummaries],
  ['theory', history.attempts.map(summariseAttempt)],
])('%s scores are higher in the second half', (_, summaries) => {
  const getMean = (items) => items.reduce((sum, item) => sum + item.scorePercent, 0) / items.length;
  const early = summaries.filter(({ day }) => day < '2026-12-11');
  const late = summaries.filter(({ day }) => day >= '2026-12-11');
  expect(getMean(late)).toBeGreaterThan(getMean(early));
});

test("calibration finds the student's habit of calling acidity low", () => {
  expect(findPalateBiases(tastingSummaries)).toContainEqual(
    expect.objectContaining({ field: 'acidity', direction: 'low' }),
  );
});

test('the daily goals make a streak that ends yesterday', () => {
  expect(countStreakDays(history.dailyGoals.map(summariseDailyGoal), OPTIONS.today)).toBe(12);
});

test('a second launch does not bring back a deleted sample tasting', async () => {
  const database = await openDatabase(createTestDatabaseService(), 'sample');
  onTestFinished(() => database.close());
  await storeSampleHistory(database, OPTIONS);
  const [newest, ...others] = await tastings.findNewest(database);
  await deleteRecords(database, [{ repository: tastings, id: newest.id }]);
  await storeSampleHistory(database, OPTIONS);
  expect(await tastings.findNewest(database)).toEqual(others);
});
