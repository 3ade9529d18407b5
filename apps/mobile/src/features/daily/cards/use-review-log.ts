import { applyCardAnswer, type CardItem } from '@coach/core/study';
import { getNow } from '../../../services/clock';
import { useUser } from '../../../services/use-session';
import { cardReviews } from '../../../store/card-reviews';
import { useDatabase } from '../../../store/context';
import { useWriteQueue } from '../../../store/use-write-queue';

/** A write queue whose changes are answered or undone cards. It stores a review for each. */
export function useReviewLog() {
  const database = useDatabase();
  const userId = useUser().id;
  return useWriteQueue(async (items: CardItem[]) => {
    for (const { reviewId: id, card, result } of items) {
      const answer = { id, userId, cardId: card.id, result };
      await cardReviews.upsertRecord(database, id, (review) =>
        applyCardAnswer(review, answer, getNow()),
      );
    }
  });
}
