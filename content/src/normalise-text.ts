import { foldText } from '@coach/core/text';

/** Removes differences of case, accents, spacing and final punctuation. */
export function normaliseText(text: string): string {
  return foldText(text)
    .replace(/\s+/g, ' ')
    .replace(/[.?! ]+$/, '');
}
