import { z } from 'zod';
import type { Moment } from '../../calendar';

export const MAX_CARD_SIDE_LENGTH = 2000;

function createSideSchema(side: 'front' | 'back') {
  return z
    .string()
    .trim()
    .min(1, `Write something on the ${side}.`)
    .max(MAX_CARD_SIDE_LENGTH, `Keep the ${side} to 2,000 characters.`);
}

export const cardTextSchema = z.object({
  front: createSideSchema('front'),
  back: createSideSchema('back'),
});
export type CardText = z.infer<typeof cardTextSchema>;

/** A flash card that the student wrote, imported or made from a missed question. */
export const ownCardSchema = cardTextSchema.extend({
  id: z.string(),
  userId: z.string(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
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
