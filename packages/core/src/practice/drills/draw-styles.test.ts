import { describe, expect, test } from 'vitest';
import {
  answerNamingItem,
  createRound,
  getErrorRates,
  markStructureItem,
  summariseRound,
} from '..';
import { summariseTasting } from '../../analytics';
import { createSeededRandom } from '../../random';
import { buildGradedTasting, NOW, PAUILLAC, RED_STRUCTURE } from '../../tasting/test';
import { drawStyleNote, getLevelStyles, getStyle } from '../../wine';
import { drawStyles } from './draw-styles';

const WEAK_STYLE_IDS = ['barolo', 'soave', 'fino', 'pinotage'];
const BAROLO = { ...PAUILLAC, grapes: ['Nebbiolo'], country: 'Italy', region: 'Barolo' };

/** The share of 500 Level 2 rounds of five wines that hold `styleId`. */
function measureFrequency(styleId, errorRates) {
  const random = createSeededRandom(1);
  const rounds = Array.from({ length: 500 }, () => drawStyles(5, 'L2', errorRates, random));
  return rounds.filter((styles) => styles.includes(getStyle(styleId))).length / rounds.length;
}

function playItem(round, index, random) {
  const item = round.items[index];
  const isWeak = WEAK_STYLE_IDS.includes(item.styleId);
  if (round.kind === 'naming') {
    const rivalId = item.optionIds.find((id) => id !== item.styleId);
    return answerNamingItem(round, index, isWeak ? rivalId : item.styleId);
  }
  item.note.grid = isWeak ? {} : drawStyleNote(getStyle(item.styleId), 'L2', random);
  return markStructureItem(round, index);
}

/** The style ids drawn in 120 rounds for a student who gets WEAK_STYLE_IDS wrong and the rest right. */
function simulateStudent(kind) {
  const random = createSeededRandom(7);
  const summaries = [];
  while (summaries.length < 120) {
    const request = { id: 'round', userId: 'sample', level: 'L2', kind };
    let round = createRound(request, getErrorRates(kind, summaries, []), NOW, random);
    for (const index of round.items.keys()) round = playItem(round, index, random);
    summaries.push(summariseRound(round));
  }
  return summaries.flatMap(({ results }) => results.map(([styleId]) => styleId));
}

describe.each(['naming', 'structure'])('a simulated student of the %s drill', (kind) => {
  const drawnIds = simulateStudent(kind);
  const levelIds = getLevelStyles('L2').map(({ id }) => id);

  test('meets their weak styles over four times as often as chance would have it', () => {
    const weakShare = drawnIds.filter((id) => WEAK_STYLE_IDS.includes(id)).length / drawnIds.length;
    expect(weakShare).toBeGreaterThan((4 * WEAK_STYLE_IDS.length) / levelIds.length);
  });

  test('meets every style of their level, and no other', () => {
    expect(new Set(drawnIds)).toEqual(new Set(levelIds));
  });
});

describe('real tastings', () => {
  const summariseWine = (wine, grid) => [summariseTasting(buildGradedTasting({ wine, grid }))];

  test('a wine that was not identified comes up in Name the wine', () => {
    const errorRates = getErrorRates('naming', [], summariseWine(BAROLO, RED_STRUCTURE));
    expect(measureFrequency('barolo', errorRates)).toBeGreaterThan(0.9);
  });

  test('a wine whose structure was right is not favoured in Call the structure', () => {
    const errorRates = getErrorRates('structure', [], summariseWine(BAROLO, RED_STRUCTURE));
    expect(measureFrequency('barolo', errorRates)).toBeLessThan(0.05);
  });

  test('a wine whose structure was wrong comes up in Call the structure', () => {
    const errorRates = getErrorRates('structure', [], summariseWine(BAROLO, { tannin: 'low' }));
    expect(measureFrequency('barolo', errorRates)).toBeGreaterThan(0.9);
  });

  test("a missed wine above the student's level brings up its grape's classic", () => {
    const tastings = summariseWine({ ...BAROLO, region: 'Barbaresco' }, RED_STRUCTURE);
    expect(measureFrequency('barolo', getErrorRates('naming', [], tastings))).toBeGreaterThan(0.9);
  });
});

test('a missed style is no longer favoured after two right answers', () => {
  const results = [0, 1, 1].map((score) => ['barolo', score]);
  const rounds = [{ createdAt: NOW.instant, kind: 'naming', results }];
  expect(measureFrequency('barolo', getErrorRates('naming', rounds, []))).toBeLessThan(0.05);
});
