import {
  BACKUP_COLLECTION_NAMES,
  type Backup,
  type BackupCollectionName,
  type StoredRecord,
} from '@coach/core/backup';
import { readAllRecords, splitIntoBatches } from '../../store/batches';
import type { Database } from '../../store/database';
import { deletions } from '../../store/deletions';

const WORK_COLLECTION_NAMES = BACKUP_COLLECTION_NAMES.filter((name) => name !== 'deletions');

export interface RecordKey {
  name: BackupCollectionName;
  id: string;
}

/** The records that one side holds and the other has deleted. The student decides about them. */
export interface RestorePlan {
  deletedOnPhone: RecordKey[];
  deletedInBackup: RecordKey[];
}

export function listRecordKeys({ collections }: Backup): RecordKey[] {
  return WORK_COLLECTION_NAMES.flatMap((name) => collections[name].map(({ id }) => ({ name, id })));
}

/** Leaves out a deletion whose record is in the file too: it was interrupted, or undone. */
export function listDeletions(backup: Backup): StoredRecord[] {
  const recordIds = new Set(listRecordKeys(backup).map(({ id }) => id));
  return backup.collections.deletions
    .filter(({ id }) => !recordIds.has(id))
    .map(({ id, createdAt }) => ({ id, createdAt }));
}

/** A deletion names no collection, so this searches them all. Deletable records have random ids. */
export async function findStoredKeys(database: Database, ids: string[]): Promise<RecordKey[]> {
  const keys: RecordKey[] = [];
  for (const name of WORK_COLLECTION_NAMES) {
    for (const batch of splitIntoBatches(ids)) {
      const documents = await database[name].storageInstance.findDocumentsById(batch, false);
      keys.push(...documents.map(({ id }) => ({ name, id })));
    }
  }
  return keys;
}

export async function findDeletionIds(database: Database): Promise<string[]> {
  return (await readAllRecords(database, deletions)).map(({ id }) => id);
}

/** Writes nothing. */
export async function planRestore(database: Database, backup: Backup): Promise<RestorePlan> {
  const deletedIds = new Set(await findDeletionIds(database));
  for (const { id } of await findStoredKeys(database, [...deletedIds])) deletedIds.delete(id);
  const backupDeletionIds = listDeletions(backup).map(({ id }) => id);
  return {
    deletedOnPhone: listRecordKeys(backup).filter(({ id }) => deletedIds.has(id)),
    deletedInBackup: await findStoredKeys(database, backupDeletionIds),
  };
}
