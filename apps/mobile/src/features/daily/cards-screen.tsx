import type { Day } from '@coach/core/calendar';
import { getStepProgress } from '@coach/core/study';
import { useEffect, useState } from 'react';
import { useCourse } from '../../components/content/course';
import { GOAL_STEP_LABELS } from '../../components/study/goal-steps';
import { useDatabase } from '../../store/context';
import { dailyGoals } from '../../store/daily-goals';
import { LoadingScreen, navigateBack } from '../../ui/screen';
import { ExtraRoundScreen } from './cards/extra-round-screen';
import { GoalStepScreen } from './goal-step-screen';
import { useErrorBoundary } from './use-error-boundary';
import { useGoalPosition } from './use-goal-position';

const GOAL_ROUND_INDEX = 0;

/** Round after round of cards. The daily goal's five come first if they are not done yet. */
function CardRounds({ day }: { day: Day }) {
  const database = useDatabase();
  const course = useCourse();
  const throwError = useErrorBoundary();
  const [roundIndex, setRoundIndex] = useState<number>();

  useEffect(() => {
    dailyGoals.findById(database, day).then((goal) => {
      setRoundIndex(
        getStepProgress(goal, 'cards').isDone ? GOAL_ROUND_INDEX + 1 : GOAL_ROUND_INDEX,
      );
    }, throwError);
  }, [database, day, throwError]);

  if (!course || roundIndex === undefined)
    return <LoadingScreen title={GOAL_STEP_LABELS.cards.title} />;
  const startNextRound = () => setRoundIndex(roundIndex + 1);
  return roundIndex === GOAL_ROUND_INDEX ? (
    <GoalStepScreen day={day} step="cards" onFinish={navigateBack} onMoreCards={startNextRound} />
  ) : (
    <ExtraRoundScreen key={roundIndex} course={course} onMoreCards={startNextRound} />
  );
}

/** The rounds start again with the new day's goal once yesterday's has closed. */
export function CardsScreen() {
  const position = useGoalPosition('cards');
  if (!position) return <LoadingScreen title={GOAL_STEP_LABELS.cards.title} />;
  return <CardRounds key={position.day} day={position.day} />;
}
