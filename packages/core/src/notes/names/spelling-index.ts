import { createLazyGetter } from '../../caching';
import { groupBy } from '../../lists';
import {
  type Grape,
  GRAPES,
  type Place,
  PLACES,
  WELL_KNOWN_COUNTRIES,
  WELL_KNOWN_GRAPES,
  WELL_KNOWN_REGIONS,
} from '../../wine/names';
import type { Meaning } from '../terms/term';
import type { Match } from '../text/phrase-index';
import { isJoined, normaliseWord, type Token } from '../text/tokens';
import { NAME_ABBREVIATIONS, NAME_ALIASES } from '../vocabulary/names';

/** One way of writing a grape or a place. */
export interface NameEntry {
  kind: 'grape' | 'place';
  /** The name to show. */
  value: string;
  spelling: string;
  item: Grape | Place | undefined;
  isWellKnown: boolean;
  /** The result of `getEntryKey`, once it has been needed. */
  key: string | undefined;
}

const WELL_KNOWN_PLACES = [...WELL_KNOWN_REGIONS, ...WELL_KNOWN_COUNTRIES];
export const WELL_KNOWN_NAMES = new Set([...WELL_KNOWN_GRAPES, ...WELL_KNOWN_PLACES]);

const PREFIX_LENGTH = 3;
const MAX_CHANCE_LENGTH = 5;
const PLAIN_PREFIX = /^[A-Za-z]{4}/;

function expandWord(word: string): string {
  return NAME_ABBREVIATIONS.get(word) ?? word;
}

/** Lower-case letters only, so that spacing, hyphens and accents do not matter. */
export function createNameKey(text: string): string {
  return normaliseWord(text.toLowerCase())
    .split(/[^a-z0-9ß-ț]+/)
    .map(expandWord)
    .join('');
}

export function getEntryKey(entry: NameEntry): string {
  entry.key ??= createNameKey(entry.spelling);
  return entry.key;
}

function createEntries(
  kind: NameEntry['kind'],
  items: readonly (Grape | Place)[],
  wellKnownNames: Set<string>,
): NameEntry[] {
  const result: NameEntry[] = [];
  for (const [spelling, value] of Object.entries(NAME_ALIASES[kind])) {
    result.push({ kind, value, spelling, item: undefined, isWellKnown: false, key: undefined });
  }
  for (const item of items) {
    const names = [item.name].concat(item.synonyms);
    const isWellKnown = names.some((name) => wellKnownNames.has(name));
    for (const value of names) {
      result.push({ kind, value, spelling: value, item, isWellKnown, key: undefined });
    }
  }
  return result;
}

export const listNameEntries = createLazyGetter(() =>
  createEntries('grape', GRAPES, new Set(WELL_KNOWN_GRAPES)).concat(
    createEntries('place', PLACES, new Set(WELL_KNOWN_PLACES)),
  ),
);

/** Only prefixes are normalised here. Normalising thousands of whole names would drop a frame. */
const getPrefixIndex = createLazyGetter(() =>
  groupBy(listNameEntries(), (entry) => {
    const key = PLAIN_PREFIX.test(entry.spelling) ? entry.spelling : getEntryKey(entry);
    return key.slice(0, PREFIX_LENGTH).toLowerCase();
  }),
);

/** The entries whose key starts with the same three letters as `key`. */
export function listEntriesByPrefix(key: string): NameEntry[] {
  return getPrefixIndex().get(key.slice(0, PREFIX_LENGTH)) ?? [];
}

/** Every entry that is spelled as `name`: several for a homonym. */
export function findEntries(name: string): NameEntry[] {
  const key = createNameKey(name);
  return listEntriesByPrefix(key).filter((entry) => getEntryKey(entry) === key);
}

/** The number of tokens from `start` that spell `key`, or 0. The last may be a plural. */
function countSpellingTokens(key: string, tokens: Token[], start: number): number {
  let offset = 0;
  for (let index = start; ; index += 1) {
    const token = tokens[index];
    if (!token || (index > start && !isJoined(token))) return 0;
    const word = expandWord(token.word);
    const rest = key.slice(offset);
    if (rest === word || (rest.length > 4 && `${rest}s` === word)) return index - start + 1;
    if (!rest.startsWith(word)) return 0;
    offset += word.length;
  }
}

/** Matches the longest grape or place that is spelled out at `start`. */
export function matchName(tokens: Token[], start: number): Match<Meaning> | undefined {
  const first = tokens[start];
  if (!first) return undefined;
  const word = expandWord(first.word);
  let candidates = listEntriesByPrefix(word);
  if (word.length < PREFIX_LENGTH) {
    candidates = candidates.concat(listEntriesByPrefix(word + (tokens[start + 1]?.word ?? '')));
  }

  let longest: Match<Meaning> | undefined;
  for (const entry of candidates) {
    const tokenCount = countSpellingTokens(getEntryKey(entry), tokens, start);
    // Short everyday words spell short names by chance: "us a", "not o".
    const isChance =
      tokenCount > 1 && entry.spelling.length <= MAX_CHANCE_LENGTH && !entry.spelling.includes(' ');
    if (!isChance && tokenCount > (longest?.tokenCount ?? 0))
      longest = { value: entry, tokenCount };
  }
  return longest;
}
