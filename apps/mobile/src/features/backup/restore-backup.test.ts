import { readBackup } from '@coach/core/backup';
import { buildBackupText, buildCollections, PROFILE } from '@coach/core/backup/test';
import { eraseGoalQuiz, GOAL_STEPS } from '@coach/core/study';
import { buildGoal, buildMoment } from '@coach/core/study/daily/test';
import { buildQuizAttempt, buildWrittenAttempt } from '@coach/core/study/test';
import { buildDraftTasting, buildWaitingTasting, LATER, NOW } from '@coach/core/tasting/test';
import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import { readCollections, runWithDatabase, storeCollections } from '../../../test/databases';
import { createTestDatabaseService } from '../../../test/services';
import { attempts } from '../../store/attempts';
import { deleteRecords } from '../../store/deletions';
import { tastings, tastingSummaries } from '../../store/tastings';
import { createBackup } from './create-backup';
import { planRestore } from './plan-restore';
import { restoreBackup } from './restore-backup';

const TASTING = buildDraftTasting();
const DELETION = { id: TASTING.id, createdAt: '2020-01-01T12:00:00.000Z' };

/** Runs `task` on a phone that holds `collections`, and resolves to what it then holds. */
function runOnPhone(collections, task) {
  const service = createTestDatabaseService();
  return runWithDatabase(service, async (database) => {
    await storeCollections(database, collections);
    await task(database, service.disk);
    return readCollections(database);
  });
}

async function restoreCollections(database, collections, options) {
  const backup = await readBackup(buildBackupText(collections));
  return restoreBackup(database, backup, { userId: 'sample', ...options });
}

function restoreInOrder(phone, files, options) {
  return runOnPhone(phone, async (database) => {
    for (const file of files) await restoreCollections(database, file, options);
  });
}

function deleteTasting(database) {
  return deleteRecords(database, [{ repository: tastings, id: TASTING.id }]);
}

describe('properties', () => {
  const PARAMETERS = { seed: 8, numRuns: 20 };
  const { dailyGoals, flags, deletions, ...samples } = buildCollections();
  samples.tastings.push(buildWaitingTasting(), buildWaitingTasting({ id: 'tasting-2' }));
  samples.attempts.push(buildWrittenAttempt());

  // Few ids and times, so that most runs have conflicts and ties.
  const moments = fc.constantFrom('09:00', '10:00').map((time) => buildMoment('2020-01-01', time));
  const createList = (records) => fc.uniqueArray(records, { selector: ({ id }) => id });
  const createVersions = (records) =>
    fc
      .tuple(fc.constantFrom(...records), moments, fc.constantFrom('a', 'b'))
      .map(([record, { instant }, variant]) => ({ ...record, updatedAt: instant, variant }));
  const goals = fc
    .tuple(moments, fc.subarray([...GOAL_STEPS]), fc.boolean())
    .map(([now, steps, isErased]) =>
      isErased ? eraseGoalQuiz(buildGoal(now, steps)) : buildGoal(now, steps),
    );
  const phones = fc
    .record({
      ...Object.fromEntries(
        Object.entries(samples).map(([name, records]) => [
          name,
          createList(createVersions(records)),
        ]),
      ),
      dailyGoals: createList(goals),
      flags: createList(
        fc.constantFrom('waiting', 'sent').map((status) => ({ ...flags[0], status })),
      ),
      deletions: createList(
        fc.record({
          id: fc.constantFrom('tasting-1', 'tasting-2', 'attempt-2', 'card-1'),
          createdAt: moments.map(({ instant }) => instant),
        }),
      ),
    })
    .map(({ deletions: deleted, ...collections }) => {
      const isKept = (record) => !deleted.some(({ id }) => id === record.id);
      const entries = Object.entries(collections).map(([name, records]) => [
        name,
        records.filter(isKept),
      ]);
      return { ...Object.fromEntries(entries), deletions: deleted };
    });
  const choices = fc.record({ restoresDeleted: fc.boolean(), appliesDeletions: fc.boolean() });

  test('restoring twice is the same as once', () =>
    fc.assert(
      fc.asyncProperty(phones, phones, choices, async (phone, file, options) => {
        expect(await restoreInOrder(phone, [file, file], options)).toEqual(
          await restoreInOrder(phone, [file], options),
        );
      }),
      PARAMETERS,
    ));

  test.each([
    ['keeps', { restoresDeleted: true }],
    ['deletes', { appliesDeletions: true }],
  ])(
    'two files give one result in either order, if the student %s what one side deleted',
    (_, options) =>
      fc.assert(
        fc.asyncProperty(phones, phones, phones, async (phone, first, second) => {
          expect(await restoreInOrder(phone, [first, second], options)).toEqual(
            await restoreInOrder(phone, [second, first], options),
          );
        }),
        PARAMETERS,
      ),
  );

  test('no record of the phone is erased or made older', () =>
    fc.assert(
      fc.asyncProperty(phones, phones, async (phone, file) => {
        const result = await restoreInOrder(phone, [file]);
        // An attempt or a paper may give way to an older version that has its marks.
        const { attempts, mockPapers, ...datedSamples } = { ...samples, dailyGoals };
        for (const name of Object.keys(datedSamples)) {
          for (const { id, updatedAt } of phone[name]) {
            const record = result[name].find((candidate) => candidate.id === id);
            expect(Date.parse(record.updatedAt)).toBeGreaterThanOrEqual(Date.parse(updatedAt));
          }
        }
      }),
      PARAMETERS,
    ));
});

