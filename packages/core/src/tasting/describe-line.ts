import { getStepOffset, isScaleField, type Level } from '../grid';
import { VINTAGE_TOLERANCE_YEARS, type GradeLine } from './score';

export type LineOutcome = 'exact' | 'near' | 'miss';

const COUNT_WORDS = ['no', 'one', 'two', 'three', 'four', 'five'];

export function getLineOutcome({
  earned,
  possible,
}: Pick<GradeLine, 'earned' | 'possible'>): LineOutcome {
  if (earned === possible) return 'exact';
  return earned > 0 ? 'near' : 'miss';
}

/** Negative when the call is low; undefined for a blank call or a field without steps. */
export function getLineStepOffset(line: GradeLine, level: Level): number | undefined {
  if (!isScaleField(line.fieldKey)) return undefined;
  return getStepOffset(line.fieldKey, level, line.userValue, line.keyValue);
}

function describeStepOffset({ fieldKey }: GradeLine, stepOffset: number): string {
  const stepCount = Math.abs(stepOffset);
  const [below, above] = fieldKey === 'readiness' ? ['early', 'late'] : ['low', 'high'];
  const steps = `${COUNT_WORDS[stepCount] ?? stepCount} ${stepCount === 1 ? 'step' : 'steps'}`;
  return `${steps} ${stepOffset < 0 ? below : above}`;
}

/** How the call compares with the key, in the student's words: "one step low". */
export function describeLine(line: GradeLine, level: Level): string {
  if (line.userValue === null) return 'not called';
  if (line.userValue === line.keyValue) return 'exact';
  const stepOffset = getLineStepOffset(line, level);
  if (stepOffset !== undefined) return describeStepOffset(line, stepOffset);

  const outcome = getLineOutcome(line);
  if (line.fieldKey === 'vintageGuess') {
    return outcome === 'exact'
      ? `within ${VINTAGE_TOLERANCE_YEARS} years`
      : `${Math.abs(Number(line.userValue) - Number(line.keyValue))} years out`;
  }
  // Of the remaining fields, only the region can earn part of its points.
  return { exact: 'right', near: 'right country', miss: 'missed' }[outcome];
}
