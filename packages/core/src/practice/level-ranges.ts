import {
  formatValue,
  projectOntoScale,
  type Level,
  type ScaleField,
  type ScaleValue,
} from '../grid';
import { getStyleRanges, type WineStyle } from '../wine';

export const STRUCTURE_FIELDS: readonly ScaleField[] = [
  'colourIntensity',
  'noseIntensity',
  'sweetness',
  'acidity',
  'tannin',
  'alcohol',
  'body',
  'flavourIntensity',
  'finish',
];

/** A style's range for one field, on the scale of one level. */
export interface LevelRange {
  field: ScaleField;
  typical: ScaleValue;
  /** Adjacent steps in ascending order, `typical` among them. */
  accepted: ScaleValue[];
}

/** Omits the fields that `level` lacks, and the tannin of a style that has none to speak of. */
export function getLevelRanges(
  style: WineStyle,
  level: Level,
  fields = STRUCTURE_FIELDS,
): LevelRange[] {
  return fields.flatMap((field) => {
    const range = getStyleRanges(style)[field];
    const projectValue = (value: string) => projectOntoScale(field, value, level, style.colour);
    const typical = projectValue(range.typical);
    if (!typical || (field === 'tannin' && !style.profile.tannin)) return [];
    const accepted = new Set(range.accepted.flatMap((value) => projectValue(value) ?? []));
    return { field, typical, accepted: [...accepted] };
  });
}

/** For example "high" or "medium (+) to full". */
export function formatRange(accepted: readonly ScaleValue[]): string {
  return [...new Set([accepted[0], accepted.at(-1)])].map(formatValue).join(' to ');
}
