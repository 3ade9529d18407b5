import { expect, test } from 'vitest';
import { LEVEL_2_STYLE_IDS, LEVEL_3_STYLE_IDS } from '../data/styles/levels';
import { getLevelStyles, isStyleAtLevel } from './level-styles';
import { getStyle } from './lookup';

test.each([
  ['chianti', 'L2'],
  ['rioja-crianza', 'L2'],
  ['vintage-port', 'L2'],
  ['pessac-leognan-rouge', 'L3'],
  ['manzanilla', 'L3'],
  ['vin-jaune', 'DIP'],
])('the style %s is first expected at %s', (id, expected) => {
  expect(['L2', 'L3', 'DIP'].find((level) => isStyleAtLevel(getStyle(id), level))).toBe(expected);
});

test('every style that a level lists exists, and is listed once', () => {
  const ids = [...LEVEL_2_STYLE_IDS, ...LEVEL_3_STYLE_IDS];
  expect(
    getLevelStyles('L3')
      .map(({ id }) => id)
      .sort(),
  ).toEqual(ids.sort());
});
