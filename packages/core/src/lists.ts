/** Hermes lacks `Map.groupBy`. Keys and items keep the order of `items`. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Keeps the items with the highest first score, then of those the highest second score, and so on. */
export function selectBest<Item>(
  items: readonly Item[],
  scorers: readonly ((item: Item) => number)[],
): readonly Item[] {
  return scorers.reduce((candidates, getScore) => {
    const scores = candidates.map(getScore);
    const maxScore = Math.max(...scores);
    return candidates.filter((_item, index) => scores[index] === maxScore);
  }, items);
}
