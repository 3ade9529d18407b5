import { createDailyGoal } from '..';
import { VOUVRAY_QUESTION } from '../../test';

export function buildMoment(day, time = '12:00') {
  return { instant: `${day}T${time}:00.000Z`, day };
}

export function buildFacts(count, chapterId = 'loire') {
  return Array.from({ length: count }, (_, index) => ({
    id: `${chapterId}-f${index}`,
    chapterId,
    level: 'L2',
    text: `Fact number ${index}.`,
  }));
}

export function buildCards(count, chapterId = 'loire') {
  return Array.from({ length: count }, (_, index) => ({
    id: `${chapterId}-c${index}`,
    chapterId,
    front: `Front ${index}`,
    back: `Back ${index}`,
  }));
}

export function buildQuestions(count, chapterId = 'loire') {
  return Array.from({ length: count }, (_, index) => ({
    ...VOUVRAY_QUESTION,
    id: `${chapterId}-q${index}`,
    chapterId,
  }));
}

/** A goal with every step drawn. Those in `doneSteps` are finished, and the others untouched. */
export function buildGoal(now, doneSteps = []) {
  const startedAt = now.instant;
  const facts = buildFacts(6);
  const buildFactStep = (step, items) => ({
    startedAt,
    items,
    readCount: doneSteps.includes(step) ? items.length : 0,
  });
  const cardResult = doneSteps.includes('cards') ? 'knew' : null;
  const isQuizDone = doneSteps.includes('quiz');
  return {
    ...createDailyGoal('sample', now.day, now),
    morning: buildFactStep('morning', facts.slice(0, 3)),
    cards: {
      startedAt,
      items: buildCards(5).map((card) => ({
        card,
        reviewId: `${now.day}-${card.id}`,
        result: cardResult,
      })),
    },
    quiz: {
      startedAt,
      items: buildQuestions(5).map((question) => ({ question, answer: isQuizDone ? 0 : null })),
      index: isQuizDone ? 5 : 0,
      attemptId: `${now.day}-quiz`,
      isSubmitted: isQuizDone,
    },
    evening: buildFactStep('evening', facts.slice(3)),
  };
}
