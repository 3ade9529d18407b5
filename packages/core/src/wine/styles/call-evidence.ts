import { memoiseByKey } from '../../caching';
import {
  getAlcoholStep,
  getColourScale,
  getScale,
  type GridValues,
  type Level,
  projectOntoScale,
  SCALE_FIELDS,
  type ScaleField,
} from '../../grid';
import { getStyleRanges } from './ranges';
import type { WineStyle } from './types';

/** How much each call says about a wine's identity. */
const FIELD_WEIGHTS: Record<ScaleField, number> = {
  clarity: 0,
  colourIntensity: 1,
  colour: 1,
  noseIntensity: 0.8,
  development: 0.6,
  sweetness: 1.4,
  acidity: 1.2,
  tannin: 1.2,
  alcohol: 1,
  body: 1,
  flavourIntensity: 0.6,
  finish: 0.7,
  quality: 0,
  readiness: 0,
};

const UNTYPICAL_PENALTY = 0.25;
/** By the number of steps outside the accepted range. One step is a common error; three are not. */
const STEP_PENALTIES = [UNTYPICAL_PENALTY, 1.5, 4, 6];
const MAX_STEP_PENALTY = 7;
/** For a hue of another wine colour, which no other call can outweigh. */
const WRONG_COLOUR_PENALTY = 40;

type PenaltyTable = Map<ScaleField, Map<string, number>>;

function buildPenalties(style: WineStyle, field: ScaleField, level: Level): Map<string, number> {
  const steps: readonly (string | undefined)[] =
    field === 'colour' ? getColourScale(style.colour, level) : getScale(field, level);
  const getIndex = (value: string) =>
    steps.indexOf(projectOntoScale(field, value, level, style.colour));
  const { typical, accepted } = getStyleRanges(style)[field];
  const typicalIndex = getIndex(typical);
  const acceptedIndexes = accepted.map(getIndex);
  const getPenalty = (index: number) => {
    if (index === -1) return WRONG_COLOUR_PENALTY;
    if (index === typicalIndex) return 0;
    const stepCount = Math.min(...acceptedIndexes.map((other) => Math.abs(other - index)));
    return STEP_PENALTIES[stepCount] ?? MAX_STEP_PENALTY;
  };
  return new Map(
    getScale(field, level).map((value) => [
      value,
      FIELD_WEIGHTS[field] * getPenalty(steps.indexOf(value)),
    ]),
  );
}

/** The scale fields that count towards identifying a wine. Conclusions do not. */
export const EVIDENCE_FIELDS = SCALE_FIELDS.filter((field) => FIELD_WEIGHTS[field] > 0);

const getPenaltyTables = memoiseByKey((level: Level) =>
  memoiseByKey(
    (style: WineStyle): PenaltyTable =>
      new Map(EVIDENCE_FIELDS.map((field) => [field, buildPenalties(style, field, level)])),
  ),
);

/** How strongly the grid's call for `field` speaks against `style`: 0 if it is typical or blank. */
export function getCallPenalty(
  grid: GridValues,
  field: ScaleField,
  level: Level,
  style: WineStyle,
): number {
  const call =
    field === 'alcohol' && grid.abvGuess !== undefined
      ? getAlcoholStep(grid.abvGuess, style.type === 'fortified')
      : grid[field];
  if (call === undefined) return 0;
  return getPenaltyTables(level)(style).get(field)?.get(call) ?? 0;
}
