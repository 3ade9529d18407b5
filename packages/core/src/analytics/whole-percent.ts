import { PASS_PERCENT } from '../marks';

/** Rounds to the nearest integer, except that a score under the pass mark never rounds up to it. */
export function toWholePercent(percent: number): number {
  return percent < PASS_PERCENT
    ? Math.min(Math.round(percent), PASS_PERCENT - 1)
    : Math.round(percent);
}
