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
import { ActivityIndicator } from 'react-native';
import { useUser } from '../../services/use-session';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { usePalette } from '../../ui/theme';
import { showSaveError } from '../../ui/toast';
import { ConsentSheet } from '../consent-sheet';
import { getWaitingTitle, UNGRADED_MESSAGES, WAITING_MESSAGES } from '../grading-messages';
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
  const { aiConsent } = useUser();
  const palette = usePalette();
  const [openSheet, setOpenSheet] = useState<'consent' | 'selfMark'>();
  const { status, waitingReason } = answer;
  const closeSheet = () => setOpenSheet(undefined);

  function startMarking() {
    closeSheet();
    onUpdate(requestMarking).catch(showSaveError);
  }

  function saveUngraded() {
    onUpdate((current, now) => setAnswerUngraded(current, 'studentChoice', now)).catch(
      showSaveError,
    );
  }

  function getMarkingAction() {
    if (waitingReason === 'signIn')
      return { label: 'Sign in', onPress: () => router.navigate('/sign-in') };
    if (waitingReason === 'connection') return { label: 'Retry', onPress: startMarking };
    return {
      label: 'Mark with AI',
      onPress: aiConsent ? startMarking : () => setOpenSheet('consent'),
    };
  }

  return (
    <EmptyState {...describeStatus(answer)}>
      {status === 'waiting' && !waitingReason ? (
        <ActivityIndicator aria-label="Marking" color={palette.accent} />
      ) : (
        <Column gap="sm">
          <Button variant="secondary" {...getMarkingAction()} />
          <Button
            label="Mark it myself"
            variant="secondary"
            onPress={() => setOpenSheet('selfMark')}
          />
          {waitingReason && <Button label="Save ungraded" variant="text" onPress={saveUngraded} />}
        </Column>
      )}
      {openSheet === 'consent' && (
        <ConsentSheet
          declineLabel="Keep it ungraded"
          onAllow={startMarking}
          onDecline={closeSheet}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'selfMark' && (
        <SelfMarkSheet
          question={answer.question}
          answer={answer.answer}
          onSave={(indexes) => onUpdate((current, now) => applySelfMark(current, indexes, now))}
          onClose={closeSheet}
        />
      )}
    </EmptyState>
  );
}
