import { expect, test } from 'vitest';
import { searchAromaFamilies } from './search-aromas';

test('a blank query lists the chosen cluster only', () => {
  const clusters = searchAromaFamilies('tertiary', ' ').map(({ cluster }) => cluster);
  expect(new Set(clusters)).toEqual(new Set(['tertiary']));
});

test('a query finds an aroma of another cluster', () => {
  expect(searchAromaFamilies('primary', 'Brioc')).toMatchObject([
    { cluster: 'secondary', aromas: ['brioche'] },
  ]);
});
