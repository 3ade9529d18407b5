import { isFilled, type Row } from './rows';

/** As in "7", "#7", "7." or "7)". */
export const ROW_NUMBER_PATTERN = /^\s*#?(\d+)[.)]?\s*$/;

/** A column with no number below this holds years. */
const MIN_YEAR = 1000;

/**
 * Whether `column` numbers most of `rows`, beside two sides. The numbers may have gaps and be in any
 * order, provided that they begin at 1 or are mostly consecutive.
 */
export function hasRowNumbers(rows: Row[], column: number): boolean {
  const numbers = new Set(
    rows
      .flatMap(({ cells }) => ROW_NUMBER_PATTERN.exec(cells[column] ?? '')?.[1] ?? [])
      .map(Number),
  );
  const twoSidedRows = rows.filter(
    ({ cells }) => cells.slice(column + 1).filter(isFilled).length >= 2,
  );
  if (Math.min(numbers.size, twoSidedRows.length) < rows.length / 2) return false;
  if (Math.min(...numbers) >= MIN_YEAR) return false;
  const consecutiveCount = [...numbers].filter((number) => numbers.has(number - 1)).length;
  return numbers.has(1) || consecutiveCount >= numbers.size / 2;
}
