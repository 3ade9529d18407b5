import { describe, expect, test } from 'vitest';
import { sumBy } from '../numbers';
import { countSectionQuestions, estimateReadiness, isInSection, PAPER_FORMATS } from '.';
import { addDays } from '../calendar';
import { TOPICS } from '../content';
import { createSeededRandom, shuffleItems } from '../random';
import { COURSES } from './test/course';

const TODAY = '2027-03-01';
const STUDENT_COUNT = 1000;
const ANSWER_COUNT = 200;
const QUIZ_LENGTH = 10;

function buildAttempt(questions, getScore, ageDays = 0) {
  return {
    day: addDays(TODAY, -ageDays),
    results: questions.map((question, index) => [
      question.id,
      question.chapterId,
      Number(getScore(question, index)),
    ]),
  };
}

function getReadiness(attempts, level = 'L2') {
  return estimateReadiness({ level, course: COURSES[level], attempts, today: TODAY });
}

function listPaperQuestions(level) {
  return COURSES[level].mcqs.filter((question) =>
    PAPER_FORMATS[level].sections.some((section) => isInSection(question, section)),
  );
}

/** The chance of a right answer varies by up to 20 points by topic and 15 more by chapter. */
function createSkill(level, random) {
  const baseRate = 0.4 + 0.45 * random();
  const offsets = new Map([
    ...TOPICS.map((topic) => [`topic ${topic}`, 0.4 * (random() - 0.5)]),
    ...COURSES[level].chapters.map(({ id }) => [id, 0.3 * (random() - 0.5)]),
  ]);
  return ({ topic, chapterId }) => {
    const rate = baseRate + offsets.get(`topic ${topic}`) + offsets.get(chapterId);
    return Math.min(0.98, Math.max(0.25, rate));
  };
}

function getTruePercent(level, getSkill) {
  const { sections } = PAPER_FORMATS[level];
  const expectedMarks = sumBy(sections, (section) => {
    const questions = COURSES[level].mcqs.filter((question) => isInSection(question, section));
    return (section.questionCount * sumBy(questions, getSkill)) / questions.length;
  });
  return (100 * expectedMarks) / countSectionQuestions(sections);
}

function orderByChapterQuiz(questions, random) {
  const quizzes = new Map();
  for (const question of shuffleItems(questions, random)) {
    const quiz = quizzes.get(question.chapterId) ?? [];
    if (quiz.length < QUIZ_LENGTH) quizzes.set(question.chapterId, [...quiz, question]);
  }
  return shuffleItems([...quizzes.values()], random).flat();
}

/** One quiz a day, ending today. */
function simulateStudent(level, questions, random) {
  const getSkill = createSkill(level, random);
  const quizCount = ANSWER_COUNT / QUIZ_LENGTH;
  const attempts = Array.from({ length: quizCount }, (_, index) =>
    buildAttempt(
      questions.slice(index * QUIZ_LENGTH, (index + 1) * QUIZ_LENGTH),
      (question) => random() < getSkill(question),
      quizCount - 1 - index,
    ),
  );
  const { estimate } = getReadiness(attempts, level);
  return estimate && { ...estimate, truePercent: getTruePercent(level, getSkill) };
}

describe.each([
  ['L2', 'mixed quizzes', shuffleItems],
  ['L3', 'mixed quizzes', shuffleItems],
  ['L2', 'chapter quizzes', orderByChapterQuiz],
  ['L3', 'chapter quizzes', orderByChapterQuiz],
])('simulated %s students with 200 answers from %s', (level, _name, orderQuestions) => {
  const random = createSeededRandom(1);
  const questions = listPaperQuestions(level);
  const students = Array.from({ length: STUDENT_COUNT }, () =>
    simulateStudent(level, orderQuestions(questions, random), random),
  ).filter(Boolean);
  const getMean = (getValue) => sumBy(students, getValue) / students.length;

  test('nearly all get an estimate', () => {
    expect(students.length / STUDENT_COUNT).toBeGreaterThan(0.98);
  });

  test('the estimate is within 5 points of the true score on average', () => {
    const meanError = getMean(({ percent, truePercent }) => Math.abs(percent - truePercent));
    expect(meanError).toBeLessThan(5);
  });

  test('the range holds the true score 85 to 95% of the time', () => {
    const coverage = getMean(({ lowPercent, highPercent, truePercent }) =>
      Number(lowPercent <= truePercent && truePercent <= highPercent),
    );
    expect(coverage).toBeGreaterThanOrEqual(0.85);
    expect(coverage).toBeLessThanOrEqual(0.95);
  });
});

