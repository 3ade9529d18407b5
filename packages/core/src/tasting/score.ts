import { z } from 'zod';
import {
  fieldKeySchema,
  getAlcoholStep,
  getStepOffset,
  isBlankValue,
  isScaleField,
  projectOntoScale,
  SCALE_FIELDS,
  type AnswerKey,
  type FieldKey,
  type GridValues,
  type Level,
  type WineColour,
} from '../grid';
import { sumMarks } from '../marks';
import { isFortifiedWine, isGrapeGuessCorrect, matchRegionGuess, type WineDetails } from '../wine';
import { getNoteFields } from './note';

export const VINTAGE_TOLERANCE_YEARS = 2;

const SCALE_POINTS = 2;
const GRAPE_POINTS = 4;
const REGION_POINTS = { region: 3, country: 2, none: 0 };
const VINTAGE_POINTS = 1;

/** A field that is absent here is shown beside the key without points. */
const POSSIBLE_POINTS: Partial<Record<FieldKey, number>> = {
  colourIntensity: SCALE_POINTS,
  noseIntensity: SCALE_POINTS,
  sweetness: SCALE_POINTS,
  acidity: SCALE_POINTS,
  tannin: SCALE_POINTS,
  alcohol: SCALE_POINTS,
  body: SCALE_POINTS,
  flavourIntensity: SCALE_POINTS,
  finish: SCALE_POINTS,
  quality: SCALE_POINTS,
  readiness: SCALE_POINTS,
  grapeGuess: GRAPE_POINTS,
  regionGuess: REGION_POINTS.region,
  vintageGuess: VINTAGE_POINTS,
};

const lineValueSchema = z.union([z.string(), z.number()]);

const gradeLineSchema = z.object({
  fieldKey: fieldKeySchema,
  userValue: lineValueSchema.nullable(),
  keyValue: lineValueSchema,
  earned: z.int(),
  possible: z.int(),
});
export type GradeLine = z.infer<typeof gradeLineSchema>;

export const scoreSchema = z.object({
  lines: z.array(gradeLineSchema),
  totalEarned: z.int(),
  totalPossible: z.int(),
  percent: z.number(),
  passed: z.boolean(),
});
export type Score = z.infer<typeof scoreSchema>;

export interface ScoringInput {
  level: Level;
  grid: GridValues;
  wine: WineDetails;
  answerKey: AnswerKey;
  skipsIdentification?: boolean;
}

/** Without `wine`, nothing overrules the key. */
export type MarkingInput = Omit<ScoringInput, 'wine'> & { wine?: WineDetails };

export function isScoredField(field: FieldKey): boolean {
  return field in POSSIBLE_POINTS;
}

function projectGrid(grid: GridValues, level: Level, wineColour?: WineColour): GridValues {
  const projectedEntries = SCALE_FIELDS.map((field) => {
    const value = grid[field];
    return [field, value && projectOntoScale(field, value, level, wineColour)] as const;
  });
  return { ...grid, ...Object.fromEntries(projectedEntries) };
}

function getRevealedValues(wine: WineDetails): GridValues {
  return {
    ...(wine.abv != null && { alcohol: getAlcoholStep(wine.abv, isFortifiedWine(wine)) }),
    grapeGuess: wine.grapes?.join(', '),
    regionGuess: [wine.region, wine.country].find(Boolean) ?? undefined,
    vintageGuess: wine.vintage ?? undefined,
  };
}

/** The values that calls are marked against: the key on the level's scales, overruled by the reveal. */
export function getExpectedValues({ level, wine, answerKey }: MarkingInput): GridValues {
  const isRed = answerKey.wineType === 'red';
  const values: GridValues = {
    ...answerKey,
    tannin: isRed ? answerKey.tannin : undefined,
    ...(wine && getRevealedValues(wine)),
  };
  return projectGrid(values, level, isRed ? 'red' : (wine?.colour ?? undefined));
}

/** The student's calls, with an alcohol figure put on the bands of the revealed wine. */
export function getCalledValues({
  level,
  grid,
  wine,
}: Omit<MarkingInput, 'answerKey'>): GridValues {
  const alcohol =
    grid.abvGuess == null || !wine
      ? grid.alcohol
      : getAlcoholStep(grid.abvGuess, isFortifiedWine(wine));
  return projectGrid({ ...grid, alcohol }, level);
}

function scoreCall(
  { fieldKey, userValue, keyValue }: Omit<GradeLine, 'earned'>,
  { level, wine }: ScoringInput,
): number {
  if (userValue === null) return 0;
  if (isScaleField(fieldKey)) {
    const stepOffset = getStepOffset(fieldKey, level, userValue, keyValue);
    return stepOffset === undefined ? 0 : Math.max(0, SCALE_POINTS - Math.abs(stepOffset));
  }
  if (fieldKey === 'grapeGuess') {
    return isGrapeGuessCorrect(String(userValue), wine.grapes ?? []) ? GRAPE_POINTS : 0;
  }
  if (fieldKey === 'regionGuess') {
    const origin = { region: wine.region ?? '', country: wine.country ?? '' };
    return REGION_POINTS[matchRegionGuess(String(userValue), origin)];
  }
  const yearOffset = Math.abs(Number(userValue) - Number(keyValue));
  return yearOffset <= VINTAGE_TOLERANCE_YEARS ? VINTAGE_POINTS : 0;
}

function getLineValue(value: GridValues[FieldKey]): GradeLine['userValue'] {
  return value === undefined || Array.isArray(value) || isBlankValue(value) ? null : value;
}

/** A blank call earns 0 and counts in the total; a field without an expected value has no line. */
export function scoreTasting(input: ScoringInput): Score {
  const calledValues = getCalledValues(input);
  const expectedValues = getExpectedValues(input);
  const lines = getNoteFields(input).flatMap((fieldKey) => {
    const possible = POSSIBLE_POINTS[fieldKey];
    const keyValue = getLineValue(expectedValues[fieldKey]);
    if (possible === undefined || keyValue === null) return [];
    const line = { fieldKey, userValue: getLineValue(calledValues[fieldKey]), keyValue, possible };
    return { ...line, earned: scoreCall(line, input) };
  });
  const { earned, possible, percent, passed } = sumMarks(lines);
  return { lines, totalEarned: earned, totalPossible: possible, percent, passed };
}
