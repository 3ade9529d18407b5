import { createLazyGetter } from '../../caching';
import { BLACK_GRAPES, GRAPE_FAMILIES, type GrapeEntry, WHITE_GRAPES } from '../data/grapes';
import { buildNameIndex } from './name-index';
import { toNameKey } from './normalise';

export interface Grape {
  readonly name: string;
  readonly synonyms: readonly string[];
  readonly colour: 'white' | 'black';
}

function createGrape([name, ...synonyms]: GrapeEntry, colour: Grape['colour']): Grape {
  return { name, synonyms, colour };
}

export const GRAPES: readonly Grape[] = [
  ...WHITE_GRAPES.map((entry) => createGrape(entry, 'white')),
  ...BLACK_GRAPES.map((entry) => createGrape(entry, 'black')),
];

const getGrapeIndex = createLazyGetter(() => buildNameIndex(GRAPES));

/** `key` is a result of `toNameKey`. */
export function getGrapeByKey(key: string): Grape | undefined {
  return getGrapeIndex().get(key)?.[0];
}

/** True if `name` is the bare name of the family of `grape`, as "Muscat" is of Muscat Ottonel. */
export function isFamilyName(name: string, grape: Grape): boolean {
  return GRAPE_FAMILIES.some(
    ({ names, grapes }) =>
      grapes.includes(grape.name) && names.map(toNameKey).includes(toNameKey(name)),
  );
}
