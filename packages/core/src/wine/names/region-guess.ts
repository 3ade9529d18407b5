import { findCountry, findPlace } from './find-place';
import { toNameKey } from './normalise';
import { splitSegments, toUnclassifiedKey } from './place-mentions';
import { isCountry, isUmbrellaZone, isWithinPlace, type Place } from './places';

export type RegionMatch = 'region' | 'country' | 'none';

interface Origin {
  region: string;
  country: string;
}

/**
 * 'region' if `guess` is the revealed place, a wine region that contains it or a place inside it.
 * 'country' if it is any other place of the wine's country, or the country alone. Names outside the
 * place list are compared as text.
 */
export function matchRegionGuess(guess: string, wine: Origin): RegionMatch {
  const revealed = findPlace(wine.region, wine.country);
  const countryName = revealed?.country ?? findPlace(wine.country)?.country ?? wine.country;
  // A homonym is read as the place in the wine's country, where it has one.
  const guessed = findPlace(guess, countryName) ?? findPlace(guess);

  if (isSameRegionText(guess, wine.region)) return 'region';
  if (!guessed) {
    if (isSameFirstSegment(guess, wine.region)) return 'region';
    return isSameFirstSegment(guess, countryName) ? 'country' : 'none';
  }
  if (guessed.country !== countryName) return 'none';

  const [firstSegment = ''] = splitSegments(guess);
  const startsWithUnknownName = findPlace(firstSegment, countryName) === undefined;
  if (startsWithUnknownName && isSameFirstSegment(guess, wine.region)) return 'region';

  // An unlisted region followed by its country resolves to the country, yet is not all of it.
  const isRegionUnknown = !revealed || (isCountry(revealed) && !namesOnlyCountry(wine.region));
  return !isRegionUnknown && isRegionMatch(guessed, revealed) ? 'region' : 'country';
}

/** A country or an umbrella zone is no wine region: it matches only as the wine's own origin. */
function isRegionMatch(guessed: Place, revealed: Place): boolean {
  if (isWithinPlace(guessed, revealed)) return true;
  return isWithinPlace(revealed, guessed) && !isCountry(guessed) && !isUmbrellaZone(guessed);
}

function namesOnlyCountry(text: string): boolean {
  return splitSegments(text).every((segment) => findCountry(segment) !== undefined);
}

function isSameRegionText(guess: string, region: string): boolean {
  return toNameKey(guess) !== '' && toNameKey(guess) === toNameKey(region);
}

function isSameFirstSegment(firstText: string, secondText: string): boolean {
  const [firstKey, secondKey] = [firstText, secondText].map((text) =>
    toUnclassifiedKey(splitSegments(text)[0] ?? ''),
  );
  return firstKey !== '' && firstKey === secondKey;
}
