import { foldText } from '../../text';

const MIN_TERM_LENGTH = 2;
const MIN_PLURAL_LENGTH = 5;
const STOP_WORDS = new Set(
  'an and are do does for how in is of the to what where which why'.split(' '),
);

/** A term matches the start of a word, so "tannin" finds both the singular and the plural. */
function removePluralSuffix(word: string): string {
  return word.length >= MIN_PLURAL_LENGTH && word.endsWith('s') ? word.slice(0, -1) : word;
}

/** Empty when `query` is too short to search for. */
export function parseSearchTerms(query: string): string[] {
  const words = foldText(query)
    .split(/[^\p{L}\p{N}]+/u)
    .filter((word) => word.length >= MIN_TERM_LENGTH);
  const keywords = words.filter((word) => !STOP_WORDS.has(word));
  return [...new Set((keywords.length > 0 ? keywords : words).map(removePluralSuffix))];
}

export function isWordCharacter(foldedCharacter: string): boolean {
  return /[a-z0-9]/.test(foldedCharacter);
}

/** The offset of the first word from `fromOffset` on that starts with `term`, or -1. */
export function findTerm(foldedText: string, term: string, fromOffset = 0): number {
  let offset = foldedText.indexOf(term, fromOffset);
  while (offset > 0 && isWordCharacter(foldedText.charAt(offset - 1))) {
    offset = foldedText.indexOf(term, offset + 1);
  }
  return offset;
}
