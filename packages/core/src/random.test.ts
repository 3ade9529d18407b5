import { expect, test } from 'vitest';
import { createSeededRandom, shuffleByWeight } from './random';

test('a weighted shuffle puts an item first in proportion to its weight', () => {
  const random = createSeededRandom(1);
  const firstItems = Array.from(
    { length: 4000 },
    () => shuffleByWeight([1, 3], (weight) => weight, random)[0],
  );
  expect(firstItems.filter((item) => item === 3).length / firstItems.length).toBeCloseTo(0.75, 1);
});
