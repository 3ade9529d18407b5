import type { Chapter, Mcq } from '../../content';
import { type Random, shuffleByWeight } from '../../random';
import type { QuizItem } from '../attempt';
import type { AttemptSummary } from '../attempt-summary';
import { createQuizItem } from '../quiz';
import { collectLatestResults, sortLeastRecentFirst } from '../theory/progress';
import { listTopicScores, type TopicScore } from '../topic-scores';
import { GOAL_ITEM_COUNTS } from './goal';

// A tested chapter's weight runs from 1 at full marks to 16 at none, and is 4.75 at 50%.
const MIN_WEIGHT = 1;
const WEAKNESS_WEIGHT = 15;
const UNTESTED_STUDIED_WEIGHT = 6;
const UNTESTED_UNSTUDIED_WEIGHT = 1.5;

interface QuizSource {
  chapters: Chapter[];
  mcqs: Mcq[];
  /** Oldest first. */
  attempts: AttemptSummary[];
  studiedChapterIds: ReadonlySet<string>;
}

/** One question from each of five chapters; the lower its score in Analytics, the likelier a chapter. */
export function drawEveningQuiz(source: QuizSource, random: Random): QuizItem[] {
  const { chapters, mcqs, attempts, studiedChapterIds } = source;
  const latestResults = collectLatestResults(attempts);

  function getTopicWeight({ chapterId, percent }: TopicScore): number {
    if (percent !== null) return MIN_WEIGHT + WEAKNESS_WEIGHT * (1 - percent / 100) ** 2;
    return studiedChapterIds.has(chapterId) ? UNTESTED_STUDIED_WEIGHT : UNTESTED_UNSTUDIED_WEIGHT;
  }

  function rankQuestions({ chapterId }: TopicScore) {
    const questions = mcqs.filter((question) => question.chapterId === chapterId);
    return sortLeastRecentFirst(questions, latestResults, random).map((question, rank) => ({
      question,
      rank,
    }));
  }

  const chaptersWithQuestions = chapters.filter(({ id }) =>
    mcqs.some(({ chapterId }) => chapterId === id),
  );
  const topics = listTopicScores(attempts, chaptersWithQuestions);
  // Sorted by rank, a chapter gives a second question only in a course of under five chapters.
  return shuffleByWeight(topics, getTopicWeight, random)
    .slice(0, GOAL_ITEM_COUNTS.quiz)
    .flatMap(rankQuestions)
    .sort((a, b) => a.rank - b.rank)
    .slice(0, GOAL_ITEM_COUNTS.quiz)
    .map(({ question }) => createQuizItem(question, random));
}
