import { describe, expect, test } from 'vitest';
import { compareStyles, getLevelRanges, searchStyles } from '..';
import { getStyle, STYLES } from '../../wine';

describe('search', () => {
  test.each([
    ['an unfinished name', 'chabl', 'chablis'],
    ['a name without its accents', 'cote rotie', 'cote-rotie'],
    ['a misspelt name', 'sancere', 'sancerre'],
    ["a grape's synonym", 'spanna', 'barolo'],
    ['a wider region', 'piemonte nebbiolo', 'barolo'],
    ['a village', 'Vosne-Romanée', 'cote-de-nuits'],
    ['an aroma', 'oyster shell', 'chablis'],
    ['a type and a country', 'sparkling spain', 'cava'],
  ])('%s finds its style among the first five', (_, query, expectedId) => {
    expect(
      searchStyles(query)
        .slice(0, 5)
        .map(({ id }) => id),
    ).toContain(expectedId);
  });

  test('every style is found by its own name', () => {
    expect(STYLES.filter((style) => !searchStyles(style.name).includes(style))).toEqual([]);
  });

  test.each(['zzzzqq', '???'])('"%s" finds nothing', (query) => {
    expect(searchStyles(query)).toEqual([]);
  });
});

test("a range is put onto the level's scale", () => {
  expect(getLevelRanges(getStyle('chablis'), 'L2', ['body', 'readiness'])).toEqual([
    { field: 'body', typical: 'medium', accepted: ['medium'] },
  ]);
});

describe('comparing two styles', () => {
  const compareStylesById = (firstId, secondId) =>
    compareStyles(getStyle(firstId), getStyle(secondId), 'L3');

  test("look-alikes get the guide's own tip first", () => {
    expect(compareStylesById('chablis', 'muscadet').tips[0]).toMatch(/^Muscadet is lighter/);
  });

  test('any other pair gets its widest difference first', () => {
    expect(compareStylesById('chablis', 'sauternes').tips[0]).toMatch(
      /^Chablis: typically drier, /,
    );
  });

  test("a Fino's low step is still more alcohol than a Mâcon's medium", () => {
    expect(compareStylesById('fino', 'macon').tips.join(' ')).toContain('higher in alcohol');
  });

  test('two whites are not compared on tannin', () => {
    expect(compareStylesById('chablis', 'sancerre').fields.map(({ field }) => field)).not.toContain(
      'tannin',
    );
  });
});
