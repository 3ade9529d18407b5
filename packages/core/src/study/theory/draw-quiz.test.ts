import { describe, expect, test } from 'vitest';
import {
  calculateChapterProgress,
  collectLatestResults,
  drawChapterQuiz,
  drawMistakesQuiz,
} from '.';
import { createSeededRandom } from '../../random';
import { VOUVRAY_QUESTION } from '../test';

const QUESTIONS = Array.from({ length: 30 }, (_, index) => ({
  ...VOUVRAY_QUESTION,
  id: `q${index}`,
}));
const IDS = QUESTIONS.map(({ id }) => id);

/** Each argument is one attempt, as [question ids, the score of each], oldest first. */
function buildResults(...history) {
  return collectLatestResults(
    history.map(([ids, score]) => ({ results: ids.map((id) => [id, 'loire', score]) })),
  );
}

function drawIds(drawQuiz, results, questions = QUESTIONS) {
  return drawQuiz(questions, results, createSeededRandom(1)).map(({ question }) => question.id);
}

describe('a chapter quiz', () => {
  test('reaches every question before it repeats a correct one', () => {
    const history = [];
    while (history.length < 3)
      history.push([drawIds(drawChapterQuiz, buildResults(...history)), 1]);
    expect(new Set(history.flatMap(([ids]) => ids))).toEqual(new Set(IDS));
  });

  test('is half mistakes and half unseen questions when there are many of both', () => {
    const missedIds = IDS.slice(0, 15);
    const ids = drawIds(drawChapterQuiz, buildResults([missedIds, 0]));
    expect([ids.filter((id) => missedIds.includes(id)).length, ids.length]).toEqual([5, 10]);
  });

  test('is all mistakes when every question has been seen', () => {
    const missedIds = IDS.slice(5, 15);
    const ids = drawIds(drawChapterQuiz, buildResults([IDS, 1], [missedIds, 0]));
    expect(new Set(ids)).toEqual(new Set(missedIds));
  });

  test('repeats the least recent questions once all are correct', () => {
    const ids = drawIds(drawChapterQuiz, buildResults([IDS, 1], [IDS.slice(0, 20), 1]));
    expect(new Set(ids)).toEqual(new Set(IDS.slice(20)));
  });

  test('is shorter for a chapter with fewer than ten questions', () => {
    expect(drawIds(drawChapterQuiz, buildResults(), QUESTIONS.slice(0, 3))).toHaveLength(3);
  });
});

describe('the mistakes quiz', () => {
  test('drops a question once it is answered correctly', () => {
    expect(drawIds(drawMistakesQuiz, buildResults([['q1', 'q2'], 0], [['q1'], 1]))).toEqual(['q2']);
  });

  test('skips a question that has left the course', () => {
    expect(drawIds(drawMistakesQuiz, buildResults([['retired'], 0]))).toEqual([]);
  });

  test('takes the oldest mistakes first', () => {
    const ids = drawIds(drawMistakesQuiz, buildResults([IDS, 0], [IDS.slice(10), 0]));
    expect(new Set(ids)).toEqual(new Set(IDS.slice(0, 10)));
  });
});

test('chapter progress counts each question once, by its latest answer', () => {
  const results = buildResults([['q1', 'q2'], 1], [['q1'], 1], [['q2'], 0]);
  expect(calculateChapterProgress(QUESTIONS, results).get('loire')).toEqual({
    questionCount: 30,
    answeredCount: 2,
    correctCount: 1,
  });
});
