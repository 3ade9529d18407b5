import { formatDay } from '@coach/core/calendar';
import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { BackupStatus } from '../../store/backup-status';
import { ListRow } from '../../ui/list-row';
import { useBackupStatus } from './use-backup-status';

export function describeLastBackup({ lastBackup }: BackupStatus): string {
  return lastBackup ? `Last backup: ${formatDay(lastBackup.day)}` : 'No backup yet';
}

export function BackupRow() {
  const { status } = useBackupStatus();
  return (
    <ListRow
      title="Backup and restore"
      detail={status && describeLastBackup(status)}
      icon={ArchiveRestore}
      onPress={() => router.navigate('/backup')}
    />
  );
}
