import { type GridValues, type Level, projectOntoScale, SCALE_FIELDS } from '../../grid';
import type { Random } from '../../random';
import { getStyleRanges } from './ranges';
import { listStyleAromas } from './style-aromas';
import type { WineStyle } from './types';

/** The typical value is twice as likely as any other accepted value. */
function drawValue<Value>(
  range: { typical: Value; accepted: readonly Value[] },
  random: Random,
): Value {
  const values = [range.typical, ...range.accepted];
  return values[Math.floor(random() * values.length)] ?? range.typical;
}

/**
 * Draws a note that an examiner would accept for `style`, on the scales of `level` and without
 * grape, region or vintage.
 */
export function drawStyleNote(style: WineStyle, level: Level, random: Random): GridValues {
  const ranges = getStyleRanges(style);
  const development = drawValue(ranges.development, random);
  const aromas = listStyleAromas(style, development);
  const note: GridValues = { aromaNotes: aromas, flavourNotes: [...aromas] };
  for (const field of SCALE_FIELDS) {
    if (field === 'tannin' && !style.profile.tannin) continue;
    const fullScaleValue =
      field === 'development' ? development : drawValue<string>(ranges[field], random);
    const value = projectOntoScale(field, fullScaleValue, level, style.colour);
    if (value) Object.assign(note, { [field]: value });
  }
  return note;
}
