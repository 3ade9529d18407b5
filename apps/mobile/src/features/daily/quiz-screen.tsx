import {
  advanceGoalQuiz,
  answerGoalQuestion,
  createGoalQuizAttempt,
  markGoalQuizSubmitted,
  type DailyGoal,
  type GoalStepState,
} from '@coach/core/study';
import { QuizStepScreen } from '../../components/quiz/quiz-step-screen';
import { getNow } from '../../services/clock';
import { attempts } from '../../store/attempts';
import { useDatabase } from '../../store/context';
import { showSaveError } from '../../ui/toast';
import { QuizRecapScreen } from './quiz-recap-screen';
import type { StepFrame } from './step-frame';
import type { GoalChange } from './use-goal-editor';

interface QuizScreenProps extends StepFrame {
  goal: DailyGoal;
  quiz: GoalStepState<'quiz'>;
  onChange: (change: GoalChange) => void;
}

export function QuizScreen({ goal, quiz, onChange, ...frame }: QuizScreenProps) {
  const database = useDatabase();
  const { items, index, isSubmitted } = quiz;
  const item = items[index];
  const isLastQuestion = index === items.length - 1;
  if (!item) return <QuizRecapScreen {...frame} quiz={quiz} />;

  async function submitQuiz(answeredGoal: DailyGoal) {
    await attempts.insertRecords(database, [createGoalQuizAttempt(answeredGoal, getNow())]);
    onChange(markGoalQuizSubmitted);
  }

  function answerQuestion(answer: number) {
    const change: GoalChange = (current, now) => answerGoalQuestion(current, index, answer, now);
    onChange(change);
    // The last answer completes the step, even if the student leaves before the score.
    if (isLastQuestion) submitQuiz(change(goal, getNow())).catch(showSaveError);
  }

  async function advanceQuiz() {
    if (isLastQuestion && !isSubmitted) await submitQuiz(goal);
    onChange((current, now) => advanceGoalQuiz(current, index, now));
  }

  return (
    <QuizStepScreen
      title={frame.title}
      banner={frame.banner}
      item={item}
      index={index}
      itemCount={items.length}
      finishLabel="See my score"
      onAnswer={answerQuestion}
      onNext={() => void advanceQuiz().catch(showSaveError)}
    />
  );
}
