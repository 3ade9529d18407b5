import { expect, test } from 'vitest';
import { parseTypedAromas, searchAromaFamilies } from './search-aromas';

test('a blank query lists the chosen cluster only', () => {
  const clusters = searchAromaFamilies('tertiary', ' ').map(({ cluster }) => cluster);
  expect(new Set(clusters)).toEqual(new Set(['tertiary']));
});

test('a query finds an aroma of another cluster', () => {
  expect(searchAromaFamilies('primary', 'Brioc')).toMatchObject([
    { cluster: 'secondary', aromas: ['brioche'] },
  ]);
});

test('a typed list keeps unknown aromas beside canonical names', () => {
  expect(parseTypedAromas('Lemons; Old Library ,')).toEqual(['lemon', 'old library']);
});
