import type { Mcq } from '../../content';
import { shuffleByWeight, shuffleItems, type Random } from '../../random';
import type { QuizItem } from '../attempt';
import type { AttemptSummary } from '../attempt-summary';
import { createQuizItem } from '../quiz';
import { GOAL_ITEM_COUNTS } from './goal';

// A tested chapter's weight runs from 1 at full marks to 16 at none, and is 4.75 at 50%.
const MIN_WEIGHT = 1;
const WEAKNESS_WEIGHT = 15;
const UNTESTED_STUDIED_WEIGHT = 6;
const UNTESTED_UNSTUDIED_WEIGHT = 1.5;

interface QuizSource {
  mcqs: Mcq[];
  /** Oldest first. */
  attempts: AttemptSummary[];
  studiedChapterIds: ReadonlySet<string>;
}

function indexAnswers(attempts: AttemptSummary[]) {
  const totalsByChapterId = new Map<string, { score: number; count: number }>();
  const lastAttemptIndexByQuestionId = new Map<string, number>();
  attempts.forEach(({ results }, attemptIndex) => {
    for (const [questionId, chapterId, score] of results) {
      const totals = totalsByChapterId.get(chapterId) ?? { score: 0, count: 0 };
      totalsByChapterId.set(chapterId, { score: totals.score + score, count: totals.count + 1 });
      lastAttemptIndexByQuestionId.set(questionId, attemptIndex);
    }
  });
  return { totalsByChapterId, lastAttemptIndexByQuestionId };
}

/** One question from each of five chapters, of which a weak one is the likeliest. */
export function drawEveningQuiz(source: QuizSource, random: Random): QuizItem[] {
  const { mcqs, attempts, studiedChapterIds } = source;
  const { totalsByChapterId, lastAttemptIndexByQuestionId } = indexAnswers(attempts);

  function getChapterWeight(chapterId: string): number {
    const totals = totalsByChapterId.get(chapterId);
    if (totals) return MIN_WEIGHT + WEAKNESS_WEIGHT * (1 - totals.score / totals.count) ** 2;
    return studiedChapterIds.has(chapterId) ? UNTESTED_STUDIED_WEIGHT : UNTESTED_UNSTUDIED_WEIGHT;
  }

  /** Unseen questions first, then the least recently asked. */
  function rankQuestions(chapterId: string) {
    const getLastIndex = ({ id }: Mcq) => lastAttemptIndexByQuestionId.get(id) ?? -1;
    const questions = mcqs.filter((question) => question.chapterId === chapterId);
    return shuffleItems(questions, random)
      .sort((a, b) => getLastIndex(a) - getLastIndex(b))
      .map((question, rank) => ({ question, rank }));
  }

  const allChapterIds = [...new Set(mcqs.map(({ chapterId }) => chapterId))];
  const chapterIds = shuffleByWeight(allChapterIds, getChapterWeight, random).slice(
    0,
    GOAL_ITEM_COUNTS.quiz,
  );
  // Sorted by rank, a chapter gives a second question only in a course of under five chapters.
  return chapterIds
    .flatMap(rankQuestions)
    .sort((a, b) => a.rank - b.rank)
    .slice(0, GOAL_ITEM_COUNTS.quiz)
    .map(({ question }) => createQuizItem(question, random));
}
