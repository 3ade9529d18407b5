// Bundled into a blank page, to run the app's database code on IndexedDB with a test migration.
import { createBrowserDatabaseService } from '../../apps/mobile/src/adapters/browser/databases';
import { openDatabase } from '../../apps/mobile/src/store/database';
import { tastings } from '../../apps/mobile/src/store/tastings';
import {
  buildMigrations,
  buildTastings,
  throwStrategyError,
} from '../../apps/mobile/src/store/test/sample-migration';

async function launchApp(migrations, newTastings = []) {
  const database = await openDatabase(createBrowserDatabaseService(), 'sample', migrations);
  await tastings.insertRecords(database, newTastings);
  const records = await tastings.findNewest(database);
  await database.close();
  return records.map(({ transcript }) => transcript);
}

/** Each resolves to the stored transcripts. */
globalThis.launchers = {
  seeding: () => launchApp(undefined, buildTastings()),
  throwing: () => launchApp(buildMigrations(throwStrategyError)),
  // A dialog blocks the page in the middle of the migration, until the test closes it.
  blocking: () => launchApp(buildMigrations(() => globalThis.alert('migrating'))),
  working: () => launchApp(buildMigrations()),
};
