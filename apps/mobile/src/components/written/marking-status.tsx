import type { Moment } from '@coach/core/calendar';
import {
  applySelfMark,
  requestMarking,
  setAnswerUngraded,
  type MarkableAnswer,
} from '@coach/core/study';
import { router } from 'expo-router';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useState } from 'react';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { Spinner } from '../../ui/spinner';
import { showSaveError } from '../../ui/toast';
import { AiGradingButton } from '../grading/ai-grading-button';
import { getWaitingTitle, UNGRADED_MESSAGES, WAITING_MESSAGES } from '../grading/grading-messages';
import { SelfMarkSheet } from './self-mark-sheet';

function describeStatus({ status, waitingReason, ungradedReason }: MarkableAnswer) {
  if (status !== 'waiting') {
    return { icon: CircleDashed, ...UNGRADED_MESSAGES[ungradedReason ?? 'studentChoice'] };
  }
  const title = getWaitingTitle(waitingReason);
  return waitingReason
    ? { icon: CloudOff, title, message: WAITING_MESSAGES[waitingReason] }
    : { icon: PenLine, title, message: 'You can leave this screen. The mark will be kept.' };
}

interface MarkingButtonProps extends Pick<MarkableAnswer, 'waitingReason'> {
  onStart: () => void;
}

function MarkingButton({ waitingReason, onStart }: MarkingButtonProps) {
  switch (waitingReason) {
    case 'signIn':
      return (
        <Button label="Sign in" variant="secondary" onPress={() => router.navigate('/sign-in')} />
      );
    case 'connection':
      return <Button label="Retry" variant="secondary" onPress={onStart} />;
    default:
      return (
        <AiGradingButton
          label="Mark with AI"
          variant="secondary"
          declineLabel="Keep it ungraded"
          onStart={onStart}
        />
      );
  }
}

interface MarkingStatusProps<Answer> {
  answer: Answer;
  /** Stores `getNext` of the stored answer, and rejects if the write fails. */
  onUpdate: (getNext: (current: Answer, now: Moment) => Answer) => Promise<unknown>;
}

/** The state of an answer without a mark, and what the student can do about it. */
export function MarkingStatus<Answer extends MarkableAnswer>({
  answer,
  onUpdate,
}: MarkingStatusProps<Answer>) {
  const [isSelfMarkOpen, setIsSelfMarkOpen] = useState(false);
  const { status, waitingReason } = answer;

  function startMarking() {
    onUpdate(requestMarking).catch(showSaveError);
  }

  function saveUngraded() {
    onUpdate((current, now) => setAnswerUngraded(current, 'studentChoice', now)).catch(
      showSaveError,
    );
  }

  return (
    <EmptyState {...describeStatus(answer)}>
      {status === 'waiting' && !waitingReason ? (
        <Spinner label="Marking" colour="accent" />
      ) : (
        <Column gap="sm">
          <MarkingButton waitingReason={waitingReason} onStart={startMarking} />
          <Button
            label="Mark it myself"
            variant="secondary"
            onPress={() => setIsSelfMarkOpen(true)}
          />
          {waitingReason && <Button label="Save ungraded" variant="text" onPress={saveUngraded} />}
        </Column>
      )}
      {isSelfMarkOpen && (
        <SelfMarkSheet
          question={answer.question}
          answer={answer.answer}
          onSave={(indexes) => onUpdate((current, now) => applySelfMark(current, indexes, now))}
          onClose={() => setIsSelfMarkOpen(false)}
        />
      )}
    </EmptyState>
  );
}
