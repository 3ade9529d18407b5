import { FULL_SCALES, SCALE_FIELDS, type FieldKey } from '../grid';
import { calculatePercent } from '../marks';
import { sumBy } from '../numbers';
import { MIN_CALIBRATION_TASTING_COUNT, RECENT_TASTING_COUNT } from './calibration';
import { getSignTestPValue } from './sign-test';
import type { TastingSummary } from './tasting-summary';

const MAX_P_VALUE = 0.05;
const MIN_GAP_POINTS = 5;

const MEDIUM_STEPS = new Set<unknown>(['medium-', 'medium', 'medium+']);
const FIELDS_WITH_MEDIUM = new Set<FieldKey>(
  SCALE_FIELDS.filter((field) => FULL_SCALES[field].some((step) => step === 'medium')),
);

export interface MediumUse {
  /** The share of the student's calls that are a medium step, and of the keys to the same calls. */
  callPercent: number;
  keyPercent: number;
  verdict: 'overused' | 'underused' | 'inconclusive';
}

function countMediumSteps({ results }: TastingSummary) {
  const calls = results.filter(
    ([field, , , userValue]) => FIELDS_WITH_MEDIUM.has(field) && userValue !== null,
  );
  return {
    total: calls.length,
    called: calls.filter(([, , , userValue]) => MEDIUM_STEPS.has(userValue)).length,
    expected: calls.filter(([, , , , keyValue]) => MEDIUM_STEPS.has(keyValue)).length,
  };
}

/** Undefined until there are enough tastings. `tastings` is oldest first. */
export function measureMediumUse(tastings: TastingSummary[]): MediumUse | undefined {
  const wines = tastings
    .slice(-RECENT_TASTING_COUNT)
    .map(countMediumSteps)
    .filter(({ total }) => total > 0);
  if (wines.length < MIN_CALIBRATION_TASTING_COUNT) return undefined;

  const sumCounts = (key: 'total' | 'called' | 'expected') => sumBy(wines, (wine) => wine[key]);
  const callPercent = calculatePercent(sumCounts('called'), sumCounts('total'));
  const keyPercent = calculatePercent(sumCounts('expected'), sumCounts('total'));

  // The calls on one wine are correlated, so each wine is one trial.
  const overCount = wines.filter(({ called, expected }) => called > expected).length;
  const underCount = wines.filter(({ called, expected }) => called < expected).length;
  const gapPoints = (callPercent - keyPercent) * Math.sign(overCount - underCount);
  if (gapPoints < MIN_GAP_POINTS || getSignTestPValue(overCount, underCount) >= MAX_P_VALUE) {
    return { callPercent, keyPercent, verdict: 'inconclusive' };
  }
  return { callPercent, keyPercent, verdict: overCount > underCount ? 'overused' : 'underused' };
}
