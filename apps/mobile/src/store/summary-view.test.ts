import { buildQuizAttempt } from '@coach/core/study/test';
import { firstValueFrom } from 'rxjs';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createTestDatabaseService } from '../../test/services';
import { attempts } from './attempts';
import { openDatabase } from './database';
import { createSummaryView } from './summary-view';

const HOUR_MS = 3_600_000;

let database;
let summariseRecord;

function createView(version = 1) {
  return createSummaryView(attempts, version, summariseRecord);
}

async function listTitles(view) {
  return (await view.findAll(database)).map(({ title }) => title);
}

function insertAttempt(title, day) {
  const attempt = buildQuizAttempt({ id: title, title }, { instant: `${day}T10:00:00.000Z`, day });
  return attempts.insertRecords(database, [attempt]);
}

function advanceClock() {
  vi.setSystemTime(Date.now() + HOUR_MS);
}

beforeEach(async () => {
  summariseRecord = vi.fn(({ createdAt, title }) => ({ createdAt, title }));
  database = await openDatabase(createTestDatabaseService(), 'sample');
  await insertAttempt('second', '2027-01-02');
  await insertAttempt('first', '2027-01-01');
  advanceClock();
});

afterEach(() => database.close());

test('summaries are listed oldest first', async () => {
  expect(await listTitles(createView())).toEqual(['first', 'second']);
});

test('an edit replaces its summary', async () => {
  const view = createView();
  await view.findAll(database);
  await attempts.updateRecord(database, 'first', (attempt) => ({ ...attempt, title: 'edited' }));
  expect(await listTitles(view)).toEqual(['edited', 'second']);
});

test('the list keeps its identity while no summary changes', async () => {
  const view = createView();
  const summaries = await view.findAll(database);
  await attempts.updateRecord(database, 'first', (attempt) => ({ ...attempt, items: [] }));
  expect(await view.findAll(database)).toBe(summaries);
});

test('a later launch reads only the records written since the cache', async () => {
  await createView().flushCache(database);
  await insertAttempt('third', '2027-01-03');
  summariseRecord.mockClear();
  expect(await listTitles(createView())).toEqual(['first', 'second', 'third']);
  expect(summariseRecord).toHaveBeenCalledOnce();
});

test('a cache of another version is rebuilt', async () => {
  await createView(1).flushCache(database);
  summariseRecord.mockImplementation(({ createdAt }) => ({ createdAt, title: 'new format' }));
  expect(await listTitles(createView(2))).toEqual(['new format', 'new format']);
});

test('a flushed cache holds nothing of a deleted record', async () => {
  const view = createView();
  await view.flushCache(database);
  await database.attempts.bulkRemove(['first']);
  await view.flushCache(database);
  expect(JSON.stringify(await database.summaryCaches.find().exec())).not.toContain('first');
});

test('a cache that disagrees with the record count is rebuilt', async () => {
  await createView().flushCache(database);
  await database.attempts.bulkRemove(['first']);
  await database.attempts.storageInstance.cleanup(0);
  expect(await listTitles(createView())).toEqual(['second']);
});

test('a bulk insert just before the cache was stored is reread by one launch only', async () => {
  const records = Array.from({ length: 30 }, (_, index) =>
    buildQuizAttempt({ id: `bulk-${index}` }),
  );
  await attempts.insertRecords(database, records);
  await createView().flushCache(database);
  advanceClock();
  await createView().findAll(database);
  await firstValueFrom(database.summaryCaches.eventBulks$);
  summariseRecord.mockClear();
  await createView().findAll(database);
  expect(summariseRecord).not.toHaveBeenCalled();
});

test('a view loads after a failed count', async () => {
  const view = createView();
  vi.spyOn(database.attempts.storageInstance, 'count').mockRejectedValueOnce(
    new Error('SQLITE_IOERR'),
  );
  await expect(view.findAll(database)).rejects.toThrow('SQLITE_IOERR');

  expect(await listTitles(view)).toEqual(['first', 'second']);
});
