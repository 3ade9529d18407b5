import type { GoalStep } from '@coach/core/study';
import { router, useLocalSearchParams } from 'expo-router';
import { LoadingScreen } from '../../ui/screen';
import { GoalCompleteScreen } from './goal-complete-screen';
import { GoalStepScreen } from './goal-step-screen';
import { useGoalPosition } from './use-goal-position';

/** The step lives in the URL, so a reload returns to it and Back still leaves the whole goal. */
function openStep(step: GoalStep | undefined) {
  router.setParams({ step: step ?? 'summary' });
}

/** Without a valid `step`, opens the first unfinished one, or the summary if there is none. */
export function DailyScreen() {
  const position = useGoalPosition(useLocalSearchParams<{ step?: string }>().step);
  if (!position) return <LoadingScreen title="Daily goal" />;
  const { day, step } = position;
  if (!step) return <GoalCompleteScreen day={day} />;
  return (
    <GoalStepScreen
      key={day}
      day={day}
      step={step}
      onSelectStep={openStep}
      onFinish={openStep}
      onMoreCards={() => router.navigate('/cards')}
    />
  );
}
