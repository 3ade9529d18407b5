import { copyFileSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createGoalQuizAttempt, GOAL_STEPS } from '@coach/core/study';
import { buildGoal } from '@coach/core/study/daily/test';
import { buildQuizAttempt } from '@coach/core/study/test';
import { buildGradedTasting, NOW, PERFECT_GRID } from '@coach/core/tasting/test';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createFileDatabaseService } from '../../test/databases';
import { createTemporaryDirectory } from '../../test/temporary-directory';
import { startDeletionPurge } from '../jobs/deletions';
import { attempts } from './attempts';
import { dailyGoals, dailyGoalSummaries } from './daily-goals';
import { openDatabase } from './database';
import { deleteRecords, deletions } from './deletions';
import { tastings, tastingSummaries } from './tastings';

/** Occurs in the record and in its summary, and nowhere else. */
const MARKER = 'Zzyzx';
const TASTING = buildGradedTasting({
  id: 'deleted',
  transcript: `${MARKER} `.repeat(2000),
  grid: { ...PERFECT_GRID, regionGuess: MARKER },
});
const TARGETS = [{ repository: tastings, id: TASTING.id }];

let directory;
let database;

function openFileDatabase() {
  return openDatabase(createFileDatabaseService(directory), 'sample');
}

function listFilesWithMarker() {
  return readdirSync(directory).filter((name) =>
    readFileSync(path.join(directory, name)).includes(MARKER),
  );
}

/** Continues from a copy of the files as they are now, which no clean close has checkpointed. */
async function killAndRelaunch() {
  const copyDirectory = createTemporaryDirectory();
  for (const name of readdirSync(directory)) {
    copyFileSync(path.join(directory, name), path.join(copyDirectory, name));
  }
  await database.close();
  directory = copyDirectory;
  database = await openFileDatabase();
}

async function runPurgeJob() {
  const job = startDeletionPurge(database, 0);
  await expect
    .poll(() => deletions.findNewest(database, { group: 'unpurged' }), { timeout: 10_000 })
    .toEqual([]);
  job.unsubscribe();
}

beforeEach(async () => {
  directory = createTemporaryDirectory();
  database = await openFileDatabase();
  await tastings.insertRecords(database, [TASTING, buildGradedTasting({ id: 'kept' })]);
  await tastingSummaries.flushCache(database);
});

afterEach(() => database.close());

test('undo restores the tasting with its grade, even after the purge', async () => {
  const undoDeletion = await deleteRecords(database, TARGETS);
  await runPurgeJob();
  await undoDeletion();
  expect(await tastings.findById(database, TASTING.id)).toEqual(TASTING);
  expect(await tastingSummaries.findAll(database)).toHaveLength(2);
  expect(await deletions.findNewest(database)).toEqual([]);
});

test('one undo restores the records of several collections', async () => {
  const attempt = buildQuizAttempt();
  await attempts.insertRecords(database, [attempt]);
  const undoDeletion = await deleteRecords(database, [
    ...TARGETS,
    { repository: attempts, id: attempt.id },
  ]);
  expect(await attempts.findNewest(database)).toEqual([]);
  await undoDeletion();
  expect(await attempts.findNewest(database)).toEqual([attempt]);
});

test('a deletion keeps only the id and the time', async () => {
  await deleteRecords(database, TARGETS);
  await runPurgeJob();
  expect(await deletions.findNewest(database)).toEqual([
    { id: TASTING.id, createdAt: expect.any(String) },
  ]);
});

test('no database file holds the content of a deleted record', async () => {
  expect(listFilesWithMarker()).not.toEqual([]);
  await deleteRecords(database, TARGETS);
  await runPurgeJob();
  expect(listFilesWithMarker()).toEqual([]);
});

test('the launch after a kill in the undo window removes the content', async () => {
  await deleteRecords(database, TARGETS);
  await killAndRelaunch();
  await runPurgeJob();
  expect(listFilesWithMarker()).toEqual([]);
  expect(await tastingSummaries.findAll(database)).toMatchObject([{ id: 'kept' }]);
});

test('the purge does not scan the collection', async () => {
  await deleteRecords(database, TARGETS);
  await killAndRelaunch();
  const runQuery = vi.spyOn(database.tastings.storageInstance, 'query');
  await runPurgeJob();
  expect(runQuery).not.toHaveBeenCalled();
});

test('a record whose erasure failed is kept, and is not listed as deleted', async () => {
  vi.spyOn(database.tastings.storageInstance, 'bulkWrite').mockRejectedValueOnce(
    new Error('SQLITE_FULL'),
  );
  await expect(deleteRecords(database, TARGETS)).rejects.toThrow('SQLITE_FULL');
  await runPurgeJob();
  expect(await tastings.findById(database, TASTING.id)).toEqual(TASTING);
  expect(await deletions.findNewest(database)).toEqual([]);
});

test('of two concurrent deletions of a record, only one can be undone', async () => {
  const results = await Promise.all([
    deleteRecords(database, TARGETS),
    deleteRecords(database, TARGETS),
  ]);
  expect(results.filter(Boolean)).toHaveLength(1);
});

describe('deleting an evening quiz', () => {
  const goal = buildGoal(NOW, GOAL_STEPS);

  beforeEach(async () => {
    const attempt = createGoalQuizAttempt(goal, NOW);
    await dailyGoals.insertRecords(database, [goal]);
    await attempts.insertRecords(database, [attempt]);
    await deleteRecords(database, [{ repository: attempts, id: attempt.id }]);
    await runPurgeJob();
  });

  test('erases its answers from the daily goal', async () => {
    expect((await dailyGoals.findById(database, goal.id)).quiz.items).toEqual([]);
  });

  test('leaves the daily goal complete', async () => {
    expect(await dailyGoalSummaries.findAll(database)).toMatchObject([{ isComplete: true }]);
  });
});
