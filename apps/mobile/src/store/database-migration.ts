import {
  BACKUP_COLLECTION_NAMES,
  migrateRecord,
  type BackupCollectionName,
  type Migration,
  type StoredRecord,
} from '@coach/core/backup';
import { scanWritesSince } from './batches';
import type { Database } from './database';
import { dropOtherFormats, listTables, openTable, writeFormatVersion } from './database-formats';
import { executeQuery } from './queries';
import { getRepository } from './repositories';

async function copyCollection(
  database: Database,
  name: BackupCollectionName,
  storedVersion: number,
  migrations: Migration[],
) {
  const tables = await listTables(database);
  const table = tables.find(({ data }) => data.name === name && data.version === storedVersion);
  if (!table) return;
  const pendingMigrations = migrations.slice(storedVersion);
  const source = await openTable(database, table);
  let sourceCount = 0;
  try {
    // Every RxDB schema has an index on the write time, whatever else changes.
    await scanWritesSince(source, 0, (documents) => {
      const records = documents
        .filter(({ _deleted }) => !_deleted)
        .map(({ record }) => migrateRecord(name, record as StoredRecord, pendingMigrations));
      sourceCount += records.length;
      return getRepository(name).mergeRecords(database, records, (_stored, record) => record);
    });
  } finally {
    await source.close();
  }
  const copiedCount = await executeQuery(database[name].count());
  if (copiedCount !== sourceCount) {
    throw new Error(`migration of ${name} stored ${copiedCount} of ${sourceCount} records`);
  }
}

/**
 * Fills the open, empty collections from the tables of `storedVersion`, which are only read. One
 * write then commits the new format, so a failure or a kill before it leaves the old one whole.
 *
 * Do not use RxDB's migration plugin instead. After a strategy throws, it resumes past the failed
 * batch and then removes the old table, which loses those documents.
 */
export async function migrateDatabase(
  database: Database,
  storedVersion: number,
  migrations: Migration[],
) {
  for (const name of BACKUP_COLLECTION_NAMES) {
    await copyCollection(database, name, storedVersion, migrations);
  }
  await writeFormatVersion(database, migrations.length);
  await dropOtherFormats(database, migrations.length);
}
