import {
  createQuizAttempt,
  createQuizDraft,
  type LatestResults,
  type QuizDraft,
  type QuizItem,
} from '@coach/core/study';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { QuizStepScreen } from '../../../components/quiz/quiz-step-screen';
import { SaveErrorBanner } from '../../../components/records/save-error-banner';
import { getNow } from '../../../services/clock';
import { useUser } from '../../../services/use-session';
import { quizDrafts } from '../../../store/answer-drafts';
import { observeLatestResults } from '../../../store/attempts';
import { useLiveQuery } from '../../../store/use-live-query';
import { Banner } from '../../../ui/banner';
import { LoadingScreen } from '../../../ui/screen';
import { useAttemptDraft } from '../use-attempt-draft';

interface QuizStepsProps {
  title: string;
  /** Shown when there is no question to ask. */
  emptyScreen: ReactNode;
  createInitialDraft: () => QuizDraft;
}

function QuizSteps({ title, emptyScreen, createInitialDraft }: QuizStepsProps) {
  const { id: userId } = useUser();
  const { draft, updateDraft, submitAttempt, saveChanges, hasSaveFailed } = useAttemptDraft(
    quizDrafts,
    createInitialDraft,
  );
  const [openedDraft] = useState(draft);
  const { attemptId, items, itemIndex } = draft;
  const currentItem = items[itemIndex];
  if (!currentItem) return emptyScreen;
  const isJustResumed = draft === openedDraft && items.some(({ answer }) => answer !== null);

  function storeAnswer(answer: number) {
    updateDraft({
      items: items.map((item) => (item === currentItem ? { ...item, answer } : item)),
    });
  }

  function finishQuiz() {
    const now = getNow();
    const attempt = createQuizAttempt(
      { id: attemptId, userId, kind: 'mcq', title, day: now.day, items },
      now,
    );
    void submitAttempt(attempt, { items: [], itemIndex: 0 });
  }

  function showNextQuestion() {
    updateDraft({ itemIndex: itemIndex + 1 });
  }

  return (
    <QuizStepScreen
      title={title}
      item={currentItem}
      index={itemIndex}
      itemCount={items.length}
      finishLabel="See my score"
      banner={
        <>
          {isJustResumed && <Banner message="Carrying on where you left off." />}
          {hasSaveFailed && <SaveErrorBanner onRetry={saveChanges} />}
        </>
      }
      onAnswer={storeAnswer}
      onNext={itemIndex === items.length - 1 ? finishQuiz : showNextQuestion}
    />
  );
}

interface QuizSessionProps extends Pick<QuizStepsProps, 'title' | 'emptyScreen'> {
  /** The id under which the unfinished quiz is stored. */
  draftId: string;
  drawItems: (results: LatestResults) => QuizItem[];
}

/** Resumes the unfinished quiz, or else draws a new one. */
export function QuizSession({ draftId, drawItems, title, emptyScreen }: QuizSessionProps) {
  const storedDraft = useLiveQuery(quizDrafts.observeById, draftId);
  const results = useLiveQuery(observeLatestResults);
  if (storedDraft === undefined || !results) return <LoadingScreen title={title} />;

  const createInitialDraft = (): QuizDraft => {
    if (storedDraft && storedDraft.items.length > 0) return storedDraft;
    const fields = { id: draftId, attemptId: randomUUID(), items: drawItems(results) };
    return createQuizDraft(fields, getNow());
  };
  return (
    <QuizSteps title={title} emptyScreen={emptyScreen} createInitialDraft={createInitialDraft} />
  );
}
