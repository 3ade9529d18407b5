import {
  type GridValues,
  type Level,
  projectOntoScale,
  type ScaleField,
  type ScaleValue,
} from '../../grid';
import { findAroma } from '../aromas';
import { getAromaPenalty, resolveAromas } from './aroma-evidence';
import { EVIDENCE_FIELDS, getCallPenalty } from './call-evidence';
import { getStyleRanges } from './ranges';
import { listStyleAromas } from './style-aromas';
import type { WineStyle } from './types';

export interface TellingCall {
  field: ScaleField;
  /** The student's call. Absent if the field was left blank. */
  call?: ScaleValue;
  /** The true wine's typical value, on the level's scale. */
  expected: ScaleValue;
}

/** Each list has its most decisive entry first. */
export interface TellingCalls {
  /** Blank calls, and calls outside the true wine's range, that separate it from the rival. */
  calls: TellingCall[];
  /** Aromas of the true wine that the rival lacks and the student did not name. */
  missedAromas: string[];
  /** Aromas that the student named, which the rival has and the true wine lacks. */
  misleadingAromas: string[];
}

/**
 * Names what would have led from `rivalStyle` to `trueStyle`. Pass the `ranges` of the bottle's
 * reference key as `trueRanges`, so that the advice agrees with its marking.
 */
export function getTellingCalls(
  grid: GridValues,
  level: Level,
  trueStyle: WineStyle,
  rivalStyle: WineStyle,
  trueRanges = getStyleRanges(trueStyle),
): TellingCalls {
  const getPenaltyDifference = (values: GridValues, field: ScaleField) =>
    getCallPenalty(values, field, level, rivalStyle) -
    getCallPenalty(values, field, level, trueStyle);

  const calls = EVIDENCE_FIELDS.flatMap((field) => {
    const projectValue = (value: string) => projectOntoScale(field, value, level, trueStyle.colour);
    const expected = projectValue(trueRanges[field].typical);
    const call = grid[field];
    if (!expected || trueRanges[field].accepted.some((value) => projectValue(value) === call))
      return [];
    const gain =
      getPenaltyDifference({ [field]: expected }, field) - getPenaltyDifference(grid, field);
    return gain > 0 ? [{ field, call, expected, gain }] : [];
  })
    .sort((first, second) => second.gain - first.gain)
    .map(({ gain, ...call }) => call);

  const namedAromas = resolveAromas(grid).map(({ name }) => name);
  const unnamedAromas = listStyleAromas(trueStyle, trueRanges.development.typical).filter(
    (name) => !namedAromas.includes(name),
  );
  return {
    calls,
    missedAromas: selectDistinctiveAromas(unnamedAromas, trueStyle, rivalStyle),
    misleadingAromas: selectDistinctiveAromas(namedAromas, rivalStyle, trueStyle),
  };
}

/** Of `names`, the aromas that `style` has and `otherStyle` lacks. */
function selectDistinctiveAromas(
  names: readonly string[],
  style: WineStyle,
  otherStyle: WineStyle,
): string[] {
  return names
    .flatMap((name) => findAroma(name) ?? [])
    .filter(
      (aroma) => getAromaPenalty(aroma, style) === 0 && getAromaPenalty(aroma, otherStyle) > 0,
    )
    .sort(
      (first, second) => getAromaPenalty(second, otherStyle) - getAromaPenalty(first, otherStyle),
    )
    .map(({ name }) => name);
}
