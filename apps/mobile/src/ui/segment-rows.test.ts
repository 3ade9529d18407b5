import { formatValue, FULL_SCALES } from '@coach/core/grid';
import { sumBy } from '@coach/core/numbers';
import { describe, expect, test } from 'vitest';
import { layOutSegments } from './segment-rows';

const SMALL_FRAME_WIDTH = 288;
const SCALES = Object.values(FULL_SCALES).map((scale) => scale.map((step) => formatValue(step)));
const WINE_COUNTS = ['1', '2', '3', '4', '5', '6'];

function layOutLabels(labels: string[], frameWidth: number, fontScale: number) {
  return layOutSegments(
    labels.map((label) => ({ label })),
    frameWidth,
    fontScale,
  );
}

describe.each([SMALL_FRAME_WIDTH, 328, 358, 568])('in a frame of %i dp', (frameWidth) => {
  const rows = [0.85, 1, 1.15, 1.4, 2].flatMap((fontScale) =>
    [...SCALES, WINE_COUNTS].flatMap((labels) => layOutLabels(labels, frameWidth, fontScale)),
  );

  test('every row fits with its border and dividers', () => {
    const rowWidths = rows.map((row) => sumBy(row, ({ minWidth }) => minWidth) + row.length + 1);
    expect(Math.max(...rowWidths)).toBeLessThanOrEqual(frameWidth);
  });

  test('no segment is under 44 dp', () => {
    expect(Math.min(...rows.flat().map(({ minWidth }) => minWidth))).toBeGreaterThanOrEqual(44);
  });
});

test('every five-step scale is one row on a 320 dp phone', () => {
  const rowCounts = SCALES.filter((labels) => labels.length === 5).map(
    (labels) => layOutLabels(labels, SMALL_FRAME_WIDTH, 1).length,
  );
  expect(new Set(rowCounts)).toEqual(new Set([1]));
});

test.each([
  [1, 4],
  [2, 8],
])('at a font scale of %i the padding is %i dp', (fontScale, expected) => {
  const [segment] = layOutLabels(['clear', 'hazy'], SMALL_FRAME_WIDTH, fontScale).flat();
  expect(segment?.paddingHorizontal).toBe(expected);
});
