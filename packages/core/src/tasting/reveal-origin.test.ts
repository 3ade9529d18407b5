import { expect, test } from 'vitest';
import { deriveCountry } from '.';

test.each([
  ['Mosel', 'Germany', 'Rioja', 'Spain'],
  ['Mosel', 'Germany', 'Mos', ''],
  ['Upper Nowhere', 'France', 'Rioja', 'Spain'],
  ['Colli Etrusci', 'Italy', 'Colli Etruschi', 'Italy'],
  ['Mendoza', 'Argentina', 'La Rioja', 'Argentina'],
  ['La Rioja', 'Spain', 'La Rioja, Argentina', 'Argentina'],
  ['', '', 'Malborough', 'New Zealand'],
])('editing "%s" in "%s" to "%s" gives the country "%s"', (region, country, text, expected) => {
  expect(deriveCountry(text, { region, country })).toBe(expected);
});
