import { sumBy } from './numbers';

export const PASS_PERCENT = 55;

export interface Marks {
  earned: number;
  possible: number;
}

export interface MarkTotal extends Marks {
  percent: number;
  passed: boolean;
}

/** Rounds to one decimal place; 0 when `possible` is 0. */
export function calculatePercent(earned: number, possible: number): number {
  return possible === 0 ? 0 : Math.round((1000 * earned) / possible) / 10;
}

export function meetsPassMark(percent: number): boolean {
  return percent >= PASS_PERCENT;
}

export function sumMarks(parts: Marks[]): MarkTotal {
  const earned = sumBy(parts, (part) => part.earned);
  const possible = sumBy(parts, (part) => part.possible);
  const percent = calculatePercent(earned, possible);
  return { earned, possible, percent, passed: meetsPassMark(percent) };
}
