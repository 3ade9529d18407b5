import type { Mcq } from '../../content';
import { shuffleItems, type Random } from '../../random';
import type { QuizItem } from '../attempt';
import { createQuizItem } from '../quiz';
import { type LatestResults, selectMistakes, sortLeastRecentFirst } from './progress';

const QUIZ_LENGTH = 10;
/** Leaves room for unseen questions, however many mistakes a chapter has. */
const MAX_PRIORITY_MISTAKES = QUIZ_LENGTH / 2;

function createItems(questionsByPriority: Mcq[], random: Random): QuizItem[] {
  const questions = shuffleItems(questionsByPriority.slice(0, QUIZ_LENGTH), random);
  return questions.map((question) => createQuizItem(question, random));
}

/** Draws missed and unseen questions first, then those answered correctly the longest ago. */
export function drawChapterQuiz(
  questions: Mcq[],
  results: LatestResults,
  random: Random,
): QuizItem[] {
  const sortedQuestions = sortLeastRecentFirst(questions, results, random);
  const mistakes = selectMistakes(sortedQuestions, results);
  const questionsByPriority = [
    ...mistakes.slice(0, MAX_PRIORITY_MISTAKES),
    ...sortedQuestions.filter(({ id }) => !results.has(id)),
    ...mistakes.slice(MAX_PRIORITY_MISTAKES),
    ...sortedQuestions.filter(({ id }) => results.get(id)?.score === 1),
  ];
  return createItems(questionsByPriority, random);
}

/** Draws the oldest mistakes, so that repeated quizzes reach all of them. */
export function drawMistakesQuiz(
  questions: Mcq[],
  results: LatestResults,
  random: Random,
): QuizItem[] {
  const mistakes = selectMistakes(questions, results);
  return createItems(sortLeastRecentFirst(mistakes, results, random), random);
}
