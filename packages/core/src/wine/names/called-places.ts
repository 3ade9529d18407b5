import { COMPASS_ABBREVIATIONS, PLACE_ADJECTIVES } from '../data/places';
import { findPlace } from './find-place';
import { correctPlaceSpelling } from './misspellings';
import { matchLongestName } from './name-index';
import { normaliseName, splitWords } from './normalise';
import { getPlacesByName, isKnownKey, splitSegments } from './place-mentions';

const DENIED_TEXT = /\b(?:not|non|isn ?t|except|outside|unlike|than|any\w+ but)\b.*/;
/** These contain the name of a place that they do not mean. */
const MISLEADING_NAMES = /\b(?:(?:s|south|latin|n|north) american?|new england)\b/g;
/** After a place, these make it a comparison: "Burgundy style from Oregon". */
const COMPARISON_WORDS = ['style', 'like', 'lookalike'];

/** Reduces a region call to its places, in order: "cool climate N. Rhône" is "northern rhone". */
export function extractCalledPlaces(guess: string): string {
  return splitSegments(guess).map(extractSegmentPlaces).join(', ');
}

function extractSegmentPlaces(segment: string): string {
  if (findPlace(segment)) return segment;
  const text = normaliseName(segment)
    .replace(DENIED_TEXT, '')
    .replace(MISLEADING_NAMES, '')
    .replace(
      /\S+/g,
      (word) => PLACE_ADJECTIVES.get(word) ?? COMPASS_ABBREVIATIONS.get(word) ?? word,
    );
  return listPlaceWords(splitWords(correctPlaceSpelling(text))).join(' ');
}

function listPlaceWords(words: readonly string[]): string[] {
  const placeWords: string[] = [];
  let index = 0;
  while (index < words.length) {
    const endIndex = matchLongestName(words, index, isKnownKey)?.endIndex ?? index + 1;
    const nameWords = words.slice(index, endIndex);
    const isPlace = getPlacesByName(nameWords.join(' ')).length > 0;
    if (isPlace && !COMPARISON_WORDS.includes(words[endIndex] ?? '')) placeWords.push(...nameWords);
    index = endIndex;
  }
  return placeWords;
}
