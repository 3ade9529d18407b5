import { markUngraded, requestGrading, type Tasting } from '@coach/core/tasting';
import { router } from 'expo-router';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import PenLine from 'lucide-react-native/icons/pen-line';
import { AiGradingButton } from '../../../components/grading/ai-grading-button';
import {
  getWaitingTitle,
  UNGRADED_MESSAGES,
  WAITING_MESSAGES,
} from '../../../components/grading/grading-messages';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { Column } from '../../../ui/layout';
import { Spinner } from '../../../ui/spinner';
import { useTastingUpdate } from './use-tasting-update';

function WaitingStatus({ tasting: { id, waitingReason } }: { tasting: Tasting }) {
  const updateTasting = useTastingUpdate(id);
  const title = getWaitingTitle(waitingReason);

  if (!waitingReason) {
    return (
      <EmptyState
        icon={PenLine}
        title={title}
        message="You can leave this screen. The result will be kept."
      >
        <Spinner label={title} colour="accent" />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon={CloudOff} title={title} message={WAITING_MESSAGES[waitingReason]}>
      <Column gap="sm">
        {waitingReason === 'signIn' ? (
          <Button label="Sign in" variant="secondary" onPress={() => router.navigate('/sign-in')} />
        ) : (
          <Button label="Retry" variant="secondary" onPress={() => updateTasting(requestGrading)} />
        )}
        <Button
          label="Save ungraded"
          variant="text"
          onPress={() =>
            updateTasting((current, now) => markUngraded(current, 'studentChoice', now))
          }
        />
      </Column>
    </EmptyState>
  );
}

function UngradedStatus({ tasting }: { tasting: Tasting }) {
  const updateTasting = useTastingUpdate(tasting.id);
  return (
    <EmptyState
      icon={CircleDashed}
      {...UNGRADED_MESSAGES[tasting.ungradedReason ?? 'studentChoice']}
    >
      <AiGradingButton
        label="Grade now"
        variant="secondary"
        declineLabel="Keep it ungraded"
        onStart={() => updateTasting(requestGrading)}
      />
    </EmptyState>
  );
}

/** The state of a tasting without a grade, and what the student can do about it. */
export function GradingStatus({ tasting }: { tasting: Tasting }) {
  return tasting.status === 'waiting' || tasting.isGradingPaused ? (
    <WaitingStatus tasting={tasting} />
  ) : (
    <UngradedStatus tasting={tasting} />
  );
}
