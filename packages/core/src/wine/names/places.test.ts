import { describe, expect, test } from 'vitest';
import { WELL_KNOWN_COUNTRIES, WELL_KNOWN_REGIONS } from '../data/places';
import { findPlace, isWithinPlace, PLACES } from '.';
import { buildNameIndex, listNames } from './name-index';
import { toNameKey } from './normalise';

describe('PLACES', () => {
  test('has at least 1,200 places', () => {
    expect(PLACES.length).toBeGreaterThanOrEqual(1200);
  });

  test('repeats no name but the known homonyms', () => {
    const homonyms = [
      'Aegean',
      'Bendigo',
      'Central Valley',
      'La Rioja',
      'Macedonia',
      'Moselle',
      'Orange',
      'Thrace',
      'Tokaj',
    ];
    const repeatedKeys = [...buildNameIndex(PLACES)]
      .filter(([, places]) => places.length > 1)
      .map(([key]) => key);
    expect(repeatedKeys.sort()).toEqual(homonyms.map(toNameKey));
  });

  test('resolves every name and synonym to its own place, given the country', () => {
    const unresolved = PLACES.flatMap((place) =>
      listNames(place).filter((name) => findPlace(name, place.country) !== place),
    );
    expect(unresolved).toEqual([]);
  });

  test('resolves every name followed by its parent and country', () => {
    const unresolved = PLACES.filter((place) =>
      place.parents.some(
        (parent) => findPlace(`${place.name}, ${parent.name}, ${place.country}`) !== place,
      ),
    );
    expect(unresolved.map(({ name }) => name)).toEqual([]);
  });

  test('has no place inside itself', () => {
    const cyclic = PLACES.filter((place) =>
      place.parents.some((parent) => isWithinPlace(parent, place)),
    );
    expect(cyclic).toEqual([]);
  });

  test('has every well-known name', () => {
    const names = new Set(PLACES.flatMap(listNames));
    expect(
      [...WELL_KNOWN_REGIONS, ...WELL_KNOWN_COUNTRIES].filter((name) => !names.has(name)),
    ).toEqual([]);
  });
});

describe('isWithinPlace', () => {
  test.each([
    ['Pauillac', 'Pauillac'],
    ['Pauillac', 'Left Bank'],
    ['Pomerol', 'Right Bank'],
    ['La Tâche', 'Côte de Nuits'],
    ['Cornas', 'France'],
    ['Carneros', 'Napa'],
    ['Carneros', 'Sonoma'],
    ['Walla Walla', 'Washington'],
    ['Walla Walla', 'Oregon'],
    ['Montrachet', 'Chassagne-Montrachet'],
    ['Coonawarra', 'South Eastern Australia'],
  ])('finds %s within %s', (inner, outer) => {
    expect(isWithinPlace(findPlace(inner)!, findPlace(outer)!)).toBe(true);
  });

  test.each([
    ['Bordeaux', 'Pauillac'],
    ['Lalande-de-Pomerol', 'Pomerol'],
    ['Crozes-Hermitage', 'Hermitage'],
    ['Margaret River', 'South Eastern Australia'],
    ['Valdobbiadene', 'Friuli'],
    ['Yakima', 'Oregon'],
    ['Morgon', 'Burgundy'],
    ["Montepulciano d'Abruzzo", 'Tuscany'],
  ])('does not find %s within %s', (inner, outer) => {
    expect(isWithinPlace(findPlace(inner)!, findPlace(outer)!)).toBe(false);
  });
});
