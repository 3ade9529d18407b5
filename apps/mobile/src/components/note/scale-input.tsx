import {
  FIELD_LABELS,
  formatValue,
  getColourScale,
  getScale,
  WINE_COLOURS,
  type Level,
  type ScaleField,
  type ScaleValue,
} from '@coach/core/grid';
import { SegmentedControl, type SegmentOption } from '../../ui/segmented-control';
import { SWATCHES } from './swatches';

interface ScaleInputProps {
  field: ScaleField;
  level: Level;
  value: ScaleValue | undefined;
  onChange: (value: ScaleValue | undefined) => void;
}

function getOptionGroups(field: ScaleField, level: Level): SegmentOption<ScaleValue>[][] {
  if (field !== 'colour') {
    return [getScale(field, level).map((value) => ({ value, label: formatValue(value) }))];
  }
  return WINE_COLOURS.map((wineColour) =>
    getColourScale(wineColour, level)
      // Brown ends both the white and the red scale, and is offered once.
      .filter((hue) => hue !== 'brown' || wineColour === 'red')
      .map((hue) => ({ value: hue, label: hue, swatch: SWATCHES[hue] })),
  );
}

/** Pressing the selected step clears the field. */
export function ScaleInput({ field, level, value, onChange }: ScaleInputProps) {
  return (
    <SegmentedControl
      label={FIELD_LABELS[field]}
      options={getOptionGroups(field, level)}
      value={value}
      onSelect={(selected) => onChange(selected === value ? undefined : selected)}
    />
  );
}
