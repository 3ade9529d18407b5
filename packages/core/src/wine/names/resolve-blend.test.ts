import { expect, test } from 'vitest';
import { GRAPES, isGrapeGuessCorrect, isGrapePlaceholder, referenceKey } from '..';

const LABELLED_GRAPES = [
  ['Riesling Kabinett', 'Riesling'],
  ['riesling spatlese trocken', 'Riesling'],
  ['Reisling Kabinett', 'Riesling'],
  ['Riesling GG', 'Riesling'],
  ['Off-dry Riesling', 'Riesling'],
  ['Malbec Reserva', 'Malbec'],
  ["Barbera d'Asti", 'Barbera'],
  ['Dolcetto d’Alba DOC', 'Dolcetto'],
  ["Moscato d'Asti", 'Muscat'],
  ['Verdicchio dei Castelli di Jesi', 'Verdicchio'],
  ['Primitivo di Manduria', 'Zinfandel'],
  ['old vine Zinfandel', 'Zinfandel'],
  ['Sparkling Shiraz', 'Syrah'],
  ['Grenache Rosé', 'Garnacha'],
  ['Tempranillo Tinto Crianza', 'Tempranillo'],
  ['Marlborough Sauvignon Blanc', 'Sauvignon Blanc'],
  ['Pinot Noir Blanc de Noirs', 'Pinot Noir'],
  ['Chardonnay 1er Cru', 'Chardonnay'],
  ['Barrel fermented Chenin Blanc', 'Chenin Blanc'],
  ['Furmint Aszú 5 puttonyos', 'Furmint'],
  ['Reserve Cabernet Merlot', 'Cabernet Sauvignon'],
  ['old vine GSM', 'Grenache'],
];

test.each(LABELLED_GRAPES)('the reveal "%s" accepts the call %s', (revealed, guess) => {
  expect(isGrapeGuessCorrect(guess, [revealed])).toBe(true);
});

test.each(LABELLED_GRAPES)('the call "%s" is right for %s', (guess, revealed) => {
  expect(isGrapeGuessCorrect(guess, [revealed])).toBe(true);
});

test.each([
  ['Cabernet Blanc', 'Cabernet Sauvignon'],
  ['Merlot Blanc Reserve', 'Merlot'],
  ['Grenache Blanc Reserve', 'Grenache'],
  ['Cabernet Volos Riserva', 'Cabernet Sauvignon'],
  ['Petite Sirah Reserve', 'Syrah'],
  ['Vino Nobile di Montepulciano', 'Montepulciano'],
  ['Malbec Reserva 10%, Merlot 90%', 'Malbec'],
])('the reveal "%s" rejects the call %s', (revealed, guess) => {
  expect(isGrapeGuessCorrect(guess, [revealed])).toBe(false);
});

test.each([
  ['Riesling Kabinett', 'Riesling', 'Mosel'],
  ['Riesling trocken', 'Riesling', 'Mosel'],
  ["Barbera d'Asti", 'Barbera', 'Piedmont'],
  ['Tempranillo Gran Reserva', 'Tempranillo', 'Rioja'],
  ['Grenache Rosé', 'Grenache', 'Navarra'],
  ['Sparkling Shiraz', 'Shiraz', 'Barossa'],
])('"%s" gives the same key in grapes as in name', (name, grape, region) => {
  const { answerKey } = referenceKey({ grapes: [grape], name, region }, 2027);
  expect(referenceKey({ grapes: [name], region }, 2027).answerKey).toEqual(answerKey);
});

test('no name of a grape is a placeholder', () => {
  const names = GRAPES.flatMap(({ name, synonyms }) => [name, ...synonyms]);
  expect(names.filter(isGrapePlaceholder)).toEqual([]);
});
