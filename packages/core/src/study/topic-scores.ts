import type { Chapter } from '../content';
import { calculatePercent } from '../marks';
import type { AttemptSummary } from './attempt-summary';

export interface TopicScore {
  chapterId: string;
  title: string;
  answerCount: number;
  /** Null for a topic that was never tested. */
  percent: number | null;
}

const UNTESTED_SORT_KEY = 101;

/** One score for each of `chapters`: the weakest first, then the untested ones in course order. */
export function listTopicScores(
  attempts: AttemptSummary[],
  chapters: Pick<Chapter, 'id' | 'title'>[],
): TopicScore[] {
  const totals = new Map(
    chapters.map(({ id, title }) => [id, { title, earned: 0, answerCount: 0 }]),
  );
  for (const { results } of attempts) {
    for (const [, chapterId, score] of results) {
      const total = totals.get(chapterId);
      if (!total) continue;
      total.earned += score;
      total.answerCount += 1;
    }
  }
  return [...totals]
    .map(([chapterId, { title, earned, answerCount }]) => ({
      chapterId,
      title,
      answerCount,
      percent: answerCount ? calculatePercent(earned, answerCount) : null,
    }))
    .sort(
      (a, b) =>
        (a.percent ?? UNTESTED_SORT_KEY) - (b.percent ?? UNTESTED_SORT_KEY) ||
        b.answerCount - a.answerCount,
    );
}
