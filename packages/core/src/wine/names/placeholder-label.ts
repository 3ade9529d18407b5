import { WINE_COLOURS, type WineColour } from '../../grid';
import { CONNECTING_WORDS, PLACE_ADJECTIVES } from '../data/places';
import { COLOUR_TERMS } from '../data/styles/label-terms';
import { toNameKey } from './normalise';
import { getPlacesByName } from './place-mentions';
import { splitLabelWords } from './resolve-blend';

/** Beside one of these words, a place is no origin: "Bordeaux blend", "Rhône varieties". */
const BLEND_PATTERN = /\b(?:blend|style|mix|grapes|varieties|varietals)\b/i;

function findColour(key: string): WineColour | undefined {
  return WINE_COLOURS.find((colour) =>
    [colour, ...COLOUR_TERMS[colour]].map(toNameKey).includes(key),
  );
}

function isPlaceKey(key: string): boolean {
  return PLACE_ADJECTIVES.has(key) || getPlacesByName(key).length > 0;
}

function isFillerKey(key: string): boolean {
  return key === 'blend' || CONNECTING_WORDS.includes(key) || /^\d+$/.test(key);
}

/** What a text without a grape says of the wine: its name ("Barolo"), its colour, or nothing. */
export function readPlaceholderLabel(text: string): { name?: string; colour?: WineColour } {
  const isBlend = BLEND_PATTERN.test(text);
  const keys = splitLabelWords(text).labelKeys.filter(
    (key) => !isFillerKey(key) && !(isBlend && isPlaceKey(key)),
  );
  const colours = [...new Set(keys.map(findColour))];
  if (colours.includes(undefined)) return { name: text.trim() };
  return colours.length === 1 ? { colour: colours[0] } : {};
}
