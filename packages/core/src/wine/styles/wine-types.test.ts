import { describe, expect, test } from 'vitest';
import type { WineType } from '../reveal';
import { getPossibleWineTypes, isFortifiedWine, referenceKey, type WineDetails } from '.';

describe('getPossibleWineTypes', () => {
  test.each<[string[], WineDetails]>([
    [['white white'], { region: 'Chablis' }],
    [['red red', 'rosé rosé', 'white white'], { region: 'Rioja' }],
    [['red red'], { region: 'Rioja', grapes: ['Tempranillo'] }],
    [['rosé rosé'], { region: 'Rioja', type: 'rosé' }],
    [['sweet white', 'white white'], { region: 'Tokaj', grapes: ['Furmint'] }],
    [['sparkling white', 'white white'], { region: 'Sussex', grapes: ['Chardonnay'] }],
    [['fortified white', 'sparkling white', 'white white'], { grapes: ['Muscat'] }],
    [['sparkling white'], { region: 'Tasmania', grapes: ['Pinot Noir', 'Chardonnay'] }],
    [['sparkling white'], { region: 'Champagne', type: 'white' }],
    [['sparkling rosé'], { region: 'Champagne', type: 'rosé' }],
    [
      ['sparkling red', 'sparkling rosé', 'sparkling white'],
      { grapes: ['Malbec'], type: 'sparkling' },
    ],
    [['fortified red'], { region: 'Porto', type: 'sweet' }],
    [[], { region: 'Sauternes', type: 'white' }],
    [[], { region: 'Red Mountain' }],
    [[], {}],
  ])('is %j for %j', (expectedTypes, wine) => {
    const types = getPossibleWineTypes(wine).map(({ type, colour }) => `${type} ${colour}`);
    expect(types.sort()).toEqual(expectedTypes);
  });
});

describe('a wine with no stated type', () => {
  // prettier-ignore
  const unclearWines: [WineType, WineDetails][] = [
    ['white', { region: 'Willamette Valley', name: 'White Pinot Noir' }],
    ['white', { region: 'Bordeaux', name: 'Pavillon Blanc du Château Margaux' }],
    ['red', { region: 'Swartland', name: 'Red Blend', grapes: ['Viognier'] }],
    ['rosé', { region: 'Ahr', name: 'Spätburgunder Blanc de Noir' }],
    ['sparkling', { region: 'North Coast', name: 'Blanc de Noirs', grapes: ['Pinot Noir'] }],
    ['white', { region: 'Bekaa Valley', name: 'Blanc de Blancs', grapes: ['Chardonnay'] }],
    ['sparkling', { region: 'Niagara Peninsula', name: 'Sparkling Vidal Icewine' }],
    ['sweet', { region: 'Burgenland', name: 'Chardonnay Auslese' }],
    ['sweet', { region: 'Marlborough', name: 'Noble Sauvignon Blanc' }],
    ['sweet', { region: 'Columbia Valley', name: 'Sweet Riesling' }],
    ['sweet', { region: 'Mosel', name: 'Riesling Spätlese', abv: 7.5 }],
    ['fortified', { region: 'Lodi', name: 'Zinfandel Port' }],
    ['fortified', { region: 'Douro', grapes: ['Touriga Nacional'], abv: 17 }],
    ['sparkling', { region: 'Bugey', grapes: ['Gamay'], abv: 8 }],
    ['red', { region: 'Kent', grapes: ['Pinot Noir'] }],
    ['red', { region: 'Bordeaux', name: 'Château Cheval Blanc' }],
    ['rosé', { region: 'Bandol' }],
    ['red', { region: "Coteaux d'Aix-en-Provence", grapes: ['Cabernet Sauvignon', 'Syrah'] }],
    ['sweet', { region: 'Ramandolo' }],
  ];

  test.each(unclearWines)('may be %s for %j', (expectedType, wine) => {
    expect(getPossibleWineTypes(wine).map(({ type }) => type)).toContain(expectedType);
  });

  test.each(unclearWines)('has no key while it may be %s: %j', (_, wine) => {
    expect(referenceKey(wine, 2026)).toBeUndefined();
  });

  // prettier-ignore
  test.each<[WineType, WineDetails]>([
    ['red', { region: 'Napa Valley', grapes: ['Cabernet Sauvignon'] }],
    ['red', { region: 'Napa Valley', name: 'White Oak Cabernet Sauvignon', abv: 15.5 }],
    ['red', { region: 'Lodi', grapes: ['Zinfandel'], abv: 16.5 }],
    ['red', { region: 'Amarone della Valpolicella', abv: 17 }],
    ['red', { region: 'Mornington Peninsula', name: 'Port Phillip Pinot Noir' }],
    ['red', { region: 'Bandol', name: 'Rouge' }],
    ['red', { region: 'Coteaux Champenois', name: 'Rouge' }],
    ['white', { region: 'Mercurey', name: 'Mercurey Blanc' }],
    ['white', { region: 'Mosel', name: 'Riesling Kabinett', abv: 8 }],
    ['white', { region: 'Pfalz', name: 'Riesling Auslese trocken' }],
    ['white', { region: 'Vinho Verde', abv: 9 }],
    ['rosé', { region: 'Côtes de Provence' }],
    ['rosé', { region: 'Sonoma Coast', name: 'Rose of Pinot Noir' }],
    ['sparkling', { region: 'Champagne', name: 'Cordon Rouge' }],
    ['sparkling', { region: 'Champagne', name: 'Blanc de Blancs' }],
    ['sweet', { region: 'Dry Creek Valley', name: 'Late Harvest Zinfandel' }],
  ])('is only %s for %j', (expectedType, wine) => {
    expect(getPossibleWineTypes(wine).map(({ type }) => type)).toEqual([expectedType]);
  });
});

describe('isFortifiedWine', () => {
  test.each<WineDetails>([
    { type: 'fortified' },
    { region: 'Jerez' },
    { region: 'Porto', type: 'sweet' },
    { region: 'Porto', type: 'red' },
    { name: 'Old Tawny', country: 'Australia' },
    { region: 'Rutherglen', grapes: ['Muscat'] },
    { grapes: ['Syrah'], abv: 18 },
    { grapes: ['Moscatel'], type: 'sweet', abv: 15 },
  ])('is true for %j', (wine) => {
    expect(isFortifiedWine(wine)).toBe(true);
  });

  test.each<WineDetails>([
    {},
    { region: 'Amarone della Valpolicella', abv: 16.5 },
    { region: 'Tuscany', name: 'Vin Santo', type: 'sweet', abv: 16 },
    { region: 'Douro', grapes: ['Touriga Nacional'] },
    { region: 'Jerez', grapes: ['Palomino'], abv: 12 },
    { region: 'Port Phillip', grapes: ['Pinot Noir'] },
    { region: 'Maury Sec', country: 'France', abv: 15 },
    { grapes: ['Zinfandel'], type: 'red', abv: 17.5 },
  ])('is false for %j', (wine) => {
    expect(isFortifiedWine(wine)).toBe(false);
  });
});
