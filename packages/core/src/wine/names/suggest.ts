import { createLazyGetter } from '../../caching';
import { WELL_KNOWN_GRAPES } from '../data/grapes';
import { WELL_KNOWN_COUNTRIES, WELL_KNOWN_REGIONS } from '../data/places';
import { GRAPES } from './grapes';
import { buildSearchEntries, searchNames } from './name-search';
import { isCountry, type Place, PLACES } from './places';

const getGrapeEntries = createLazyGetter(() => buildSearchEntries(GRAPES, WELL_KNOWN_GRAPES));
const getPlaceEntries = createLazyGetter(() =>
  buildSearchEntries(PLACES, [...WELL_KNOWN_REGIONS, ...WELL_KNOWN_COUNTRIES]),
);
const getCountryEntries = createLazyGetter(() =>
  buildSearchEntries(PLACES.filter(isCountry), WELL_KNOWN_COUNTRIES),
);

/** `name` is the name that matched. For a synonym, `detail` is the grape's main name. */
export function suggestGrapes(query: string, limit: number): { name: string; detail?: string }[] {
  return searchNames(getGrapeEntries(), query, limit).map(({ name, item }) =>
    name === item.name ? { name } : { name, detail: item.name },
  );
}

/** `name` is the name that matched, and `detail` says where it lies. Countries are offered too. */
export function suggestPlaces(
  query: string,
  limit: number,
): { name: string; country: string; detail: string }[] {
  return searchNames(getPlaceEntries(), query, limit).map(({ name, item }) => ({
    name,
    country: item.country,
    detail: describeLocation(item),
  }));
}

export function suggestCountries(query: string, limit: number): { name: string }[] {
  return searchNames(getCountryEntries(), query, limit).map(({ name }) => ({ name }));
}

function describeLocation(place: Place): string {
  if (isCountry(place)) return 'Country';
  const regions = listMainRegions(place);
  const region = regions.find(({ name }) => WELL_KNOWN_REGIONS.includes(name)) ?? regions[0];
  return region ? `${region.name}, ${place.country}` : place.country;
}

/** The chain of main parents below the country, the nearest first. */
function listMainRegions({ parents: [parent] }: Place): Place[] {
  return parent && !isCountry(parent) ? [parent, ...listMainRegions(parent)] : [];
}
