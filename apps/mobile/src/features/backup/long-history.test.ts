import pack from '@coach/content/pack.json';
import { MAX_BACKUP_BYTES, readBackup } from '@coach/core/backup';
import { PROFILE } from '@coach/core/backup/test';
import { NOW } from '@coach/core/tasting/test';
import { isDeepStrictEqual } from 'node:util';
import { beforeAll, describe, expect, test } from 'vitest';
import { generateHistory } from '../../../../../dev/app/sample-history';
import { readCollections, runWithDatabase, storeCollections } from '../../../test/databases';
import { createTestDatabaseService } from '../../../test/services';
import { attemptSummaries } from '../../store/attempts';
import { cardReviewSummaries } from '../../store/card-reviews';
import { dailyGoalSummaries } from '../../store/daily-goals';
import { tastingSummaries } from '../../store/tastings';
import { createBackup } from './create-backup';
import { restoreBackup } from './restore-backup';

const SIZES = { dayCount: 560, tastingCount: 3000, attemptCount: 10_000, reviewCount: 30_000 };

/** Everything from which the archive, the boxes and the analytics are computed. */
async function readState(database) {
  return {
    records: await readCollections(database),
    'tasting summaries': await tastingSummaries.findAll(database),
    'attempt summaries': await attemptSummaries.findAll(database),
    'review summaries': await cardReviewSummaries.findAll(database),
    'goal summaries': await dailyGoalSummaries.findAll(database),
  };
}

describe('ten times a usual history, restored into an empty account', () => {
  const fractions = [];
  let text;
  let original;
  let restored;

  beforeAll(async () => {
    const user = { id: 'sample', level: 'L3' };
    original = await runWithDatabase(createTestDatabaseService(), async (database) => {
      await storeCollections(database, generateHistory({ ...SIZES, user, pack, today: NOW.day }));
      text = await createBackup(database, PROFILE, NOW);
      return readState(database);
    });
    restored = await runWithDatabase(createTestDatabaseService(), async (database) => {
      const onProgress = (fraction) => fractions.push(fraction);
      await restoreBackup(database, await readBackup(text), { userId: user.id, onProgress });
      return readState(database);
    });
  }, 240_000);

  test('has every tasting, attempt and review', () => {
    const { tastings, attempts, cardReviews } = restored.records;
    expect([tastings.length, attempts.length, cardReviews.length]).toEqual([3000, 10_000, 30_000]);
  });

  test.each([
    'records',
    'tasting summaries',
    'attempt summaries',
    'review summaries',
    'goal summaries',
  ])('has equal %s', (part) => {
    // toEqual is too slow for this much data.
    expect(isDeepStrictEqual(restored[part], original[part])).toBe(true);
  });

  test('takes under a third of the size limit', () => {
    expect(Buffer.byteLength(text)).toBeLessThan(MAX_BACKUP_BYTES / 3);
  });

  test('reports its progress in small steps up to 1', () => {
    const steps = fractions.map((fraction, index) => fraction - (fractions[index - 1] ?? 0));
    expect(steps.filter((step) => step <= 0 || step > 0.05)).toEqual([]);
    expect(fractions.at(-1)).toBe(1);
  });
});
