import { GOAL_ITEM_COUNTS } from '@coach/core/study';
import { generateDailyGoals } from './generate-daily-goals';
import { generateAttempts, generateCardReviews, generateChapterReads } from './generate-study';
import { generateTastings } from './generate-tastings';
import { createSimulation, type SimulationOptions } from './simulation';

const EIGHT_WEEKS = { seed: 3, dayCount: 56, tastingCount: 40, attemptCount: 90, reviewCount: 450 };

export type HistoryOptions = Omit<SimulationOptions, 'dayCount' | 'seed'> &
  Partial<typeof EIGHT_WEEKS>;

/** The records of a student who improves, by collection. Equal options give equal records. */
export function generateHistory(options: HistoryOptions) {
  const { tastingCount, attemptCount, reviewCount, ...rest } = { ...EIGHT_WEEKS, ...options };
  const simulation = createSimulation(rest);
  const maxGoalCount = Math.floor(
    Math.min((2 * attemptCount) / 3, reviewCount / GOAL_ITEM_COUNTS.cards),
  );
  const tastings = generateTastings(simulation, tastingCount);
  const goals = generateDailyGoals(simulation, maxGoalCount);
  const goalReviews = goals.flatMap(({ reviews }) => reviews);
  return {
    tastings,
    attempts: [
      ...goals.map(({ attempt }) => attempt),
      ...generateAttempts(simulation, attemptCount - goals.length),
    ],
    cardReviews: [
      ...goalReviews,
      ...generateCardReviews(simulation, reviewCount - goalReviews.length),
    ],
    chapterReads: generateChapterReads(simulation),
    dailyGoals: goals.map(({ goal }) => goal),
  };
}

export type History = ReturnType<typeof generateHistory>;
