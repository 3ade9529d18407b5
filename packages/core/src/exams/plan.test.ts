import { describe, expect, test } from 'vitest';
import { chooseNextStep, createStudyPlan, submitPaper, summarisePaper } from '.';
import { addDays } from '../calendar';
import { createSeededRandom } from '../random';
import { buildCardQueues, drawCards } from '../study';
import { buildPaper, WRITTEN_ANSWER } from './test';

const MONDAY = '2027-01-04';
const EXAM_DATE = addDays(MONDAY, 77);
const CHAPTERS = Array.from({ length: 40 }, (_, index) => ({ id: `c${index}`, title: 'Chapter' }));
const CARDS = Array.from({ length: 400 }, (_, index) => ({ id: `card${index}`, chapterId: 'c0' }));

function buildSource(overrides = {}) {
  return {
    level: 'L3',
    today: MONDAY,
    examDate: EXAM_DATE,
    chapters: CHAPTERS,
    cards: CARDS,
    firstReadDays: new Map(),
    reviews: [],
    papers: [],
    ...overrides,
  };
}

function getPlan(overrides) {
  return createStudyPlan(buildSource(overrides));
}

function getNextStep(overrides) {
  return chooseNextStep(buildSource(overrides), getPlan(overrides));
}

function buildReadDays(chapterCount, day = MONDAY) {
  return new Map(CHAPTERS.slice(0, chapterCount).map(({ id }) => [id, day]));
}

function buildReviews(cards, day) {
  return cards.map(({ id }, index) => ({
    cardId: id,
    day,
    createdAt: `${day}T08:00:00.000Z`,
    result: index % 5 === 4 ? 'missed' : 'knew',
  }));
}

function buildPaperSummary(day, options = { texts: [] }) {
  const now = { day, instant: `${day}T08:00:00.000Z` };
  return summarisePaper(submitPaper(buildPaper({ now, ...options }), false, now));
}

test.each([null, MONDAY, '2026-12-01'])('there is no plan for the exam date %s', (examDate) => {
  expect(getPlan({ examDate })).toBeNull();
});

describe('reading', () => {
  test('spreads the chapters over the weeks before the last', () => {
    expect(getPlan().reading.toRead).toEqual(CHAPTERS.slice(0, 4));
  });

  test("the week's list does not refill as it is read", () => {
    expect(getPlan({ firstReadDays: buildReadDays(4) }).reading).toMatchObject({
      readThisWeek: CHAPTERS.slice(0, 4),
      toRead: [],
    });
  });

  test('six missed days do not land on Sunday', () => {
    expect(getPlan({ today: addDays(MONDAY, 6) }).reading.toRead).toHaveLength(1);
  });

  test('two missed weeks are spread over the remaining ones', () => {
    expect(getPlan({ today: addDays(MONDAY, 14) }).reading.toRead).toHaveLength(5);
  });

  test('a course that no longer fits is capped and reported', () => {
    expect(getPlan({ examDate: addDays(MONDAY, 1) }).reading).toMatchObject({
      toRead: CHAPTERS.slice(0, 2),
      canFinish: false,
    });
  });

  test.each([30, 77, 300])('following it for %i days finishes the course', (dayCount) => {
    const examDate = addDays(MONDAY, dayCount);
    const firstReadDays = new Map();
    for (let today = MONDAY; today < examDate; today = addDays(today, 1)) {
      const { toRead } = getPlan({ today, examDate, firstReadDays, cards: [] }).reading;
      for (const { id } of toRead.slice(0, 2)) firstReadDays.set(id, today);
    }
    expect(firstReadDays.size).toBe(CHAPTERS.length);
  });
});

