import { WRITTEN_MAX_SCORE } from '../content';
import type { Attempt } from './attempt';
import { isAnswerCorrect } from './quiz';

/** `score` runs from 0 to 1. A tuple, because a long history holds tens of thousands. */
export type AnswerResult = [questionId: string, chapterId: string, score: number];

/** An attempt without the text of its questions and answers. */
export interface AttemptSummary extends Pick<Attempt, 'id' | 'createdAt' | 'day' | 'kind'> {
  scorePercent: number;
  results: AnswerResult[];
}

function getAnswerResults(attempt: Attempt): AnswerResult[] {
  if (attempt.kind === 'written') {
    const { question, mark } = attempt;
    return mark ? [[question.id, question.chapterId, mark.score / WRITTEN_MAX_SCORE]] : [];
  }
  return attempt.items.map((item) => [
    item.question.id,
    item.question.chapterId,
    Number(isAnswerCorrect(item)),
  ]);
}

/** Null for an attempt that has no score yet. */
export function summariseAttempt(attempt: Attempt): AttemptSummary | null {
  const { id, createdAt, day, kind, scorePercent } = attempt;
  if (scorePercent === undefined) return null;
  return { id, createdAt, day, kind, scorePercent, results: getAnswerResults(attempt) };
}
