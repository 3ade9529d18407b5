import { sumBy } from '@coach/core/numbers';

/** An estimate for the table's 15-point text, on the wide side so that no word is broken. */
const CHARACTER_WIDTH = 8.4;
const MAX_LINES_PER_CELL = 3.5;

function getMaxLength(texts: string[]): number {
  return Math.max(1, ...texts.map((text) => text.length));
}

/**
 * Gives each column the width of its longest word, and shares the remainder by how much text would
 * otherwise wrap. Returns null when `availableWidth` would break a word or leave a column cramped.
 */
export function calculateColumnWidths(
  columns: string[][],
  availableWidth: number,
  fontScale: number,
): number[] | null {
  const measurements = columns.map((cells) => {
    const cellLength = getMaxLength(cells);
    const wordLength = getMaxLength(cells.flatMap((cell) => cell.replaceAll('-', '- ').split(' ')));
    const minLength = Math.max(wordLength, cellLength / MAX_LINES_PER_CELL);
    return {
      minWidth: minLength * CHARACTER_WIDTH * fontScale,
      weight: 1 + cellLength - minLength,
    };
  });
  const spareWidth = availableWidth - sumBy(measurements, ({ minWidth }) => minWidth);
  if (spareWidth < 0) return null;
  const totalWeight = sumBy(measurements, ({ weight }) => weight);
  return measurements.map(({ minWidth, weight }) => minWidth + (spareWidth * weight) / totalWeight);
}