describe('cards', () => {
  function countCardsSeen(dailyCount) {
    const random = createSeededRandom(1);
    const reviews = [];
    for (let today = MONDAY; today < EXAM_DATE; today = addDays(today, 1)) {
      const queues = buildCardQueues(
        buildSource({ today, reviews, studiedChapterIds: new Set(['c0']) }),
      );
      reviews.push(...buildReviews(drawCards(queues, dailyCount, random), today));
    }
    return new Set(reviews.map(({ cardId }) => cardId)).size;
  }

  test('the pace covers the deck under the real scheduler', () => {
    expect(countCardsSeen(getPlan().cards.requiredCount)).toBe(CARDS.length);
  });

  test('five fewer a day would not', () => {
    expect(countCardsSeen(getPlan().cards.requiredCount - 5)).toBeLessThan(CARDS.length);
  });

  test('a missed week raises the pace by one step at most', () => {
    const reviews = buildReviews(CARDS.slice(0, 100), addDays(MONDAY, -1));
    const { targetCount } = getPlan({ reviews, today: addDays(MONDAY, 7) }).cards;
    expect(targetCount).toBeLessThanOrEqual(getPlan({ reviews }).cards.targetCount + 5);
  });

  test("today's reviews count towards the target without moving it", () => {
    const reviews = buildReviews(CARDS.slice(0, 200), MONDAY);
    expect(getPlan({ reviews }).cards).toEqual({ ...getPlan().cards, reviewedTodayCount: 200 });
  });

  test("every card that was seen is due on the exam's eve", () => {
    const reviews = buildReviews(CARDS, addDays(MONDAY, -1));
    expect(getPlan({ reviews, examDate: addDays(MONDAY, 1) }).cards).toMatchObject({
      dueCount: 400,
      requiredCount: 400,
    });
  });

  test('a very distant exam is paced over two years', () => {
    const expected = getPlan({ examDate: addDays(MONDAY, 731) }).cards;
    expect(getPlan({ examDate: '9999-01-01' }).cards).toEqual(expected);
  });

  test('the target is capped when the deck no longer fits', () => {
    expect(getPlan({ examDate: addDays(MONDAY, 1) }).cards).toMatchObject({
      requiredCount: 400,
      targetCount: 80,
    });
  });
});

describe('mocks', () => {
  const firstMockDay = addDays(EXAM_DATE, -56);

  test('come closer together towards the exam', () => {
    expect(getPlan().mocks.map(({ day }) => day)).toEqual([
      '2027-01-25',
      '2027-02-22',
      '2027-03-08',
      '2027-03-15',
      '2027-03-19',
    ]);
  });

  test('missed ones are dropped', () => {
    const { mocks } = getPlan({ today: '2027-03-16' });
    expect(mocks.map(({ status }) => status)).toEqual(['due', 'upcoming']);
  });

  test.each([
    ['done', 'a paper', { texts: [] }],
    ['due', 'a blank paper', { choices: [null], texts: [''] }],
    ['due', 'an abandoned paper', { choices: [0, ...Array(49).fill(null)], texts: [''] }],
    [
      'due',
      'one unmarked essay of six',
      { choices: [], texts: [WRITTEN_ANSWER, ...Array(5).fill('')] },
    ],
    ['done', 'six unmarked essays', { choices: [], texts: Array(6).fill(WRITTEN_ANSWER) }],
    ['due', 'a paper of another level', { level: 'L2', texts: [] }],
  ])('one is %s after %s', (expected, _name, options) => {
    const papers = [buildPaperSummary(firstMockDay, options)];
    expect(getPlan({ today: firstMockDay, papers }).mocks[0].status).toBe(expected);
  });
});

describe('the next step', () => {
  const unmarkedPapers = [buildPaperSummary(MONDAY, {})];
  const abandonedPaper = buildPaperSummary(MONDAY, {
    choices: [],
    texts: [WRITTEN_ANSWER, ...Array(5).fill('')],
  });
  const dueReviews = buildReviews(CARDS.slice(0, 3), '2026-12-01');

  test.each([
    ['resumeMock', 'a paper is running', { papers: [summarisePaper(buildPaper())] }],
    ['markMock', 'the last paper is unmarked', { papers: unmarkedPapers }],
    ['read', 'the unmarked paper is old', { papers: unmarkedPapers, today: addDays(MONDAY, 3) }],
    ['read', 'the unmarked paper was abandoned', { papers: [abandonedPaper] }],
    ['markMock', 'a later paper was abandoned', { papers: [...unmarkedPapers, abandonedPaper] }],
    ['sitMock', 'a mock is due', { today: addDays(EXAM_DATE, -7) }],
    ['read', 'nothing was read today', {}],
    ['cards', 'a chapter was read today', { firstReadDays: buildReadDays(1) }],
    ['read', 'there is no exam date', { examDate: null }],
    ['cards', 'cards are due on exam day', { examDate: MONDAY, reviews: dueReviews }],
    [
      'checkReadiness',
      'the reading and the cards are done',
      { firstReadDays: buildReadDays(4), reviews: buildReviews(CARDS, MONDAY) },
    ],
  ])('is %s when %s', (expected, _name, overrides) => {
    expect(getNextStep(overrides).kind).toBe(expected);
  });
});
