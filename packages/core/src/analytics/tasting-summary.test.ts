import { expect, test } from 'vitest';
import { editTasting, gradeTasting, revealWine, setMisheard } from '../tasting';
import {
  buildGradedTasting,
  buildWaitingTasting,
  GRADING_REPLY,
  LATER,
  PAUILLAC,
  PERFECT_GRID,
  RED_KEY,
} from '../tasting/test';
import { summariseTasting } from './tasting-summary';
import { buildTastingSummary } from './test';

const BLIND = buildGradedTasting({ grid: { ...PERFECT_GRID, acidity: 'low' } });
const EDITED = editTasting(BLIND, { type: 'setField', field: 'acidity', value: 'medium+' }, LATER);

test('a tasting without a grade has no summary', () => {
  expect(summariseTasting(buildWaitingTasting())).toBeNull();
});

test('an edit after the reveal leaves the summary as it was', () => {
  expect(summariseTasting(EDITED)).toEqual(summariseTasting(BLIND));
});

test('an edit that corrects a mishearing counts', () => {
  expect(summariseTasting(setMisheard(EDITED, true, LATER)).scorePercent).toBe(100);
});

test('correcting the wine marks the blind calls against the new key', () => {
  const revealed = revealWine(EDITED, { ...PAUILLAC, vintage: 2003 }, LATER);
  const reply = { ...GRADING_REPLY, answerKey: { ...RED_KEY, acidity: 'medium-' } };
  expect(summariseTasting(gradeTasting(revealed, reply, LATER)).results).toContainEqual([
    'acidity',
    1,
    2,
    'low',
    'medium-',
  ]);
});

test.each([
  [['Cabernet Franc 30%', 'merlot 70%']],
  [['Cabernet Franc 10%', 'Merlot']],
  [['Merlott', 'Cabernet Franc']],
])('the lead grape of %j is Merlot', (grapes) => {
  expect(buildTastingSummary({ wine: { ...PAUILLAC, grapes } }).leadGrape).toBe('Merlot');
});

test.each([
  ['SHIRAZ or Malbec', 'Syrah'],
  ['Tempranilo', 'Tempranillo'],
])('the grape call "%s" is recorded as %s', (grapeGuess, expected) => {
  expect(buildTastingSummary({ calls: { grapeGuess } }).calledGrape).toBe(expected);
});
