import { cpSync, readFileSync } from 'node:fs';
import path from 'node:path';
import {
  BACKUP_COLLECTION_NAMES,
  BACKUP_COLLECTIONS,
  FORMAT_VERSION,
  readBackup,
} from '@coach/core/backup';
import { describe, expect, test } from 'vitest';
import { createFileDatabaseService, readCollections, runWithDatabase } from '../databases';
import { createTemporaryDirectory } from '../temporary-directory';

const VERSIONS = Array.from({ length: FORMAT_VERSION + 1 }, (_, version) => version);

function getSampleDirectory(version) {
  return path.join(import.meta.dirname, String(version));
}

function readSampleBackup(version) {
  return readBackup(readFileSync(path.join(getSampleDirectory(version), 'backup.json'), 'utf8'));
}

describe.each(VERSIONS)('format %i', (version) => {
  test("today's schemas accept every field of the sample backup", async () => {
    for (const [name, records] of Object.entries((await readSampleBackup(version)).collections)) {
      expect(BACKUP_COLLECTIONS[name].schema.array().parse(records)).toEqual(records);
    }
  });

  test('the sample database opens with the same records', async () => {
    const directory = createTemporaryDirectory();
    cpSync(getSampleDirectory(version), directory, { recursive: true });
    expect(await runWithDatabase(createFileDatabaseService(directory), readCollections)).toEqual(
      (await readSampleBackup(version)).collections,
    );
  });
});

test('the current samples hold records of every collection', async () => {
  const { collections } = await readSampleBackup(FORMAT_VERSION);
  expect(BACKUP_COLLECTION_NAMES.filter((name) => collections[name].length === 0)).toEqual([]);
});
