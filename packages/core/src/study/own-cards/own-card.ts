import { z } from 'zod';
import type { Moment } from '../../calendar';
import { recordSchema } from '../../record';
import { formatCount } from '../../text';

export const MAX_CARD_SIDE_LENGTH = 2000;

function createSideSchema(side: 'front' | 'back') {
  return z
    .string()
    .trim()
    .min(1, `Write something on the ${side}.`)
    .max(
      MAX_CARD_SIDE_LENGTH,
      `Keep the ${side} to ${formatCount(MAX_CARD_SIDE_LENGTH, 'character')}.`,
    );
}

export const cardTextSchema = z.object({
  front: createSideSchema('front'),
  back: createSideSchema('back'),
});
export type CardText = z.infer<typeof cardTextSchema>;

/** A flash card that the student wrote, imported or made from a missed question. */
export const ownCardSchema = recordSchema.extend({
  ...cardTextSchema.shape,
  userId: z.string(),
  /** The multiple-choice question that the card was made from. */
  questionId: z.string().optional(),
});
export type OwnCard = z.infer<typeof ownCardSchema>;

export function createOwnCard(
  fields: Omit<OwnCard, 'createdAt' | 'updatedAt'>,
  now: Moment,
): OwnCard {
  return { ...fields, createdAt: now.instant, updatedAt: now.instant };
}

/** The id stays, and with it the card's box. */
export function editOwnCard(card: OwnCard, { front, back }: CardText, now: Moment): OwnCard {
  if (card.front === front && card.back === back) return card;
  return { ...card, front, back, updatedAt: now.instant };
}

/** Each card is a millisecond older than the one before, so newest first is the deck's own order. */
export function createImportedCards(
  texts: CardText[],
  userId: string,
  createId: () => string,
  now: Moment,
): OwnCard[] {
  return texts.map((text, index) => {
    const instant = new Date(Date.parse(now.instant) - index).toISOString();
    return createOwnCard({ ...text, id: createId(), userId }, { ...now, instant });
  });
}

/** Equal for cards whose sides differ only in case and spacing. */
export function getCardKey({ front, back }: CardText): string {
  return [front, back].map((side) => side.trim().replace(/\s+/g, ' ').toLowerCase()).join('\n');
}

/** The first paragraph of a side, and the rest, such as a question's options or its explanation. */
export function splitCardSide(text: string): { lead: string; detail: string } {
  const [lead = '', ...paragraphs] = text.split('\n\n');
  return { lead, detail: paragraphs.join('\n\n') };
}

export type OwnCardSummary = Pick<OwnCard, 'id' | 'createdAt' | 'front' | 'back'>;

export function summariseOwnCard({ id, createdAt, front, back }: OwnCard): OwnCardSummary {
  return { id, createdAt, front, back };
}