describe('estimateReadiness', () => {
  const questions = shuffleItems(listPaperQuestions('L2'), createSeededRandom(2));
  const quiz = questions.slice(0, QUIZ_LENGTH);
  const isEvenIndex = (_question, index) => index % 2 === 0;

  test('repeating one quiz every day changes nothing', () => {
    const history = [buildAttempt(questions.slice(0, 60), isEvenIndex, 30)];
    const repeats = Array.from({ length: 30 }, (_, index) =>
      buildAttempt(quiz, () => 1, 29 - index),
    );
    expect(getReadiness([...history, ...repeats])).toEqual(getReadiness(history));
  });

  test('repeating one quiz every fortnight adds only its share of the course', () => {
    const history = [buildAttempt(questions.slice(0, 60), isEvenIndex, 56)];
    const repeats = [42, 28, 14, 0].map((ageDays) => buildAttempt(quiz, () => 1, ageDays));
    const { percent } = getReadiness([...history, ...repeats]).estimate;
    expect(percent - getReadiness(history).estimate.percent).toBeLessThanOrEqual(2);
  });

  test('repeating one quiz never makes enough evidence', () => {
    const repeats = Array.from({ length: 50 }, () => buildAttempt(quiz, () => 1));
    expect(getReadiness(repeats)).toMatchObject({ estimate: null, answeredCount: QUIZ_LENGTH });
  });

  test('relearning the whole course shows in full', () => {
    const attempts = [buildAttempt(questions, isEvenIndex, 60), buildAttempt(questions, () => 1)];
    expect(getReadiness(attempts).estimate.percent).toBe(100);
  });

  test('recent first answers weigh more than old ones', () => {
    const attempts = [
      buildAttempt(questions.slice(0, 50), () => 0, 180),
      buildAttempt(questions.slice(50, 100), () => 1),
    ];
    expect(getReadiness(attempts).estimate.percent).toBeGreaterThan(65);
  });

  test('sections weigh as they do in the paper', () => {
    const attempt = buildAttempt(questions, ({ topic }) => topic === 'regional-grapes');
    expect(getReadiness([attempt]).estimate.percent).toBe(24);
  });

  test('many answers on one topic give no estimate', () => {
    const grapeQuestions = questions.filter(({ topic }) => topic === 'principal-grapes');
    expect(getReadiness([buildAttempt(grapeQuestions, () => 1)]).estimate).toBeNull();
  });

  test('a section without answers is untested, not 0%', () => {
    expect(getReadiness([]).sections.map(({ percent }) => percent)).toEqual(Array(6).fill(null));
  });

  test('a perfect record still has a range', () => {
    const { estimate } = getReadiness([buildAttempt(questions.slice(0, 50), () => 1)]);
    expect(estimate.lowPercent).toBeLessThanOrEqual(96);
  });

  test('written answers have their own average, of first answers only', () => {
    const written = COURSES.DIP.writtenQs.slice(0, 3);
    const attempts = [buildAttempt(written, () => 0.4), buildAttempt(written, () => 1)];
    expect(getReadiness(attempts, 'DIP')).toMatchObject({
      answeredCount: 0,
      written: { percent: 40, answeredCount: 3 },
    });
  });
});
