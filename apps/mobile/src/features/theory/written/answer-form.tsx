import { writtenAnswerSchema } from '@coach/core/api';
import type { WrittenQuestion } from '@coach/core/content';
import {
  createWrittenAttempt,
  createWrittenDraft,
  setAnswerUngraded,
  type WrittenDraft,
} from '@coach/core/study';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { FlagButton } from '../../../components/content/flag-button';
import { ConsentSheet } from '../../../components/grading/consent-sheet';
import { SaveErrorBanner } from '../../../components/records/save-error-banner';
import { AnswerCount, AnswerField } from '../../../components/written/answer-field';
import { WrittenPrompt } from '../../../components/written/written-prompt';
import { getNow } from '../../../services/clock';
import { useUser } from '../../../services/use-session';
import { writtenDrafts } from '../../../store/answer-drafts';
import { Button } from '../../../ui/button';
import { Screen } from '../../../ui/screen';
import { useAttemptDraft } from '../use-attempt-draft';

interface AnswerFormProps {
  question: WrittenQuestion;
  chapterTitle: string;
  storedDraft: WrittenDraft | null;
}

export function AnswerForm({ question, chapterTitle, storedDraft }: AnswerFormProps) {
  const { id: userId, aiConsent } = useUser();
  const { draft, updateDraft, submitAttempt, saveChanges, hasSaveFailed } = useAttemptDraft(
    writtenDrafts,
    () => storedDraft ?? createWrittenDraft(question.id, getNow()),
  );
  const [isErrorShown, setIsErrorShown] = useState(false);
  const [isConsentOpen, setIsConsentOpen] = useState(false);
  const { answer } = draft;
  const error = writtenAnswerSchema.safeParse(answer).error?.issues[0]?.message;

  function submitAnswer(hasConsent: boolean) {
    setIsConsentOpen(false);
    const now = getNow();
    const fields = { id: randomUUID(), userId, title: chapterTitle, question, answer };
    const waitingAttempt = createWrittenAttempt(fields, now);
    const attempt = hasConsent
      ? waitingAttempt
      : setAnswerUngraded(waitingAttempt, 'noConsent', now);
    void submitAttempt(attempt, { answer: '' });
  }

  function startMarking() {
    Keyboard.dismiss();
    if (error) setIsErrorShown(true);
    else if (aiConsent) submitAnswer(true);
    else setIsConsentOpen(true);
  }

  return (
    <Screen
      title="Written question"
      headerAction={<FlagButton isIconOnly kind="question" itemId={question.id} />}
      footer={
        <>
          <AnswerCount answer={answer} />
          <Button label="Mark" onPress={startMarking} />
        </>
      }
    >
      {hasSaveFailed && <SaveErrorBanner onRetry={saveChanges} />}
      <WrittenPrompt question={question} caption={`${chapterTitle} · ${question.maxScore} marks`} />
      <AnswerField
        value={answer}
        error={isErrorShown ? error : undefined}
        onChangeText={(text) => updateDraft({ answer: text })}
      />
      {isConsentOpen && (
        <ConsentSheet
          declineLabel="Continue without AI"
          onAllow={() => submitAnswer(true)}
          onDecline={() => submitAnswer(false)}
          onClose={() => setIsConsentOpen(false)}
        />
      )}
    </Screen>
  );
}
