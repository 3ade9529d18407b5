import { expect, test } from 'vitest';
import { foldText, formatList } from './text';

test.each([
  ['Côte-Rôtie', 'cote-rotie'],
  ['Rho\u0302ne', 'rhone'],
  ['Großlage', 'grosslage'],
  ['Œil', 'oeil'],
  ['Kalecik Karası', 'kalecik karasi'],
  ['Νεμέα', 'νεμεα'],
])('%s folds to %s', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});

test.each([
  [[], ''],
  [['lime'], 'lime'],
  [['lime', 'petrol', 'honey'], 'lime, petrol and honey'],
])('the list %j reads "%s"', (items, expected) => {
  expect(formatList(items)).toBe(expected);
});
