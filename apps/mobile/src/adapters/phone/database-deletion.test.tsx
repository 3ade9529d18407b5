import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildDraftTasting } from '@coach/core/tasting/test';
import { deleteDatabaseAsync, openDatabaseSync } from 'expo-sqlite';
import { openNodeConnection } from '../../../test/node-sqlite';
import { deleteDatabase, openDatabase } from '../../store/database';
import { tastings } from '../../store/tastings';
import { createPhoneDatabaseService } from './databases';

jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn(), deleteDatabaseAsync: jest.fn() }));

let directory;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'coach-sqlite-'));
  openDatabaseSync.mockImplementation((name) => openNodeConnection(path.join(directory, name)));
  deleteDatabaseAsync.mockImplementation(async (name) => rmSync(path.join(directory, name)));
});

afterEach(() => rmSync(directory, { recursive: true }));

test('deleting an open database leaves no file, not even its write-ahead log', async () => {
  const service = createPhoneDatabaseService();
  await tastings.insertRecords(await openDatabase(service, 'user-1'), [buildDraftTasting()]);
  expect(readdirSync(directory)).toContain('coach-user-1.db-wal');

  await deleteDatabase(service, 'user-1');

  expect(readdirSync(directory)).toHaveLength(0);
});

test('deleting a database that is already gone succeeds', async () => {
  await deleteDatabase(createPhoneDatabaseService(), 'user-1');
  expect(readdirSync(directory)).toHaveLength(0);
});

test('a corrupt database can be deleted', async () => {
  writeFileSync(path.join(directory, 'coach-user-1.db'), 'not a database '.repeat(100));
  await deleteDatabase(createPhoneDatabaseService(), 'user-1');
  expect(readdirSync(directory)).toHaveLength(0);
});
