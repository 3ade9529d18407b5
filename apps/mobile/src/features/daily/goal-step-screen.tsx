import { formatDay, type Day } from '@coach/core/calendar';
import { getNextGoalStep, type GoalStep } from '@coach/core/study';
import { SaveErrorBanner } from '../../components/records/save-error-banner';
import { GOAL_STEP_LABELS } from '../../components/study/goal-steps';
import { useToday } from '../../components/time/use-today';
import { Banner } from '../../ui/banner';
import { LoadingScreen } from '../../ui/screen';
import { CardRoundScreen } from './cards/card-round-screen';
import { FactsScreen } from './facts-screen';
import { GoalStepper } from './goal-stepper';
import { QuizScreen } from './quiz-screen';
import type { StepFrame } from './step-frame';
import { useGoalEditor } from './use-goal-editor';

interface GoalStepScreenProps {
  day: Day;
  step: GoalStep;
  /** Leave it out to hide the stepper. */
  onSelectStep?: (step: GoalStep) => void;
  /** `nextStep` is undefined when no other step is left. */
  onFinish: (nextStep: GoalStep | undefined) => void;
  onMoreCards: () => void;
}

export function GoalStepScreen({
  day,
  step,
  onSelectStep,
  onFinish,
  onMoreCards,
}: GoalStepScreenProps) {
  const today = useToday();
  const { goal, changeGoal, changeCard, saveChanges, hasSaveFailed } = useGoalEditor(day, step);
  const { title } = GOAL_STEP_LABELS[step];
  if (!goal) return <LoadingScreen title={title} />;

  async function runOnceSaved(action: () => void) {
    if (await saveChanges()) action();
  }

  const nextStep = getNextGoalStep(goal, step);
  const frame: StepFrame = {
    title,
    banner: (
      <>
        {onSelectStep && <GoalStepper goal={goal} currentStep={step} onSelect={onSelectStep} />}
        {day < today && (
          <Banner
            message={`You began before midnight, so this counts for ${formatDay(day, 'cccc')}.`}
          />
        )}
        {hasSaveFailed && <SaveErrorBanner onRetry={saveChanges} />}
      </>
    ),
    finishAction: {
      label: nextStep ? 'Continue' : 'Finish',
      onPress: () => void runOnceSaved(() => onFinish(nextStep)),
    },
  };

  if (step === 'cards' && goal.cards) {
    return (
      <CardRoundScreen
        {...frame}
        items={goal.cards.items}
        onChange={changeCard}
        onMoreCards={() => void runOnceSaved(onMoreCards)}
      />
    );
  }
  if (step === 'quiz' && goal.quiz) {
    return <QuizScreen {...frame} goal={goal} quiz={goal.quiz} onChange={changeGoal} />;
  }
  if ((step === 'morning' || step === 'evening') && goal[step]) {
    return (
      <FactsScreen key={step} {...frame} step={step} facts={goal[step]} onChange={changeGoal} />
    );
  }
  return <LoadingScreen title={title} />;
}
