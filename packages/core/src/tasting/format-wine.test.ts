import { expect, test } from 'vitest';
import { formatWineTitle } from '.';
import { PAUILLAC } from './test';

test.each([
  ['Reserva', 'Rioja Reserva 2018'],
  ['Rioja Gran Reserva', 'Rioja Gran Reserva 2018'],
])('the title of a Rioja named "%s" is "%s"', (name, expected) => {
  expect(formatWineTitle({ ...PAUILLAC, region: 'Rioja', name })).toBe(expected);
});

test('a title keeps a region that is only part of a word in the name', () => {
  expect(formatWineTitle({ ...PAUILLAC, region: 'Port', name: 'Quinta do Portal' })).toBe(
    'Port Quinta do Portal 2018',
  );
});
