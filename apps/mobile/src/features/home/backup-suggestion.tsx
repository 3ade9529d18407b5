import { router } from 'expo-router';
import { defer, of } from 'rxjs';
import { useBackupStatus } from '../../components/backup/use-backup-status';
import { getNow } from '../../services/clock';
import { isBackupDue, type BackupStatus } from '../../store/backup-status';
import type { Database } from '../../store/database';
import { useRetainedLiveQuery } from '../../store/use-live-query';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/theme';

const BACKUP_SUGGESTION = {
  message: 'Over a month of your work is kept only on this phone.',
  label: 'Back it up',
};

const RESTORE_SUGGESTION = {
  message: "Your last restore didn't finish, so some of that backup isn't here yet.",
  label: 'Finish restoring',
};

function observeIsDue(database: Database, status: BackupStatus | undefined) {
  return status ? defer(() => isBackupDue(database, status, getNow())) : of(false);
}

export function BackupSuggestion() {
  const { status, updateStatus } = useBackupStatus();
  const { result: isDue } = useRetainedLiveQuery(observeIsDue, status);
  if (!isDue && !status?.isRestoreUnfinished) return null;

  const { message, label } = status?.isRestoreUnfinished ? RESTORE_SUGGESTION : BACKUP_SUGGESTION;
  const dismissSuggestion = () =>
    updateStatus({ dismissedAt: getNow().instant, isRestoreUnfinished: false });
  return (
    <Column>
      <Text variant="detail" colour="muted">
        {message}
      </Text>
      <Row wraps style={{ columnGap: SPACE.xl }}>
        <Button label={label} variant="text" onPress={() => router.navigate('/backup')} />
        <Button label="Not now" variant="text" onPress={dismissSuggestion} />
      </Row>
    </Column>
  );
}