describe('a tasting deleted on this phone', () => {
  function restoreAfterDeletion(options) {
    return runOnPhone({ tastings: [TASTING] }, async (database) => {
      await deleteTasting(database);
      await restoreCollections(database, { tastings: [TASTING] }, options);
    });
  }

  test('stays deleted', async () => {
    expect((await restoreAfterDeletion()).tastings).toEqual([]);
  });

  test('comes back if the student asks', async () => {
    expect(await restoreAfterDeletion({ restoresDeleted: true })).toMatchObject({
      tastings: [TASTING],
      deletions: [],
    });
  });
});

describe('a deletion in a file', () => {
  const phone = { tastings: [TASTING] };
  const file = { deletions: [DELETION] };

  test('is listed in the plan', () =>
    runOnPhone(phone, async (database) => {
      expect(await planRestore(database, await readBackup(buildBackupText(file)))).toEqual({
        deletedOnPhone: [],
        deletedInBackup: [{ name: 'tastings', id: TASTING.id }],
      });
    }));

  test('erases nothing by itself', async () => {
    expect(await restoreInOrder(phone, [file])).toMatchObject({ ...phone, deletions: [] });
  });

  test('erases the record if the student asks', async () => {
    expect((await restoreInOrder(phone, [file], { appliesDeletions: true })).tastings).toEqual([]);
  });

  test('keeps an older file from bringing the record to a new phone', async () => {
    expect((await restoreInOrder({}, [file, phone])).tastings).toEqual([]);
  });

  test('is ignored if the file holds the record too', async () => {
    const result = await restoreInOrder(phone, [{ ...phone, ...file }], { appliesDeletions: true });
    expect(result).toMatchObject({ ...phone, deletions: [] });
  });
});

test('restored records belong to the restoring account', async () => {
  const result = await restoreInOrder({}, [buildCollections()], { userId: 'other' });
  expect(new Set(JSON.stringify(result).match(/"userId":"\w+"/g))).toEqual(
    new Set(['"userId":"other"']),
  );
});

test("restoring the phone's own backup writes no record", () =>
  runOnPhone(buildCollections(), async (database) => {
    const backup = await readBackup(await createBackup(database, PROFILE, LATER));
    expect((await restoreBackup(database, backup, { userId: 'sample' })).written).toEqual([]);
  }));

test('a summary view that was already loaded shows the restored records', () =>
  runOnPhone({}, async (database) => {
    await tastingSummaries.findAll(database);
    await restoreCollections(database, buildCollections());
    expect(await tastingSummaries.findAll(database)).toMatchObject([{ id: 'tasting-1' }]);
  }));

test('a restore stores the summary caches', () =>
  runOnPhone({}, async (database) => {
    await restoreCollections(database, buildCollections());
    const cache = await database.summaryCaches.findOne('tastings-summaries').exec();
    expect(cache.record.entriesJson).toContain('tasting-1');
  }));

test('an edit made during a restore is kept', async () => {
  const edited = { ...TASTING, transcript: 'edited', updatedAt: '2028-01-01T00:00:00.000Z' };
  const result = await runOnPhone({ tastings: [TASTING] }, async (database) => {
    const { storageInstance } = database.tastings;
    const writeRows = storageInstance.bulkWrite;
    vi.spyOn(storageInstance, 'bulkWrite').mockImplementationOnce(async (...parameters) => {
      await tastings.updateRecord(database, TASTING.id, () => edited);
      return writeRows(...parameters);
    });
    await restoreCollections(database, { tastings: [{ ...TASTING, updatedAt: LATER.instant }] });
  });
  expect(result.tastings).toEqual([edited]);
});

test('a restore that a full disk stopped is completed by running it again', async () => {
  const result = await runOnPhone({}, async (database, disk) => {
    const onProgress = () => (disk.isFull = true);
    await expect(restoreCollections(database, buildCollections(), { onProgress })).rejects.toThrow(
      'SQLITE_FULL',
    );
    disk.isFull = false;
    await restoreCollections(database, buildCollections());
  });
  expect(result).toEqual(await restoreInOrder({}, [buildCollections()]));
});

test('a backup is made although the disk refuses writes', () =>
  runOnPhone(buildCollections(), async (database, disk) => {
    await deleteTasting(database);
    disk.isFull = true;
    const { collections } = await readBackup(await createBackup(database, PROFILE, LATER));
    expect(collections.tastings).toHaveLength(3);
  }));

test('a backup holds no answer of an evening quiz that was just deleted', async () => {
  const goal = buildGoal(NOW, GOAL_STEPS);
  const { attemptId: id, items } = goal.quiz;
  const phone = { dailyGoals: [goal], attempts: [buildQuizAttempt({ id, items })] };
  await runOnPhone(phone, async (database) => {
    await deleteRecords(database, [{ repository: attempts, id }]);
    expect(await createBackup(database, PROFILE, LATER)).not.toContain('"answer"');
  });
});
