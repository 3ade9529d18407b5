import { FIELD_LABELS, getScale, getStepOffset } from '../grid';
import { sumBy } from '../numbers';
import {
  CALIBRATION_EXERCISES,
  type BiasDirection,
  type CalibratedField,
} from './calibration-exercises';
import { getSignTestPValue } from './sign-test';
import type { TastingSummary } from './tasting-summary';

/** A palate changes, so a habit is judged on the latest tastings only. */
export const RECENT_TASTING_COUNT = 30;

/** The fewest errors in one direction that can pass MAJORITY_P_VALUE. */
export const MIN_CALIBRATION_TASTING_COUNT = 7;

// Eleven fields are tested at once, so 0.05 for each would often report a habit that is chance.
const MAJORITY_P_VALUE = 0.02;
const MINORITY_P_VALUE = 0.002;

export interface PalateBias {
  field: CalibratedField;
  direction: BiasDirection;
  /** The rounded mean size of the errors in `direction`. */
  stepCount: number;
  counts: Record<BiasDirection | 'exact', number>;
  wineCount: number;
}

interface StepError {
  /** Negative when the call is low. */
  offset: number;
  isKeyAtScaleEnd: boolean;
}

function listStepErrors(tastings: TastingSummary[], field: CalibratedField): StepError[] {
  return tastings.flatMap(({ level, results }) => {
    const [, , , userValue, keyValue] = results.find(([fieldKey]) => fieldKey === field) ?? [];
    const offset = getStepOffset(field, level, userValue, keyValue);
    if (offset === undefined) return [];
    const scale = getScale(field, level);
    return { offset, isKeyAtScaleEnd: keyValue === scale[0] || keyValue === scale.at(-1) };
  });
}

function countDirections(errors: StepError[]): PalateBias['counts'] {
  const low = errors.filter(({ offset }) => offset < 0).length;
  const high = errors.filter(({ offset }) => offset > 0).length;
  return { low, exact: errors.length - low - high, high };
}

function isSignificantSplit(
  errors: StepError[],
  direction: BiasDirection,
  maxPValue: number,
): boolean {
  const counts = countDirections(errors);
  const isLarger = counts[direction] === Math.max(counts.low, counts.high);
  return isLarger && getSignTestPValue(counts.low, counts.high) < maxPValue;
}

/**
 * A dry wine can only be called too sweet, so random slips on a key at the end of its scale look
 * like a habit. Such wines are evidence only when the student errs that way in most wines.
 */
function isSystematicBias(errors: StepError[], direction: BiasDirection): boolean {
  if (countDirections(errors)[direction] > errors.length / 2) {
    return isSignificantSplit(errors, direction, MAJORITY_P_VALUE);
  }
  return isSignificantSplit(
    errors.filter((error) => !error.isKeyAtScaleEnd),
    direction,
    MINORITY_P_VALUE,
  );
}

function findBias(tastings: TastingSummary[], field: CalibratedField): PalateBias | undefined {
  const errors = listStepErrors(tastings, field);
  const counts = countDirections(errors);
  const direction = counts.low > counts.high ? 'low' : 'high';
  if (!isSystematicBias(errors, direction)) return undefined;
  const sign = direction === 'low' ? -1 : 1;
  const stepTotal = sumBy(errors, ({ offset }) => Math.max(0, sign * offset));
  const stepCount = Math.round(stepTotal / counts[direction]);
  return { field, direction, stepCount, counts, wineCount: errors.length };
}

/** The fields whose errors run one way beyond chance, the most frequent first. `tastings` is oldest first. */
export function findPalateBiases(tastings: TastingSummary[]): PalateBias[] {
  const recentTastings = tastings.slice(-RECENT_TASTING_COUNT);
  const getFrequency = (bias: PalateBias) => bias.counts[bias.direction] / bias.wineCount;
  return (Object.keys(CALIBRATION_EXERCISES) as CalibratedField[])
    .flatMap((field) => findBias(recentTastings, field) ?? [])
    .sort((a, b) => getFrequency(b) - getFrequency(a));
}

export function describeDirection(field: CalibratedField, direction: BiasDirection): string {
  return field === 'readiness' ? { low: 'early', high: 'late' }[direction] : direction;
}

/** For example "You call acidity about one step low, in 7 of 9 wines." */
export function describeBias({
  field,
  direction,
  stepCount,
  counts,
  wineCount,
}: PalateBias): string {
  const size = ['about one step', 'about two steps'][stepCount - 1] ?? 'several steps';
  const error = `${size} ${describeDirection(field, direction)}`;
  return `You call ${FIELD_LABELS[field].toLowerCase()} ${error}, in ${counts[direction]} of ${wineCount} wines.`;
}
