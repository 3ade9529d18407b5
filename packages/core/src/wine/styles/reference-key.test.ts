import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  completeAnswerKeySchema,
  getStepOffset,
  SCALE_FIELDS,
  type ScaleField,
  WINE_COLOURS,
} from '../../grid';
import { GRAPES, PLACES } from '../names';
import { WINE_TYPES } from '../reveal';
import { getStyleRanges, referenceKey, STYLES, type WineDetails } from '.';

const YEAR = 2026;
const PROPERTY_OPTIONS = { seed: 1, numRuns: 2000 };

function getAnswerKey(wine: WineDetails) {
  return referenceKey(wine, YEAR)!.answerKey;
}

const wineArbitrary = fc.record({
  grapes: fc.option(fc.array(fc.constantFrom(...GRAPES.map(({ name }) => name)), { maxLength: 3 })),
  region: fc.option(fc.oneof(fc.constantFrom(...PLACES.map(({ name }) => name)), fc.string())),
  name: fc.option(
    fc.oneof(fc.constantFrom(...STYLES.flatMap(({ labelWords }) => labelWords)), fc.string()),
  ),
  type: fc.option(fc.constantFrom(...WINE_TYPES)),
  colour: fc.option(fc.constantFrom(...WINE_COLOURS)),
  vintage: fc.option(fc.integer({ min: 1900, max: YEAR + 1 })),
  abv: fc.option(fc.integer({ min: 0, max: 25 })),
});
const generatedKeys = fc.sample(wineArbitrary, PROPERTY_OPTIONS).flatMap((wine) => {
  const key = referenceKey(wine, YEAR);
  return key ? [{ wine, ...key }] : [];
});

describe('referenceKey for generated wines', () => {
  test('finds a key for many of them', () => {
    expect(generatedKeys.length).toBeGreaterThan(1000);
  });

  test('gives complete keys', () => {
    expect(
      generatedKeys.filter(
        ({ answerKey }) => !completeAnswerKeySchema.safeParse(answerKey).success,
      ),
    ).toEqual([]);
  });

  test('keeps every value inside its accepted range', () => {
    const keysOutOfRange = generatedKeys.filter(({ answerKey, ranges }) =>
      SCALE_FIELDS.some(
        (field) => field in answerKey && !ranges[field].accepted.includes(answerKey[field]),
      ),
    );
    expect(keysOutOfRange).toEqual([]);
  });

  test.each(WINE_COLOURS)('flags a wine stated to be %s as that', (type) => {
    const flags = generatedKeys
      .filter(({ wine }) => wine.type === type)
      .map(({ answerKey }) => answerKey.wineType);
    expect(new Set(flags)).toEqual(new Set([type]));
  });

  test.each(['sparkling', 'fortified'])('gives a %s wine a style of that type', (type) => {
    const styleTypes = generatedKeys
      .filter(({ wine }) => wine.type === type)
      .map(({ style }) => style.type);
    expect(new Set(styleTypes)).toEqual(new Set([type]));
  });
});

