import type { Backup } from '@coach/core/backup';
import { useState } from 'react';
import { useServices } from '../../services/context';
import { useUser } from '../../services/use-session';
import { hasUnsavedWork, readBackupStatus, updateBackupStatus } from '../../store/backup-status';
import { useDatabase } from '../../store/context';
import { restoreBackup, type RestoreResult } from './restore-backup';
import { useProgressTask, type ShowProgress } from './use-progress-task';

interface RestoreChoices {
  restoresDeleted: boolean;
  appliesDeletions: boolean;
  appliesSettings: boolean;
}

export function useRestore(backup: Backup) {
  const { auth, preferences } = useServices();
  const database = useDatabase();
  const userId = useUser().id;
  const [result, setResult] = useState<RestoreResult>();
  const [hasFailed, setHasFailed] = useState(false);

  /** The file counts as this phone's last backup, unless the phone has older work that is in none. */
  async function findLastBackup() {
    const status = readBackupStatus(preferences, userId);
    const { savedAt } = backup;
    if (status.lastBackup && status.lastBackup.instant > savedAt.instant) return status.lastBackup;
    return (await hasUnsavedWork(database, status, savedAt.instant)) ? status.lastBackup : savedAt;
  }

  async function runRestore(onProgress: ShowProgress, choices: RestoreChoices) {
    onProgress(0);
    const lastBackup = await findLastBackup();
    updateBackupStatus(preferences, userId, { isRestoreUnfinished: true });
    const restoreResult = await restoreBackup(database, backup, { ...choices, userId, onProgress });
    if (choices.appliesSettings) await auth.updateProfile(backup.settings);
    updateBackupStatus(preferences, userId, { isRestoreUnfinished: false, lastBackup });
    setResult(restoreResult);
  }

  const { progress, startTask } = useProgressTask('Restoring your work', runRestore, () =>
    setHasFailed(true),
  );
  return { progress, result, hasFailed, startRestore: startTask };
}
