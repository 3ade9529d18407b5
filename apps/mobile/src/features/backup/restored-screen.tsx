import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Button } from '../../ui/button';
import { DoubleTapGuard } from '../../ui/double-tap-guard';
import { EmptyState } from '../../ui/empty-state';
import { navigateBack, Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { describeRecords, RecordCounts } from './record-counts';
import type { RestoreResult } from './restore-backup';

export function RestoredScreen({ written, deleted }: RestoreResult) {
  const hasAdditions = describeRecords(written) !== '';
  const sentences = [
    !hasAdditions && 'There was nothing new to add.',
    deleted.length > 0 && `Deleted as you asked: ${describeRecords(deleted)}.`,
  ];
  return (
    <Screen
      title="Restore"
      footer={
        <DoubleTapGuard>
          <Button label="Done" onPress={navigateBack} />
        </DoubleTapGuard>
      }
    >
      <EmptyState
        icon={CircleCheck}
        title="Backup restored"
        message={sentences.filter(Boolean).join(' ')}
      />
      {hasAdditions && (
        <Section title="Added or updated">
          <RecordCounts keys={written} />
        </Section>
      )}
    </Screen>
  );
}
