// Writes the sample database and backup file of the current format, and leaves older ones alone.
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { FORMAT_VERSION } from '@coach/core/backup';
import { buildCollections } from '@coach/core/backup/test';
import { LATER } from '@coach/core/tasting/test';
import { SAMPLE_USER } from '../../../../dev/app/sample-accounts';
import { createBackup } from '../../src/features/backup/create-backup';
import { createFileDatabaseService, runWithDatabase, storeCollections } from '../databases';

const directory = path.join(import.meta.dirname, String(FORMAT_VERSION));
rmSync(directory, { recursive: true, force: true });
mkdirSync(directory);

await runWithDatabase(createFileDatabaseService(directory), async (database) => {
  await storeCollections(database, buildCollections());
  const text = await createBackup(database, SAMPLE_USER, LATER);
  writeFileSync(path.join(directory, 'backup.json'), text);
});
console.log(`Wrote the samples of format ${FORMAT_VERSION} to ${path.relative('.', directory)}`);
