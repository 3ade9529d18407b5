import type { z } from 'zod';
import type { Level } from './levels';
import { getScale, isScaleField } from './scales';
import { gridValuesSchema, type GridValues } from './values';

export const fieldKeySchema = gridValuesSchema.keyof().exclude(['abvGuess']);
export type FieldKey = z.infer<typeof fieldKeySchema>;

export const GRID_SECTIONS = ['appearance', 'nose', 'palate', 'conclusions'] as const;
export type GridSection = (typeof GRID_SECTIONS)[number];

const FIELDS_BY_SECTION: Record<GridSection, readonly FieldKey[]> = {
  appearance: ['clarity', 'colourIntensity', 'colour'],
  nose: ['noseIntensity', 'aromaNotes', 'development'],
  palate: [
    'sweetness',
    'acidity',
    'tannin',
    'alcohol',
    'body',
    'flavourIntensity',
    'flavourNotes',
    'finish',
  ],
  conclusions: ['quality', 'readiness', 'grapeGuess', 'regionGuess', 'vintageGuess'],
};

/** The fields that hold a list of descriptors. */
export function isDescriptorField(field: FieldKey): field is 'aromaNotes' | 'flavourNotes' {
  return field === 'aromaNotes' || field === 'flavourNotes';
}

/** The fields that name the wine instead of describing it. */
export function isIdentificationField(field: FieldKey): boolean {
  return field === 'grapeGuess' || field === 'regionGuess' || field === 'vintageGuess';
}

export function hasField(level: Level, field: FieldKey): boolean {
  if (isScaleField(field)) return getScale(field, level).length > 0;
  return field !== 'vintageGuess' || level !== 'L2';
}

export function getSectionFields(section: GridSection, level: Level): FieldKey[] {
  return FIELDS_BY_SECTION[section].filter((field) => hasField(level, field));
}

/** The fields of the level's grid, in tasting order. */
export function getFields(level: Level): FieldKey[] {
  return GRID_SECTIONS.flatMap((section) => getSectionFields(section, level));
}

export function isBlankValue(value: GridValues[FieldKey] | null): boolean {
  if (Array.isArray(value)) return value.length === 0;
  return value === undefined || value === null || String(value).trim() === '';
}

export function getBlankFields(grid: GridValues, level: Level): FieldKey[] {
  return getFields(level).filter((field) => isBlankValue(grid[field]));
}

export function removeBlankValues(grid: GridValues): GridValues {
  return Object.fromEntries(Object.entries(grid).filter(([, value]) => !isBlankValue(value)));
}

/** Keeps the values of `fields`, and the figure behind `alcohol` with it. */
export function pickFields(grid: GridValues, fields: readonly FieldKey[]): GridValues {
  const keys: readonly string[] = fields.includes('alcohol') ? [...fields, 'abvGuess'] : fields;
  return Object.fromEntries(Object.entries(grid).filter(([key]) => keys.includes(key)));
}
