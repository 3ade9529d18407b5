import { expect, test } from 'vitest';
import { getLevelStyles, STYLES } from '../wine';
import { suggestNextPair } from './next-pair';
import { buildTastingSummary } from './test';

const SANCERRE = {
  grapes: ['Sauvignon Blanc'],
  country: 'France',
  region: 'Sancerre',
  source: 'typed',
};

function buildSancerre(grapeGuess) {
  return buildTastingSummary({ wine: SANCERRE, calls: { grapeGuess } });
}

function buildTastingsOfStyles(styles) {
  const summary = buildTastingSummary();
  return styles.map(({ id }) => ({ ...summary, styleId: id }));
}

test('a mistaken wine is paired with its look-alike of the grape that was called', () => {
  expect(suggestNextPair([buildSancerre('Chardonnay')], 'L3')).toMatchObject({
    first: { id: 'sancerre' },
    second: { id: 'chablis' },
    difference: expect.any(String),
  });
});

test('without such a look-alike, it is paired with a wine of that grape and the same type', () => {
  expect(suggestNextPair([buildSancerre('Gewürztraminer')], 'L3')).toMatchObject({
    first: { id: 'sancerre' },
    second: { id: 'alsace-gewurztraminer' },
  });
});

test('a confusion that the student has since got right is passed over', () => {
  expect(
    suggestNextPair([buildSancerre('Chardonnay'), buildSancerre('Sauvignon Blanc')], 'L3')
      .confusion,
  ).toBeUndefined();
});

test('without a confusion, tasting the pair leads to two other styles', () => {
  const { first, second } = suggestNextPair([], 'L3');
  const next = suggestNextPair(buildTastingsOfStyles([first, second]), 'L3');
  expect(new Set([first, second, next.first, next.second]).size).toBe(4);
});

test('a student who has tasted every style still gets a pair', () => {
  expect(suggestNextPair(buildTastingsOfStyles(STYLES), 'L3').untastedCount).toBe(0);
});

test.each(['L2', 'L3', 'DIP'])('the pair stays at %s once all its styles are tasted', (level) => {
  const levelStyles = getLevelStyles(level);
  const { first, second } = suggestNextPair(buildTastingsOfStyles(levelStyles), level);
  expect(levelStyles).toEqual(expect.arrayContaining([first, second]));
});
