import { expect, test } from 'vitest';
import { parseLabelText } from './parse-label-text';

const parseLines = (...lines: string[]) => parseLabelText(lines.join('\n'), 2027);

test('keeps a grape as it is printed', () => {
  expect(parseLines('Barossa Valley', 'Shiraz').grapes).toEqual(['Shiraz']);
});

test('offers a grape that the appellation implies only as a suggestion', () => {
  expect(parseLines('Chablis', '2021')).toMatchObject({
    grapes: [],
    suggestedGrapes: ['Chardonnay'],
  });
});

test('takes the most specific region', () => {
  expect(parseLines('Grand Vin de Bordeaux', 'Pauillac').region).toBe('Pauillac');
});

test("does not read a place in the producer's name as the region", () => {
  expect(parseLines('Domaine de Chablis', 'Sancerre').region).toBe('Sancerre');
});

test('does not read a founding date as the vintage', () => {
  expect(parseLines('Since 1952', 'Rioja 2018').vintage).toBe(2018);
});

test("does not read a grape's share as the alcohol", () => {
  expect(parseLines('Merlot 15%', '13,5% vol').abv).toBe(13.5);
});
