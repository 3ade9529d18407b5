import {
  BACKUP_COLLECTION_NAMES,
  mergeRestoredRecord,
  type Backup,
  type StoredRecord,
} from '@coach/core/backup';
import { sumBy } from '@coach/core/numbers';
import { createYielder, splitIntoBatches } from '../../store/batches';
import type { Database } from '../../store/database';
import { deleteRecords } from '../../store/deletions';
import { getRepository } from '../../store/repositories';
import { listCacheFlushers } from '../../store/summary-view';
import {
  findDeletionIds,
  findStoredKeys,
  listDeletions,
  planRestore,
  type RecordKey,
} from './plan-restore';

/** A cache takes about as long to rebuild as this many batches take to write. */
const CACHE_STEP_WEIGHT = 5;

export interface RestoreOptions {
  /** The account that the restored records will belong to. */
  userId: string;
  /** Brings back the backup's records that were deleted on this phone. */
  restoresDeleted?: boolean;
  /** Deletes this phone's records that the backup lists as deleted. */
  appliesDeletions?: boolean;
  /** Receives a fraction. */
  onProgress?: (fraction: number) => void;
}

export interface RestoreResult {
  written: RecordKey[];
  deleted: RecordKey[];
}

interface Step {
  weight: number;
  runStep: () => Promise<unknown>;
}

async function runSteps(steps: Step[], onProgress: RestoreOptions['onProgress']) {
  const yieldToUi = createYielder();
  const totalWeight = sumBy(steps, ({ weight }) => weight);
  let doneWeight = 0;
  for (const { weight, runStep } of steps) {
    await runStep();
    doneWeight += weight;
    onProgress?.(doneWeight / totalWeight);
    await yieldToUi();
  }
}

async function removeDeletionsOfStoredRecords(database: Database) {
  const storedKeys = await findStoredKeys(database, await findDeletionIds(database));
  await database.deletions.bulkRemove(storedKeys.map(({ id }) => id));
}

/** Every step is idempotent, so after a failure or a kill a second call completes the restore. */
export async function restoreBackup(
  database: Database,
  backup: Backup,
  { userId, restoresDeleted, appliesDeletions, onProgress }: RestoreOptions,
): Promise<RestoreResult> {
  const { deletedOnPhone, deletedInBackup } = await planRestore(database, backup);
  const skippedKeys = [
    ...(restoresDeleted ? [] : deletedOnPhone),
    ...(appliesDeletions ? [] : deletedInBackup),
  ];
  const skippedIds = new Set(skippedKeys.map(({ id }) => id));
  const collections = { ...backup.collections, deletions: listDeletions(backup) };
  const result: RestoreResult = { written: [], deleted: appliesDeletions ? deletedInBackup : [] };

  async function mergeBatch(name: RecordKey['name'], records: StoredRecord[]) {
    const ids = await getRepository(name).mergeRecords(database, records, (stored, record) =>
      mergeRestoredRecord(name, stored, record, userId),
    );
    if (name !== 'deletions') result.written.push(...ids.map((id) => ({ name, id })));
  }

  const deletionSteps = result.deleted.map(({ name, id }) => ({
    weight: 1,
    runStep: () => deleteRecords(database, [{ repository: { name }, id }]),
  }));
  const mergeSteps = BACKUP_COLLECTION_NAMES.flatMap((name) => {
    const records = collections[name].filter(({ id }) => !skippedIds.has(id));
    return splitIntoBatches(records).map((batch) => ({
      weight: 1,
      runStep: () => mergeBatch(name, batch),
    }));
  });
  const cleanupStep = { weight: 1, runStep: () => removeDeletionsOfStoredRecords(database) };
  const cacheSteps = listCacheFlushers().map((flushCache) => ({
    weight: CACHE_STEP_WEIGHT,
    runStep: () => flushCache(database),
  }));
  await runSteps([...deletionSteps, ...mergeSteps, cleanupStep, ...cacheSteps], onProgress);
  return result;
}
