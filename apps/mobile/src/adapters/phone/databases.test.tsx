import { buildDraftTasting } from '@coach/core/tasting/test';
import { openDatabaseSync } from 'expo-sqlite';
import { openDatabase } from '../../store/database';
import { tastings } from '../../store/tastings';
import { createPhoneDatabaseService } from './databases';

jest.mock('expo-sqlite', () => ({
  openDatabaseSync: jest.fn(() =>
    jest.requireActual('../../../test/node-sqlite').openNodeConnection(),
  ),
}));

test("an account's collections share one SQLite file named for the account", async () => {
  const database = await openDatabase(createPhoneDatabaseService(), 'user-1');
  await database.close();
  expect(openDatabaseSync.mock.calls).toEqual([['coach-user-1.db']]);
});

test('a stored tasting is listed', async () => {
  const database = await openDatabase(createPhoneDatabaseService(), 'user-1');
  await tastings.insertRecords(database, [buildDraftTasting()]);
  expect(await tastings.findNewest(database)).toEqual([buildDraftTasting()]);
  await database.close();
});
