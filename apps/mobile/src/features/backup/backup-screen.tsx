import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { describeLastBackup } from '../../components/backup/backup-row';
import { useServices } from '../../services/context';
import { useUser } from '../../services/use-session';
import { readBackupStatus } from '../../store/backup-status';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { UNFINISHED_RESTORE_MESSAGE } from './messages';
import { ProgressScreen } from './progress-screen';
import { RestoreScreen } from './restore-screen';
import { useBackupFiles } from './use-backup-files';

const TITLE = 'Backup and restore';

export function BackupScreen() {
  const status = readBackupStatus(useServices().preferences, useUser().id);
  const { progress, errorMessage, openedBackup, saveBackup, openBackup, closeBackup } =
    useBackupFiles();
  if (progress) return <ProgressScreen title={TITLE} {...progress} />;
  if (openedBackup) return <RestoreScreen {...openedBackup} onClose={closeBackup} />;
  return (
    <Screen
      title={TITLE}
      footer={
        <>
          <Button label="Restore from a file" variant="secondary" onPress={openBackup} />
          <Button label="Save a backup" onPress={saveBackup} />
        </>
      }
    >
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      {status.isRestoreUnfinished && <Banner tone="warning" message={UNFINISHED_RESTORE_MESSAGE} />}
      <EmptyState
        icon={ArchiveRestore}
        title={describeLastBackup(status)}
        message="Your tastings, quizzes, cards and progress are kept only on this phone. A backup puts them all in one file: keep it somewhere else, such as a cloud drive."
      >
        <Text variant="caption" colour="muted" align="center">
          The file isn't encrypted. It holds your name, e-mail address and notes, but never your
          password.
        </Text>
        <Button label="Privacy" variant="text" onPress={() => router.navigate('/privacy')} />
      </EmptyState>
    </Screen>
  );
}
