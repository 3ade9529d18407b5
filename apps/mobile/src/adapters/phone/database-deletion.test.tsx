import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildDraftTasting } from '@coach/core/tasting/test';
import { Paths } from 'expo-file-system';
import { deleteDatabaseAsync, openDatabaseSync } from 'expo-sqlite';
import { Share } from 'react-native';
import { createLocalAuthService } from '../../../../../dev/app/local-auth';
import { SAMPLE_PASSWORD, SAMPLE_USER } from '../../../../../dev/app/sample-accounts';
import { openNodeConnection } from '../../../test/node-sqlite';
import { eraseAccount } from '../../jobs/erase-account';
import { deleteDatabase, openDatabase } from '../../store/database';
import { tastings } from '../../store/tastings';
import { createPhoneDatabaseService } from './databases';
import { createPhoneFileService } from './files';
import { createPhonePreferences } from './preferences';

jest.mock('expo-file-system', () => jest.requireActual('../../../test/node-file-system'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn(), deleteDatabaseAsync: jest.fn() }));

let directory;

function findTextsInFiles(texts) {
  const contents = readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => readFileSync(path.join(entry.parentPath, entry.name)));
  return texts.filter((text) => contents.some((content) => content.includes(text)));
}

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

test("after an account is erased, no file holds the student's text or address", async () => {
  jest.useFakeTimers({ advanceTimers: true });
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  Paths.cache = directory;
  const transcript = 'High acidity, like the wine at my wedding';
  const privateTexts = [transcript, SAMPLE_USER.email, SAMPLE_USER.displayName];
  const preferences = createPhonePreferences();
  const auth = createLocalAuthService(preferences, SAMPLE_USER);
  const databases = createPhoneDatabaseService();
  const files = createPhoneFileService();
  const database = await openDatabase(databases, SAMPLE_USER.id);
  await tastings.insertRecords(database, [buildDraftTasting({ transcript })]);
  await files.saveFile({ name: 'backup.json', text: privateTexts.join() });
  expect(findTextsInFiles(privateTexts)).toEqual(privateTexts);

  await auth.deleteAccount(SAMPLE_PASSWORD);
  await eraseAccount({ auth, databases, files, preferences }, SAMPLE_USER.id);

  expect(findTextsInFiles(privateTexts)).toEqual([]);
});
