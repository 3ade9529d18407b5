import { describe, expect, test } from 'vitest';
import { BLEND_ABBREVIATIONS, GRAPE_FAMILIES, WELL_KNOWN_GRAPES } from '../data/grapes';
import { findGrape, GRAPES } from '.';
import { listNames } from './name-index';
import { toNameKey } from './normalise';

const allNames = GRAPES.flatMap(listNames);

describe('GRAPES', () => {
  test('has at least 300 grapes', () => {
    expect(GRAPES.length).toBeGreaterThanOrEqual(300);
  });

  test('uses each name once', () => {
    const keys = allNames.map(toNameKey);
    expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
  });

  test('resolves every name and synonym to its own grape', () => {
    const unresolved = GRAPES.flatMap((grape) =>
      listNames(grape).filter((name) => findGrape(name) !== grape),
    );
    expect(unresolved).toEqual([]);
  });

  test('has every name that the other lists refer to', () => {
    const references = [
      ...WELL_KNOWN_GRAPES,
      ...[...BLEND_ABBREVIATIONS.values()].flat(),
      ...GRAPE_FAMILIES.flatMap(({ names }) => names),
    ];
    expect(references.filter((name) => !allNames.includes(name))).toEqual([]);
  });

  test('lists family members by their main names', () => {
    const members = GRAPE_FAMILIES.flatMap(({ grapes }) => grapes);
    expect(members.map((name) => findGrape(name)?.name)).toEqual(members);
  });

  test.each([
    ['Pinot Gris', 'white'],
    ['Grenache Blanc', 'white'],
    ['Grenache', 'black'],
  ])('classes %s as %s', (name, expected) => {
    expect(findGrape(name)?.colour).toBe(expected);
  });
});
