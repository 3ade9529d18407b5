import { doubleMetaphone } from 'double-metaphone';
import { distance } from 'fastest-levenshtein';
import { createLazyGetter } from '../../caching';
import { groupBy } from '../../lists';
import { normaliseWord } from '../text/tokens';
import { PRONUNCIATION_RULES } from '../vocabulary/names';
import {
  createNameKey,
  getEntryKey,
  listEntriesByPrefix,
  listNameEntries,
  WELL_KNOWN_NAMES,
  type NameEntry,
} from './spelling-index';

interface Pronunciation {
  entry: NameEntry;
  letters: string;
  code: string;
}

export interface SoundMatch {
  entry: NameEntry;
  /** The share of letters that differ, less a credit for sounding the same. */
  difference: number;
}

/** Each consonant sound of an equal code makes chance less likely, and excuses some spelling. */
const CREDIT_PER_SOUND = 0.06;
const MAX_SOUND_CREDIT = 0.36;
/** The share of letters that may differ between words that do not sound the same. */
const MAX_TYPO_SHARE = 0.25;
/** A shorter word is one letter from some name by chance: "care" and "Clare". */
const MIN_TYPO_LENGTH = 6;
const MIN_LESSER_NAME_LENGTH = 7;
const MAX_LENGTH_DIFFERENCE = 4;

function createPronunciation(entry: NameEntry, letters: string): Pronunciation {
  return { entry, letters, code: doubleMetaphone(letters)[0] };
}

function listPronunciations(entry: NameEntry): Pronunciation[] {
  const spoken = PRONUNCIATION_RULES.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    normaliseWord(entry.spelling.toLowerCase()),
  );
  const variants = new Set([getEntryKey(entry), createNameKey(spoken)]);
  return [...variants].map((letters) => createPronunciation(entry, letters));
}

/** A well-known name or its short form ("Barossa"), as opposed to a foreign synonym. */
function isCommonlySaid({ isWellKnown, item, spelling }: NameEntry): boolean {
  if (!isWellKnown || !item) return false;
  return WELL_KNOWN_NAMES.has(spelling) || item.name.split(/[ -]/)[0] === spelling;
}

/** Groups the well-known names by their first sound. */
const getSoundIndex = createLazyGetter(() => {
  const pronunciations = listNameEntries().filter(isCommonlySaid).flatMap(listPronunciations);
  return groupBy(pronunciations, ({ code }) => code.charAt(0));
});

function measureDifference(letters: string, codes: string[], name: Pronunciation): number {
  const spelling = distance(letters, name.letters) / Math.max(letters.length, name.letters.length);
  if (!codes.includes(name.code)) {
    return letters.length >= MIN_TYPO_LENGTH && spelling <= MAX_TYPO_SHARE ? spelling : Infinity;
  }
  return spelling - Math.min(name.code.length * CREDIT_PER_SOUND, MAX_SOUND_CREDIT);
}

/** Among thousands of lesser names, only a long and near spelling is more than chance. */
function listNearSpellings(letters: string): Pronunciation[] {
  if (letters.length < MIN_LESSER_NAME_LENGTH) return [];
  return listEntriesByPrefix(letters)
    .filter(
      (entry) =>
        entry.item && distance(letters, getEntryKey(entry)) <= letters.length * MAX_TYPO_SHARE,
    )
    .map((entry) => createPronunciation(entry, getEntryKey(entry)));
}

function selectClosestMatch(
  letters: string,
  codes: string[],
  names: Pronunciation[],
  kind?: NameEntry['kind'],
): SoundMatch | undefined {
  let closest: SoundMatch | undefined;
  for (const name of names) {
    if (kind && name.entry.kind !== kind) continue;
    if (Math.abs(name.letters.length - letters.length) > MAX_LENGTH_DIFFERENCE) continue;
    const difference = measureDifference(letters, codes, name);
    if (difference < (closest?.difference ?? Infinity)) closest = { entry: name.entry, difference };
  }
  return closest;
}

/**
 * Finds the well-known name that is closest to `letters` in sound and spelling. When the sentence
 * requires a name of `kind`, lesser names are tried as well.
 */
export function findClosestName(letters: string, kind?: NameEntry['kind']): SoundMatch | undefined {
  const codes = doubleMetaphone(letters);
  const closest = selectClosestMatch(
    letters,
    codes,
    getSoundIndex().get(codes[0].charAt(0)) ?? [],
    kind,
  );
  return closest ?? (kind && selectClosestMatch(letters, codes, listNearSpellings(letters), kind));
}
