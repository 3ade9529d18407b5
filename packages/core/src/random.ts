import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

/** Returns a number in [0, 1), as Math.random does. */
export type Random = () => number;

export function createSeededRandom(seed: number): Random {
  const generator = mersenne(seed);
  return () => uniformFloat64(generator);
}

export function shuffleItems<Item>(items: readonly Item[], random: Random): Item[] {
  return items
    .map((item) => ({ item, sortKey: random() }))
    .sort((a, b) => a.sortKey - b.sortKey)
    .map(({ item }) => item);
}

/**
 * A random order in which an item's chance of coming next is proportional to its weight, which
 * must be positive. This is Efraimidis and Spirakis's weighted sampling without replacement.
 */
export function shuffleByWeight<Item>(
  items: readonly Item[],
  getWeight: (item: Item) => number,
  random: Random,
): Item[] {
  return items
    .map((item) => ({ item, sortKey: random() ** (1 / getWeight(item)) }))
    .sort((a, b) => b.sortKey - a.sortKey)
    .map(({ item }) => item);
}
