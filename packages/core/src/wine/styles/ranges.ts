import { memoiseByKey } from '../../caching';
import {
  FULL_SCALES,
  getColourScale,
  SCALE_FIELDS,
  type ScaleField,
  type WineColour,
} from '../../grid';
import { clamp, sumBy } from '../../numbers';
import { getStageNotation } from './ageing';
import type { FullScaleValue, ScaleRange, StepShifts, StyleRanges, WineStyle } from './types';

/**
 * The fraction of a step by which a typical value leans towards each other accepted step:
 * `'medium+ or full'` needs a smaller shift to reach full than to reach medium.
 */
const LEAN_PER_ACCEPTED_STEP = 0.15;

/** No shift makes a sound wine poor or faulty. */
const SOUND_QUALITY_STEPS = FULL_SCALES.quality.slice(FULL_SCALES.quality.indexOf('acceptable'));

/** The ordered steps that a style of `wineColour` can take for `field`. */
export function getStyleScale(
  field: ScaleField,
  wineColour: WineColour,
): readonly FullScaleValue[] {
  if (field === 'colour') return getColourScale(wineColour, 'L3');
  return field === 'quality' ? SOUND_QUALITY_STEPS : FULL_SCALES[field];
}

/** `getRange` must return values of the field that it is given. */
function buildRanges(getRange: (field: ScaleField) => ScaleRange): StyleRanges {
  return Object.fromEntries(SCALE_FIELDS.map((field) => [field, getRange(field)])) as StyleRanges;
}

/** Parses the style's profile, with the development and readiness that it has at `age`. */
export function parseRanges(style: WineStyle, age?: number, longevity?: number): StyleRanges {
  const stage = getStageNotation(style.ageing, age, longevity);
  const profile = { clarity: 'clear', tannin: 'low', ...style.profile, ...stage };
  return buildRanges((field) => {
    const values = profile[field].split(' or ');
    const accepted = getStyleScale(field, style.colour).filter((step) => values.includes(step));
    const typical = accepted.find((step) => step === values[0]);
    if (typical === undefined || accepted.length !== values.length) {
      throw new Error(`Style "${style.id}" has an invalid ${field} range: "${profile[field]}"`);
    }
    return { typical, accepted };
  });
}

/** The typical value and the accepted range of every scale field, at the style's typical age. */
export const getStyleRanges = memoiseByKey((style: WineStyle) => parseRanges(style));

/** Moves the typical value, and the accepted range only as far as it takes to contain it. */
function shiftRange(
  range: ScaleRange,
  scale: readonly FullScaleValue[],
  shift: number,
): ScaleRange {
  const typicalIndex = scale.indexOf(range.typical);
  const stepsBelow = range.accepted.indexOf(range.typical);
  const stepsAbove = range.accepted.length - 1 - stepsBelow;
  const lean = (stepsAbove - stepsBelow) * LEAN_PER_ACCEPTED_STEP;
  const shiftedIndex = clamp(Math.round(typicalIndex + lean + shift), 0, scale.length - 1);
  if (shiftedIndex === typicalIndex) return range;

  // A single-step range widens towards its origin, because a shifted value is an estimate.
  const width = Math.max(2, range.accepted.length);
  const startIndex = clamp(typicalIndex - stepsBelow, shiftedIndex - width + 1, shiftedIndex);
  return {
    typical: scale[shiftedIndex] ?? range.typical,
    accepted: scale.slice(startIndex, startIndex + width),
  };
}

/** Applies the sum of `shifts`, so that several small effects can add up to a step. */
export function shiftRanges(
  ranges: StyleRanges,
  wineColour: WineColour,
  shifts: readonly StepShifts[],
): StyleRanges {
  return buildRanges((field) => {
    const totalShift = sumBy(shifts, (shift) => shift[field] ?? 0);
    return shiftRange(ranges[field], getStyleScale(field, wineColour), totalShift);
  });
}

export function getTypicalIndex(style: WineStyle, field: ScaleField): number {
  return getStyleScale(field, style.colour).indexOf(getStyleRanges(style)[field].typical);
}

/** True for a style whose typical quality is very good or outstanding. */
export function isFineStyle(style: WineStyle): boolean {
  return getTypicalIndex(style, 'quality') >= SOUND_QUALITY_STEPS.indexOf('very good');
}
