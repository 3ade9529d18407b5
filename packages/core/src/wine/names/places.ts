import { COUNTRY_TREES, type PlaceDetails, type PlaceEntry } from '../data/places';

export interface Place {
  readonly name: string;
  readonly synonyms: readonly string[];
  /** The `name` of the place's country. */
  readonly country: string;
  /** The places that directly contain it, the main one first. Empty for a country. */
  readonly parents: readonly Place[];
}

interface PlaceNode {
  place: Place & { parents: Place[] };
  details: PlaceDetails;
}

function flattenTree(entry: PlaceEntry, parent?: Place): PlaceNode[] {
  const details: PlaceDetails = typeof entry === 'string' ? { name: entry } : entry;
  const { name, synonyms = [], places = [] } = details;
  const place = {
    name,
    synonyms,
    country: parent?.country ?? name,
    parents: parent ? [parent] : [],
  };
  return [{ place, details }, ...places.flatMap((child) => flattenTree(child, place))];
}

function buildCountryNodes(tree: PlaceDetails): PlaceNode[] {
  const nodes = flattenTree(tree);
  for (const { place, details } of nodes) {
    for (const parentName of details.alsoIn ?? []) {
      const parent = nodes.find((node) => node.place.name === parentName);
      if (!parent) throw new Error(`alsoIn of "${place.name}" has unknown name "${parentName}"`);
      place.parents.push(parent.place);
    }
  }
  return nodes;
}

const PLACE_NODES = COUNTRY_TREES.flatMap(buildCountryNodes);

export const PLACES: readonly Place[] = PLACE_NODES.map(({ place }) => place);

export function isCountry(place: Place): boolean {
  return place.parents.length === 0;
}

export function isUmbrellaZone(place: Place): boolean {
  return PLACE_NODES.some((node) => node.place === place && node.details.isUmbrellaZone);
}

/** True if `inner` is `outer` or lies inside it, through any of its parents. */
export function isWithinPlace(inner: Place, outer: Place): boolean {
  return inner === outer || inner.parents.some((parent) => isWithinPlace(parent, outer));
}

/** Every name of `place` and of the places that contain it. */
export function listPlaceNames(place: Place): string[] {
  return [place.name, ...place.synonyms, ...place.parents.flatMap(listPlaceNames)];
}
