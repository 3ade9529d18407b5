import { isAnswerCorrect, type GoalStepState } from '@coach/core/study';
import { calculatePercent } from '@coach/core/tasting';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { ScoreSummary } from '../../components/marks/score-summary';
import { attempts } from '../../store/attempts';
import { useLiveQuery } from '../../store/use-live-query';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { LoadingScreen, Screen } from '../../ui/screen';
import { RecapScreen } from './recap-screen';
import type { StepFrame } from './step-frame';

export function QuizRecapScreen({ quiz, ...frame }: StepFrame & { quiz: GoalStepState<'quiz'> }) {
  const attempt = useLiveQuery(attempts.observeById, quiz.attemptId);
  if (attempt === null && quiz.isSubmitted) {
    return (
      <Screen title={frame.title} footer={<Button {...frame.finishAction} />}>
        {frame.banner}
        <EmptyState
          icon={CircleCheck}
          title="You deleted this quiz"
          message="It still counts towards your daily goal."
        />
      </Screen>
    );
  }

  // After a deletion is undone, only the attempt has the items.
  const items = attempt?.kind === 'daily' ? attempt.items : quiz.items;
  if (attempt === undefined && items.length === 0) return <LoadingScreen title={frame.title} />;
  const correctCount = items.filter(isAnswerCorrect).length;
  return (
    <RecapScreen
      {...frame}
      otherAction={{
        label: 'Review answers',
        onPress: () => router.navigate(`/attempt/${quiz.attemptId}`),
      }}
      lines={items.map((item) => ({
        question: item.question.stem,
        answer: item.question.options[item.question.correctIndex],
        isCorrect: isAnswerCorrect(item),
      }))}
    >
      <ScoreSummary
        percent={calculatePercent(correctCount, items.length)}
        detail={`${correctCount} of ${items.length} right`}
      />
    </RecapScreen>
  );
}
