import { memoiseByKey } from '../../caching';
import { normaliseName } from '../names';

/** Normalises `text` and pads it with spaces, so that a term can only match whole words. */
export function toLabelText(text: string): string {
  return ` ${normaliseName(text)} `;
}

const getTermText = memoiseByKey(toLabelText);

/** The length of the longest of `terms` in `labelText`, or 0 if there is none. */
export function getMatchLength(labelText: string, terms: readonly string[]): number {
  const matches = terms.filter((term) => labelText.includes(getTermText(term)));
  return Math.max(0, ...matches.map((term) => term.length));
}

export function hasTerm(labelText: string, terms: readonly string[]): boolean {
  return getMatchLength(labelText, terms) > 0;
}
