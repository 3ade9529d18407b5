import { expect, test } from 'vitest';
import { listGrapeConfusions } from './grape-confusions';
import { buildTastingSummary } from './test';

function listConfusions(grapeGuesses) {
  return listGrapeConfusions(
    grapeGuesses.map((grapeGuess) => buildTastingSummary({ calls: { grapeGuess } })),
  );
}

test('synonyms count as one mistake', () => {
  expect(listConfusions(['Shiraz', 'syrah'])).toMatchObject([
    { calledGrape: 'Syrah', mistakeCount: 2 },
  ]);
});

test('the most frequent mistake comes first', () => {
  expect(listConfusions(['Cabernet Sauvignon', 'Syrah', 'Syrah', 'Malbec'])).toMatchObject([
    { grape: 'Cabernet Sauvignon', calledGrape: 'Syrah', mistakeCount: 2, wineCount: 4 },
    { grape: 'Cabernet Sauvignon', calledGrape: 'Malbec', mistakeCount: 1, wineCount: 4 },
  ]);
});

test('a blank, an unknown word and a grape that earned its points are no confusion', () => {
  expect(listConfusions([undefined, 'no idea', 'Merlot'])).toEqual([]);
});
