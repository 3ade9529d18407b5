import {
  extractCalledPlaces,
  findCountry,
  findPlace,
  findTypedPlace,
  isCountry,
  isGrapePlaceholder,
  readPlaceholderLabel,
  resolveBlend,
} from '../wine';

interface Origin {
  region: string;
  country: string;
}

/** The country that follows when the region of `previous` is edited to `region`. */
export function deriveCountry(region: string, previous: Origin): string {
  const place = findTypedPlace(region);
  if (!place) return findTypedPlace(previous.region) ? '' : previous.country;
  // A homonym such as La Rioja stays in the country that it has.
  return (findTypedPlace(region, previous.country) ?? place).country;
}

/** The label words in `grapes`. Neither "Montepulciano" nor "Bordeaux blend" has any. */
function readGrapeLabel(grapes: string): string {
  if (isGrapePlaceholder(grapes)) return readPlaceholderLabel(grapes).name ?? '';
  return resolveBlend([grapes])
    .flatMap(({ labelledName }) => labelledName ?? [])
    .join(', ');
}

/** Fills a blank region from a place in the grapes or the name: "Barolo", "Marlborough Riesling". */
export function fillBlankOrigin<Fields extends Origin & { grapes: string; name: string }>(
  fields: Fields,
): Fields {
  const { grapes, name, region, country } = fields;
  if (region.trim() !== '') return fields;
  const place =
    findPlace(extractCalledPlaces(readGrapeLabel(grapes)), country) ?? findPlace(name, country);
  if (!place) return fields;
  return {
    ...fields,
    region: isCountry(place) ? '' : place.name,
    country: country.trim() || place.country,
  };
}

/**
 * A message if `region` is known only outside `country`. The place list lacks some homonyms, so a
 * region that names the country itself ("Córdoba, Spain") is accepted.
 */
export function findOriginConflict({ region, country }: Origin): string | undefined {
  const place = findTypedPlace(region);
  const namesCountry = region.split(',').some((name) => findCountry(name) === findCountry(country));
  if (!place || findTypedPlace(region, country) || namesCountry) return undefined;
  return `That region is in ${place.country}. Correct the country or, if yours shares its name, add “, ${country}” to the region.`;
}
