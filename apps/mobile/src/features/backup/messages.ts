import { BYTES_PER_MEGABYTE, MAX_BACKUP_BYTES, type BackupProblem } from '@coach/core/backup';

export const PROBLEM_MESSAGES: Record<BackupProblem | 'unreadable', string> = {
  empty: 'That file is empty, so nothing was restored. Save or download the backup again.',
  notBackup:
    "That file isn't a backup from this app, so nothing was restored. Look for one whose name begins with “wine-coach-backup”.",
  truncated:
    'That backup is cut off before its end, so nothing was restored. Download or copy it again.',
  damaged:
    'That backup is damaged, or was changed after it was saved, so nothing was restored. Try another copy.',
  newerFormat:
    'That backup is from a newer version of the app, so nothing was restored. Update the app, then try again.',
  unreadable:
    "That file couldn't be read, so nothing was restored. Download it to this phone, then try again.",
};

export const SAVE_FAILURE_MESSAGE =
  "The backup couldn't be saved. Free some storage, then try again.";

export const RESTORE_FAILURE_MESSAGE =
  'The restore stopped part-way. Nothing has been lost: free some storage, then restore again to finish.';

export const UNFINISHED_RESTORE_MESSAGE =
  "Your last restore didn't finish. Restore the same file again to complete it.";

export function describeOversizedFile(sizeBytes: number): string {
  const size = Math.ceil(sizeBytes / BYTES_PER_MEGABYTE).toLocaleString('en-GB');
  const limit = MAX_BACKUP_BYTES / BYTES_PER_MEGABYTE;
  return `That file is ${size} MB, and the limit for a backup is ${limit} MB. Nothing was restored.`;
}