describe('referenceKey', () => {
  test.each<[string, WineDetails]>([
    ['white', { region: 'Champagne' }],
    ['rosé', { region: 'Champagne', name: 'Brut Rosé' }],
    ['sweet', { region: 'Champagne', name: 'Demi-Sec' }],
    ['white', { region: 'Champagne', name: 'Demi-Sec', type: 'white' }],
    ['red', { grapes: ['Lambrusco'], name: 'Secco' }],
    ['white', { region: 'Jerez', name: 'Fino' }],
    ['sweet', { region: 'Porto' }],
    ['sweet', { region: 'Sauternes' }],
  ])('sets wineType to %s for %j', (expectedType, wine) => {
    expect(getAnswerKey(wine).wineType).toBe(expectedType);
  });

  test('gives a white wine no tannin', () => {
    expect(getAnswerKey({ region: 'Chablis' })).not.toHaveProperty('tannin');
  });

  test.each<[string, WineDetails]>([
    ['dry', { region: 'Prosecco', name: 'Brut' }],
    ['off-dry', { region: 'Prosecco', name: 'Extra Dry' }],
    ['medium-dry', { region: 'Prosecco', name: 'Dry' }],
    ['medium-dry', { region: 'Vouvray', name: 'Demi-Sec' }],
    ['off-dry', { region: 'Mosel', name: 'Riesling feinherb' }],
    ['dry', { region: 'Jerez', name: 'Extra Dry Fino' }],
    ['off-dry', { region: 'Porto', name: 'Dry White Port' }],
    ['medium-dry', { grapes: ['Riesling'], abv: 8.5 }],
    ['dry', { region: 'Finger Lakes', grapes: ['Dry Riesling'] }],
    ['off-dry', { region: 'Arroyo Seco', grapes: ['Riesling'] }],
    ['dry', { region: 'Pfalz', name: 'Riesling Spätlese', abv: 13 }],
    ['medium-sweet', { region: 'Blanquette de Limoux', abv: 6.5 }],
    ['sweet', { region: "Moscato d'Asti", abv: 5 }],
    ['luscious', { region: 'Tokaj', name: 'Eszencia' }],
    ['dry', { region: 'Marsala', name: 'Vergine' }],
    ['dry', { region: 'Hunter Valley', grapes: ['Semillon'], abv: 10 }],
  ])('sets sweetness to %s for %j', (expectedSweetness, wine) => {
    expect(getAnswerKey(wine).sweetness).toBe(expectedSweetness);
  });

  test('accepts only the step of a printed alcohol figure', () => {
    expect(referenceKey({ region: 'Barolo', abv: 13.5 }, YEAR)?.ranges.alcohol).toEqual({
      typical: 'medium',
      accepted: ['medium'],
    });
  });

  test('puts a fortified wine on the fortified alcohol bands', () => {
    expect(getAnswerKey({ region: 'Jerez', abv: 15 }).alcohol).toBe('low');
  });

  // prettier-ignore
  test.each<[ScaleField, WineDetails, WineDetails]>([
    ['body', { abv: 14.5 }, { grapes: ['Merlot'], abv: 12.5 }],
    ['tannin', { grapes: ['Cabernet Sauvignon'] }, { region: 'Stellenbosch', grapes: ['Merlot'] }],
    ['finish', { name: 'Riserva' }, { region: 'Chianti' }],
    ['quality', { name: 'Premier Cru' }, { region: 'Meursault' }],
    ['quality', { name: 'Crianza' }, { region: 'Ribera del Duero', name: 'Roble' }],
    ['finish', { name: 'Grand Cru Classé' }, { region: 'Saint-Émilion Grand Cru' }],
    ['quality', { abv: 15 }, { region: 'Toscana', grapes: ['Merlot'], abv: 13.5 }],
    ['quality', { region: 'Chambertin' }, { region: 'Gevrey-Chambertin' }],
    ['quality', { region: 'Carneros' }, { region: 'California', grapes: ['Chardonnay'] }],
    ['tannin', { grapes: ['Merlot 55%', 'Tannat 45%'] }, { grapes: ['Merlot'] }],
    ['tannin', { vintage: 2020 }, { region: 'Pauillac', vintage: 1990 }],
  ])('raises %s for %j over %j', (field, change, wine) => {
    const changedValue = getAnswerKey({ ...wine, ...change })[field];
    expect(getStepOffset(field, 'L3', changedValue, getAnswerKey(wine)[field])).toBeGreaterThan(0);
  });

  test('does not apply a tier that the style already describes', () => {
    const { style, ranges } = referenceKey(
      { region: 'Rioja', type: 'red', name: 'Gran Reserva' },
      YEAR,
    )!;
    expect(ranges).toEqual(getStyleRanges(style));
  });

  test.each([
    [2024, { development: 'youthful', readiness: 'too young', colour: 'ruby' }],
    [2016, { development: 'developing', readiness: 'can age', colour: 'ruby' }],
    [1996, { development: 'fully developed', readiness: 'drink now', colour: 'garnet' }],
    [1950, { development: 'tired', readiness: 'too old' }],
  ])('ages a Pauillac of %i to %j', (vintage, expected) => {
    expect(getAnswerKey({ region: 'Pauillac', vintage })).toMatchObject(expected);
  });

  test('does not turn a simple white amber as soon as it tires', () => {
    expect(getAnswerKey({ region: 'Entre-Deux-Mers', vintage: 2019 })).toMatchObject({
      development: 'tired',
      colour: 'gold',
    });
  });

  test('gives a Rioja Joven no oak aromas', () => {
    expect(getAnswerKey({ region: 'Rioja', type: 'red', name: 'Joven' }).aromaNotes).not.toContain(
      'vanilla',
    );
  });

  test('does not tire a wine that was aged before bottling', () => {
    expect(getAnswerKey({ region: 'Madeira', vintage: 1920 }).readiness).toBe('drink now');
  });

  test('names tertiary aromas only once the wine has developed', () => {
    const wine = { region: 'Clare Valley', grapes: ['Riesling'] };
    expect(getAnswerKey({ ...wine, vintage: 2025 }).aromaNotes).not.toContain('petrol');
    expect(getAnswerKey({ ...wine, vintage: 2016 }).aromaNotes).toContain('petrol');
  });

  test('names toast in an unoaked Semillon only once it has aged', () => {
    const wine = { region: 'Hunter Valley', grapes: ['Semillon'] };
    expect(getAnswerKey({ ...wine, vintage: 2025 }).aromaNotes).not.toContain('toast');
    expect(getAnswerKey({ ...wine, vintage: 2014 }).aromaNotes).toContain('toast');
  });

  test('drops oak aromas from an unoaked wine', () => {
    expect(
      getAnswerKey({ region: 'California', name: 'Unoaked Chardonnay' }).aromaNotes,
    ).not.toContain('vanilla');
  });

  test('adds oak aromas to a barrel-aged wine', () => {
    expect(getAnswerKey({ region: 'Rueda', name: 'Fermentado en Barrica' }).aromaNotes).toContain(
      'vanilla',
    );
  });
});

test.each([
  [3, 'youthful', false],
  [4, 'developing', true],
])('a Chablis of %i years is %s (honey: %s)', (age, development, hasHoney) => {
  const answerKey = getAnswerKey({ region: 'Chablis', vintage: YEAR - age });
  expect(answerKey.development).toBe(development);
  expect(answerKey.aromaNotes?.includes('honey')).toBe(hasHoney);
});
