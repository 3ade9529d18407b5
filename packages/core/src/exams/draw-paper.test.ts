import { describe, expect, test } from 'vitest';
import { createSeededRandom } from '../random';
import { drawPaperQuestions } from './draw-paper';
import { COURSES } from './test/course';

const EXPECTED_WEIGHTS = {
  L2: {
    vineyard: 5,
    winemaking: 4,
    'principal-grapes': 19,
    'regional-grapes': 12,
    'sparkling fortified': 6,
    service: 4,
  },
  L3: {
    'vineyard winemaking': 8,
    'principal-grapes regional-grapes': 28,
    sparkling: 5,
    fortified: 5,
    service: 4,
    written: 4,
  },
  DIP: { written: 6 },
};

function drawQuestions(level, seed, history = {}) {
  const source = { level, course: COURSES[level], results: new Map(), pastPapers: [], ...history };
  const { quizItems, writtenQuestions } = drawPaperQuestions(source, createSeededRandom(seed));
  return [...quizItems.map(({ question }) => question), ...writtenQuestions];
}

function countByGroup(questions, groups) {
  const counts = {};
  for (const { topic = 'written' } of questions) {
    const group = groups.find((topics) => topics.split(' ').includes(topic));
    counts[group] = (counts[group] ?? 0) + 1;
  }
  return counts;
}

function buildResults(questions) {
  return new Map(questions.map(({ id }, attemptIndex) => [id, { score: 1, attemptIndex }]));
}

describe.each(['L2', 'L3', 'DIP'])('%s', (level) => {
  test('1,000 seeded papers match the weights and hold no question twice', () => {
    const expected = EXPECTED_WEIGHTS[level];
    for (let seed = 0; seed < 1000; seed += 1) {
      const questions = drawQuestions(level, seed);
      expect(countByGroup(questions, Object.keys(expected))).toEqual(expected);
      expect(new Set(questions.map(({ id }) => id)).size).toBe(questions.length);
    }
  });

  test.each([
    ['a new student', new Map()],
    ['a student who has seen every question', buildResults(COURSES[level].mcqs)],
  ])('five papers in a row share no question for %s', (_name, results) => {
    const pastPapers = [];
    for (let seed = 0; seed < 40; seed += 1) {
      const questions = drawQuestions(level, seed, { pastPapers, results });
      pastPapers.push({ questionIds: questions.map(({ id }) => id) });
      const recentIds = pastPapers.slice(-5).flatMap(({ questionIds }) => questionIds);
      expect(new Set(recentIds).size).toBe(recentIds.length);
    }
  });
});

test('a paper prefers questions that no quiz has shown', () => {
  const results = buildResults(COURSES.L2.mcqs.filter((_question, index) => index % 2 === 0));
  expect(drawQuestions('L2', 1, { results }).filter(({ id }) => results.has(id))).toEqual([]);
});

describe('written questions', () => {
  const papers = Array.from({ length: 100 }, (_, seed) => drawQuestions('DIP', seed));

  test("are of the paper's own level", () => {
    expect(new Set(papers.flat().map(({ level }) => level))).toEqual(new Set(['DIP']));
  });

  test('come from different chapters', () => {
    for (const questions of papers) {
      expect(new Set(questions.map(({ chapterId }) => chapterId)).size).toBe(6);
    }
  });

  test.each(['how-to-taste', 'tasting-flights', 'writing-answers'])('leave out %s', (chapterId) => {
    expect(papers.flat().map((question) => question.chapterId)).not.toContain(chapterId);
  });
});

test.each(['mcqs', 'writtenQs'])('a course with too few %s gives no paper', (kind) => {
  const course = { ...COURSES.L3, [kind]: COURSES.L3[kind].slice(0, 3) };
  const source = { level: 'L3', course, results: new Map(), pastPapers: [] };
  expect(drawPaperQuestions(source, createSeededRandom(1))).toBeNull();
});
