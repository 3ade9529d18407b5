import {
  BackupError,
  getBackupFileName,
  MAX_BACKUP_BYTES,
  readBackup,
  type Backup,
} from '@coach/core/backup';
import { useState } from 'react';
import { getNow } from '../../services/clock';
import { useServices } from '../../services/context';
import { useUser } from '../../services/use-session';
import { updateBackupStatus } from '../../store/backup-status';
import { createYielder } from '../../store/batches';
import { useDatabase } from '../../store/context';
import { createBackup } from './create-backup';
import { describeOversizedFile, PROBLEM_MESSAGES, SAVE_FAILURE_MESSAGE } from './messages';
import { planRestore, type RestorePlan } from './plan-restore';
import { useProgressTask, type ShowProgress } from './use-progress-task';

/** Lets the progress screen appear before JSON.parse, which blocks until it has read the file. */
const PAINT_DELAY_MS = 30;

export interface OpenedBackup {
  backup: Backup;
  plan: RestorePlan;
}

/** Saves a backup file, or opens one for a preview. Neither changes the student's work. */
export function useBackupFiles() {
  const { files, preferences } = useServices();
  const database = useDatabase();
  const user = useUser();
  const [errorMessage, setErrorMessage] = useState<string>();
  const [openedBackup, setOpenedBackup] = useState<OpenedBackup>();

  async function saveFile(showProgress: ShowProgress) {
    setErrorMessage(undefined);
    showProgress(0);
    const now = getNow();
    const text = await createBackup(database, user, now, showProgress);
    const name = getBackupFileName(now.day);
    const outcome = await files.saveFile({ name, mimeType: 'application/json', text });
    if (outcome === 'saved') updateBackupStatus(preferences, user.id, { lastBackup: now });
  }

  async function openText(text: string, showProgress: ShowProgress) {
    showProgress(0);
    await new Promise((resolve) => setTimeout(resolve, PAINT_DELAY_MS));
    const yieldToUi = createYielder();
    const backup = await readBackup(text, (fraction) => {
      showProgress(fraction);
      return yieldToUi();
    });
    setOpenedBackup({ backup, plan: await planRestore(database, backup) });
  }

  async function openFile(showProgress: ShowProgress) {
    setErrorMessage(undefined);
    const result = await files.pickText(MAX_BACKUP_BYTES);
    if (result.status === 'tooLarge') setErrorMessage(describeOversizedFile(result.sizeBytes));
    if (result.status === 'picked') await openText(result.content, showProgress);
  }

  const saveTask = useProgressTask('Making your backup', saveFile, () =>
    setErrorMessage(SAVE_FAILURE_MESSAGE),
  );
  const openTask = useProgressTask('Checking the file', openFile, (error) =>
    setErrorMessage(PROBLEM_MESSAGES[error instanceof BackupError ? error.problem : 'unreadable']),
  );
  return {
    progress: saveTask.progress ?? openTask.progress,
    errorMessage,
    openedBackup,
    saveBackup: saveTask.startTask,
    openBackup: openTask.startTask,
    closeBackup: () => setOpenedBackup(undefined),
  };
}
