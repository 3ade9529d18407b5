import { expect, test } from 'vitest';
import { createQuizItem, findMostMissedChapterId, summariseAttempt } from '.';
import { createSeededRandom } from '../random';
import { buildQuizAttempt, VOUVRAY_QUESTION } from './test';

const random = createSeededRandom(1);
const questions = Array.from(
  { length: 50 },
  () => createQuizItem(VOUVRAY_QUESTION, random).question,
);

test('the right answer follows its option through a shuffle', () => {
  const answers = questions.map(({ options, correctIndex }) => options[correctIndex]);
  expect(new Set(answers)).toEqual(new Set(['Chenin Blanc']));
});

test('the right answer appears at every index', () => {
  expect(new Set(questions.map(({ correctIndex }) => correctIndex)).size).toBe(4);
});

test('an unanswered question counts as wrong', () => {
  const items = [0, 1, null].map((answer) => ({ question: VOUVRAY_QUESTION, answer }));
  expect(buildQuizAttempt({ items }).scorePercent).toBe(33.3);
});

test('a summary holds the result of each question', () => {
  expect(summariseAttempt(buildQuizAttempt()).results).toEqual([['loire-q01', 'loire', 1]]);
});

test('the chapter to reread is the one with the most wrong answers', () => {
  const items = [
    ['port', 1],
    ['loire', 0],
    ['loire', 0],
    ['rhone', 1],
    ['rhone', 2],
  ].map(([chapterId, answer]) => ({ question: { ...VOUVRAY_QUESTION, chapterId }, answer }));
  expect(findMostMissedChapterId(items)).toBe('rhone');
});
