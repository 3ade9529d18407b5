import { z } from 'zod';
import type { Day, Moment } from '../../calendar';
import { factSchema } from '../../content';
import { datedRecordSchema } from '../../record';
import { quizItemSchema, type QuizAttempt } from '../attempt';
import { createQuizAttempt } from '../quiz';
import { cardItemSchema, replaceCardItem, type CardItem } from './card-round';

export const GOAL_STEPS = ['morning', 'cards', 'quiz', 'evening'] as const;
export type GoalStep = (typeof GOAL_STEPS)[number];
export type FactStep = Extract<GoalStep, 'morning' | 'evening'>;

export const GOAL_ITEM_COUNTS: Record<GoalStep, number> = {
  morning: 3,
  cards: 5,
  quiz: 5,
  evening: 3,
};

const stepStateSchema = z.object({ startedAt: z.iso.datetime() });

const factsStateSchema = stepStateSchema.extend({
  items: z.array(factSchema),
  readCount: z.int().nonnegative(),
});

const cardsStateSchema = stepStateSchema.extend({ items: z.array(cardItemSchema) });

const quizStateSchema = stepStateSchema.extend({
  items: z.array(quizItemSchema),
  /** The question on screen, which stays there with its explanation after it is answered. */
  index: z.int().nonnegative(),
  /** Fixed in advance, so that the attempt can be stored only once. */
  attemptId: z.string(),
  isSubmitted: z.boolean(),
});

/**
 * A step is absent until the student begins it. It then holds its own copy of what was drawn, so
 * that neither a change of level nor a new content pack alters the day.
 */
export const dailyGoalSchema = datedRecordSchema.extend({
  /** Equal to `day`: there is one goal a day. */
  id: z.iso.date(),
  morning: factsStateSchema.optional(),
  cards: cardsStateSchema.optional(),
  quiz: quizStateSchema.optional(),
  evening: factsStateSchema.optional(),
});
export type DailyGoal = z.infer<typeof dailyGoalSchema>;
export type GoalStepState<Step extends GoalStep> = NonNullable<DailyGoal[Step]>;

export function createDailyGoal(userId: string, day: Day, now: Moment): DailyGoal {
  return { id: day, userId, createdAt: now.instant, updatedAt: now.instant, day };
}

// Each change below is idempotent, because it names the item that it applies to.

/** A step that was already begun keeps its first draw. */
export function beginGoalStep<Step extends GoalStep>(
  goal: DailyGoal,
  step: Step,
  state: GoalStepState<Step>,
): DailyGoal {
  return goal[step] ? goal : { ...goal, [step]: state, updatedAt: state.startedAt };
}

function updateStep<Step extends GoalStep>(
  goal: DailyGoal,
  step: Step,
  now: Moment,
  getChanges: (state: GoalStepState<Step>) => Partial<GoalStepState<Step>>,
): DailyGoal {
  const state = goal[step];
  if (!state) return goal;
  return { ...goal, [step]: { ...state, ...getChanges(state) }, updatedAt: now.instant };
}

export function markFactRead(goal: DailyGoal, step: FactStep, index: number, now: Moment) {
  return updateStep(goal, step, now, ({ readCount }) => ({
    readCount: Math.max(readCount, index + 1),
  }));
}

export function setGoalCard(goal: DailyGoal, item: CardItem, now: Moment) {
  return updateStep(goal, 'cards', now, ({ items }) => ({ items: replaceCardItem(items, item) }));
}

/** The first answer to a question stands. */
export function answerGoalQuestion(goal: DailyGoal, index: number, answer: number, now: Moment) {
  return updateStep(goal, 'quiz', now, ({ items }) => ({
    items: items.map((item, itemIndex) =>
      itemIndex === index ? { ...item, answer: item.answer ?? answer } : item,
    ),
  }));
}

/** Moves on from the question at `index`. */
export function advanceGoalQuiz(goal: DailyGoal, index: number, now: Moment) {
  return updateStep(goal, 'quiz', now, (quiz) => ({ index: Math.max(quiz.index, index + 1) }));
}

/** Call once the quiz's attempt is stored. */
export function markGoalQuizSubmitted(goal: DailyGoal, now: Moment) {
  return updateStep(goal, 'quiz', now, () => ({ isSubmitted: true }));
}

/** Call once the quiz's attempt is deleted. The step stays done, and so does the streak. */
export function eraseGoalQuiz(goal: DailyGoal): DailyGoal {
  if (!goal.quiz) return goal;
  return { ...goal, quiz: { ...goal.quiz, items: [], index: 0, isSubmitted: true } };
}

/** The attempt belongs to the goal's day, even when it ends after midnight. */
export function createGoalQuizAttempt({ userId, day, quiz }: DailyGoal, now: Moment): QuizAttempt {
  if (!quiz) throw new Error(`goal ${day} has no attempt: quiz is undefined`);
  const { attemptId: id, items } = quiz;
  return createQuizAttempt({ id, userId, kind: 'daily', title: 'Evening quiz', day, items }, now);
}
