import { referenceKey, type WineReveal } from '@coach/core/wine';
import { expect, test } from 'vitest';
import { normaliseWine } from './normalise-wine';

const WINE: WineReveal = {
  grapes: ['Syrah'],
  country: 'France',
  region: 'Côte-Rôtie',
  vintage: 2018,
  producer: 'Château Exemple',
  source: 'typed',
};

test.each<Partial<WineReveal>>([
  { grapes: ['SHIRAZ'] },
  { grapes: ['100% Syrah', ''] },
  { region: 'cote rotie' },
  { region: 'Côte-Rôtie AOC' },
  { country: 'france' },
  { country: '' },
  { producer: 'chateau  EXEMPLE' },
  { source: 'label', name: '', abv: null },
])('%j is the same wine', (change) => {
  expect(normaliseWine({ ...WINE, ...change })).toEqual(normaliseWine(WINE));
});

test.each<Partial<WineReveal>>([
  { grapes: ['Petite Sirah'] },
  { region: 'Côte-Rôtie La Landonne' },
  { vintage: 2019 },
  { producer: null },
  { name: 'Vieilles Vignes' },
  { abv: 14 },
])('%j is another wine', (change) => {
  expect(normaliseWine({ ...WINE, ...change })).not.toEqual(normaliseWine(WINE));
});

test('orders a blend by its shares', () => {
  const { grapes } = normaliseWine({ ...WINE, grapes: ['cabernet franc 30%', '70% merlot'] });
  expect(grapes).toEqual(['Merlot 70%', 'Cabernet Franc 30%']);
});

test('keeps the first grape of a blend without shares, and sorts the rest', () => {
  const { grapes } = normaliseWine({ ...WINE, grapes: ['Merlot', 'Malbec', 'Cabernet Franc'] });
  expect(grapes).toEqual(['Merlot', 'Cabernet Franc', 'Malbec']);
});

test('keeps a name in another script', () => {
  expect(normaliseWine({ ...WINE, producer: 'ぶどう園' }).producer).toBe('ぶどう園');
});

test.each<Partial<WineReveal>>([
  { grapes: ['White Zinfandel'], country: 'USA', region: 'California' },
  { grapes: [], country: 'Portugal', region: 'Moscatel de Setúbal' },
  { grapes: [], country: 'France', region: 'Chablis Grand Cru' },
])('%j keeps its reference style', (change) => {
  const wine = { ...WINE, ...change };
  expect(referenceKey(normaliseWine(wine), 2027)!.style).toBe(referenceKey(wine, 2027)!.style);
});
