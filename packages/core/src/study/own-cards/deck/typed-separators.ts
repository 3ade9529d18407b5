/** Punctuation between the sides of a typed list. A line splits at the first pattern that it matches. */
export type TypedSeparator = RegExp[];

const DASH = '(?: (?:--?|[–—]) |(?<! )—(?! ))';

/** A dash that does not join the ends of a range, such as "12 - 13%" or "6°C – 8°C". */
export const NON_RANGE_DASH = `(?:(?<![\\d%°]|°[CF])${DASH}|${DASH}(?![£$€]?\\d))`;

/** The colon of a label such as "Q:" follows no front. */
const COLON_PATTERN = /(: )(?<!(?:^|\s)(?:q|a|question|answer|front|back)\d*: )/i;

// Each pattern captures the separator, so that a split keeps it.
export const TYPED_SEPARATORS = {
  dash: [new RegExp(`(${NON_RANGE_DASH})`), new RegExp(`(${DASH})`)],
  colon: [COLON_PATTERN],
  equalsSign: [/( = )/],
};

/** Beyond `maxCellCount` cells the separator is punctuation, so the last cell takes the rest. */
export function splitTypedLine(
  line: string,
  separator: TypedSeparator,
  maxCellCount = Infinity,
): string[] {
  const pattern = separator.find((candidate) => candidate.test(line));
  // Cells are at the even indexes, and separators at the odd ones.
  const parts = pattern ? line.split(pattern) : [line];
  const lastIndex = Math.min(parts.length - 1, 2 * (maxCellCount - 1));
  const leadingCells = parts.slice(0, lastIndex).filter((_part, index) => index % 2 === 0);
  return [...leadingCells, parts.slice(lastIndex).join('')].map((cell) =>
    cell.replace(/^"([^"]*)"$/, '$1'),
  );
}
