import { HIGH_VOLUME_PLACES, LABEL_TIERS, type LabelTier } from '../data/styles/label-terms';
import { type Grape, isWithinPlace } from '../names';
import { type Bottle, getLeadGrape } from './bottle';
import { clamp } from './clamp';
import { isStillType } from './key-wine-type';
import { hasTerm, toLabelText } from './label';
import { getFallbackStyles, getStylePlaces } from './lookup';
import { isNamedOnLabel } from './origin-styles';
import { getPlaceDistance } from './place-distance';
import { getTypicalIndex, isFineStyle } from './ranges';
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

const FINE_ORIGIN: Adjustment = {
  shifts: { flavourIntensity: 0.25, body: 0.2, tannin: 0.2, finish: 0.4, quality: 0.3 },
  longevity: 1.15,
};

/** Steps for each percentage point of alcohol above the style's: riper grapes, fuller wine. */
const STEPS_PER_ABV_POINT = { body: 0.5, tannin: 0.3, acidity: -0.2, flavourIntensity: 0.15 };
const MAX_ABV_DIFFERENCE = 2.5;

const BLENDED_FIELDS = ['colourIntensity', 'noseIntensity', 'acidity', 'tannin', 'body'] as const;
/** The percentage that the grapes after the first are assumed to make up together. */
const ASSUMED_PARTNER_SHARE = 35;

/** The tier on the label, unless the style already describes that tier. */
export function findLabelTier(
  { labelText, place }: Bottle,
  style: WineStyle,
): LabelTier | undefined {
  const styleText = toLabelText([style.name, ...style.labelWords].join(' '));
  const tier = LABEL_TIERS.find(
    ({ terms, countries }) =>
      hasTerm(labelText, terms) && (!countries || countries.includes(place?.country ?? '')),
  );
  return tier && !hasTerm(styleText, tier.terms) ? tier : undefined;
}

/** Lowers a fine style for a broad origin, and raises an everyday style for a narrow one. */
export function findOriginAdjustment(bottle: Bottle, style: WineStyle): Adjustment | undefined {
  const { place } = bottle;
  if (isNamedOnLabel(bottle, style) || style.places.length === 0) return undefined;
  const distance = getPlaceDistance(place, style);
  const isBroadOrigin =
    !place ||
    distance === Infinity ||
    HIGH_VOLUME_PLACES.includes(place.name) ||
    getStylePlaces(style).some((inner) => inner !== place && isWithinPlace(inner, place));
  if (isFineStyle(style)) return isBroadOrigin ? BROAD_ORIGIN : undefined;
  if (isBroadOrigin) return undefined;
  const isInsideStylePlace = getStylePlaces(style).some(
    (outer) => outer !== place && isWithinPlace(place, outer),
  );
  return isInsideStylePlace && style.identifiedBy === 'grape' ? FINE_ORIGIN : undefined;
}

/** Alcohol shows ripeness only in a still wine: elsewhere it follows from the method. */
export function getAlcoholShifts({ abv }: Bottle, style: WineStyle): StepShifts {
  if (abv === undefined || !isStillType(style.type)) return {};
  const difference = clamp(abv - style.abv, -MAX_ABV_DIFFERENCE, MAX_ABV_DIFFERENCE);
  return Object.fromEntries(
    Object.entries(STEPS_PER_ABV_POINT).map(([field, steps]) => [field, steps * difference]),
  );
}

/** Moves a varietal style towards each partner grape, in proportion to its share. */
export function getBlendShifts(bottle: Bottle, style: WineStyle): StepShifts {
  const findGrapeStyle = (grape: Grape) =>
    getFallbackStyles(grape).find(({ type }) => type === style.type);
  const leadGrape = getLeadGrape(bottle, style.colour);
  const leadStyle = leadGrape && findGrapeStyle(leadGrape);
  if (!leadStyle) return {};

  const shifts: StepShifts = {};
  const partners = bottle.blend.filter(({ grape }) => grape !== leadGrape);
  // The profile of an appellation already allows for its customary blend.
  const assumedShare = style.identifiedBy === 'grape' ? ASSUMED_PARTNER_SHARE / partners.length : 0;
  for (const { grape, share = assumedShare } of partners) {
    const partnerStyle = findGrapeStyle(grape);
    if (!partnerStyle) continue;
    for (const field of BLENDED_FIELDS) {
      const difference = getTypicalIndex(partnerStyle, field) - getTypicalIndex(leadStyle, field);
      shifts[field] = (shifts[field] ?? 0) + (difference * share) / 100;
    }
  }
  return shifts;
}
