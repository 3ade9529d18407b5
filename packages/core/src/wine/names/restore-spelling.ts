import { createLazyGetter } from '../../caching';
import { capitaliseText } from '../../text';
import { CLASSIFICATION_TERMS, CONNECTING_WORDS } from '../data/places';
import { GRAPES } from './grapes';
import { listNames, matchLongestName } from './name-index';
import { toNameKey } from './normalise';
import { PLACES } from './places';
import { isLabelKey } from './resolve-blend';

/** "D.O.C." and "Hawke's" are one word each. The group makes `split` keep it, at an odd index. */
const WORD = /((?:\p{L}\.){2,}|[\p{L}\p{M}\p{N}]+(?:['’]s\b)?)/u;

/** Reversed, so that the first name with a key is its spelling. */
const getSpellingsByKey = createLazyGetter(() => {
  const names = [...[...PLACES, ...GRAPES].flatMap(listNames), ...CLASSIFICATION_TERMS];
  return new Map(names.reverse().map((name) => [toNameKey(name), name]));
});

/**
 * Gives each place, grape and classification in `text` its capitals and accents, and capitalises
 * the other words. A text without any known word stays as typed.
 */
export function restoreSpelling(text: string): string {
  const parts = text.split(WORD);
  const words = parts.filter((_, index) => index % 2 === 1);
  const separators = parts.filter((_, index) => index % 2 === 0);
  const wordKeys = words.map(toNameKey);
  if (!words.some((_, index) => matchLongestName(wordKeys, index, isLabelKey))) return text;

  const spellings = getSpellingsByKey();
  const restoredParts = [separators[0]];
  let index = 0;
  while (index < words.length) {
    const word = words[index] ?? '';
    const match = matchLongestName(wordKeys, index, (key) => spellings.has(key));
    const endIndex = match?.endIndex ?? index + 1;
    // Between two words, "do" is Portuguese and not the classification DO.
    const isInnerWord = index > 0 && endIndex === index + 1 && endIndex < words.length;
    if (isInnerWord && CONNECTING_WORDS.includes(word.toLowerCase())) restoredParts.push(word);
    else restoredParts.push(match ? spellings.get(match.key) : capitaliseText(word));
    restoredParts.push(separators[endIndex]);
    index = endIndex;
  }
  return restoredParts.join('');
}
