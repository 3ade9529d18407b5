import { memoiseShortText } from '../../caching';
import { foldText } from '../../text';

const WORD_EQUIVALENTS = new Map([
  ['st', 'saint'],
  ['sankt', 'saint'],
  ['ste', 'sainte'],
  ['sta', 'santa'],
  ['mt', 'mount'],
]);

/**
 * Reduces a name to lower-case words without accents or punctuation. The result is for comparison,
 * not display: "ae", "oe" and "ue" lose their "e", so that "Gewuerz" equals "Gewürz".
 */
export function normaliseName(text: string): string {
  return splitWords(text).join(' ');
}

/** The words of `normaliseName(text)`. Cached, because one reveal reads its names dozens of times. */
export const splitWords = memoiseShortText((text): readonly string[] =>
  foldText(text)
    .replace(/([aou])e+/g, '$1')
    .replace(/['’‘`´]s\b/g, 's')
    .split(/[^\p{L}\p{N}]+/u)
    .filter((word) => word !== '')
    .map((word) => WORD_EQUIVALENTS.get(word) ?? word),
);

/** An index key. It ignores spacing too, so that "Mc Laren Vale" equals "McLaren Vale". */
export function toNameKey(text: string): string {
  return splitWords(text).join('');
}
