import {
  countAnsweredCards,
  createCardItem,
  isCourseCard,
  type CardItem,
  type DeckCard,
} from '@coach/core/study';
import { useEffect, useEffectEvent } from 'react';
import { from } from 'rxjs';
import { useCourse } from '../../../components/content/course';
import { useUser } from '../../../services/use-session';
import { useDatabase } from '../../../store/context';
import type { Database } from '../../../store/database';
import { ownCards } from '../../../store/own-cards';
import { useLiveQuery } from '../../../store/use-live-query';
import { drawReplacementCard } from '../draw-step';
import { useErrorBoundary } from '../use-error-boundary';

/** Takes JSON, which keeps its identity while the round's items change. */
function observeOwnCards(database: Database, idsJson: string) {
  return ownCards.observeByIds(database, JSON.parse(idsJson) as string[]);
}

/**
 * The card of each item, or undefined while own cards load. An own card that was deleted after the
 * draw is undefined, and `onChange` receives its replacement when its turn comes.
 */
export function useRoundCards(
  items: CardItem[],
  onChange: (item: CardItem) => void,
): (DeckCard | undefined)[] | undefined {
  const database = useDatabase();
  const course = useCourse();
  const { examDate } = useUser();
  const throwError = useErrorBoundary();
  const ownCardIds = items.filter(({ card }) => !isCourseCard(card)).map(({ card }) => card.id);
  const storedCards = useLiveQuery(observeOwnCards, JSON.stringify(ownCardIds));
  const isLoading = ownCardIds.length > 0 && !storedCards;
  const cards = items.map(({ card }) =>
    isCourseCard(card) ? card : storedCards?.find(({ id }) => id === card.id),
  );
  const index = countAnsweredCards(items);
  const deletedItem = isLoading || cards[index] ? undefined : items[index];
  const changeItem = useEffectEvent(onChange);

  useEffect(() => {
    if (!course || !deletedItem) return;
    const replacement = drawReplacementCard({ database, course, examDate }, items);
    const subscription = from(replacement).subscribe({
      next: (card) => changeItem(createCardItem(card, deletedItem.reviewId)),
      error: throwError,
    });
    return () => subscription.unsubscribe();
  }, [database, course, examDate, items, deletedItem, throwError]);

  return isLoading ? undefined : cards;
}
