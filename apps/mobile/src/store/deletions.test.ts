import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildQuizAttempt } from '@coach/core/study/test';
import { buildGradedTasting, PERFECT_GRID } from '@coach/core/tasting/test';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { openNodeConnection } from '../../test/node-sqlite';
import { createSqliteStorage } from '../adapters/phone/sqlite/storage';
import { startDeletionPurge } from '../jobs/deletions';
import { attempts } from './attempts';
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

function createDirectory() {
  const directoryPath = mkdtempSync(path.join(tmpdir(), 'coach-deletions-'));
  onTestFinished(() => rmSync(directoryPath, { recursive: true }));
  return directoryPath;
}

function openFileDatabase() {
  const storage = createSqliteStorage((name) => openNodeConnection(path.join(directory, name)));
  return openDatabase({ options: { storage, multiInstance: false } }, 'sample');
}

function listFilesWithMarker() {
  return readdirSync(directory).filter((name) =>
    readFileSync(path.join(directory, name)).includes(MARKER),
  );
}

/** Continues from a copy of the files as they are now, which no clean close has checkpointed. */
async function killAndRelaunch() {
  const copyDirectory = createDirectory();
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
  directory = createDirectory();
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
