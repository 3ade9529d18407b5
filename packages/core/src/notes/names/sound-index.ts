import { doubleMetaphone } from 'double-metaphone';
import { distance } from 'fastest-levenshtein';
import { normaliseWord } from '../text/tokenize';
import { AMBIGUOUS_NAMES, PRONUNCIATION_RULES } from '../vocabulary/names';
import {
  createNameKey,
  getEntryKey,
  listEntriesByPrefix,
  listNameEntries,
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
/** A student is far more likely to mean a well-known name. */
const OBSCURE_NAME_PENALTY = 0.2;
const MAX_LENGTH_DIFFERENCE = 4;
const MAX_SPELLING_LENGTH = 22;

let pronunciationsBySound: Map<string, Pronunciation[]> | undefined;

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

/** A synonym such as "Malbeck" sounds like the main name, which is the one to show. */
function isSpellingVariant({ item, spelling }: NameEntry): boolean {
  return item !== undefined && spelling !== item.name && distance(spelling, item.name) <= 2;
}

/** Groups the well-known names by their first sound. */
function buildSoundIndex(): Map<string, Pronunciation[]> {
  const index = new Map<string, Pronunciation[]>();
  const entries = listNameEntries().filter(
    (entry) =>
      entry.isWellKnown &&
      entry.spelling.length <= MAX_SPELLING_LENGTH &&
      !isSpellingVariant(entry) &&
      !AMBIGUOUS_NAMES.has(getEntryKey(entry)),
  );
  for (const pronunciation of entries.flatMap(listPronunciations)) {
    const sound = pronunciation.code.charAt(0);
    const bucket = index.get(sound);
    if (bucket) bucket.push(pronunciation);
    else index.set(sound, [pronunciation]);
  }
  return index;
}

function measureDifference(letters: string, codes: string[], name: Pronunciation): number {
  const spelling = distance(letters, name.letters) / Math.max(letters.length, name.letters.length);
  const fullCredit = Math.min(name.code.length * CREDIT_PER_SOUND, MAX_SOUND_CREDIT);
  const credit = codes.includes(name.code) ? fullCredit : 0;
  return spelling - credit + (name.entry.isWellKnown ? 0 : OBSCURE_NAME_PENALTY);
}

/** Finds the name, of `kind` if given, that is closest to `letters` in sound and spelling. */
export function findClosestName(letters: string, kind?: NameEntry['kind']): SoundMatch | undefined {
  pronunciationsBySound ??= buildSoundIndex();
  const codes = doubleMetaphone(letters);
  const obscureNames = listEntriesByPrefix(letters)
    .filter(
      (entry) => !entry.isWellKnown && entry.item && distance(letters, getEntryKey(entry)) <= 2,
    )
    .map((entry) => createPronunciation(entry, getEntryKey(entry)));

  let closest: SoundMatch | undefined;
  for (const name of obscureNames.concat(pronunciationsBySound.get(codes[0].charAt(0)) ?? [])) {
    if (kind && name.entry.kind !== kind) continue;
    if (Math.abs(name.letters.length - letters.length) > MAX_LENGTH_DIFFERENCE) continue;
    const difference = measureDifference(letters, codes, name);
    if (!closest || difference < closest.difference) closest = { entry: name.entry, difference };
  }
  return closest;
}
