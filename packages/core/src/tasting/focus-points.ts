import { FOCUS_POINT_COUNT } from '../grading';
import { FIELD_LABELS, formatValue, type Level } from '../grid';
import { getLineStepOffset } from './describe-line';
import { FIELD_ADVICE } from './field-advice';
import { scoreTasting, type GradeLine, type ScoringInput } from './score';

function describeCall({ fieldKey, userValue, keyValue, earned, possible }: GradeLine): string {
  const label = FIELD_LABELS[fieldKey];
  if (userValue === null)
    return `${label}: you left it blank, and the key is “${formatValue(keyValue)}”.`;
  if (earned === possible)
    return `${label}: “${formatValue(userValue)}” was right. Keep the habit.`;
  return `${label}: you called “${formatValue(userValue)}”, and the key is “${formatValue(keyValue)}”.`;
}

function writeFocusPoint(line: GradeLine, level: Level): string {
  const advice = FIELD_ADVICE[line.fieldKey];
  const stepOffset = getLineStepOffset(line, level) ?? 0;
  const sentences = [
    describeCall(line),
    stepOffset < 0 && advice?.whenLow,
    stepOffset > 0 && advice?.whenHigh,
    advice?.method,
  ];
  return sentences.filter(Boolean).join(' ');
}

/** Rule-based focus points for the lines that lost the most points, the furthest off first. */
export function writeFocusPoints(input: ScoringInput): string[] {
  const getLostPoints = (line: GradeLine) => line.possible - line.earned;
  const getStepCount = (line: GradeLine) => Math.abs(getLineStepOffset(line, input.level) ?? 0);
  return scoreTasting(input)
    .lines.sort((a, b) => getLostPoints(b) - getLostPoints(a) || getStepCount(b) - getStepCount(a))
    .slice(0, FOCUS_POINT_COUNT)
    .map((line) => writeFocusPoint(line, input.level));
}
