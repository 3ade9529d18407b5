import { describe, expect, test } from 'vitest';
import { getImpliedGrapes, type WineDetails } from '.';

describe('getImpliedGrapes', () => {
  test.each<[string[], WineDetails]>([
    [['Chardonnay'], { region: 'Chablis' }],
    [['Sauvignon Blanc'], { region: 'Saint-Bris' }],
    [['Pinot Noir'], { region: 'Sancerre', type: 'red' }],
    [['Cabernet Sauvignon', 'Merlot'], { region: 'Pauillac' }],
    [['Sangiovese'], { region: 'Vino Nobile di Montepulciano' }],
    [['Nebbiolo'], { region: "Nebbiolo d'Alba" }],
    [['Grignolino'], { region: "Grignolino d'Asti" }],
    [['Muscat Blanc à Petits Grains'], { region: 'Clairette de Die' }],
    [['Riesling'], { region: 'Alsace', name: 'Riesling' }],
    [['Furmint'], { region: 'Tokaj' }],
  ])('is %j for %j', (expectedGrapes, wine) => {
    expect(getImpliedGrapes(wine)).toEqual(expectedGrapes);
  });

  test.each<WineDetails>([
    { region: 'Burgundy' },
    { region: 'Napa Valley', type: 'red' },
    { region: 'Alsace', type: 'white' },
    { region: "Pays d'Oc", type: 'red' },
    { region: 'Tuscany', type: 'red' },
    { region: 'Cayuga Lake' },
    { country: 'France' },
  ])('is empty for %j', (wine) => {
    expect(getImpliedGrapes(wine)).toEqual([]);
  });
});
