import type { Mcq } from '../../content';
import { type Random, shuffleItems } from '../../random';
import type { AttemptSummary } from '../attempt-summary';

interface LatestResult {
  /** From 0 to 1. */
  score: number;
  /** The index of its attempt in the history; a higher index is more recent. */
  attemptIndex: number;
}

/** The most recent result of each question that was ever answered, by question id. */
export type LatestResults = ReadonlyMap<string, LatestResult>;

/** `summaries` must be sorted oldest first. */
export function collectLatestResults(summaries: AttemptSummary[]): LatestResults {
  const latestResults = new Map<string, LatestResult>();
  // From the newest, because most results of a long history have been superseded.
  for (let attemptIndex = summaries.length - 1; attemptIndex >= 0; attemptIndex -= 1) {
    for (const [questionId, , score] of summaries[attemptIndex]?.results ?? []) {
      if (!latestResults.has(questionId)) latestResults.set(questionId, { score, attemptIndex });
    }
  }
  return latestResults;
}

/** Unseen questions first, then those answered the longest ago. Ties are in random order. */
export function sortLeastRecentFirst<Question extends { id: string }>(
  questions: Question[],
  results: LatestResults,
  random: Random,
): Question[] {
  const getAttemptIndex = ({ id }: Question) => results.get(id)?.attemptIndex ?? -1;
  return shuffleItems(questions, random).sort((a, b) => getAttemptIndex(a) - getAttemptIndex(b));
}

/** The questions whose latest answer was wrong. */
export function selectMistakes(questions: Mcq[], results: LatestResults): Mcq[] {
  return questions.filter(({ id }) => results.get(id)?.score === 0);
}

export interface ChapterProgress {
  questionCount: number;
  answeredCount: number;
  /** Counts each question once, by its latest answer, so repeating a quiz cannot inflate it. */
  correctCount: number;
}

/** The progress of each chapter that has questions, by chapter id. */
export function calculateChapterProgress(
  questions: Mcq[],
  results: LatestResults,
): Map<string, ChapterProgress> {
  const progressByChapter = new Map<string, ChapterProgress>();
  for (const { id, chapterId } of questions) {
    const progress = progressByChapter.get(chapterId) ?? {
      questionCount: 0,
      answeredCount: 0,
      correctCount: 0,
    };
    progress.questionCount += 1;
    if (results.has(id)) progress.answeredCount += 1;
    if (results.get(id)?.score === 1) progress.correctCount += 1;
    progressByChapter.set(chapterId, progress);
  }
  return progressByChapter;
}
