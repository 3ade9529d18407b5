import { shuffleItems } from '@coach/core/random';
import {
  createCardItems,
  createCardReview,
  createDailyGoal,
  createGoalQuizAttempt,
  GOAL_ITEM_COUNTS,
  isCourseCard,
  type DailyGoal,
} from '@coach/core/study';
import {
  answerQuestion,
  drawCardResult,
  listStudiedChapters,
  selectByChapters,
} from './generate-study';
import type { Simulation, StudyMoment } from './simulation';

/** The student misses one day in this many, counted back from the last. */
const MISSED_DAY_INTERVAL = 13;

function generateGoal(simulation: Simulation, moment: StudyMoment) {
  const { course, user, random, createId } = simulation;
  const { instant: startedAt, day, progress } = moment;
  const chapters = listStudiedChapters(simulation, progress);

  function drawItems<Item extends { chapterId: string }>(items: Item[], count: number): Item[] {
    return shuffleItems(selectByChapters(items, chapters), random).slice(0, count);
  }

  const facts = drawItems(course.facts, GOAL_ITEM_COUNTS.morning + GOAL_ITEM_COUNTS.evening);
  const [morning, evening] = [
    facts.slice(0, GOAL_ITEM_COUNTS.morning),
    facts.slice(GOAL_ITEM_COUNTS.morning),
  ].map((items) => ({ startedAt, items, readCount: items.length }));
  const cards = createCardItems(drawItems(course.cards, GOAL_ITEM_COUNTS.cards), createId).map(
    (item) => {
      const chapterId = isCourseCard(item.card) ? item.card.chapterId : undefined;
      return { ...item, result: drawCardResult(simulation, chapterId, progress) };
    },
  );
  const questions = drawItems(course.mcqs, GOAL_ITEM_COUNTS.quiz).map((question) =>
    answerQuestion(simulation, question, progress),
  );
  const goal: DailyGoal = {
    ...createDailyGoal(user.id, day, moment),
    morning,
    cards: { startedAt, items: cards },
    quiz: {
      startedAt,
      items: questions,
      index: questions.length,
      attemptId: createId(),
      isSubmitted: true,
    },
    evening,
  };
  const reviews = cards.map(({ reviewId, card, result }) =>
    createCardReview({ id: reviewId, userId: user.id, cardId: card.id, result }, moment),
  );
  return { goal, reviews, attempt: createGoalQuizAttempt(goal, moment) };
}

/** Complete goals on the latest days, each with the attempt and the card reviews that it made. */
export function generateDailyGoals(simulation: Simulation, maxCount: number) {
  const { dayCount, createStudyMoment } = simulation;
  return Array.from({ length: dayCount }, (_, index) => index + 1)
    .filter((daysAgo) => daysAgo % MISSED_DAY_INTERVAL !== 0)
    .slice(0, maxCount)
    .reverse()
    .map((daysAgo) => generateGoal(simulation, createStudyMoment(dayCount - daysAgo)));
}
