import { describe, expect, test } from 'vitest';
import { matchRegionGuess } from './region-guess';

const PAUILLAC = { region: 'Pauillac AOC', country: 'France' };
const BAROSSA = { region: 'Barossa Valley', country: 'Australia' };

describe('matchRegionGuess', () => {
  test.each([
    'pauillac',
    'Medoc',
    'Left Bank',
    'Bordeaux',
    'Pauillac, Bordeaux',
    'Bordeaux, France',
    'France, Bordeaux',
  ])('matches the region of a Pauillac for "%s"', (guess) => {
    expect(matchRegionGuess(guess, PAUILLAC)).toBe('region');
  });

  test.each([
    'Margaux',
    'Margaux, Bordeaux',
    'Right Bank',
    'Burgundy',
    'France',
    'Nowhere, France',
  ])('matches only the country of a Pauillac for "%s"', (guess) => {
    expect(matchRegionGuess(guess, PAUILLAC)).toBe('country');
  });

  test.each(['Rioja', 'Spain', 'Nowhere', ''])(
    'matches nothing of a Pauillac for "%s"',
    (guess) => {
      expect(matchRegionGuess(guess, PAUILLAC)).toBe('none');
    },
  );

  test('matches a place inside the revealed one', () => {
    expect(matchRegionGuess('Barolo DOCG', { region: 'Piemonte', country: 'Italia' })).toBe(
      'region',
    );
  });

  test.each([
    ['Rioja, Bordeaux', 'none'],
    ['rioja bordeaux napa', 'none'],
    ['Burgundy / Bordeaux', 'country'],
    ['France or Pauillac', 'country'],
    ['Bordeaux or Margaux', 'region'],
    ['Bordeaux, Rioja', 'region'],
  ])('counts only the first guess of "%s"', (guess, expected) => {
    expect(matchRegionGuess(guess, PAUILLAC)).toBe(expected);
  });

  test('takes a blank country from the region', () => {
    expect(matchRegionGuess('Chablis', { region: 'Pauillac', country: '' })).toBe('country');
  });

  test.each([
    ['La Rioja', 'region'],
    ['Mendoza', 'country'],
    ['Rioja', 'none'],
    ['La Rioja, Spain', 'none'],
  ])('matches "%s" against La Rioja in Argentina as %s', (guess, expected) => {
    expect(matchRegionGuess(guess, { region: 'La Rioja', country: 'Argentina' })).toBe(expected);
  });

  test('counts a state as a wine region', () => {
    expect(matchRegionGuess('South Australia', BAROSSA)).toBe('region');
  });

  test('counts an umbrella zone as the country', () => {
    expect(matchRegionGuess('South Eastern Australia', BAROSSA)).toBe('country');
  });

  test.each([
    ['South East Australia', 'region'],
    ['Riverina', 'region'],
    ['Margaret River', 'country'],
  ])('matches "%s" against a revealed umbrella zone as %s', (guess, expected) => {
    expect(
      matchRegionGuess(guess, { region: 'South Eastern Australia', country: 'Australia' }),
    ).toBe(expected);
  });

  test.each([
    ['France', 'region'],
    ['Languedoc', 'region'],
    ['Rioja', 'none'],
  ])(
    'matches "%s" against a wine whose stated origin is all of France as %s',
    (guess, expected) => {
      expect(matchRegionGuess(guess, { region: 'Vin de France', country: 'France' })).toBe(
        expected,
      );
    },
  );

  test.each(['France', 'Languedoc'])(
    'matches "%s" in full when only the country is revealed',
    (guess) => {
      expect(matchRegionGuess(guess, { region: '', country: 'France' })).toBe('region');
    },
  );

  test.each([
    ['colli etruschi', 'region'],
    ['Colli Etruschi, Italy', 'region'],
    ['Italy', 'country'],
    ['Barolo', 'country'],
    ['Colli', 'none'],
  ])('matches "%s" against an unlisted region as %s', (guess, expected) => {
    expect(matchRegionGuess(guess, { region: 'Colli Etruschi DOC, Italy', country: '' })).toBe(
      expected,
    );
  });

  test.each([
    ['Paro', 'region'],
    ['bhutan', 'country'],
    ['Punakha, Bhutan', 'country'],
    ['France', 'none'],
  ])('matches "%s" against an unlisted country as %s', (guess, expected) => {
    expect(matchRegionGuess(guess, { region: 'Paro', country: 'Bhutan' })).toBe(expected);
  });

  test('matches nothing when guess and reveal are both blank', () => {
    expect(matchRegionGuess('', { region: '', country: '' })).toBe('none');
  });
});

