import { buildMoment } from '@coach/core/study/daily/test';
import { buildDraftTasting } from '@coach/core/tasting/test';
import { expect, test } from 'vitest';
import { runWithDatabase } from '../../test/databases';
import { createTestDatabaseService } from '../../test/services';
import { isBackupDue } from './backup-status';
import { tastings } from './tastings';

test.each([
  ['there is no work', [], {}, false],
  ['the first work is 29 days old', ['2027-05-02'], {}, false],
  ['the first work is 31 days old', ['2027-04-30'], {}, true],
  [
    'an old backup holds all the work',
    ['2027-01-01'],
    { lastBackup: buildMoment('2027-02-01') },
    false,
  ],
  [
    'the work since an old backup is recent',
    ['2027-05-30'],
    { lastBackup: buildMoment('2027-02-01') },
    false,
  ],
  [
    'the work since an old backup is a month old',
    ['2027-04-01'],
    { lastBackup: buildMoment('2027-02-01') },
    true,
  ],
  ['the backup is recent', ['2027-04-01'], { lastBackup: buildMoment('2027-05-30') }, false],
  [
    'it was dismissed last week',
    ['2027-01-01'],
    { dismissedAt: '2027-05-24T12:00:00.000Z' },
    false,
  ],
  [
    'it was dismissed two months ago',
    ['2027-01-01'],
    { dismissedAt: '2027-03-31T12:00:00.000Z' },
    true,
  ],
])('whether a backup is due when %s', async (_, workDays, status, expected) => {
  await runWithDatabase(createTestDatabaseService(), async (database) => {
    const records = workDays.map((day) =>
      buildDraftTasting({ createdAt: buildMoment(day).instant }),
    );
    await tastings.insertRecords(database, records);
    expect(await isBackupDue(database, status, buildMoment('2027-05-31'))).toBe(expected);
  });
});
