import { applyCardAnswer, type CardItem } from '@coach/core/study';
import { useRef, useState } from 'react';
import { getNow } from '../../../services/clock';
import { useUser } from '../../../services/use-session';
import { cardReviews } from '../../../store/card-reviews';
import { useDatabase } from '../../../store/context';

/** Logs answers and undos in order. One that could not be stored goes out with the next. */
export function useReviewLog() {
  const database = useDatabase();
  const userId = useUser().id;
  const unsavedItems = useRef<CardItem[]>([]);
  const lastWrite = useRef(Promise.resolve(true));
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  async function writeUnsavedItems() {
    try {
      for (const { reviewId: id, card, result } of [...unsavedItems.current]) {
        const answer = { id, userId, cardId: card.id, result };
        await cardReviews.upsertRecord(database, id, (review) =>
          applyCardAnswer(review, answer, getNow()),
        );
        unsavedItems.current.shift();
      }
      setHasSaveFailed(false);
      return true;
    } catch {
      setHasSaveFailed(true);
      return false;
    }
  }

  /** Resolves to whether every item so far is stored. */
  function saveItems(): Promise<boolean> {
    lastWrite.current = lastWrite.current.then(writeUnsavedItems);
    return lastWrite.current;
  }

  function logItem(item: CardItem) {
    unsavedItems.current.push(item);
    void saveItems();
  }

  return { logItem, saveItems, hasSaveFailed };
}
