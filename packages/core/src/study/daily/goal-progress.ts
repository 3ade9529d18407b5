import { addDays, type Day } from '../../calendar';
import { countAnsweredCards } from './card-round';
import { GOAL_ITEM_COUNTS, GOAL_STEPS, type DailyGoal, type GoalStep } from './goal';

// A `goal` of null stands for a day on which no step was begun.

function countDoneItems(goal: DailyGoal | null, step: GoalStep): number {
  if (step === 'cards') return countAnsweredCards(goal?.cards?.items ?? []);
  if (step === 'quiz') return goal?.quiz?.items.filter(({ answer }) => answer !== null).length ?? 0;
  return goal?.[step]?.readCount ?? 0;
}

export function getStepProgress(goal: DailyGoal | null, step: GoalStep) {
  const itemCount = goal?.[step]?.items.length ?? GOAL_ITEM_COUNTS[step];
  const doneCount = countDoneItems(goal, step);
  const needsSubmission = step === 'quiz' && itemCount > 0 && !goal?.quiz?.isSubmitted;
  return { doneCount, itemCount, isDone: doneCount >= itemCount && !needsSubmission };
}

export function getUnfinishedSteps(goal: DailyGoal | null): GoalStep[] {
  return GOAL_STEPS.filter((step) => !getStepProgress(goal, step).isDone);
}

/** The first unfinished step after `step`, or else before it. */
export function getNextGoalStep(goal: DailyGoal, step: GoalStep): GoalStep | undefined {
  const otherSteps = getUnfinishedSteps(goal).filter((other) => other !== step);
  const isLater = (other: GoalStep) => GOAL_STEPS.indexOf(other) > GOAL_STEPS.indexOf(step);
  return otherSteps.find(isLater) ?? otherSteps[0];
}

export interface DailyGoalSummary extends Pick<DailyGoal, 'createdAt' | 'day'> {
  isComplete: boolean;
  seenFactIds: string[];
}

export function summariseDailyGoal(goal: DailyGoal): DailyGoalSummary {
  // The fact at index `readCount` was on screen when the student left.
  const seenFacts = [goal.morning, goal.evening].flatMap(
    (state) => state?.items.slice(0, state.readCount + 1) ?? [],
  );
  return {
    createdAt: goal.createdAt,
    day: goal.day,
    isComplete: getUnfinishedSteps(goal).length === 0,
    seenFactIds: seenFacts.map(({ id }) => id),
  };
}

/** The run of days with a complete goal. It stands while today's goal can still be finished. */
export function countStreakDays(goals: DailyGoalSummary[], today: Day): number {
  const completeDays = new Set(goals.filter((goal) => goal.isComplete).map(({ day }) => day));
  // After a flight west, the latest complete goal can be tomorrow's.
  const lastDay = [addDays(today, 1), today, addDays(today, -1)].find((day) =>
    completeDays.has(day),
  );
  let dayCount = 0;
  while (lastDay && completeDays.has(addDays(lastDay, -dayCount))) dayCount += 1;
  return dayCount;
}
