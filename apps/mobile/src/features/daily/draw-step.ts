import type { Day } from '@coach/core/calendar';
import type { ContentPack } from '@coach/core/content';
import {
  buildCardQueues,
  createCardItems,
  drawCards,
  drawEveningQuiz,
  drawFacts,
  getStudiedChapterIds,
  GOAL_ITEM_COUNTS,
  type CardItem,
  type DailyGoal,
  type GoalStep,
  type GoalStepState,
} from '@coach/core/study';
import { randomUUID } from 'expo-crypto';
import { getNow } from '../../services/clock';
import { attemptSummaries } from '../../store/attempts';
import { cardReviewSummaries } from '../../store/card-reviews';
import { chapterReads } from '../../store/chapter-reads';
import { dailyGoalSummaries } from '../../store/daily-goals';
import type { Database } from '../../store/database';
import { ownCardSummaries } from '../../store/own-cards';

interface DrawContext {
  database: Database;
  course: ContentPack;
  examDate: Day | null;
  isOwnCardsOnly?: boolean;
}

async function findStudiedChapterIds({ database, course }: DrawContext) {
  const openedChapterIds = (await chapterReads.findNewest(database)).map(({ id }) => id);
  return getStudiedChapterIds(course.chapters, openedChapterIds);
}

export interface CardRound {
  items: CardItem[];
  /** No card is due or new, so the round reviews cards early. */
  isAhead: boolean;
}

async function findCardQueues(context: DrawContext) {
  const { database, course, examDate, isOwnCardsOnly } = context;
  const newestOwnCards = [...(await ownCardSummaries.findAll(database))].reverse();
  return buildCardQueues({
    cards: isOwnCardsOnly ? newestOwnCards : [...newestOwnCards, ...course.cards],
    reviews: await cardReviewSummaries.findAll(database),
    studiedChapterIds: await findStudiedChapterIds(context),
    today: getNow().day,
    examDate,
  });
}

export async function drawCardRound(context: DrawContext, cardCount: number): Promise<CardRound> {
  const queues = await findCardQueues(context);
  return {
    items: createCardItems(drawCards(queues, cardCount, Math.random), randomUUID),
    isAhead: [queues.due, queues.newOwn, queues.newStudied].every((queue) => queue.length === 0),
  };
}

/** The next card that is not among `items`. */
export async function drawReplacementCard(context: DrawContext, items: CardItem[]) {
  const cards = drawCards(await findCardQueues(context), items.length + 1, Math.random);
  const replacement = cards.find(({ id }) => items.every(({ card }) => card.id !== id));
  if (!replacement) throw new Error(`the deck has no card besides the ${items.length} in items`);
  return replacement;
}

export async function drawStep(
  context: DrawContext,
  goal: DailyGoal,
  step: GoalStep,
): Promise<GoalStepState<GoalStep>> {
  const { database, course } = context;
  const startedAt = getNow().instant;
  if (step === 'cards') {
    const { items } = await drawCardRound(context, GOAL_ITEM_COUNTS.cards);
    return { startedAt, items };
  }

  const studiedChapterIds = await findStudiedChapterIds(context);
  if (step === 'quiz') {
    const attempts = await attemptSummaries.findAll(database);
    const items = drawEveningQuiz({ ...course, attempts, studiedChapterIds }, Math.random);
    return { startedAt, items, index: 0, attemptId: randomUUID(), isSubmitted: false };
  }

  const pastGoals = await dailyGoalSummaries.findAll(database);
  const source = { facts: course.facts, goal, pastGoals, studiedChapterIds };
  return { startedAt, items: drawFacts(source, step, Math.random), readCount: 0 };
}
