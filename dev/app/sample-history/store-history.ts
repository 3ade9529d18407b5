import { getNow } from '@coach/mobile/src/services/clock';
import { attempts, attemptSummaries } from '@coach/mobile/src/store/attempts';
import { cardReviews, cardReviewSummaries } from '@coach/mobile/src/store/card-reviews';
import { chapterReads } from '@coach/mobile/src/store/chapter-reads';
import { dailyGoals, dailyGoalSummaries } from '@coach/mobile/src/store/daily-goals';
import type { Database } from '@coach/mobile/src/store/database';
import { tastings, tastingSummaries } from '@coach/mobile/src/store/tastings';
import { generateHistory, type History, type HistoryOptions } from './generate-history';

export async function storeHistory(database: Database, history: History): Promise<void> {
  await tastings.insertRecords(database, history.tastings);
  await attempts.insertRecords(database, history.attempts);
  await cardReviews.insertRecords(database, history.cardReviews);
  await dailyGoals.insertRecords(database, history.dailyGoals);
  await chapterReads.insertRecords(database, history.chapterReads);
  // A history that grew day by day would have these caches.
  for (const view of [
    tastingSummaries,
    attemptSummaries,
    cardReviewSummaries,
    dailyGoalSummaries,
  ]) {
    await view.flushCache(database);
  }
}

/** Stores eight weeks of history that end yesterday, unless the database has a history already. */
export async function storeSampleHistory(
  database: Database,
  options: Pick<HistoryOptions, 'user' | 'pack'>,
): Promise<void> {
  // Chapter reads are stored last, and the student cannot delete them.
  const [chapterRead] = await chapterReads.findNewest(database, { limit: 1 });
  if (!chapterRead)
    await storeHistory(database, generateHistory({ ...options, today: getNow().day }));
}
