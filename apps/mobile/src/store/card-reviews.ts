import { summariseCardReview, type CardReview } from '@coach/core/study';
import { createRepository } from './repository';
import { createSummaryView } from './summary-view';

const SUMMARY_VERSION = 1;

export const cardReviews = createRepository<CardReview>('cardReviews', (review) => ({
  instant: review.createdAt,
  group: review.cardId,
}));

export const cardReviewSummaries = createSummaryView(
  cardReviews,
  SUMMARY_VERSION,
  summariseCardReview,
);
