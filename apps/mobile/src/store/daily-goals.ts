import { summariseDailyGoal, type DailyGoal } from '@coach/core/study';
import { createRepository } from './repository';
import { createSummaryView } from './summary-view';

const SUMMARY_VERSION = 1;

/** One record for each day on which a step was begun; its id is the day. */
export const dailyGoals = createRepository<DailyGoal>('dailyGoals', (goal) => ({
  instant: goal.createdAt,
}));

export const dailyGoalSummaries = createSummaryView(
  dailyGoals,
  SUMMARY_VERSION,
  summariseDailyGoal,
);
