/** Keeps the items with the highest first score, then of those the highest second score, and so on. */
export function selectBest<Item>(
  items: readonly Item[],
  scorers: readonly ((item: Item) => number)[],
): readonly Item[] {
  return scorers.reduce((candidates, getScore) => {
    const maxScore = Math.max(...candidates.map(getScore));
    return candidates.filter((item) => getScore(item) === maxScore);
  }, items);
}
