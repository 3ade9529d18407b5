import type { WineColour } from '../../grid';
import { STYLES } from '../data/styles';
import { COMMON_ORIGIN_TYPES } from '../data/styles/appellation-facts';
import {
  LATE_PICKING_TERMS,
  TYPE_HINTS,
  TYPE_TERMS,
  WHITE_FROM_BLACK_GRAPES_TERMS,
} from '../data/styles/label-terms';
import type { Bottle } from './bottle';
import { findStyle } from './find-style';
import { isStillType } from './key-wine-type';
import { hasTerm } from './label';
import { findDescriptiveColour } from './label-colour';
import { getPlaceDistance } from './place-distance';
import { isLabelledDry } from './sweetness';
import { canBeFortified, type SpecialType } from './type-evidence';
import type { WineTypeAndColour } from './types';

/** In percentage points. Ripeness alone does not move a wine this far from its style's alcohol. */
const MIN_ABV_ANOMALY = 2.5;
/** In percent by volume. */
const MAX_PART_FERMENTED_ABV = 10;
const MIN_SPIRIT_SUSPECT_ABV = 16;

/**
 * The types, besides `likelyType`, that the label's words, origin or alcohol give a reason to
 * suspect. Meant for a bottle with no stated type. The result may repeat a type.
 */
export function listAlternativeTypes(
  bottle: Bottle,
  likelyType: WineTypeAndColour,
): WineTypeAndColour[] {
  const specialTypes = [
    ...listHintedTypes(bottle, likelyType),
    ...listAlcoholTypes(bottle, likelyType),
  ];
  return [
    ...specialTypes.map((type) => ({ type, colour: likelyType.colour })),
    ...listOtherColours(bottle, likelyType).map((colour) => ({ type: colour, colour })),
    ...listOriginTypes(bottle),
  ].filter(
    ({ type }) =>
      (type !== 'fortified' || canBeFortified(bottle)) &&
      (type !== 'sweet' || !isLabelledDry(bottle)),
  );
}

function listHintedTypes({ descriptionText }: Bottle, { type }: WineTypeAndColour): SpecialType[] {
  // On these wines a word such as "dolce" states only the sweetness.
  if (type === 'sparkling' || type === 'fortified') return [];
  return (['sparkling', 'sweet', 'fortified'] as const).filter((otherType) =>
    hasTerm(descriptionText, [...TYPE_TERMS[otherType], ...TYPE_HINTS[otherType]]),
  );
}

function listAlcoholTypes(bottle: Bottle, likelyType: WineTypeAndColour): SpecialType[] {
  const { abv, descriptionText } = bottle;
  if (abv === undefined || !isStillType(likelyType.type)) return [];
  const style = findStyle(bottle, likelyType)?.style;
  const isAnomalous = style !== undefined && Math.abs(abv - style.abv) >= MIN_ABV_ANOMALY;
  if (abv >= MIN_SPIRIT_SUSPECT_ABV) return isAnomalous ? ['fortified'] : [];
  if (abv > MAX_PART_FERMENTED_ABV) return [];
  if (hasTerm(descriptionText, LATE_PICKING_TERMS)) return ['sweet'];
  return isAnomalous && !isCommonlyLowInAlcohol(bottle) ? ['sparkling', 'sweet'] : [];
}

/** True for Riesling from anywhere, and for any wine of a place such as Vinho Verde. */
function isCommonlyLowInAlcohol({ blend, place }: Bottle): boolean {
  if (blend[0]?.grape.name === 'Riesling') return true;
  return STYLES.some(
    (style) =>
      style.identifiedBy === 'place' &&
      isStillType(style.type) &&
      style.abv <= MAX_PART_FERMENTED_ABV &&
      getPlaceDistance(place, style) < Infinity,
  );
}

function listOtherColours({ descriptionText }: Bottle, { type }: WineTypeAndColour): WineColour[] {
  if (type !== 'red' && type !== 'white') return [];
  if (hasTerm(descriptionText, WHITE_FROM_BLACK_GRAPES_TERMS)) return ['rosé'];
  const colour = findDescriptiveColour(descriptionText);
  return colour ? [colour] : [];
}

function listOriginTypes({ place, blend, colour, labelText }: Bottle): WineTypeAndColour[] {
  if (!place || hasTerm(labelText, Object.values(TYPE_TERMS).flat())) return [];
  const hasExactGrapes = (names: readonly string[]) =>
    names.length === blend.length && blend.every(({ grape }) => names.includes(grape.name));
  return COMMON_ORIGIN_TYPES.filter(
    ({ places, grapes }) => places.includes(place.name) && (!grapes || hasExactGrapes(grapes)),
  )
    .flatMap(({ types }) => types)
    .filter((wineType) => wineType.colour === (colour ?? wineType.colour));
}
