import { formatDay } from '@coach/core/calendar';
import { useMemo, useState } from 'react';
import { useUser } from '../../services/use-session';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { SwitchRow } from '../../ui/switch-row';
import { Text } from '../../ui/text';
import { DeletionsSheet } from './deletions-sheet';
import { describeSettings } from './describe-settings';
import { RESTORE_FAILURE_MESSAGE } from './messages';
import { listRecordKeys } from './plan-restore';
import { ProgressScreen } from './progress-screen';
import { describeRecords, RecordCounts } from './record-counts';
import { RestoredScreen } from './restored-screen';
import type { OpenedBackup } from './use-backup-files';
import { useRestore } from './use-restore';

/** Shows what a backup holds, takes the student's choices, and restores it. */
export function RestoreScreen({ backup, plan, onClose }: OpenedBackup & { onClose: () => void }) {
  const user = useUser();
  const { progress, result, hasFailed, startRestore } = useRestore(backup);
  const [restoresDeleted, setRestoresDeleted] = useState(false);
  const [appliesSettings, setAppliesSettings] = useState(false);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const recordKeys = useMemo(() => listRecordKeys(backup), [backup]);
  if (progress) return <ProgressScreen title="Restore" {...progress} />;
  if (result) return <RestoredScreen {...result} />;

  function confirmRestore(appliesDeletions: boolean) {
    setIsSheetOpen(false);
    startRestore({ restoresDeleted, appliesDeletions, appliesSettings });
  }

  function requestRestore() {
    if (plan.deletedInBackup.length > 0) setIsSheetOpen(true);
    else confirmRestore(false);
  }

  return (
    <Screen
      title="Restore"
      onBack={onClose}
      footer={<Button label={hasFailed ? 'Restore again' : 'Restore'} onPress={requestRestore} />}
    >
      {hasFailed && <Banner tone="error" message={RESTORE_FAILURE_MESSAGE} />}
      <Column gap="xs">
        <Text variant="quote" colour="accent">
          Saved on {formatDay(backup.savedAt.day, 'd LLLL yyyy')}
        </Text>
        <Text variant="detail" colour="muted">
          This backup is added to what is on this phone. Where both hold the same item, the newer is
          kept.
        </Text>
      </Column>
      {backup.email !== user.email && (
        <Banner
          message={`It was saved by another account, ${backup.email}. Its work will become part of yours.`}
        />
      )}
      <Section title="In this backup">
        <RecordCounts keys={recordKeys} emptyText="No tastings, quizzes or cards." />
      </Section>
      {plan.deletedOnPhone.length > 0 && (
        <SwitchRow
          label="Bring back what I deleted"
          detail={describeRecords(plan.deletedOnPhone)}
          value={restoresDeleted}
          onChange={setRestoresDeleted}
        />
      )}
      {describeSettings(backup.settings) !== describeSettings(user) && (
        <SwitchRow
          label="Use the backup's settings"
          detail={describeSettings(backup.settings)}
          value={appliesSettings}
          onChange={setAppliesSettings}
        />
      )}
      {isSheetOpen && (
        <DeletionsSheet
          keys={plan.deletedInBackup}
          onChoose={confirmRestore}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
