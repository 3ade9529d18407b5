import { formatDay } from '@coach/core/calendar';
import { router } from 'expo-router';
import Mic from 'lucide-react-native/icons/mic';
import Settings from 'lucide-react-native/icons/settings';
import { SessionBanner } from '../../components/account/session-banner';
import { useNewRecordId } from '../../components/records/use-new-record-id';
import { useToday } from '../../components/time/use-today';
import { useUser } from '../../services/use-session';
import { dailyGoals } from '../../store/daily-goals';
import { useLiveQuery } from '../../store/use-live-query';
import { Button, IconButton } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { GUTTER } from '../../ui/theme';
import { BackupSuggestion } from './backup-suggestion';
import { ExamCountdown } from './exam-countdown';
import { GoalPanel } from './goal-panel';
import { NextStepRow } from './next-step-row';
import { observeRecentWork } from './observe-recent-work';
import { RecentWork } from './recent-work';

function NewTastingButton() {
  const tastingId = useNewRecordId();
  return (
    <Button
      label="New tasting"
      icon={Mic}
      onPress={() => router.navigate(`/tasting/${tastingId}`)}
    />
  );
}

export function HomeScreen() {
  const today = useToday();
  const { examDate } = useUser();
  const goal = useLiveQuery(dailyGoals.observeById, today);
  const recentWork = useLiveQuery(observeRecentWork);
  return (
    <Screen
      kind="tab"
      title="Today"
      hasTextInput={false}
      headerAction={
        <IconButton label="Settings" icon={Settings} onPress={() => router.navigate('/settings')} />
      }
      footer={<NewTastingButton />}
    >
      {examDate ? (
        <ExamCountdown today={today} examDate={examDate} />
      ) : (
        <Text variant="quote" colour="muted" style={{ marginTop: -GUTTER }}>
          {formatDay(today, 'cccc d LLLL')}
        </Text>
      )}
      <SessionBanner />
      {goal !== undefined && recentWork && (
        <>
          <GoalPanel today={today} goal={goal} />
          <NextStepRow />
          <BackupSuggestion />
          <RecentWork {...recentWork} />
        </>
      )}
    </Screen>
  );
}
