import { z } from 'zod';
import type { Moment } from '../../calendar';
import { createRecordDates, datedRecordSchema } from '../../record';

const cardResultSchema = z.enum(['knew', 'missed']);
export type CardResult = z.infer<typeof cardResultSchema>;

/** One entry of the review log, from which every card's box and due date follow. */
export const cardReviewSchema = datedRecordSchema.extend({
  cardId: z.string(),
  /** Null once undone. A removed entry would come back when an older backup is merged. */
  result: cardResultSchema.nullable(),
});
export type CardReview = z.infer<typeof cardReviewSchema>;

export type CardAnswer = Pick<CardReview, 'id' | 'userId' | 'cardId' | 'result'>;

export function createCardReview(answer: CardAnswer, now: Moment): CardReview {
  return { ...answer, ...createRecordDates(now) };
}

/** Creates, changes or undoes the entry of `answer`. Returns `review` itself if it is up to date. */
export function applyCardAnswer(
  review: CardReview | null,
  answer: CardAnswer,
  now: Moment,
): CardReview | null {
  if (answer.result === (review?.result ?? null)) return review;
  if (!review) return createCardReview(answer, now);
  return { ...review, ...answer, updatedAt: now.instant };
}

export interface CardReviewSummary extends Pick<CardReview, 'cardId' | 'createdAt' | 'day'> {
  result: CardResult;
}

/** Null for a review that was undone. */
export function summariseCardReview(review: CardReview): CardReviewSummary | null {
  const { cardId, createdAt, day, result } = review;
  return result && { cardId, createdAt, day, result };
}
