import { foldText } from '../../text';
import type { CardText } from './own-card';

/** Includes quotes and dashes, which a phone's keyboard replaces with typographic ones. */
const QUERY_SEPARATOR = /[\s'‘’"“”–—-]+/;

// Folding thousands of cards on every keystroke would delay typing.
const foldedTextsByCard = new WeakMap<CardText, string>();

function getFoldedText(card: CardText): string {
  const text = foldedTextsByCard.get(card) ?? foldText(`${card.front}\n${card.back}`);
  foldedTextsByCard.set(card, text);
  return text;
}

/** The cards that hold every word of `query` on either side, whatever the case or accents. */
export function searchCards<Card extends CardText>(cards: Card[], query: string): Card[] {
  const words = foldText(query).split(QUERY_SEPARATOR).filter(Boolean);
  return cards.filter((card) => words.every((word) => getFoldedText(card).includes(word)));
}