describe('a call with other words beside its place', () => {
  const HERMITAGE = { region: 'Hermitage', country: 'France' };

  // prettier-ignore
  test.each([
    'N. Rhône', 'Nth Rhone', 'warm vintage Rhône', 'classic Northern Rhône Syrah', 'French, Rhône',
    'definitely Hermitage', 'Rhône not Barossa', 'Barossa style but Rhône',
  ])('"%s" matches the region', (guess) => {
    expect(matchRegionGuess(guess, HERMITAGE)).toBe('region');
  });

  // prettier-ignore
  test.each([
    'cool climate France', 'France cool climate', 'Old World France', 'SW France', 'French',
    'somewhere in France', 'S Rhone',
  ])('"%s" matches the country', (guess) => {
    expect(matchRegionGuess(guess, HERMITAGE)).toBe('country');
  });

  test.each(['Old World', 'not France', 'anywhere but France', 'Rhône-style Californian'])(
    '"%s" matches nothing',
    (guess) => {
      expect(matchRegionGuess(guess, HERMITAGE)).toBe('none');
    },
  );

  // prettier-ignore
  test.each([
    'Non-vintage Champagne', 'Brut non vintage Champagne', 'not sure maybe Champagne',
    'not 100% sure Champagne', 'more than likely Champagne', 'not Cava but Champagne',
    'Champagne style', 'Champagne-like', 'Champagne style, France',
  ])('"%s" does not deny Champagne', (guess) => {
    expect(matchRegionGuess(guess, { region: 'Champagne', country: 'France' })).toBe('region');
  });

  // prettier-ignore
  test.each([
    'non-Champagne', 'non-French', 'not sure but not Champagne', 'warmer than Champagne',
    'New World Champagne style', 'Champagne style, England', 'Champagne style but not French',
  ])('"%s" does not call Champagne', (guess) => {
    expect(matchRegionGuess(guess, { region: 'Champagne', country: 'France' })).toBe('none');
  });

  test.each([
    ['Italian or French', 'none'],
    ['Spanish French', 'none'],
    ['warm Barossa, Rhône', 'none'],
    ['either Rioja else Hermitage', 'none'],
    ['ripe Bordeaux / N. Rhône', 'country'],
  ])('only the first guess of "%s" counts', (guess, expected) => {
    expect(matchRegionGuess(guess, HERMITAGE)).toBe(expected);
  });

  test.each([
    ['South African', 'Stellenbosch', 'country'],
    ['S. Africa', 'Stellenbosch', 'country'],
    ['W. Australia', 'Margaret River', 'region'],
    ['NE Italy', 'Soave', 'country'],
    ['Californian', 'Napa Valley', 'region'],
    ['American', 'Napa Valley', 'country'],
    ['American oak, Rioja', 'Rioja', 'region'],
    ['French oak', 'Pauillac', 'none'],
    ['cool German Switzerland', 'German Switzerland', 'region'],
    ['South American', 'Napa Valley', 'none'],
  ])('"%s" against %s matches as %s', (guess, region, expected) => {
    expect(matchRegionGuess(guess, { region, country: '' })).toBe(expected);
  });
});
