/** The probability that a fair coin splits at least this unevenly, in either direction. */
export function getSignTestPValue(firstCount: number, secondCount: number): number {
  const trialCount = firstCount + secondCount;
  let outcomeProbability = 0.5 ** trialCount;
  let tailProbability = 0;
  for (let count = 0; count <= Math.min(firstCount, secondCount); count++) {
    tailProbability += outcomeProbability;
    outcomeProbability *= (trialCount - count) / (count + 1);
  }
  return Math.min(1, 2 * tailProbability);
}
