import type { WineColour } from '../../grid';
import { STYLES } from '../data/styles';
import { AMBIGUOUS_GRAPE_NAMES, APPELLATION_GRAPES } from '../data/styles/appellation-facts';
import { findGrape, type Grape, normaliseName, type Place } from '../names';
import { getPlaceDistance } from './place-distance';

const AMBIGUOUS_NAMES = new Set(AMBIGUOUS_GRAPE_NAMES.map(normaliseName));
const MAX_GRAPE_WORD_COUNT = 4;
const ORIGIN_PREPOSITION = / (?:di|de|del|delle|du) | d'/;

/** The longest grape name that `words` start with. */
function matchGrapeName(words: readonly string[]): string | undefined {
  for (let wordCount = MAX_GRAPE_WORD_COUNT; wordCount > 0; wordCount--) {
    const name = words.slice(0, wordCount).join(' ');
    if (findGrape(name)) return name;
  }
  return undefined;
}

function listGrapeNames(text: string): string[] {
  const words = normaliseName(text).split(' ');
  const names: string[] = [];
  let index = 0;
  while (index < words.length) {
    const name = matchGrapeName(words.slice(index));
    if (name) names.push(name);
    index += name?.split(' ').length ?? 1;
  }
  return names;
}

export function startsWithGrape(text: string): boolean {
  return matchGrapeName(normaliseName(text).split(' ')) !== undefined;
}

/**
 * Finds the grapes that `text` names. An ambiguous name counts only where neither another name nor
 * the appellation at `place` tells the grape.
 */
export function findGrapesInText(text: string, place: Place | undefined): Grape[] {
  const names = listGrapeNames(text);
  const certainNames = names.filter((name) => !AMBIGUOUS_NAMES.has(name));
  const isInAppellation = STYLES.some(
    (style) => style.identifiedBy === 'place' && getPlaceDistance(place, style) < Infinity,
  );
  const grapeNames = certainNames.length > 0 || isInAppellation ? certainNames : names;
  return [...new Set(grapeNames.flatMap((name) => findGrape(name) ?? []))];
}

/** The grape that `APPELLATION_GRAPES` gives for a wine of `colour` from `place`. */
export function findCustomaryGrape(
  place: Place,
  colour: WineColour | undefined,
): Grape | undefined {
  const grapes = (APPELLATION_GRAPES[place.name] ?? []).flatMap((name) => findGrape(name) ?? []);
  if (!colour) return grapes.length === 1 ? grapes[0] : undefined;
  return grapes.find((grape) => (grape.colour === 'white') === (colour === 'white'));
}

/**
 * The grape of an appellation that is named "grape of place", such as Primitivo di Manduria.
 * Undefined where a style gives the appellation's grapes: Clairette de Die is mostly Muscat.
 */
export function findAppellationGrape({ name }: Place): Grape | undefined {
  const [prefix = '', origin] = name.split(ORIGIN_PREPOSITION);
  if (origin === undefined) return undefined;
  const hasOwnStyle = STYLES.some(
    (style) =>
      style.identifiedBy === 'place' && !style.hasAlternativeGrapes && style.places.includes(name),
  );
  return hasOwnStyle ? undefined : (findGrape(name) ?? findGrape(prefix));
}
