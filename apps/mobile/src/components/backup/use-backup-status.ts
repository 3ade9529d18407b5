import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useServices } from '../../services/context';
import { useUser } from '../../services/use-session';
import { readBackupStatus, updateBackupStatus, type BackupStatus } from '../../store/backup-status';

/** `status` is read each time the screen gains focus, and is undefined until the first time. */
export function useBackupStatus() {
  const { preferences } = useServices();
  const userId = useUser().id;
  const [status, setStatus] = useState<BackupStatus>();
  useFocusEffect(
    useCallback(() => setStatus(readBackupStatus(preferences, userId)), [preferences, userId]),
  );

  function updateStatus(changes: BackupStatus) {
    updateBackupStatus(preferences, userId, changes);
    setStatus({ ...status, ...changes });
  }

  return { status, updateStatus };
}
