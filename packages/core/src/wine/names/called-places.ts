import { COMPASS_ABBREVIATIONS, PLACE_ADJECTIVES } from '../data/places';
import { findPlace } from './find-place';
import { correctPlaceSpelling } from './misspellings';
import { matchLongestName } from './name-index';
import { normaliseName, splitWords } from './normalise';
import { getPlacesByName, isKnownKey, splitSegments } from './place-mentions';
import { isWithinPlace } from './places';

/** These contain a word of denial, but deny no place. */
const HEDGES =
  /\b(?:not (?:\w+ )?(?:sure|certain|confident|know|oaked|aged|young|old(?! world))|than (?:likely|probably|\d+))\b/g;
/** A denial reaches to the next call: "not France but Spain". */
const DENIED_TEXT =
  /\b(?:not|isn ?t|except|outside|unlike|than|any\w+ but)\b.*?(?=\b(?:but|so|maybe|perhaps|probably)\b|$)/g;
/** "Non" denies one word only: "non-French", "non-vintage Champagne". */
const DENIED_WORD = /\bnon \w+/g;
/** These contain the name of a place that they do not mean. */
const MISLEADING_NAMES =
  /\b(?:(?:s|south|latin|n|north) american?|new england|(?:french|american|hungarian) (?:oak|barrel|barrique)\w*)\b/g;
/** After a place, these make it a comparison: "Burgundy style from Oregon". */
const COMPARISON_WORDS = ['style', 'like', 'lookalike'];
/** Beside a comparison, these say that the wine is from another place. */
const OTHER_ORIGIN_TEXT = /\b(?:not|outside|elsewhere|america|new world)\b/;

/** Reduces a region call to its places, in order: "cool climate N. Rhône" is "northern rhone". */
export function extractCalledPlaces(guess: string): string {
  const places = extractPlaces(guess, COMPARISON_WORDS);
  if (OTHER_ORIGIN_TEXT.test(removeHedges(guess))) return places;
  // A comparison is the call unless another place contradicts it: "Rioja style, Spain".
  const allPlaces = extractPlaces(guess, []);
  const origin = findPlace(places);
  const compared = findPlace(allPlaces);
  return !origin || (compared && isWithinPlace(compared, origin)) ? allPlaces : places;
}

function removeHedges(text: string): string {
  return normaliseName(text).replace(HEDGES, '');
}

/** Leaves out a place that one of `excludedSuffixes` follows. */
function extractPlaces(guess: string, excludedSuffixes: string[]): string {
  return splitSegments(guess)
    .map((segment) => extractSegmentPlaces(segment, excludedSuffixes))
    .filter(Boolean)
    .join(', ');
}

function extractSegmentPlaces(segment: string, excludedSuffixes: string[]): string {
  if (findPlace(segment)) return segment;
  const text = removeHedges(segment)
    .replace(DENIED_WORD, '')
    .replace(DENIED_TEXT, '')
    .replace(MISLEADING_NAMES, '')
    .split(' ')
    .map(expandWord)
    .join(' ');
  return listPlaceWords(splitWords(correctPlaceSpelling(text)), excludedSuffixes).join(' ');
}

/** Spells out "French" or "N", unless it begins a listed name: "German Switzerland". */
function expandWord(word: string, index: number, words: string[]): string {
  if (getPlacesByName(words.slice(index, index + 2).join(' ')).length > 0) return word;
  return PLACE_ADJECTIVES.get(word) ?? COMPASS_ABBREVIATIONS.get(word) ?? word;
}

function listPlaceWords(words: readonly string[], excludedSuffixes: string[]): string[] {
  const placeWords: string[] = [];
  let index = 0;
  while (index < words.length) {
    const endIndex = matchLongestName(words, index, isKnownKey)?.endIndex ?? index + 1;
    const nameWords = words.slice(index, endIndex);
    const isPlace = getPlacesByName(nameWords.join(' ')).length > 0;
    if (isPlace && !excludedSuffixes.includes(words[endIndex] ?? '')) placeWords.push(...nameWords);
    index = endIndex;
  }
  return placeWords;
}
