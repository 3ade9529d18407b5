import { expect, test } from 'vitest';
import { isGrapeGuessCorrect, matchRegionGuess, referenceKey } from '..';

test.each([
  ['reisling', 'Riesling'],
  ['gewurtztraminer', 'Gewürztraminer'],
  ['Chardonay', 'Chardonnay'],
  ['Savignon Blanc', 'Sauvignon Blanc'],
  ['Tempranilo', 'Tinta Roriz'],
  ['Nebbiolo', 'Nebiolo'],
])('the call %s is right for the grape %s', (guess, revealed) => {
  expect(isGrapeGuessCorrect(guess, [revealed])).toBe(true);
});

test.each([
  ['Cabernet Blanc', 'Cabernet Franc'],
  ['Rieslaner', 'Riesling'],
  ['Chardonel', 'Chardonnay'],
  ['Muscaris', 'Muscat'],
])('%s is no misspelling of %s', (guess, revealed) => {
  expect(isGrapeGuessCorrect(guess, [revealed])).toBe(false);
});

test.each([
  ['Paulliac', 'region'],
  ['Bordeux, France', 'region'],
  ['Burgandy', 'country'],
  ['Malborough', 'none'],
])('for a Pauillac, the match of the call %s is %s', (guess, expected) => {
  expect(matchRegionGuess(guess, { region: 'Pauillac', country: 'France' })).toBe(expected);
});

test('a wine with a misspelt grape gets the key of that grape', () => {
  const wine = { grapes: ['Reisling'], region: 'Alsace', country: 'France' };
  expect(referenceKey(wine, 2027).style.id).toBe('alsace-riesling');
});
