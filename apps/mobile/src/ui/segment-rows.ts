import { clamp, sumBy } from '@coach/core/numbers';

/** The width of the frame's border, and of each divider. */
export const SEGMENT_RULE_WIDTH = 1;
/** Under the usual 48 dp, so that a five-step scale is one row on a 320 dp phone. */
const MIN_SEGMENT_WIDTH = 44;
/** On each side of the longest word. It is not padding, so a wider face can use it. */
const WORD_MARGIN = 3;
const MAX_PADDING = 4;

/** Approximate advance widths of a 13 dp system face. */
const CHARACTER_WIDTHS: [RegExp, number][] = [
  [/[ijl().,'-]/, 3.5],
  [/[frt]/, 4.5],
  [/[mwMW]/, 11.5],
  [/[A-Z]/, 8.5],
];
const DEFAULT_CHARACTER_WIDTH = 7.2;

interface SegmentLayout<Option> {
  option: Option;
  minWidth: number;
  paddingHorizontal: number;
}

function getCharacterWidth(character: string): number {
  const entry = CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character));
  return entry?.[1] ?? DEFAULT_CHARACTER_WIDTH;
}

/** The width at which no word of `label` has to break. A line can end after a hyphen. */
function estimateSegmentWidth(label: string, fontScale: number): number {
  const words = label.replaceAll('-', '- ').split(' ');
  const wordWidth = Math.max(...words.map((word) => sumBy(Array.from(word), getCharacterWidth)));
  return Math.max(MIN_SEGMENT_WIDTH, (wordWidth + 2 * WORD_MARGIN) * fontScale);
}

function getRowWidth(row: { width: number }[]): number {
  return sumBy(row, ({ width }) => width) + (row.length + 1) * SEGMENT_RULE_WIDTH;
}

function splitIntoRows<Item extends { width: number }>(items: Item[], maxWidth: number): Item[][] {
  for (let rowCount = 1; ; rowCount += 1) {
    const rowLength = Math.ceil(items.length / rowCount);
    const rows = Array.from({ length: Math.ceil(items.length / rowLength) }, (_, rowIndex) =>
      items.slice(rowIndex * rowLength, (rowIndex + 1) * rowLength),
    );
    if (rowLength <= 1 || rows.every((row) => getRowWidth(row) <= maxWidth)) return rows;
  }
}

/** Splits `options` into the fewest even rows that fit in `frameWidth`, padded from what is left. */
export function layOutSegments<Option extends { label: string }>(
  options: readonly Option[],
  frameWidth: number,
  fontScale: number,
): SegmentLayout<Option>[][] {
  const items = options.map((option) => ({
    option,
    width: estimateSegmentWidth(option.label, fontScale),
  }));
  return splitIntoRows(items, frameWidth).map((row) => {
    const spareWidth = frameWidth - getRowWidth(row);
    const padding = Math.floor(clamp(spareWidth / (2 * row.length), 0, MAX_PADDING * fontScale));
    return row.map(({ option, width }) => ({
      option,
      minWidth: width + 2 * padding,
      paddingHorizontal: padding,
    }));
  });
}
