import { countDaysBetween, type Day } from '../calendar';
import type { AttemptSummary } from '../study';

/** A repeated answer counts only when the question was not met for this long before it. */
const MIN_RETEST_GAP_DAYS = 14;
const HALF_LIFE_DAYS = 90;

interface WeightedScore {
  /** From 0 to 1. */
  score: number;
  /** 1 for an answer given today, halving every `HALF_LIFE_DAYS`. */
  weight: number;
}

export interface QuestionEvidence {
  first: WeightedScore;
  /** The latest answer that was no quick repeat, which may be `first`. */
  latest: WeightedScore;
  daysSinceSeen: number;
}

/** The evidence of each answered question, by its id. `attempts` must be sorted oldest first. */
export function collectEvidence(
  attempts: Pick<AttemptSummary, 'day' | 'results'>[],
  today: Day,
): Map<string, QuestionEvidence> {
  const evidenceById = new Map<string, QuestionEvidence>();
  for (const { day, results } of attempts) {
    const ageDays = Math.max(0, countDaysBetween(day, today));
    const weight = 0.5 ** (ageDays / HALF_LIFE_DAYS);
    for (const [questionId, , score] of results) {
      const evidence = evidenceById.get(questionId);
      if (!evidence) {
        const first = { score, weight };
        evidenceById.set(questionId, { first, latest: first, daysSinceSeen: ageDays });
        continue;
      }
      if (evidence.daysSinceSeen - ageDays >= MIN_RETEST_GAP_DAYS) {
        evidence.latest = { score, weight };
      }
      evidence.daysSinceSeen = ageDays;
    }
  }
  return evidenceById;
}
