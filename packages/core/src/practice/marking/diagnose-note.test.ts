import { expect, test } from 'vitest';
import { diagnoseNote, explainDiagnosis } from '..';
import { createSeededRandom } from '../../random';
import {
  buildDraftTasting,
  buildGradedTasting,
  buildWaitingTasting,
  GRADING_REPLY,
} from '../../tasting/test';
import { drawStyleNote, getStyle, getStyleKey, isStyleAtLevel, referenceKey } from '../../wine';

const CHABLIS = {
  grapes: ['Chardonnay'],
  country: 'France',
  region: 'Chablis',
  vintage: 2025,
  source: 'typed',
};
const CHABLIS_NOTE = getStyleKey(getStyle('chablis'));
const CONDRIEU_NOTE = getStyleKey(getStyle('condrieu'));

function diagnoseChablis(grid, overrides = {}) {
  return diagnoseNote(buildWaitingTasting({ wine: CHABLIS, grid, ...overrides }));
}

test('it is silent before the reveal', () => {
  expect(diagnoseNote(buildDraftTasting({ grid: CHABLIS_NOTE }))).toBeUndefined();
});

test('it is silent for a note with too few calls', () => {
  expect(
    diagnoseChablis({ colour: 'lemon', acidity: 'high', sweetness: 'dry', aromaNotes: ['lemon'] }),
  ).toBeUndefined();
});

test.each([
  ['sound', CHABLIS_NOTE, 'Chardonnay', 'Chablis'],
  ['originMissed', CHABLIS_NOTE, 'Chardonnay', 'Napa Valley'],
  ['noConclusion', CHABLIS_NOTE, undefined, undefined],
  ['reasoningError', CHABLIS_NOTE, 'Viognier', 'Condrieu'],
  ['unsupportedAnswer', CONDRIEU_NOTE, 'Chardonnay', 'Chablis'],
  ['palateError', CONDRIEU_NOTE, 'Viognier', 'Condrieu'],
  ['palateAndConclusionError', CONDRIEU_NOTE, 'Riesling', 'Mosel'],
])('it reaches the verdict %s', (verdict, note, grapeGuess, regionGuess) => {
  expect(diagnoseChablis({ ...note, grapeGuess, regionGuess }).assessment.verdict).toBe(verdict);
});

test("a reasoning error is shown from the student's own calls", () => {
  const diagnosis = diagnoseChablis({
    ...CHABLIS_NOTE,
    grapeGuess: 'Viognier',
    regionGuess: 'Condrieu',
  });
  expect(explainDiagnosis(diagnosis).message).toMatch(
    /You found high acidity.*wouldn't expect of Condrieu\./,
  );
});

test('a look-alike that the note cannot rule out is a close call', () => {
  const grid = {
    colourIntensity: 'pale',
    colour: 'lemon',
    aromaNotes: ['green apple', 'lemon', 'oyster shell'],
    sweetness: 'dry',
    acidity: 'high',
    body: 'medium-',
    grapeGuess: 'Melon de Bourgogne',
  };
  expect(diagnoseChablis(grid).assessment.verdict).toBe('closeCall');
});

test('a palate error names the calls that would have led to the wine', () => {
  expect(
    explainDiagnosis(diagnoseChablis({ ...CONDRIEU_NOTE, acidity: 'low' })).corrections[0],
  ).toEqual({
    label: 'Acidity',
    text: 'high, where you called low',
  });
});

test("calls that agree with the tasting's own key are never blamed", () => {
  const tasting = buildGradedTasting(
    { wine: CHABLIS, grid: CONDRIEU_NOTE },
    { ...GRADING_REPLY, answerKey: CONDRIEU_NOTE },
  );
  expect(diagnoseNote(tasting).assessment.verdict).toBe('missingEvidence');
  expect(explainDiagnosis(diagnoseNote(tasting)).corrections).toEqual([]);
});

