import { describe, expect, test } from 'vitest';
import { isGrapeGuessCorrect } from './grape-guess';

describe('isGrapeGuessCorrect', () => {
  test.each([
    ['Shiraz', 'Syrah'],
    ['gewurztraminer', 'Gewürztraminer'],
    ['Zinfandel', 'Primitivo'],
    ['Pinot Grigio', 'Grauburgunder'],
    ['Shiraz', 'Syrah/Shiraz'],
  ])('accepts %s for %s', (guess, revealed) => {
    expect(isGrapeGuessCorrect(guess, [revealed])).toBe(true);
  });

  test.each([
    ['Syrah', 'Petite Sirah'],
    ['Muscat', 'Muscadet'],
    ['Muscat', 'Muscadelle'],
    ['Cabernet Franc', 'Cabernet Sauvignon'],
    ['Sauvignon', 'Cabernet Sauvignon'],
    ['Riesling', 'Riesling Italico'],
    ['Grenache', 'Grenache Blanc'],
    ['Garnacha', 'Garnacha Tintorera'],
    ['Muscat Ottonel', 'Muscat of Alexandria'],
    ['Trebbiano', 'Trebbiano di Lugana'],
  ])('rejects %s for its look-alike %s', (guess, revealed) => {
    expect(isGrapeGuessCorrect(guess, [revealed])).toBe(false);
  });

  test.each([
    ['Muscat', 'Zibibbo'],
    ['Lambrusco di Sorbara', 'Lambrusco'],
  ])('matches a bare family name with a member: %s for %s', (guess, revealed) => {
    expect(isGrapeGuessCorrect(guess, [revealed])).toBe(true);
  });

  test('accepts any grape of a blend without shares', () => {
    expect(
      isGrapeGuessCorrect('Mataro', ['Grenache', 'Syrah', 'Cinsault', 'Counoise', 'Mourvèdre']),
    ).toBe(true);
  });

  test('accepts a share of exactly 25%', () => {
    expect(isGrapeGuessCorrect('Malbec', ['Merlot 75%', 'Malbec 25%'])).toBe(true);
  });

  test('rejects a share under 25%', () => {
    expect(isGrapeGuessCorrect('Malbec', ['Merlot 75,5%', 'Malbec 24,5%'])).toBe(false);
  });

  test('accepts a share under 25% that is the largest', () => {
    const blend = ['Syrah 22%', 'Grenache 22%', 'Cinsault 20%', 'Carignan 18%', 'Mourvèdre 18%'];
    expect(
      ['Syrah', 'Grenache', 'Cinsault'].map((guess) => isGrapeGuessCorrect(guess, blend)),
    ).toEqual([true, true, false]);
  });

  test('rejects the only stated share when the remainder is larger', () => {
    expect(isGrapeGuessCorrect('Viognier', ['Syrah', 'Viognier 5%'])).toBe(false);
  });

  test.each([
    'Merlot, Syrah',
    'Merlot or Syrah',
    'Merlot/Syrah',
    'merlot syrah malbec',
    'Merlot-Syrah',
    'Merlot Syrah Zarya',
  ])('counts only the first grape of "%s"', (guess) => {
    expect(isGrapeGuessCorrect(guess, ['Merlot'])).toBe(true);
    expect(isGrapeGuessCorrect(guess, ['Syrah'])).toBe(false);
  });

  test('counts an unknown first name as the call', () => {
    expect(isGrapeGuessCorrect('Zarya, Merlot', ['Merlot'])).toBe(false);
  });

  test.each(['cabernet-volós', 'Cabernet Volos Merlot'])(
    'matches the unlisted name in "%s" as text',
    (guess) => {
      expect(isGrapeGuessCorrect(guess, ['Cabernet Volos'])).toBe(true);
    },
  );

  test('rejects a blank guess for a blank reveal', () => {
    expect(isGrapeGuessCorrect(' ', [''])).toBe(false);
  });
});
