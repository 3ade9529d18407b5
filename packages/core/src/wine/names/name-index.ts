import { toNameKey } from './normalise';

export interface Named {
  readonly name: string;
  readonly synonyms: readonly string[];
}

/** An upper bound on the words of one name, which keeps scanning linear. */
const MAX_NAME_WORD_COUNT = 9;

export function listNames(item: Named): string[] {
  return [item.name, ...item.synonyms];
}

/** Maps the key of every name and synonym to the items that bear it, in the order of `items`. */
export function buildNameIndex<T extends Named>(items: readonly T[]): Map<string, T[]> {
  const index = new Map<string, T[]>();
  for (const item of items) {
    for (const key of listNames(item).map(toNameKey)) {
      index.set(key, [...(index.get(key) ?? []), item]);
    }
  }
  return index;
}

/** Finds the longest run of `words` from `startIndex` whose key satisfies `isKnownKey`. */
export function matchLongestName(
  words: readonly string[],
  startIndex: number,
  isKnownKey: (key: string) => boolean,
): { key: string; endIndex: number } | undefined {
  const maxEndIndex = Math.min(words.length, startIndex + MAX_NAME_WORD_COUNT);
  for (let endIndex = maxEndIndex; endIndex > startIndex; endIndex--) {
    const key = words.slice(startIndex, endIndex).join('');
    if (isKnownKey(key)) return { key, endIndex };
  }
  return undefined;
}
