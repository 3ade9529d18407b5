import type { Fact } from '../../content';
import { shuffleItems, type Random } from '../../random';
import { GOAL_ITEM_COUNTS, type DailyGoal, type FactStep } from './goal';
import type { DailyGoalSummary } from './goal-progress';

interface FactSource {
  facts: Fact[];
  /** The goal that the facts are for; its other step may hold some already. */
  goal: DailyGoal;
  /** Oldest first. */
  pastGoals: DailyGoalSummary[];
  studiedChapterIds: ReadonlySet<string>;
}

/** Unseen facts, those of studied chapters first. Once all are seen, the least recently seen. */
export function drawFacts(source: FactSource, step: FactStep, random: Random): Fact[] {
  const { facts, goal, pastGoals, studiedChapterIds } = source;
  const usedIds = [
    ...pastGoals.flatMap(({ seenFactIds }) => seenFactIds),
    ...[goal.morning, goal.evening].flatMap((state) => state?.items.map(({ id }) => id) ?? []),
  ];
  const lastIndexById = new Map(usedIds.map((id, index) => [id, index]));
  const getRank = ({ id, chapterId }: Fact) =>
    lastIndexById.get(id) ?? (studiedChapterIds.has(chapterId) ? -2 : -1);
  return shuffleItems(facts, random)
    .sort((a, b) => getRank(a) - getRank(b))
    .slice(0, GOAL_ITEM_COUNTS[step]);
}
