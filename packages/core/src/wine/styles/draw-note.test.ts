import { describe, expect, test } from 'vitest';
import { getBlankFields, getScale, LEVELS, SCALE_FIELDS } from '../../grid';
import { drawStyleNote, getStyle, getStyleRanges, STYLES } from '.';

const RANDOM_VALUES = [0, 0.5, 0.999];
const chablis = getStyle('chablis')!;

describe('drawStyleNote', () => {
  test.each(RANDOM_VALUES)(
    'stays inside the accepted ranges when random returns %f',
    (randomValue) => {
      for (const style of STYLES) {
        const note = drawStyleNote(style, 'L3', () => randomValue);
        for (const field of SCALE_FIELDS.filter((name) => name in note)) {
          expect(getStyleRanges(style)[field].accepted).toContain(note[field]);
        }
      }
    },
  );

  test.each(LEVELS)('uses only the scales of %s', (level) => {
    for (const style of STYLES) {
      const note = drawStyleNote(style, level, () => 0.999);
      for (const field of SCALE_FIELDS.filter((name) => name in note)) {
        expect(getScale(field, level)).toContain(note[field]);
      }
    }
  });

  test("leaves only a white wine's tannin and identity blank", () => {
    expect(
      getBlankFields(
        drawStyleNote(chablis, 'L3', () => 0),
        'L3',
      ),
    ).toEqual(['tannin', 'grapeGuess', 'regionGuess', 'vintageGuess']);
  });

  test('varies with the random numbers', () => {
    expect(drawStyleNote(chablis, 'L3', () => 0)).not.toEqual(
      drawStyleNote(chablis, 'L3', () => 0.999),
    );
  });
});
