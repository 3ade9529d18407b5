import { describe, expect, test } from 'vitest';
import { drawEveningQuiz } from '.';
import { createSeededRandom } from '../../random';
import { buildQuestions } from './test';

const listChapterIds = (prefix, count) =>
  Array.from({ length: count }, (_, index) => `${prefix}-${index}`);
const STUDIED_IDS = [...listChapterIds('weak', 6), ...listChapterIds('strong', 30)];
const CHAPTER_IDS = [...STUDIED_IDS, ...listChapterIds('unopened', 6)];
const chapters = CHAPTER_IDS.map((id) => ({ id, title: id }));
const MCQS = CHAPTER_IDS.flatMap((chapterId) => buildQuestions(10, chapterId));

/** Each evening's questions, for a student who gets 30% right in weak chapters and 85% elsewhere. */
function simulateEvenings(eveningCount, seed, mcqs = MCQS) {
  const random = createSeededRandom(seed);
  const source = { chapters, mcqs, attempts: [], studiedChapterIds: new Set(STUDIED_IDS) };
  const drawScore = (chapterId) => Number(random() < (chapterId.startsWith('weak') ? 0.3 : 0.85));
  return Array.from({ length: eveningCount }, () => {
    const questions = drawEveningQuiz(source, random).map(({ question }) => question);
    source.attempts.push({
      results: questions.map(({ id, chapterId }) => [id, chapterId, drawScore(chapterId)]),
    });
    return questions;
  });
}

describe.each([1, 2, 3, 4, 5])('over 150 evenings with seed %i', (seed) => {
  const askedChapterIds = simulateEvenings(150, seed)
    .flat()
    .map(({ chapterId }) => chapterId);
  const countIds = (ids, prefix) => ids.filter((id) => id.startsWith(prefix)).length;
  const getMeanCount = (prefix) =>
    countIds(askedChapterIds, prefix) / countIds(CHAPTER_IDS, prefix);

  test('a weak chapter is asked over three times as often as a strong one', () => {
    expect(getMeanCount('weak')).toBeGreaterThan(3 * getMeanCount('strong'));
  });

  test('every chapter is reached, opened or not', () => {
    expect(new Set(askedChapterIds)).toEqual(new Set(CHAPTER_IDS));
  });
});

test('a chapter at full marks is still asked', () => {
  const random = createSeededRandom(1);
  const results = MCQS.map(({ id, chapterId }) => [
    id,
    chapterId,
    Number(chapterId === 'strong-0'),
  ]);
  const source = { chapters, mcqs: MCQS, attempts: [{ results }], studiedChapterIds: new Set() };
  const items = Array.from({ length: 500 }, () => drawEveningQuiz(source, random)).flat();
  expect(items.map(({ question }) => question.chapterId)).toContain('strong-0');
});

test('a quiz covers five chapters', () => {
  const [questions] = simulateEvenings(1, 1);
  expect(new Set(questions.map(({ chapterId }) => chapterId)).size).toBe(5);
});

test('a chapter repeats no question while it has an unseen one', () => {
  const questions = simulateEvenings(2, 1, buildQuestions(10, 'weak-0')).flat();
  expect(new Set(questions.map(({ id }) => id)).size).toBe(10);
});

test('the options are shuffled', () => {
  const questions = simulateEvenings(10, 1).flat();
  expect(new Set(questions.map(({ correctIndex }) => correctIndex)).size).toBe(4);
});
