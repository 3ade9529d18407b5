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

test.each([
  ['Malborough', 'New Zealand', 'Marlborough'],
  ['Malborough NZ', '', 'Marlborough'],
  ['Bordeux', 'France', 'Bordeaux'],
  ['Bordeux Supérieur', 'France', 'Bordeaux'],
  ['Paulliac AOC', 'France', 'Médoc'],
  ['St Emillion Grand Cru', 'France', 'Right Bank'],
  ['Chateauneuf de Pape', 'France', 'Southern Rhône'],
  ['France, Sancere', 'France', 'Loire'],
  ['Barosa Valley', 'Australia', 'Barossa'],
  ['Chianti Clasico', '', 'Tuscany'],
  ['Stellenbosh', 'South Africa', 'Stellenbosch'],
  ['', 'Portugul', 'Portugal'],
])('the reveal "%s" in "%s" matches the call %s in full', (region, country, guess) => {
  expect(matchRegionGuess(guess, { region, country })).toBe('region');
});

test('a misspelt reveal does not widen to the region after it', () => {
  const wine = { region: 'Paulliac, Bordeaux', country: 'France' };
  expect(matchRegionGuess('Margaux', wine)).toBe('country');
});

test('a reveal is not corrected to a place outside its country', () => {
  expect(matchRegionGuess('Marlborough', { region: 'Maryborough', country: 'Australia' })).toBe(
    'none',
  );
});

test('a wine with a misspelt region gets the key of that region', () => {
  expect(referenceKey({ region: 'Chabliss', country: 'France' }, 2027).style.id).toBe('chablis');
});
