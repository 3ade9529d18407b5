import { expect, test } from 'vitest';
import { getAlcoholStep, getColourScale, getFields, getScale, projectOntoScale } from '.';

test.each([
  ['L2', ['clarity', 'development', 'readiness', 'vintageGuess']],
  ['DIP', ['clarity', 'development']],
])('%s has the Level 3 fields except %j', (level, expected) => {
  expect(getFields('L3').filter((field) => !getFields(level).includes(field))).toEqual(expected);
});

test.each([
  ['L2', ['dry', 'off-dry', 'medium', 'sweet']],
  ['L3', ['dry', 'off-dry', 'medium-dry', 'medium-sweet', 'sweet', 'luscious']],
  ['DIP', ['dry', 'off-dry', 'medium-dry', 'medium-sweet', 'sweet']],
])('the sweetness scale of %s', (level, expected) => {
  expect(getScale('sweetness', level)).toEqual(expected);
});

test('Level 2 has three white hues', () => {
  expect(getColourScale('white', 'L2')).toEqual(['lemon', 'gold', 'amber']);
});

test.each([
  ['acidity', 'medium+', 'white', 'medium'],
  ['body', 'medium-', 'white', 'medium'],
  ['sweetness', 'medium-dry', 'white', 'medium'],
  ['sweetness', 'medium-sweet', 'white', 'medium'],
  ['sweetness', 'luscious', 'white', 'sweet'],
  ['colour', 'lemon-green', 'white', 'lemon'],
  ['colour', 'brown', 'white', 'amber'],
  ['colour', 'brown', 'red', 'tawny'],
  ['quality', 'faulty', 'red', 'poor'],
  ['readiness', 'can age', 'red', undefined],
])('at Level 2, %s %s of a %s wine becomes %s', (field, value, wineColour, expected) => {
  expect(projectOntoScale(field, value, 'L2', wineColour)).toBe(expected);
});

test.each([
  [10.9, false, 'low'],
  [11, false, 'medium'],
  [13.9, false, 'medium'],
  [14, false, 'high'],
  [16.4, true, 'low'],
  [16.5, true, 'medium'],
  [18.4, true, 'medium'],
  [18.5, true, 'high'],
])('%d percent alcohol (fortified: %s) is %s', (abv, isFortified, expected) => {
  expect(getAlcoholStep(abv, isFortified)).toBe(expected);
});
