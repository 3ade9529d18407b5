import { describe, expect, test } from 'vitest';
import type { GridValues, Level } from '../../grid';
import { getStyle, getStyleKey, getTellingCalls } from '.';

const barolo = getStyle('barolo')!;
const burgundy = getStyle('cote-de-beaune-red')!;

function compareWithBurgundy(grid: GridValues, level: Level = 'L3') {
  return getTellingCalls(grid, level, barolo, burgundy);
}

describe('getTellingCalls', () => {
  test('puts the most decisive call first', () => {
    expect(compareWithBurgundy(getStyleKey(burgundy)).calls[0]).toEqual({
      field: 'tannin',
      call: 'medium',
      expected: 'high',
    });
  });

  test('names a decisive call that was left blank', () => {
    expect(compareWithBurgundy({ ...getStyleKey(barolo), tannin: undefined }).calls).toEqual([
      { field: 'tannin', expected: 'high' },
    ]);
  });

  test("leaves out a field that the student's level lacks", () => {
    const { calls } = getTellingCalls({}, 'L2', barolo, getStyle('beaujolais')!);
    expect(calls.map(({ field }) => field)).not.toContain('development');
  });

  test("names the true wine's own aromas that the student missed", () => {
    const { missedAromas } = compareWithBurgundy({ aromaNotes: ['rose'] });
    expect(missedAromas).toContain('tar');
    expect(missedAromas).not.toContain('rose');
  });

  test('names the aromas that pointed to the rival', () => {
    expect(
      compareWithBurgundy({ aromaNotes: ['strawberries', 'red plum'] }).misleadingAromas,
    ).toEqual(['strawberry']);
  });

  test('has nothing to say about a typical note of the true wine', () => {
    expect(compareWithBurgundy(getStyleKey(barolo))).toEqual({
      calls: [],
      missedAromas: [],
      misleadingAromas: [],
    });
  });
});
