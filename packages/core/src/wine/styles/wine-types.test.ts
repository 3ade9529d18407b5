import { describe, expect, it } from 'vitest';
import { getPossibleWineTypes, isFortifiedWine, type WineDetails } from '.';

describe('getPossibleWineTypes', () => {
  it.each<[string[], WineDetails]>([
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

describe('isFortifiedWine', () => {
  it.each<WineDetails>([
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

  it.each<WineDetails>([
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
