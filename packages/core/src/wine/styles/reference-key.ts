import { type AcceptedRanges, type AnswerKey, getAlcoholStep, SCALE_FIELDS } from '../../grid';
import type { LabelTier } from '../data/styles/label-terms';
import { findLabelTier, findOriginAdjustment, getAlcoholShifts } from './adjustments';
import { getAgeShifts } from './ageing';
import { type Bottle, readBottle } from './bottle';
import { findStyle, type StyleMatch } from './find-style';
import { getLeadGrapeShifts, listPartnerShifts } from './grape-shifts';
import { getKeyWineType, isStillType } from './key-wine-type';
import { getStyleRanges, parseRanges, shiftRanges } from './ranges';
import { applyOakTerms, listStyleAromas } from './style-aromas';
import { getSweetnessShifts } from './sweetness';
import type { StyleRanges, WineDetails, WineStyle } from './types';
import { getBottleTypes } from './wine-types';

export interface ReferenceKey extends StyleMatch {
  answerKey: AnswerKey;
  /** The style's ranges, moved with this bottle. Their typical values are the key's. */
  ranges: StyleRanges;
}

/**
 * The style guide's key for `wine`, tasted in `year`. Undefined for a wine that the guide does not
 * know, or whose type cannot be told: see `getPossibleWineTypes`.
 */
export function referenceKey(wine: WineDetails, year: number): ReferenceKey | undefined {
  const bottle = readBottle(wine, year);
  const [wineType, ...otherTypes] = getBottleTypes(bottle);
  const match = wineType && otherTypes.length === 0 ? findStyle(bottle, wineType) : undefined;
  if (!match) return undefined;

  const { style } = match;
  const tier = findLabelTier(bottle, style);
  const ranges = getBottleRanges(bottle, style, tier);
  const styleAromas = listStyleAromas(style, ranges.development.typical);
  const aromas = applyOakTerms(styleAromas, style, bottle.labelText, tier);
  const answerKey = buildAnswerKey(style, ranges, aromas);
  if (isStillType(bottle.type)) answerKey.wineType = bottle.type;
  return { ...match, ranges, answerKey };
}

/** The key of a typical bottle of `style`, for practice without one. */
export function getStyleKey(style: WineStyle): AnswerKey {
  const ranges = getStyleRanges(style);
  return buildAnswerKey(style, ranges, listStyleAromas(style, ranges.development.typical));
}

function getBottleRanges(bottle: Bottle, style: WineStyle, tier?: LabelTier): StyleRanges {
  const origin = findOriginAdjustment(bottle, style);
  const longevity = (tier?.longevity ?? 1) * (origin?.longevity ?? 1);
  const styleRanges = parseRanges(style, bottle.age, longevity);
  const ranges = shiftRanges(styleRanges, style.colour, [
    tier?.shifts ?? {},
    origin?.shifts ?? {},
    getAlcoholShifts(bottle, style),
    getLeadGrapeShifts(bottle, style),
    ...listPartnerShifts(bottle, style),
    getSweetnessShifts(bottle, style),
    getAgeShifts(style, bottle.age, longevity),
  ]);
  if (style.colour !== 'red') ranges.tannin = styleRanges.tannin;
  if (bottle.abv !== undefined) {
    const step = getAlcoholStep(bottle.abv, style.type === 'fortified');
    ranges.alcohol = { typical: step, accepted: [step] };
  }
  return ranges;
}

function getAcceptedRanges(style: WineStyle, ranges: StyleRanges): AcceptedRanges {
  const fields = SCALE_FIELDS.filter((field) => field !== 'tannin' || style.colour === 'red');
  return Object.fromEntries(fields.map((field) => [field, [...ranges[field].accepted]]));
}

function buildAnswerKey(style: WineStyle, ranges: StyleRanges, aromaNotes: string[]): AnswerKey {
  return {
    wineType: getKeyWineType(style, ranges.sweetness.typical),
    clarity: ranges.clarity.typical,
    colourIntensity: ranges.colourIntensity.typical,
    colour: ranges.colour.typical,
    noseIntensity: ranges.noseIntensity.typical,
    aromaNotes,
    development: ranges.development.typical,
    sweetness: ranges.sweetness.typical,
    acidity: ranges.acidity.typical,
    ...(style.colour === 'red' && { tannin: ranges.tannin.typical }),
    alcohol: ranges.alcohol.typical,
    body: ranges.body.typical,
    flavourIntensity: ranges.flavourIntensity.typical,
    flavourNotes: [...aromaNotes],
    finish: ranges.finish.typical,
    quality: ranges.quality.typical,
    readiness: ranges.readiness.typical,
    acceptedRanges: getAcceptedRanges(style, ranges),
  };
}
