import { doubleMetaphone } from 'double-metaphone';
import { distance } from 'fastest-levenshtein';
import { createLazyGetter } from '../../caching';
import { WELL_KNOWN_GRAPES } from '../data/grapes';
import { WELL_KNOWN_COUNTRIES, WELL_KNOWN_REGIONS } from '../data/places';
import type { BlendComponent } from './blend';
import { findPlace } from './find-place';
import { getGrapeByKey } from './grapes';
import { splitWords, toNameKey } from './normalise';
import { splitSegments } from './place-mentions';
import type { Place } from './places';

/** Among shorter words, too many are one edit from a name by chance. */
const MIN_KEY_LENGTH = 6;
const MAX_EDIT_COUNT = 2;
const MAX_PLACE_WORD_COUNT = 4;

function sortLetters(key: string): string {
  return key.split('').sort().join('');
}

/** True after one edit, or after two that keep the name's letters or its sound. */
function isMisspelling(typedKey: string, nameKey: string): boolean {
  const editCount = distance(typedKey, nameKey);
  if (editCount > MAX_EDIT_COUNT) return false;
  return (
    editCount < MAX_EDIT_COUNT ||
    sortLetters(typedKey) === sortLetters(nameKey) ||
    doubleMetaphone(typedKey)[0] === doubleMetaphone(nameKey)[0]
  );
}

/** The returned function gives the only one of `names` that its argument misspells, if any. */
function createSpellingCorrector(names: readonly string[]) {
  const getEntries = createLazyGetter(() => names.map((name) => ({ name, key: toNameKey(name) })));
  return function correctSpelling(text: string): string | undefined {
    const typedKey = toNameKey(text);
    if (typedKey.length < MIN_KEY_LENGTH) return undefined;
    const matches = getEntries().filter(({ key }) => isMisspelling(typedKey, key));
    return matches.length === 1 ? matches[0]?.name : undefined;
  };
}

// Only well-known names are candidates: a near miss of a rare name may be another rare name.
const correctGrapeName = createSpellingCorrector(WELL_KNOWN_GRAPES);
const correctPlaceName = createSpellingCorrector([...WELL_KNOWN_REGIONS, ...WELL_KNOWN_COUNTRIES]);

/** Gives an unlisted name such as "Reisling" the grape that it misspells. */
export function resolveMisspeltGrape(component: BlendComponent): BlendComponent {
  const name = component.grape ? undefined : correctGrapeName(component.name);
  return name ? { ...component, grape: getGrapeByKey(toNameKey(name)) } : component;
}

/** Corrects one misspelt name in `segment`, if that makes the whole of it a known place. */
export function correctPlaceSpelling(segment: string): string {
  if (findPlace(segment)) return segment;
  const words = splitWords(segment);
  for (let wordCount = MAX_PLACE_WORD_COUNT; wordCount > 0; wordCount--) {
    for (let index = 0; index + wordCount <= words.length; index++) {
      const name = correctPlaceName(words.slice(index, index + wordCount).join(' '));
      const text = [...words.slice(0, index), name, ...words.slice(index + wordCount)].join(' ');
      if (name && findPlace(text)) return text;
    }
  }
  return segment;
}

/** `findPlace` for text that may misspell a well-known place, as "Malborough, NZ" does. */
export function findTypedPlace(text: string, country?: string): Place | undefined {
  const correctedText = splitSegments(text).map(correctPlaceSpelling).join(', ');
  return findPlace(correctedText, country) ?? findPlace(text, country);
}
