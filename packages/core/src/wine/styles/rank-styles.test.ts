import { describe, expect, test } from 'vitest';
import type { GridValues, Level } from '../../grid';
import { getStyleKey, rankStyles, STYLES } from '.';

const NEBBIOLO_NOTE: GridValues = {
  colourIntensity: 'pale',
  colour: 'garnet',
  acidity: 'high',
  tannin: 'high',
  body: 'full',
  aromaNotes: ['Roses', 'tar', 'morello cherry'],
};

function getBestStyle(grid: GridValues, level: Level = 'L3') {
  return rankStyles(grid, level)[0]!.style;
}

describe('rankStyles', () => {
  test.each(['L2', 'L3', 'DIP'] as const)('puts Barolo first for a classic note at %s', (level) => {
    expect(getBestStyle(NEBBIOLO_NOTE, level).id).toBe('barolo');
  });

  test('puts every style first for its own typical note', () => {
    expect(
      STYLES.filter((style) => getBestStyle(getStyleKey(style)) !== style).map(({ id }) => id),
    ).toEqual([]);
  });

  test('reads a flavour as it reads an aroma', () => {
    const { aromaNotes, ...calls } = NEBBIOLO_NOTE;
    expect(rankStyles({ ...calls, flavourNotes: aromaNotes }, 'L3')).toEqual(
      rankStyles(NEBBIOLO_NOTE, 'L3'),
    );
  });

  test('ignores the conclusions', () => {
    const grid: GridValues = {
      ...NEBBIOLO_NOTE,
      grapeGuess: 'Gamay',
      regionGuess: 'Morgon',
      quality: 'poor',
    };
    expect(rankStyles(grid, 'L3')).toEqual(rankStyles(NEBBIOLO_NOTE, 'L3'));
  });

  test('lets the colour outweigh aromas of the other colour', () => {
    expect(getBestStyle({ ...NEBBIOLO_NOTE, colour: 'lemon' }).colour).toBe('white');
  });

  test('reads an alcohol figure on the fortified bands for a fortified style', () => {
    const grid: GridValues = {
      colour: 'lemon',
      sweetness: 'dry',
      acidity: 'low',
      alcohol: 'high',
      abvGuess: 15,
    };
    expect(rankStyles(grid, 'L3').find(({ style }) => style.id === 'fino')?.score).toBe(1);
  });

  test('is empty for a grid without usable calls', () => {
    expect(rankStyles({ grapeGuess: 'Merlot', aromaNotes: ['old library'] }, 'L3')).toEqual([]);
  });
});
