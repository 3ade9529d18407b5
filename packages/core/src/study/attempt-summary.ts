import { WRITTEN_MAX_SCORE } from '../content';
import type { Attempt, MarkableAnswer, QuizItem } from './attempt';
import { isAnswerCorrect } from './quiz';

/** `score` runs from 0 to 1. A tuple, because a long history holds tens of thousands. */
export type AnswerResult = [questionId: string, chapterId: string, score: number];

/** An attempt without the text of its questions and answers. */
export interface AttemptSummary extends Pick<Attempt, 'id' | 'createdAt' | 'day' | 'kind'> {
  scorePercent: number;
  results: AnswerResult[];
}

export function getQuizResult(item: QuizItem): AnswerResult {
  return [item.question.id, item.question.chapterId, Number(isAnswerCorrect(item))];
}

/** Empty until the answer is marked. */
export function getWrittenResults({ question, mark }: MarkableAnswer): AnswerResult[] {
  return mark ? [[question.id, question.chapterId, mark.score / WRITTEN_MAX_SCORE]] : [];
}

function getAnswerResults(attempt: Attempt): AnswerResult[] {
  return attempt.kind === 'written' ? getWrittenResults(attempt) : attempt.items.map(getQuizResult);
}

/** Null for an attempt that has no score yet. */
export function summariseAttempt(attempt: Attempt): AttemptSummary | null {
  const { id, createdAt, day, kind, scorePercent } = attempt;
  if (scorePercent === undefined) return null;
  return { id, createdAt, day, kind, scorePercent, results: getAnswerResults(attempt) };
}
