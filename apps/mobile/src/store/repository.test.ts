import { buildDraftTasting, buildGradedTasting } from '@coach/core/tasting/test';
import { firstValueFrom } from 'rxjs';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createTestDatabaseService } from '../../test/services';
import { openDatabase } from './database';
import { tastings } from './tastings';

let service;
let database;

beforeEach(async () => {
  service = createTestDatabaseService();
  database = await openDatabase(service, 'first');
  await tastings.insertRecords(database, [
    buildGradedTasting({ id: 'old', createdAt: '2026-01-01T00:00:00.000Z' }),
    buildDraftTasting({ id: 'new', createdAt: '2026-03-01T00:00:00.000Z' }),
    buildGradedTasting({ id: 'middle', createdAt: '2026-02-01T00:00:00.000Z' }),
  ]);
});

afterEach(() => database.close());

test.each([
  [{}, ['new', 'middle', 'old']],
  [{ limit: 2 }, ['new', 'middle']],
  [{ group: 'graded' }, ['middle', 'old']],
])('findNewest(%j) lists %j', async (options, expected) => {
  expect((await tastings.findNewest(database, options)).map(({ id }) => id)).toEqual(expected);
});

test('concurrent updates of one record are all applied', async () => {
  const appendText = (text) =>
    tastings.updateRecord(database, 'new', (tasting) => ({
      ...tasting,
      transcript: tasting.transcript + text,
    }));
  await Promise.all(['a', 'b', 'c'].map(appendText));
  expect((await tastings.findById(database, 'new')).transcript).toBe('abc');
});

test('updating a missing record writes nothing', async () => {
  expect(await tastings.updateRecord(database, 'missing', buildDraftTasting)).toBe(false);
});

test('a refused write rejects', async () => {
  service.disk.isFull = true;
  await expect(tastings.insertRecords(database, [buildDraftTasting()])).rejects.toThrow(
    'SQLITE_FULL',
  );
});

test("another account sees none of the first account's records", async () => {
  await database.close();
  database = await openDatabase(service, 'second');
  expect(await tastings.findNewest(database)).toEqual([]);
});

test.each([
  ['findNewest', () => tastings.findNewest(database)],
  ['observeNewest', () => firstValueFrom(tastings.observeNewest(database))],
])('%s succeeds after one failed read', async (_name, readRecords) => {
  vi.spyOn(database.tastings.storageInstance, 'query').mockRejectedValueOnce(
    new Error('SQLITE_IOERR'),
  );
  await expect(readRecords()).rejects.toThrow('SQLITE_IOERR');

  expect(await readRecords()).toHaveLength(3);
});

test.each(['new', 'absent'])(
  'observeById emits a write to "%s" before findById resolves',
  async (id) => {
    const onRecord = vi.fn();
    const subscription = tastings.observeById(database, id).subscribe(onRecord);
    const record = buildDraftTasting({ id, transcript: 'high acidity' });

    await tastings.upsertRecord(database, id, () => record);
    await tastings.findById(database, id);

    expect(onRecord).toHaveBeenLastCalledWith(record);
    subscription.unsubscribe();
  },
);
