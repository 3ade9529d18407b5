import type { Day, Moment } from '../../calendar';
import type { DailyGoal, GoalStep } from './goal';
import { getStepProgress, getUnfinishedSteps } from './goal-progress';

/** Yesterday's goal closes once it has been left alone for this long. */
const IDLE_TIMEOUT_MS = 3_600_000;

export interface GoalPosition {
  day: Day;
  /** Undefined when the goal is complete and no step was requested. */
  step: GoalStep | undefined;
}

interface GoalPositionRequest {
  todaysGoal: DailyGoal | null;
  yesterdaysGoal: DailyGoal | null;
  requestedStep?: GoalStep;
  /** The day of the goal that is already on screen. */
  openDay?: Day;
}

function findPositionBeforeMidnight(
  { yesterdaysGoal: goal, requestedStep, openDay }: GoalPositionRequest,
  now: Moment,
): GoalPosition | undefined {
  if (!goal || Date.parse(now.instant) - Date.parse(goal.updatedAt) > IDLE_TIMEOUT_MS) return;
  const isInProgress = (step: GoalStep) =>
    goal[step] !== undefined && !getStepProgress(goal, step).isDone;
  const unfinishedSteps = getUnfinishedSteps(goal);
  const step = requestedStep ?? unfinishedSteps.find(isInProgress) ?? unfinishedSteps[0];
  const isResumed = openDay === goal.day || (step !== undefined && isInProgress(step));
  return isResumed ? { day: goal.day, step } : undefined;
}

/**
 * Which day's goal to open, and at which step. It is today's, unless the student is working
 * through midnight or soon returns to a step that they began before it.
 */
export function selectGoalPosition(request: GoalPositionRequest, now: Moment): GoalPosition {
  const step = request.requestedStep ?? getUnfinishedSteps(request.todaysGoal)[0];
  return findPositionBeforeMidnight(request, now) ?? { day: now.day, step };
}
