import {
  FULL_SCALES,
  getColourScale,
  SCALE_FIELDS,
  WINE_COLOURS,
  type ScaleField,
  type ScaleValue,
} from './scales';
import type { AcceptedRanges, AnswerKey } from './values';

function getOrderedSteps(
  field: ScaleField,
  { colour, wineType }: AnswerKey,
): readonly ScaleValue[] {
  if (field !== 'colour') return FULL_SCALES[field].filter((step) => step !== 'faulty');
  // Brown ends the hues of both white and red wines.
  if (colour === 'brown' && wineType === 'red') return getColourScale('red', 'L3');
  const hueScales = WINE_COLOURS.map((wineColour) => getColourScale(wineColour, 'L3'));
  return hueScales.find((hues) => hues.some((hue) => hue === colour)) ?? [];
}

function narrowRange(field: ScaleField, value: ScaleValue, key: AnswerKey): ScaleValue[] {
  const steps = getOrderedSteps(field, key);
  const valueIndex = steps.indexOf(value);
  const claimed = [value, ...(key.acceptedRanges?.[field] ?? [])];
  const accepted = steps.filter(
    (step, index) => claimed.includes(step) && Math.abs(index - valueIndex) <= 1,
  );
  return valueIndex === -1 || accepted.length === steps.length ? [value] : accepted;
}

/**
 * The key's ranges as an examiner would allow them: each holds the key's value, reaches at most
 * one step from it, and is never the whole scale.
 */
export function narrowAcceptedRanges(key: AnswerKey): AcceptedRanges {
  const ranges: AcceptedRanges = {};
  for (const field of SCALE_FIELDS) {
    const value = key[field];
    if (value && key.acceptedRanges?.[field]) ranges[field] = narrowRange(field, value, key);
  }
  return ranges;
}
