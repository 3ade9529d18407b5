import { extractCalledPlaces } from './called-places';
import { findCountry, findPlace } from './find-place';
import { findTypedPlace } from './misspellings';
import { toNameKey } from './normalise';
import { splitSegments, toUnclassifiedKey } from './place-mentions';
import { isCountry, isUmbrellaZone, isWithinPlace, type Place } from './places';

export type RegionMatch = 'region' | 'country' | 'none';

/**
 * 'region' if `guess` is the revealed place, a wine region that contains it or a place inside it.
 * 'country' if it is any other place of the wine's country, or the country alone. Names outside the
 * place list are compared as text. If `wine.region` is blank or states only the country (Vin de
 * France), the revealed place is the country.
 */
export function matchRegionGuess(
  guess: string,
  wine: { region: string; country: string },
): RegionMatch {
  const revealed = findRevealedPlace(wine.region, wine.country);
  const countryName =
    (revealed ?? findTypedPlace(wine.country) ?? findPlace(wine.region))?.country ?? wine.country;
  if (isSameUnlistedName(guess, wine.region, countryName)) return 'region';

  const calledPlaces = extractCalledPlaces(guess);
  // A homonym is read as the place in the wine's country, where it has one.
  const guessed = findPlace(calledPlaces, countryName) ?? findPlace(calledPlaces);
  if (!guessed) return hasSegment(guess, countryName) ? 'country' : 'none';
  if (guessed.country !== countryName) return 'none';
  return revealed && isRegionMatch(guessed, revealed) ? 'region' : 'country';
}

/** A blank region is the whole country; an unlisted one followed by its country is not. */
function findRevealedPlace(region: string, country: string): Place | undefined {
  if (region.trim() === '') return findCountry(findTypedPlace(country)?.country ?? country);
  const place = findTypedPlace(region, country);
  if (!place || !isCountry(place)) return place;
  return splitSegments(region).every((segment) => findCountry(segment) === place)
    ? place
    : undefined;
}

/** A country or an umbrella zone is no wine region: it matches only as the wine's own origin. */
function isRegionMatch(guessed: Place, revealed: Place): boolean {
  if (isWithinPlace(guessed, revealed)) return true;
  return isWithinPlace(revealed, guessed) && !isCountry(guessed) && !isUmbrellaZone(guessed);
}

function isSameUnlistedName(guess: string, region: string, countryName: string): boolean {
  const [guessedName = ''] = splitSegments(guess);
  const guessedKey = toUnclassifiedKey(guessedName);
  if (guessedKey === '' || findPlace(guessedName, countryName)) return false;
  return splitSegments(region).some((segment) => toUnclassifiedKey(segment) === guessedKey);
}

function hasSegment(text: string, name: string): boolean {
  return splitSegments(text).some((segment) => toNameKey(segment) === toNameKey(name));
}
