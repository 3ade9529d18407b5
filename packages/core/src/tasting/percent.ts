export const PASS_PERCENT = 55;

/** Rounds to one decimal place; 0 when `possible` is 0. */
export function calculatePercent(earned: number, possible: number): number {
  return possible === 0 ? 0 : Math.round((1000 * earned) / possible) / 10;
}
