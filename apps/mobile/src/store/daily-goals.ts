import { eraseGoalQuiz, summariseDailyGoal, type DailyGoal } from '@coach/core/study';
import type { Database } from './database';
import { createRepository } from './repository';
import { createSummaryView } from './summary-view';

const SUMMARY_VERSION = 1;

/** One record for each day on which a step was begun; its id is the day. */
export const dailyGoals = createRepository<DailyGoal>('dailyGoals', (goal) => ({
  instant: goal.createdAt,
  group: goal.quiz?.attemptId,
}));

export const dailyGoalSummaries = createSummaryView(
  dailyGoals,
  SUMMARY_VERSION,
  summariseDailyGoal,
);

/** Erases each goal's copy of the evening quizzes among `attemptIds`. */
export async function eraseQuizAnswers(database: Database, attemptIds: string[]) {
  for (const attemptId of attemptIds) {
    const [goal] = await dailyGoals.findNewest(database, { group: attemptId });
    if (goal) await dailyGoals.updateRecord(database, goal.id, eraseGoalQuiz);
  }
}
