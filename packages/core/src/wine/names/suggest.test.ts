import { describe, expect, test } from 'vitest';
import { suggestCountries, suggestGrapes, suggestPlaces } from './suggest';

describe('suggestGrapes', () => {
  test('offers well-known grapes first', () => {
    expect(suggestGrapes('ch', 2)).toEqual([{ name: 'Chardonnay' }, { name: 'Chenin Blanc' }]);
  });

  test('offers the synonym that matched, with the main name as detail', () => {
    expect(suggestGrapes('shir', 1)).toEqual([{ name: 'Shiraz', detail: 'Syrah' }]);
  });

  test('matches the start of a later word', () => {
    expect(suggestGrapes('velt', 1)).toEqual([{ name: 'Grüner Veltliner' }]);
  });

  test('offers each grape once', () => {
    expect(suggestGrapes('gewu', 5)).toEqual([{ name: 'Gewürztraminer' }]);
  });

  test.each([
    ['chardonay', 'Chardonnay'],
    ['reisling', 'Riesling'],
    ['shardonay', 'Chardonnay'],
    ['tempranilo', 'Tempranillo'],
  ])('tolerates the misspelling %s', (query, expected) => {
    expect(suggestGrapes(query, 1)[0]?.name).toBe(expected);
  });

  test.each(['', ' - ', 'qqqqqq'])('offers nothing for "%s"', (query) => {
    expect(suggestGrapes(query, 5)).toEqual([]);
  });
});

describe('suggestPlaces', () => {
  test('offers well-known places first', () => {
    expect(suggestPlaces('bo', 1)).toEqual([
      { name: 'Bordeaux', country: 'France', detail: 'France' },
    ]);
  });

  test('gives the nearest well-known region and the country as detail', () => {
    expect(suggestPlaces('pauil', 1)[0]?.detail).toBe('Médoc, France');
  });

  test('reads "st" both as Saint and as a prefix', () => {
    expect(suggestPlaces('st', 5).map(({ name }) => name)).toEqual(
      expect.arrayContaining(['Stellenbosch', 'Saint-Émilion']),
    );
  });

  test('offers each place of a homonym', () => {
    expect(
      suggestPlaces('la rioja', 5)
        .map(({ country }) => country)
        .sort(),
    ).toEqual(['Argentina', 'Spain']);
  });

  test.each([
    ['bordo', 'Bordeaux'],
    ['shablis', 'Chablis'],
    ['marlboro', 'Marlborough'],
    ['sanserre', 'Sancerre'],
  ])('tolerates the misspelling %s', (query, expected) => {
    expect(suggestPlaces(query, 1)[0]?.name).toBe(expected);
  });
});

describe('suggestCountries', () => {
  test('offers only countries', () => {
    expect(suggestCountries('aus', 5)).toEqual([{ name: 'Australia' }, { name: 'Austria' }]);
  });

  test('offers a local name', () => {
    expect(suggestCountries('deutsch', 5)).toEqual([{ name: 'Deutschland' }]);
  });
});
