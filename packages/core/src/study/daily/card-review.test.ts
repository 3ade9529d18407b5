import { expect, test } from 'vitest';
import { applyCardAnswer, cardReviewSchema, summariseCardReview } from '.';
import { LATER, NOW } from '../../tasting/test';

const ANSWER = { id: 'review-1', userId: 'sample', cardId: 'loire-c0', result: 'knew' };
const UNDO = { ...ANSWER, result: null };
const review = applyCardAnswer(null, ANSWER, NOW);

test('an answer becomes a valid log entry with its local day', () => {
  expect(cardReviewSchema.parse(review)).toMatchObject({ ...ANSWER, day: NOW.day });
});

test('the same answer twice changes nothing', () => {
  expect(applyCardAnswer(review, ANSWER, LATER)).toBe(review);
});

test('an undo is a newer version of the entry, so it wins a merge', () => {
  expect(applyCardAnswer(review, UNDO, LATER)).toEqual({
    ...review,
    result: null,
    updatedAt: LATER.instant,
  });
});

test('an undone review has no summary', () => {
  expect(summariseCardReview(applyCardAnswer(review, UNDO, LATER))).toBeNull();
});
