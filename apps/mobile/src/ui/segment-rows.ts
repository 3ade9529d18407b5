import { sumBy } from '@coach/core/numbers';
import { MIN_TARGET_SIZE } from './theme';

/** Per character of a 13 dp label in the system faces, with a margin for wide words. */
const CHARACTER_WIDTH = 7.4;
const LABEL_PADDING = 8;

/** The width at which no word of `label` has to break. */
export function estimateSegmentWidth(label: string, fontScale: number): number {
  const longestWordLength = Math.max(...label.split(/[ -]/).map((word) => word.length));
  return Math.max(MIN_TARGET_SIZE, longestWordLength * CHARACTER_WIDTH * fontScale + LABEL_PADDING);
}

/** Splits `options` into the fewest even rows that fit in `maxWidth`. */
export function splitIntoRows<Option extends { label: string }>(
  options: readonly Option[],
  maxWidth: number,
  fontScale: number,
): Option[][] {
  const getRowWidth = (row: Option[]) =>
    sumBy(row, ({ label }) => estimateSegmentWidth(label, fontScale));

  for (let rowCount = 1; ; rowCount += 1) {
    const rowLength = Math.ceil(options.length / rowCount);
    const rows = Array.from({ length: Math.ceil(options.length / rowLength) }, (_, rowIndex) =>
      options.slice(rowIndex * rowLength, (rowIndex + 1) * rowLength),
    );
    if (rowLength <= 1 || rows.every((row) => getRowWidth(row) <= maxWidth)) return rows;
  }
}
