import { z } from 'zod';
import { gridValuesSchema, levelSchema } from '../../grid';

const noteCaseSchema = z.object({
  kind: z.string(),
  level: levelSchema.default('L3'),
  text: z.string(),
  /** A field that is absent must stay unset, except for `abvGuess` and unlisted descriptors. */
  expect: gridValuesSchema,
  /** The text means something else, or nothing, without its punctuation. */
  needsPunctuation: z.boolean().default(false),
});
export type NoteCase = z.infer<typeof noteCaseSchema>;

/** A case that lists aromas or flavours is checked on both. */
export function hasDescriptors({ expect }: NoteCase): boolean {
  return expect.aromaNotes !== undefined || expect.flavourNotes !== undefined;
}

export function parseNoteCases(jsonLines: string): NoteCase[] {
  return jsonLines
    .split('\n')
    .filter((line) => line.trim() !== '')
    .map((line) => noteCaseSchema.parse(JSON.parse(line)));
}

/** Rewrites `text` as a recogniser would deliver it: lower case, signs as words, no punctuation. */
export function stripPunctuation(text: string): string {
  return text
    .toLowerCase()
    .replace(/\b(medium|moderate|med|m)(?: ?\([-–−]\)|[-–−](?![a-z]))/g, '$1 minus ')
    .replaceAll('+', ' plus ')
    .replaceAll('%', ' percent ')
    .replaceAll('&', ' and ')
    .replace(/(\d)[.,](\d)/g, '$1 point $2')
    .replace(/[^\p{L}\p{N}'’]+/gu, ' ')
    .trim();
}
