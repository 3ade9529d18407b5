import type { FieldKey, GridSection } from './fields';
import type { GridValues } from './values';

export const SECTION_LABELS: Record<GridSection, string> = {
  appearance: 'Appearance',
  nose: 'Nose',
  palate: 'Palate',
  conclusions: 'Conclusions',
};

export const FIELD_LABELS: Record<FieldKey, string> = {
  clarity: 'Clarity',
  colourIntensity: 'Colour intensity',
  colour: 'Colour',
  noseIntensity: 'Nose intensity',
  aromaNotes: 'Aromas',
  development: 'Development',
  sweetness: 'Sweetness',
  acidity: 'Acidity',
  tannin: 'Tannin',
  alcohol: 'Alcohol',
  body: 'Body',
  flavourIntensity: 'Flavour intensity',
  flavourNotes: 'Flavours',
  finish: 'Finish',
  quality: 'Quality',
  readiness: 'Readiness',
  grapeGuess: 'Grape',
  regionGuess: 'Region',
  vintageGuess: 'Vintage',
};

/** Formats a stored value for display; a blank value is the empty string. */
export function formatValue(value: GridValues[FieldKey] | null): string {
  if (value === 'medium-') return 'medium (−)';
  if (value === 'medium+') return 'medium (+)';
  return Array.isArray(value) ? value.join(', ') : String(value ?? '');
}
