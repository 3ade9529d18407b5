import { isWithinPlace, type Place } from '../../wine/names';
import type { Term } from '../terms/term';
import { resolveHomonyms } from './homonyms';
import { resolveMishearings } from './mishearings';
import { findEntries } from './spelling-index';

/** Settles which of `terms` are grapes and places. */
export function resolveNames(terms: Term[]): Term[] {
  resolveHomonyms(terms);
  return resolveMishearings(terms);
}

export function areSynonyms(firstName: string, secondName: string): boolean {
  const items = findEntries(firstName).map((entry) => entry.item);
  return findEntries(secondName).some(({ item }) => item && items.includes(item));
}

function listPlaces(name: string): Place[] {
  return findEntries(name).flatMap(({ item }) => (item && 'parents' in item ? [item] : []));
}

/** Whether a place called `outerName` is, or contains, one called `innerName`. */
export function containsPlace(outerName: string, innerName: string): boolean {
  const outerPlaces = listPlaces(outerName);
  return listPlaces(innerName).some((inner) =>
    outerPlaces.some((outer) => isWithinPlace(inner, outer)),
  );
}
