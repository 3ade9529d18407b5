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
import { showToast } from '../../ui/toast';
import { createBackup } from './create-backup';
import { describeOversizedFile, PROBLEM_MESSAGES, SAVE_FAILURE_MESSAGE } from './messages';
import { planRestore, type RestorePlan } from './plan-restore';
import { useTask, type ShowProgress } from './use-task';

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
  const { progress, runTask } = useTask();
  const [errorMessage, setErrorMessage] = useState<string>();
  const [openedBackup, setOpenedBackup] = useState<OpenedBackup>();

  async function saveFile(showProgress: ShowProgress) {
    setErrorMessage(undefined);
    showProgress(0);
    try {
      const now = getNow();
      const text = await createBackup(database, user, now, showProgress);
      const name = getBackupFileName(now.day);
      const outcome = await files.saveFile({ name, mimeType: 'application/json', text });
      if (outcome === 'cancelled') return;
      updateBackupStatus(preferences, user.id, { lastBackup: now });
      showToast('Backup made. Keep the file somewhere safe.');
    } catch (error) {
      console.warn('saving a backup failed', error);
      setErrorMessage(SAVE_FAILURE_MESSAGE);
    }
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
    try {
      const result = await files.pickText(MAX_BACKUP_BYTES);
      if (result.status === 'tooLarge') setErrorMessage(describeOversizedFile(result.sizeBytes));
      if (result.status === 'picked') await openText(result.content, showProgress);
    } catch (error) {
      const problem = error instanceof BackupError ? error.problem : 'unreadable';
      setErrorMessage(PROBLEM_MESSAGES[problem]);
    }
  }

  return {
    progress,
    errorMessage,
    openedBackup,
    saveBackup: () => void runTask('Making your backup', saveFile),
    openBackup: () => void runTask('Checking the file', openFile),
    closeBackup: () => setOpenedBackup(undefined),
  };
}
