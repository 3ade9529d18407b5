import { doubleMetaphone } from 'double-metaphone';
import { distance } from 'fastest-levenshtein';
import { listNames, type Named } from './name-index';
import { splitWords, toNameKey } from './normalise';

export interface SearchEntry<T> {
  item: T;
  /** The item's name or one of its synonyms. */
  name: string;
  key: string;
  /** The key from each later word on: "dupape" and "pape" for Châteauneuf-du-Pape. */
  suffixKeys: string[];
  phoneticCode: string;
  isWellKnown: boolean;
}

const MIN_FUZZY_QUERY_LENGTH = 4;
const MIN_TWO_EDIT_QUERY_LENGTH = 7;

/** Orders entries by priority: `wellKnownNames` in their order, then names, then synonyms. */
export function buildSearchEntries<T extends Named>(
  items: readonly T[],
  wellKnownNames: readonly string[],
): SearchEntry<T>[] {
  const ranks = new Map(wellKnownNames.map((name, index) => [name, index]));
  const getRank = ({ item, name }: SearchEntry<T>) =>
    ranks.get(name) ?? wellKnownNames.length + (name === item.name ? 0 : 1);
  return items
    .flatMap((item) => listNames(item).map((name) => createEntry(item, name, ranks.has(name))))
    .sort((first, second) => getRank(first) - getRank(second));
}

function createEntry<T>(item: T, name: string, isWellKnown: boolean): SearchEntry<T> {
  const words = splitWords(name);
  const [key = '', ...suffixKeys] = words.map((_, index) => words.slice(index).join(''));
  return { item, name, key, suffixKeys, phoneticCode: doubleMetaphone(key)[0], isWellKnown };
}

/** Returns the best entry of each matching item, at most `limit` of them. */
export function searchNames<T>(
  entries: readonly SearchEntry<T>[],
  query: string,
  limit: number,
): SearchEntry<T>[] {
  const queryKey = toNameKey(query);
  if (queryKey === '') return [];
  const prefixMatches = findPrefixMatches(entries, query);
  const matches = prefixMatches.length > 0 ? prefixMatches : findFuzzyMatches(entries, queryKey);

  const bestEntries = new Map<T, SearchEntry<T>>();
  for (const entry of matches) {
    if (bestEntries.size >= limit) break;
    if (!bestEntries.has(entry.item)) bestEntries.set(entry.item, entry);
  }
  return [...bestEntries.values()];
}

function findPrefixMatches<T>(entries: readonly SearchEntry<T>[], query: string): SearchEntry<T>[] {
  const queryKey = toNameKey(query);
  // The last word may be unfinished: "st" is Saint, and also the start of Stellenbosch. A temporary
  // final letter stops it from being expanded as an abbreviation.
  const unfinishedKey = toNameKey(`${query}x`).slice(0, -1);
  const hasPrefix = (key: string) => key.startsWith(queryKey) || key.startsWith(unfinishedKey);
  const getTier = ({ key, isWellKnown }: SearchEntry<T>) => {
    if (isWellKnown && key === queryKey) return 0;
    if (isWellKnown && hasPrefix(key)) return 1;
    if (key === queryKey) return 2;
    if (isWellKnown) return 3;
    return hasPrefix(key) ? 4 : 5;
  };
  return entries
    .filter(({ key, suffixKeys }) => hasPrefix(key) || suffixKeys.some(hasPrefix))
    .map((entry) => ({ entry, tier: getTier(entry) }))
    .sort((first, second) => first.tier - second.tier)
    .map(({ entry }) => entry);
}

/** Finds names that sound like `queryKey`, or that share its first letter and nearly its spelling. */
function findFuzzyMatches<T>(
  entries: readonly SearchEntry<T>[],
  queryKey: string,
): SearchEntry<T>[] {
  if (queryKey.length < MIN_FUZZY_QUERY_LENGTH) return [];
  const maxTypoEditCount = queryKey.length < MIN_TWO_EDIT_QUERY_LENGTH ? 1 : 2;
  const minKeyLength = queryKey.length - maxTypoEditCount;
  const firstLetter = queryKey.charAt(0);
  const [primaryCode, secondaryCode] = doubleMetaphone(queryKey);

  const matches: { entry: SearchEntry<T>; editCount: number }[] = [];
  for (const entry of entries) {
    const { key, phoneticCode } = entry;
    const soundsAlike = phoneticCode === primaryCode || phoneticCode === secondaryCode;
    if (!soundsAlike && (key.length < minKeyLength || !key.startsWith(firstLetter))) continue;
    const maxEditCount = soundsAlike ? queryKey.length / 2 : maxTypoEditCount;
    const editCount = countPrefixEdits(queryKey, key, maxEditCount);
    if (editCount <= maxEditCount) matches.push({ entry, editCount });
  }
  return matches
    .sort((first, second) => first.editCount - second.editCount)
    .map(({ entry }) => entry);
}

/** The edit distance from `queryKey` to the nearest prefix of `key`; exact up to `maxEditCount`. */
function countPrefixEdits(queryKey: string, key: string, maxEditCount: number): number {
  const countEdits = (offset: number) => distance(queryKey, key.slice(0, queryKey.length + offset));
  const editCount = countEdits(0);
  // A prefix one letter shorter or longer saves at most one edit.
  if (editCount > maxEditCount + 1) return editCount;
  return Math.min(editCount, countEdits(-1), countEdits(1));
}
