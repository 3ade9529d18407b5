import { describe, expect, test } from 'vitest';
import { describeLine, scoreTasting } from '.';
import { PAUILLAC, PERFECT_GRID, RED_KEY } from './test';

function scorePauillac({ level = 'L3', grid = {}, wine = {}, answerKey = {} }) {
  return scoreTasting({
    level,
    grid,
    wine: { ...PAUILLAC, ...wine },
    answerKey: { ...RED_KEY, ...answerKey },
  });
}

function getLine(fieldKey, overrides) {
  return scorePauillac(overrides).lines.find((line) => line.fieldKey === fieldKey);
}

describe('totals', () => {
  test.each([
    ['L2', 27],
    ['L3', 30],
    ['DIP', 30],
  ])('a perfect %s red earns all %i points', (level, points) => {
    expect(scorePauillac({ level, grid: PERFECT_GRID })).toMatchObject({
      totalEarned: points,
      totalPossible: points,
      percent: 100,
      passed: true,
    });
  });

  test('blank calls earn nothing and count in the total', () => {
    expect(scorePauillac({})).toMatchObject({ totalEarned: 0, totalPossible: 30, passed: false });
  });

  test.each(['clarity', 'colour', 'development', 'aromaNotes'])('%s has no line', (field) => {
    const answerKey = { clarity: 'clear', development: 'youthful', aromaNotes: ['cedar'] };
    expect(getLine(field, { answerKey })).toBeUndefined();
  });
});

describe('scales', () => {
  test.each([
    ['medium+', 2, 'exact'],
    ['medium', 1, 'one step low'],
    ['high', 1, 'one step high'],
    ['medium-', 0, 'two steps low'],
    [undefined, 0, 'not called'],
  ])('acidity %s against medium+ earns %i: %s', (acidity, earned, description) => {
    const line = getLine('acidity', { grid: { acidity } });
    expect([line.earned, describeLine(line, 'L3')]).toEqual([earned, description]);
  });

  test('steps are counted after the key is put onto the Level 2 scale', () => {
    expect(getLine('acidity', { level: 'L2', grid: { acidity: 'low' } })).toMatchObject({
      keyValue: 'medium',
      earned: 1,
    });
  });

  test.each([
    ['faulty', 'poor', 0],
    ['poor', 'faulty', 0],
    ['faulty', 'faulty', 2],
  ])('quality %s against %s earns %i', (called, expected, earned) => {
    expect(
      getLine('quality', { grid: { quality: called }, answerKey: { quality: expected } }).earned,
    ).toBe(earned);
  });

  test.each(['white', 'rosé', 'sweet'])('tannin is skipped when the key is %s', (wineType) => {
    expect(getLine('tannin', { grid: PERFECT_GRID, answerKey: { wineType } })).toBeUndefined();
  });

  test('tannin is scored for a red key, whatever colour was called', () => {
    expect(getLine('tannin', { grid: { colour: 'lemon' } }).possible).toBe(2);
  });
});

describe('alcohol', () => {
  test('a printed figure overrules the key', () => {
    expect(getLine('alcohol', { wine: { abv: 14 } }).keyValue).toBe('high');
  });

  test('a fortified wine is marked on its own bands', () => {
    const overrides = {
      grid: { alcohol: 'high', abvGuess: 15.5 },
      wine: { type: 'fortified', abv: 15 },
    };
    expect(getLine('alcohol', overrides)).toMatchObject({
      userValue: 'low',
      keyValue: 'low',
      earned: 2,
    });
  });
});

describe('conclusions', () => {
  test.each([
    ['merlot', 4],
    ['Petit Verdot', 0],
    ['Cabernet Franc', 0],
    ['Syrah, Merlot', 0],
  ])('the grape call "%s" earns %i', (grapeGuess, earned) => {
    expect(getLine('grapeGuess', { grid: { grapeGuess } }).earned).toBe(earned);
  });

  test.each([
    ['Medoc', 3],
    ['Bordeaux', 3],
    ['Pomerol', 2],
    ['France', 2],
    ['Napa Valley', 0],
  ])('the region call "%s" earns %i', (regionGuess, earned) => {
    expect(getLine('regionGuess', { grid: { regionGuess } }).earned).toBe(earned);
  });

  test.each([
    [2016, 1],
    [2020, 1],
    [2021, 0],
  ])('the vintage call %i earns %i', (vintageGuess, earned) => {
    expect(getLine('vintageGuess', { grid: { vintageGuess } }).earned).toBe(earned);
  });

  test('a non-vintage wine has no vintage line', () => {
    expect(
      getLine('vintageGuess', { wine: { vintage: null }, answerKey: { vintageGuess: 2018 } }),
    ).toBeUndefined();
  });

  test('the reveal overrules the identity in the key', () => {
    const answerKey = { grapeGuess: 'Syrah', regionGuess: 'Barossa', vintageGuess: 1999 };
    expect(scorePauillac({ grid: PERFECT_GRID, answerKey }).percent).toBe(100);
  });
});

describe('null values', () => {
  test('a null alcohol figure leaves the called step alone', () => {
    expect(getLine('alcohol', { grid: { ...PERFECT_GRID, abvGuess: null } }).earned).toBe(2);
  });

  test('a wine with a null region is marked on its country', () => {
    expect(getLine('regionGuess', { grid: PERFECT_GRID, wine: { region: null } }).earned).toBe(3);
  });

  test('a wine with null grapes has no grape line', () => {
    expect(getLine('grapeGuess', { grid: PERFECT_GRID, wine: { grapes: null } })).toBeUndefined();
  });
});
