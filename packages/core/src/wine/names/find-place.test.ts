import { describe, expect, test } from 'vitest';
import { findCountry, findPlace } from './find-place';

describe('findPlace', () => {
  test.each([
    ['Barolo DOCG', 'Barolo'],
    ['Barolo D.O.C.G.', 'Barolo'],
    ['Rioja DOCa', 'Rioja'],
    ['Appellation Margaux Contrôlée', 'Margaux'],
    ['Chablis 1er Cru Montmains', 'Chablis'],
    ['Napa', 'Napa Valley'],
    ['Toscana IGT', 'Tuscany'],
    ['st emilion', 'Saint-Émilion'],
    ['Vinho Regional Alentejano', 'Alentejo'],
    ["VdP d'Oc", "Pays d'Oc"],
    ['Chianti Classico Riserva 2019', 'Chianti Classico'],
    ['Napa Valley Cabernet Sauvignon', 'Napa Valley'],
    ['Valle del Limarí', 'Limarí Valley'],
    ['Northern Italy', 'Italy'],
    ['New Mexico', 'New Mexico'],
    ['cote d or burgundy', "Côte d'Or"],
    ['Bordeaux Left Bank', 'Left Bank'],
  ])('reads %s as %s', (text, expected) => {
    expect(findPlace(text)?.name).toBe(expected);
  });

  test.each([
    'Pauillac, Bordeaux',
    'France > Bordeaux > Pauillac',
    'Bordeaux (Pauillac)',
    'pauillac bordeaux france',
  ])('takes the most specific place of "%s"', (text) => {
    expect(findPlace(text)?.name).toBe('Pauillac');
  });

  test('takes the first of unrelated places', () => {
    expect(findPlace('Rioja, Bordeaux, Pauillac')?.name).toBe('Rioja');
  });

  test('reads unknown words after a place of the given country as a vineyard', () => {
    expect(findPlace('Barolo Cannubi', 'Italy')?.name).toBe('Barolo');
  });

  test.each([
    ['La Rioja', undefined, 'Spain'],
    ['La Rioja', 'Argentina', 'Argentina'],
    ['La Rioja, Argentina', undefined, 'Argentina'],
    ['Central Valley', 'USA', 'United States'],
    ['Central Valley, California', undefined, 'United States'],
    ['Orange', undefined, 'Australia'],
    ['Orange, France', undefined, 'France'],
    ['Macedonia', 'Greece', 'Greece'],
  ])('resolves the homonym %s with country %s to %s', (text, country, expected) => {
    expect(findPlace(text, country)?.country).toBe(expected);
  });

  test.each([
    '',
    'DOCG',
    'Barola',
    'Porto Alegre',
    'Orange County',
    'South America',
    'West Virginia',
    'constructor',
  ])('returns undefined for "%s"', (text) => {
    expect(findPlace(text)).toBeUndefined();
  });

  test('returns undefined for a place outside the given country', () => {
    expect(findPlace('Córdoba', 'Spain')).toBeUndefined();
  });
});

describe('findCountry', () => {
  test.each([
    ['US', 'United States'],
    ['U.S.A.', 'United States'],
    ['España', 'Spain'],
    ['Wine of Chile', 'Chile'],
    ['England', 'United Kingdom'],
    ['Macedonia', 'North Macedonia'],
  ])('reads %s as %s', (text, expected) => {
    expect(findCountry(text)?.name).toBe(expected);
  });

  test.each(['', 'Bordeaux', 'South Australia', 'Frances'])(
    'returns undefined for "%s"',
    (text) => {
      expect(findCountry(text)).toBeUndefined();
    },
  );
});
