import { z } from 'zod';
import { cardReviewSchema } from './card-review';

/** What a deck needs of a card, whether or not it comes from the course. */
const deckCardSchema = z.object({
  id: z.string(),
  chapterId: z.string().optional(),
  front: z.string(),
  back: z.string(),
});
export type DeckCard = z.infer<typeof deckCardSchema>;

/** A round holds only the id of an own card, so that deleting the card leaves no copy of its text. */
const ownCardReferenceSchema = z.object({ id: z.string() });

/** One card of a round. Its review's id is fixed in advance, so it can be logged only once. */
export const cardItemSchema = z.object({
  card: z.union([deckCardSchema, ownCardReferenceSchema]),
  reviewId: z.string(),
  /** Null while unanswered. */
  result: cardReviewSchema.shape.result,
});
export type CardItem = z.infer<typeof cardItemSchema>;

export function isCourseCard(card: CardItem['card']): card is Required<DeckCard> {
  return 'chapterId' in card && card.chapterId !== undefined;
}

export function createCardItem(card: DeckCard, reviewId: string): CardItem {
  const { id, chapterId, front, back } = card;
  return {
    card: isCourseCard(card) ? { id, chapterId, front, back } : { id },
    reviewId,
    result: null,
  };
}

export function createCardItems(cards: DeckCard[], createId: () => string): CardItem[] {
  return cards.map((card) => createCardItem(card, createId()));
}

/** Cards are answered in order, so this is also the index of the current card. */
export function countAnsweredCards(items: CardItem[]): number {
  return items.filter(({ result }) => result !== null).length;
}

export function replaceCardItem(items: CardItem[], changedItem: CardItem): CardItem[] {
  return items.map((item) => (item.reviewId === changedItem.reviewId ? changedItem : item));
}
