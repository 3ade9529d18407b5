import { expect, test } from 'vitest';
import { AROMA_FAMILIES, AROMA_SYNONYMS } from '../data/aromas';
import { parseTypedAromas } from './typed-aromas';

test('a typed list keeps unknown aromas beside canonical names', () => {
  expect(parseTypedAromas('Lemons; Old Library ,')).toEqual(['lemon', 'old library']);
});

test.each([
  'lemon, green apple and wet stones',
  'lemon, green apple, and wet stones',
  'lemon/green apple/wet stones',
  'lemon green apple wet stones',
  'Lemons & green apples + wet stone',
  'Lemon. Green apple. Wet stones.',
  'lemon - green apple - wet stones',
  'lemon\ngreen apple\nwet stones',
  'lemon or green apple with a hint of wet stones',
  'notes of lemon, some green-apple (wet rocks)',
])('%j is three aromas', (text) => {
  expect(parseTypedAromas(text)).toEqual(['lemon', 'green apple', 'wet stones']);
});

test.each([
  ['ripe peach fresh lime', ['ripe peach', 'fresh lime']],
  ['lemon lime old library', ['lemon', 'lime', 'old library']],
  ['red and black cherries', ['red cherry', 'black cherry']],
  ['lemon meringue pie', ['lemon meringue pie']],
])('the unknown words of "%s" are kept as %j', (text, expected) => {
  expect(parseTypedAromas(text)).toEqual(expected);
});

test('no name of an aroma is split', () => {
  const splitNames = AROMA_FAMILIES.flatMap(({ aromas }) => aromas).flatMap((name) =>
    [name, ...(AROMA_SYNONYMS[name] ?? [])].filter(
      (text) => parseTypedAromas(text).join() !== name,
    ),
  );
  expect(splitNames).toEqual([]);
});

test.each([
  'lemon, no vanilla, not butter',
  'No vanilla or toast, lemon',
  'lemon but no vanilla/toast',
  'lemon without any hint of vanilla',
  'no vanilla just lemon',
  'lack of vanilla; lemon',
  'neither vanilla nor toast but lemon',
  'lemon and vanilla-free',
])('the denied aromas of "%s" are dropped', (text) => {
  expect(parseTypedAromas(text)).toEqual(['lemon']);
});
