import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { formatResultText, formatTastingsCsv } from '.';
import {
  buildDraftTasting,
  buildGradedTasting,
  buildWaitingTasting,
  PERFECT_GRID,
} from '../tasting/test';

function exportRow(tasting) {
  return Papa.parse(formatTastingsCsv([tasting]), { header: true, delimiter: ',' }).data[0];
}

function exportNote(transcript) {
  return exportRow(buildDraftTasting({ transcript })).Note;
}

describe('tastings as CSV', () => {
  test('the file begins with the byte-order mark that Excel needs', () => {
    expect(formatTastingsCsv([])).toMatch(/^\uFEFFDate,Level,/);
  });

  test('a graded tasting has its wine, score, calls and key', () => {
    const tasting = buildGradedTasting({ grid: { ...PERFECT_GRID, acidity: 'medium-' } });
    expect(exportRow(tasting)).toMatchObject({
      Date: '2027-01-08',
      Region: 'Pauillac',
      Vintage: '2018',
      Points: '28',
      'Points possible': '30',
      Percent: '93.3',
      Result: 'Pass',
      'Acidity (call)': 'medium-',
      'Acidity (key)': 'medium+',
    });
  });

  test('an alcohol figure is exported on the bands that scored it', () => {
    const wine = {
      grapes: ['Palomino'],
      region: 'Jerez',
      country: 'Spain',
      type: 'fortified',
      abv: 17.5,
    };
    const tasting = buildGradedTasting({ wine, grid: { alcohol: 'high', abvGuess: 17 } });
    expect(exportRow(tasting)).toMatchObject({
      'Alcohol (call)': 'medium',
      'Alcohol (key)': 'medium',
    });
  });

  test("the key is on the scales of the tasting's level", () => {
    expect(exportRow(buildGradedTasting({ level: 'L2', grid: {} }))).toMatchObject({
      'Acidity (key)': 'medium',
      'Readiness (key)': '',
    });
  });

  test('a draft has no score', () => {
    expect(exportRow(buildDraftTasting())).toMatchObject({
      Percent: '',
      Result: '',
      'Body (call)': 'full',
    });
  });

  test.each(['=1+1', '+1', '-2+3', '@SUM(A1)', ' =1', '\tA1', '=1\nsecond line'])(
    '%j is escaped as text',
    (text) => expect(exportNote(text)).toBe(`'${text}`),
  );

  test('no formula follows a semicolon, where a European Excel starts a cell', () => {
    expect(exportNote('dry;=1+1')).toBe('dry; =1+1');
  });

  test.each(['-', 'medium-', 'Côte-Rôtie, "La Turque"\nlong'])('%j is unchanged', (text) =>
    expect(exportNote(text)).toBe(text),
  );
});

describe('a result as text', () => {
  test('it has the score and each call, with the key where points were lost', () => {
    const grid = { ...PERFECT_GRID, acidity: 'medium', body: undefined };
    expect(formatResultText(buildGradedTasting({ grid })).split('\n')).toEqual(
      expect.arrayContaining([
        'Pauillac 2018',
        '90.0% · Pass · 27 of 30 points',
        'Answer key from a test examiner.',
        'Colour: ruby',
        'Tannin: high · 2/2',
        'Acidity: medium · one step low, key medium (+) · 1/2',
        'Body: not called, key full · 0/2',
        '1. First point.',
      ]),
    );
  });

  test('an ungraded tasting has only its calls', () => {
    const text = formatResultText(buildWaitingTasting({ grid: { body: 'full' } }));
    expect(text).toMatch(/Not graded\n\nPALATE\nBody: full$/);
  });

  test('the transcript is left out', () => {
    expect(formatResultText(buildGradedTasting({ transcript: 'private' }))).not.toContain(
      'private',
    );
  });
});
