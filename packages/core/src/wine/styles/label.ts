import { memoiseByKey } from '../../caching';
import { normaliseName } from '../names';

/** Normalises `text` and pads it with spaces, so that a term can only match whole words. */
export function toLabelText(text: string): string {
  return ` ${normaliseName(text)} `;
}

const getTermText = memoiseByKey(toLabelText);

/** The length of the longest of `terms` in `labelText`, or 0 if there is none. */
export function getMatchLength(labelText: string, terms: readonly string[]): number {
  let maxLength = 0;
  for (const term of terms) {
    if (term.length > maxLength && labelText.includes(getTermText(term))) maxLength = term.length;
  }
  return maxLength;
}

export function hasTerm(labelText: string, terms: readonly string[]): boolean {
  return terms.some((term) => labelText.includes(getTermText(term)));
}
