import { describe, expect, test } from 'vitest';
import { findGrape, parseBlend } from './blend';

function listGrapeNames(entries: string[]) {
  return parseBlend(entries).map(({ grape }) => grape?.name);
}

describe('findGrape', () => {
  test.each([
    ['shiraz', 'Syrah'],
    ['Syrah/Shiraz', 'Syrah'],
    ['Merlot 60%', 'Merlot'],
    ['100 % Gruener Veltliner', 'Grüner Veltliner'],
    ['Tinto Fino (Tempranillo)', 'Tempranillo'],
    ['Xarel-lo', 'Xarel·lo'],
    ['Xarello', 'Xarel·lo'],
    ['Sankt Laurent', 'St. Laurent'],
    ['Cab. Sauv.', 'Cabernet Sauvignon'],
    ['mostly Zinfandel', 'Zinfandel'],
    ['Muscat/Moscato Giallo', 'Moscato Giallo'],
  ])('reads %s as %s', (text, expected) => {
    expect(findGrape(text)?.name).toBe(expected);
  });

  test.each(['', '60%', 'Merlo', 'Cabernet Volos', 'constructor', 'Merlot, Syrah'])(
    'returns undefined for "%s"',
    (text) => {
      expect(findGrape(text)).toBeUndefined();
    },
  );
});

describe('parseBlend', () => {
  test.each([
    ['Grenache-Syrah', ['Grenache', 'Syrah']],
    ['Grenache & Syrah', ['Grenache', 'Syrah']],
    ['Garnacha y Tempranillo', ['Grenache', 'Tempranillo']],
    ['Cabernet Merlot blend', ['Cabernet Sauvignon', 'Merlot']],
    ['Semillon Sauvignon Blanc', ['Sémillon', 'Sauvignon Blanc']],
    ['60% Merlot / 40 % Cab Franc', ['Merlot', 'Cabernet Franc']],
    ['GSM', ['Grenache', 'Syrah', 'Mourvèdre']],
    ['Müller-Thurgau', ['Müller-Thurgau']],
    ['Cabernet-Sauvignon', ['Cabernet Sauvignon']],
    ['Syrah/Shiraz', ['Syrah']],
    [' , ', []],
  ])('finds the grapes of "%s"', (entry, expected) => {
    expect(listGrapeNames([entry])).toEqual(expected);
  });

  test.each([
    ['Merlot 60%, Cabernet Sauvignon 40%', [60, 40]],
    ['60% Merlot / 40 % Cab Franc', [60, 40]],
    ['60% Merlot 40% Malbec', [60, 40]],
    ['Merlot (87,5%), Malbec (12,5%)', [87.5, 12.5]],
    ['Merlot 87.5 Malbec 12.5', [87.5, 12.5]],
    ['Cabernet/Merlot 60/40', [60, 40]],
    ['Merlot, 10% Malbec', [undefined, 10]],
    ['Merlot 80%, Malbec', [80, undefined]],
    ['Syrah/Shiraz 10%, Grenache 90%', [10, 90]],
    ['10% Muscat/Moscato Giallo, 90% Glera', [10, 90]],
    ['Muscat 60%, Muscat Ottonel 40%', [60, 40]],
    ['Riesling 2019', [undefined]],
  ])('finds the shares of "%s"', (entry, expected) => {
    expect(parseBlend([entry]).map(({ share }) => share)).toEqual(expected);
  });

  test('keeps an unknown name as typed', () => {
    expect(parseBlend(['Cabernet Volos 30%'])).toEqual([{ name: 'Cabernet Volos', share: 30 }]);
  });

  test('merges synonyms across entries', () => {
    expect(listGrapeNames(['Shiraz', 'Viognier', 'Syrah'])).toEqual(['Syrah', 'Viognier']);
  });
});