test('it reads the blind calls, not later edits', () => {
  expect(diagnoseChablis(CHABLIS_NOTE, { blindGrid: CONDRIEU_NOTE }).bestFits[0].id).toBe(
    'condrieu',
  );
});

test('flavours count as aromas do', () => {
  const grid = { ...CHABLIS_NOTE, aromaNotes: undefined, flavourNotes: CHABLIS_NOTE.aromaNotes };
  expect(diagnoseChablis(grid)).toEqual(diagnoseChablis(CHABLIS_NOTE));
});

test('a Level 2 note points only to Level 2 styles', () => {
  const grid = drawStyleNote(getStyle('txakoli'), 'L2', createSeededRandom(1));
  const { bestFits } = diagnoseChablis(grid, { level: 'L2' });
  expect(bestFits.map((style) => isStyleAtLevel(style, 'L2'))).toEqual([true, true, true]);
});

test('it gives no verdict on a wine that the guide lacks', () => {
  const wine = { ...CHABLIS, grapes: ['Zorblat'], country: 'Atlantis', region: '', type: 'white' };
  expect(diagnoseChablis(CHABLIS_NOTE, { wine }).assessment).toBeUndefined();
});

test.each([
  ['described', CHABLIS_NOTE],
  ['misdescribed', CONDRIEU_NOTE],
])('a glass that skips identification is judged on its calls alone: %s', (verdict, note) => {
  expect(diagnoseChablis(note, { skipsIdentification: true }).assessment.verdict).toBe(verdict);
});

test('the finish alone does not fault a conclusion', () => {
  const wine = { grapes: ['Shiraz'], region: 'Barossa', country: 'Australia', vintage: 2021 };
  const grid = {
    colourIntensity: 'deep',
    colour: 'purple',
    aromaNotes: ['blackberry', 'black plum', 'vanilla'],
    alcohol: 'high',
    body: 'full',
    finish: 'long',
    grapeGuess: 'Malbec',
    regionGuess: 'Argentina',
  };
  const tasting = buildWaitingTasting({ level: 'L2', wine, grid });
  expect(diagnoseNote(tasting).assessment.verdict).toBe('closeCall');
});

test('a misspelt grape call is diagnosed as that grape', () => {
  const diagnoseGuess = (grapeGuess) => diagnoseChablis({ ...CHABLIS_NOTE, grapeGuess });
  expect(diagnoseGuess('Voignier')).toEqual(diagnoseGuess('Viognier'));
});

test.each([
  ['Syrah', 'Châteauneuf-du-Pape', 'closeCall', ['Grenache 80%', 'Syrah 20%']],
  ['Merlot', 'Pauillac', 'closeCall', ['Cabernet Sauvignon']],
  ['Bordeaux blend', 'Pauillac', 'noConclusion', ['Cabernet Sauvignon', 'Merlot']],
  ['Touriga Nacional', 'Douro', 'sound', []],
])('an exact note that concludes %s from %s is %s', (grapeGuess, region, expected, grapes) => {
  const wine = { grapes, region, country: '', type: 'red' };
  const grid = { ...referenceKey(wine, 2027).answerKey, grapeGuess, regionGuess: region };
  expect(diagnoseNote(buildWaitingTasting({ wine, grid })).assessment.verdict).toBe(expected);
});

test.each([
  ['no idea', 'noConclusion'],
  ["I don't know", 'noConclusion'],
  ['?', 'noConclusion'],
  ['Zorblat', 'described'],
  ['Gewürztraminer', 'reasoningError'],
  ['Nebbiolo', 'reasoningError'],
])('the grape call "%s" for a Chablis, with the right region, is %s', (grapeGuess, expected) => {
  const grid = { ...CHABLIS_NOTE, grapeGuess, regionGuess: 'Chablis' };
  expect(diagnoseChablis(grid).assessment.verdict).toBe(expected);
});

test('the right grape without a region is not compared with its own general style', () => {
  const { assessment } = diagnoseChablis({ ...CHABLIS_NOTE, grapeGuess: 'Chardonnay' });
  expect(assessment.guess).toBeUndefined();
});
