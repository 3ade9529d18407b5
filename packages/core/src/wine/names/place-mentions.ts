import { createLazyGetter } from '../../caching';
import { CLASSIFICATION_TERMS, PLACE_QUALIFIERS } from '../data/places';
import { getGrapeByKey } from './grapes';
import { buildNameIndex, matchLongestName } from './name-index';
import { splitWords, toNameKey } from './normalise';
import { isCountry, type Place, PLACES } from './places';

/** The places that one name in a text can mean: several for a homonym. */
export type Mention = readonly Place[];

const SEGMENT_SEPARATOR = /[,;:/|>·•()[\]\n]|\s[-–—]\s/;

const getPlaceIndex = createLazyGetter(() => buildNameIndex(PLACES));
const getClassificationKeys = createLazyGetter(() => new Set(CLASSIFICATION_TERMS.map(toNameKey)));
const getQualifierKeys = createLazyGetter(() => new Set(PLACE_QUALIFIERS.map(toNameKey)));

/** The places whose name or synonym is the whole of `text`. */
export function getPlacesByName(text: string): Mention {
  return getPlaceIndex().get(toNameKey(text)) ?? [];
}

/** Splits "Pauillac, Bordeaux (France)" into its parts. Alternatives after an "or" are dropped. */
export function splitSegments(text: string): string[] {
  if (getPlacesByName(text).length > 0) return [text];
  // The lookbehind keeps "Cote d Or", typed without its apostrophe, in one piece.
  const [firstAlternative = ''] = text.split(/(?<!\bd)\sor\s/i);
  return firstAlternative.split(SEGMENT_SEPARATOR).filter((segment) => toNameKey(segment) !== '');
}

/**
 * Reads the place names of one segment, skipping label terms, grapes and years. An unknown word
 * makes the whole segment an unknown name ("Porto Alegre" is not Porto), except where it can be
 * taken for a vineyard: after a classification ("Chablis 1er Cru Montmains"), or after a place in
 * `countryName` ("Barolo Cannubi").
 */
export function readMentions(segment: string, countryName?: string): Mention[] {
  const words = splitWords(segment);
  const mentions: Mention[] = [];
  let allowsVineyard = false;
  let index = 0;
  while (index < words.length) {
    const match = matchLongestName(words, index, isKnownKey);
    if (!match) return allowsVineyard ? mentions : [];
    const places = getPlaceIndex().get(match.key) ?? [];
    if (places.length > 0) mentions.push(places);
    allowsVineyard ||=
      getClassificationKeys().has(match.key) ||
      places.some((place) => place.country === countryName && !isCountry(place));
    index = match.endIndex;
  }
  return mentions;
}

/** The key of `segment` without its classification terms, for comparing unknown names. */
export function toUnclassifiedKey(segment: string): string {
  const words = splitWords(segment);
  let key = '';
  let index = 0;
  while (index < words.length) {
    const term = matchLongestName(words, index, (candidate) =>
      getClassificationKeys().has(candidate),
    );
    if (!term) key += words[index] ?? '';
    index = term?.endIndex ?? index + 1;
  }
  return key;
}

/** True for the key of a place, a grape, a number or a word that can stand beside a place. */
export function isKnownKey(key: string): boolean {
  return (
    getPlaceIndex().has(key) ||
    getClassificationKeys().has(key) ||
    getQualifierKeys().has(key) ||
    getGrapeByKey(key) !== undefined ||
    /^\d+$/.test(key)
  );
}
