import { clamp } from '../../numbers';
import { HIGH_VOLUME_PLACES, LABEL_TIERS, type LabelTier } from '../data/styles/label-terms';
import { isWithinPlace, type Place } from '../names';
import type { Bottle } from './bottle';
import { isStillType } from './key-wine-type';
import { hasTerm, toLabelText } from './label';
import { getStylePlaces } from './lookup';
import { isNamedOnLabel } from './origin-styles';
import { getPlaceDistance } from './place-distance';
import { isFineStyle } from './ranges';
import type { StepShifts, WineStyle } from './types';

type Adjustment = Pick<LabelTier, 'shifts' | 'longevity'>;

const BROAD_ORIGIN: Adjustment = {
  shifts: {
    noseIntensity: -0.5,
    flavourIntensity: -0.5,
    body: -0.4,
    tannin: -0.5,
    finish: -1,
    quality: -0.8,
  },
  longevity: 0.65,
};

const HIGH_VOLUME_ORIGIN: Adjustment = {
  shifts: { flavourIntensity: -0.25, body: -0.35, tannin: -0.35, finish: -0.4, quality: -0.3 },
  longevity: 0.9,
};

const FINE_ORIGIN: Adjustment = {
  shifts: { flavourIntensity: 0.25, body: 0.2, tannin: 0.2, finish: 0.4, quality: 0.3 },
  longevity: 1.15,
};

/** Steps for each percentage point of alcohol above the style's: riper grapes, fuller wine. */
const RED_STEPS_PER_ABV_POINT = {
  body: 0.55,
  tannin: 0.45,
  acidity: -0.2,
  flavourIntensity: 0.2,
  finish: 0.2,
};
/** Without skin extract, ripeness adds less weight, and a lower figure often only means sugar. */
const WHITE_AND_ROSE_STEPS_PER_ABV_POINT = { body: 0.3, acidity: -0.2, flavourIntensity: 0.2 };
const MAX_ABV_DIFFERENCE = 2.5;
/** A red with this much more alcohol than a fine style is no high-yield wine, however broad its origin. */
const MIN_LOW_YIELD_ABV_EXCESS = 0.5;

/** The tier on the label, unless the style already describes that tier. */
export function findLabelTier(
  { labelText, place }: Bottle,
  style: WineStyle,
): LabelTier | undefined {
  const styleText = toLabelText([style.name, ...style.labelWords].join(' '));
  const tier = LABEL_TIERS.find(
    ({ terms, places = [], countries }) =>
      places.includes(place?.name ?? '') ||
      (hasTerm(labelText, terms) && (!countries || countries.includes(place?.country ?? ''))),
  );
  return tier && !hasTerm(styleText, tier.terms) ? tier : undefined;
}

/** True outside the style's places, and for an outermost one that contains others: Côte d'Or. */
function isBroadOrigin(place: Place, style: WineStyle): boolean {
  if (getPlaceDistance(place, style) === Infinity) return true;
  const otherPlaces = getStylePlaces(style).filter((other) => other !== place);
  return (
    otherPlaces.some((inner) => isWithinPlace(inner, place)) &&
    !otherPlaces.some((outer) => isWithinPlace(place, outer))
  );
}

/** Lowers a style for a broad origin, and raises an everyday style for a narrow one. */
export function findOriginAdjustment(bottle: Bottle, style: WineStyle): Adjustment | undefined {
  const { place } = bottle;
  if (isNamedOnLabel(bottle, style)) return undefined;
  const isHighVolume = place !== undefined && HIGH_VOLUME_PLACES.includes(place.name);
  const isBroad = !place || isHighVolume || isBroadOrigin(place, style);
  if (isFineStyle(style)) {
    const isLowYield =
      style.type === 'red' && (bottle.abv ?? 0) >= style.abv + MIN_LOW_YIELD_ABV_EXCESS;
    return isBroad && !isLowYield && style.places.length > 0 ? BROAD_ORIGIN : undefined;
  }
  if (isBroad) return isHighVolume ? HIGH_VOLUME_ORIGIN : undefined;
  const isInsideStylePlace = getStylePlaces(style).some(
    (outer) => outer !== place && isWithinPlace(place, outer),
  );
  return isInsideStylePlace && style.identifiedBy === 'grape' ? FINE_ORIGIN : undefined;
}

/** Alcohol shows ripeness only in a still wine: elsewhere it follows from the method. */
export function getAlcoholShifts({ abv }: Bottle, style: WineStyle): StepShifts {
  if (abv === undefined || !isStillType(style.type)) return {};
  const difference = clamp(abv - style.abv, -MAX_ABV_DIFFERENCE, MAX_ABV_DIFFERENCE);
  const stepsPerPoint =
    style.type === 'red' ? RED_STEPS_PER_ABV_POINT : WHITE_AND_ROSE_STEPS_PER_ABV_POINT;
  return Object.fromEntries(
    Object.entries(stepsPerPoint).map(([field, steps]) => [field, steps * difference]),
  );
}
