import type { BackupCollectionName, StoredRecord } from './collections';

/** Converts records to the next format. A collection without a strategy is unchanged. */
export type Migration = Partial<
  Record<BackupCollectionName, (record: StoredRecord) => StoredRecord>
>;

/** Entry N converts format N to format N + 1, in databases and in backup files. Append only. */
export const MIGRATIONS: Migration[] = [];

export const FORMAT_VERSION = MIGRATIONS.length;

export function migrateRecord(
  name: BackupCollectionName,
  record: StoredRecord,
  migrations: Migration[],
): StoredRecord {
  return migrations.reduce((current, migration) => migration[name]?.(current) ?? current, record);
}
