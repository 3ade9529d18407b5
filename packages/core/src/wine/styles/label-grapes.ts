import { STYLES } from '../data/styles';
import { findGrape, type Grape, normaliseName, type Place } from '../names';

const MAX_GRAPE_WORD_COUNT = 4;
const ORIGIN_PREPOSITION = / (?:di|de|del|delle|du) | d'/;

/** Finds the grapes that `text` names, taking the longest name at each word. */
export function findGrapesInText(text: string): Grape[] {
  const words = normaliseName(text).split(' ');
  const grapes = new Set<Grape>();
  for (let index = 0; index < words.length; index++) {
    for (let wordCount = MAX_GRAPE_WORD_COUNT; wordCount > 0; wordCount--) {
      const grape = findGrape(words.slice(index, index + wordCount).join(' '));
      if (!grape) continue;
      grapes.add(grape);
      index += wordCount - 1;
      break;
    }
  }
  return [...grapes];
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
