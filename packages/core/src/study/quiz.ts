import type { Moment } from '../calendar';
import type { Mcq } from '../content';
import { groupBy } from '../lists';
import { calculatePercent } from '../marks';
import { shuffleItems, type Random } from '../random';
import type { QuizAttempt, QuizItem } from './attempt';

/** An unanswered item with the question's options shuffled. */
export function createQuizItem(question: Mcq, random: Random): QuizItem {
  const entries = shuffleItems([...question.options.entries()], random);
  const options = entries.map(([, option]) => option);
  const correctIndex = entries.findIndex(([index]) => index === question.correctIndex);
  return { question: { ...question, options, correctIndex }, answer: null };
}

export function isAnswerCorrect({ question, answer }: QuizItem): boolean {
  return answer === question.correctIndex;
}

export function createQuizAttempt(
  quiz: Pick<QuizAttempt, 'id' | 'userId' | 'kind' | 'title' | 'day' | 'items'>,
  now: Moment,
): QuizAttempt {
  const correctCount = quiz.items.filter(isAnswerCorrect).length;
  return {
    ...quiz,
    createdAt: now.instant,
    updatedAt: now.instant,
    status: 'graded',
    scorePercent: calculatePercent(correctCount, quiz.items.length),
  };
}

/** Undefined when every answer is correct. */
export function findMostMissedChapterId(items: QuizItem[]): string | undefined {
  const missedItems = items.filter((item) => !isAnswerCorrect(item));
  const missesByChapter = groupBy(missedItems, ({ question }) => question.chapterId);
  const [chapterId] = [...missesByChapter].sort(([, a], [, b]) => b.length - a.length)[0] ?? [];
  return chapterId;
}
