import type { User } from '@coach/core/api';
import { BACKUP_COLLECTION_NAMES, createBackupWriter } from '@coach/core/backup';
import type { Moment } from '@coach/core/calendar';
import { scanRecords } from '../../store/batches';
import type { Database } from '../../store/database';
import { deletions, purgeDeletions } from '../../store/deletions';
import { executeQuery } from '../../store/queries';

/** Keeps a quiz deleted a moment ago out of the file. A full disk must not prevent the backup. */
async function tryPurgeDeletions(database: Database) {
  const unpurged = await deletions.findNewest(database, { group: 'unpurged' });
  if (unpurged.length > 0) await purgeDeletions(database, unpurged).catch(() => undefined);
}

/** The text of a backup file. `onProgress` receives a fraction. */
export async function createBackup(
  database: Database,
  user: User,
  now: Moment,
  onProgress?: (fraction: number) => void,
): Promise<string> {
  await tryPurgeDeletions(database);
  let totalCount = 0;
  for (const name of BACKUP_COLLECTION_NAMES)
    totalCount += await executeQuery(database[name].count());

  const writer = createBackupWriter(user, now);
  let writtenCount = 0;
  for (const name of BACKUP_COLLECTION_NAMES) {
    await scanRecords(database[name].storageInstance, (records) => {
      writer.addRecords(name, records);
      writtenCount += records.length;
      onProgress?.(Math.min(1, writtenCount / totalCount));
    });
  }
  return writer.getText();
}
