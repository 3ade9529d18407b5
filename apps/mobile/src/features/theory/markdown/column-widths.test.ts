import { expect, test } from 'vitest';
import { calculateColumnWidths } from './column-widths';

const COLUMNS = [
  ['Term', 'Trockenbeerenauslese'],
  ['Style', 'Very sweet, from fruit dried by noble rot'],
];

test('the columns fill the available width', () => {
  const [firstWidth, secondWidth] = calculateColumnWidths(COLUMNS, 346, 1);
  expect(firstWidth + secondWidth).toBeCloseTo(346);
});

test('a long word gets more width than a long phrase when space is short', () => {
  const [firstWidth, secondWidth] = calculateColumnWidths(COLUMNS, 276, 1);
  expect(firstWidth).toBeGreaterThan(secondWidth);
});

test('there are no widths when cells would wrap into many short lines', () => {
  const column = ['Note', 'a dry red of no great age or depth at a very low price'];
  expect(calculateColumnWidths([column, column, column], 334, 1)).toBeNull();
});

test('there are no widths when large text would break a word', () => {
  expect(calculateColumnWidths(COLUMNS, 346, 2)).toBeNull();
});
