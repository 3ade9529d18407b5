import { selectBest } from '../../lists';
import { STYLES } from '../data/styles';
import { DEFAULT_STYLE_IDS } from '../data/styles/grape-styles';
import type { Grape } from '../names';
import { type Bottle, getLeadGrape } from './bottle';
import { isStillType } from './key-wine-type';
import { getFallbackStyles, listsGrape } from './lookup';
import { assumeLocalGrapes, findOriginStyles, getAlcoholFit, getLabelFit } from './origin-styles';
import { getPlaceDistance, getSharedRegionDistance, isTopLevelRegion } from './place-distance';
import { getTypicalIndex, isFineStyle } from './ranges';
import type { WineStyle, WineTypeAndColour } from './types';

/** In percentage points above a fortified style's alcohol. */
const MIN_REFORTIFIED_ABV_EXCESS = 2;

type StyleMatchLevel = 'appellation' | 'region' | 'country' | 'grape';

export interface StyleMatch {
  style: WineStyle;
  matchedBy: StyleMatchLevel;
  /** True if the style is only the nearest one: it is of other grapes, or the grapes are assumed. */
  isApproximate: boolean;
}

/** Searches from the appellation out to the grape alone, among the styles of one type and colour. */
export function findStyle(bottle: Bottle, wineType: WineTypeAndColour): StyleMatch | undefined {
  const styles = STYLES.filter(
    ({ type, colour }) => type === wineType.type && colour === wineType.colour,
  );
  const style =
    findByFortification(bottle, styles) ??
    findByOrigin(bottle, styles) ??
    findByLeadGrape(assumeLocalGrapes(bottle), wineType, styles) ??
    findByTypeAlone(bottle, wineType, styles);
  return (
    style && {
      style,
      matchedBy: getMatchLevel(bottle, style),
      isApproximate: isApproximateMatch(bottle, style),
    }
  );
}

function findByLeadGrape(
  bottle: Bottle,
  { type, colour }: WineTypeAndColour,
  styles: readonly WineStyle[],
): WineStyle | undefined {
  const leadGrape = getLeadGrape(bottle, colour);
  if (!leadGrape || (colour === 'red' && leadGrape.colour === 'white')) return undefined;
  return (
    findByMethodOfOrigin(bottle, styles) ??
    findInCountry(bottle, leadGrape, styles) ??
    findByGrapeAlone(bottle, leadGrape, styles) ??
    styles.find(({ id }) => id === DEFAULT_STYLE_IDS[type][colour])
  );
}

/** Rosé and sparkling wine often name no grape, and their method says more than the grape does. */
function findByTypeAlone(
  bottle: Bottle,
  { type, colour }: WineTypeAndColour,
  styles: readonly WineStyle[],
): WineStyle | undefined {
  const { place, hasUnknownGrape } = bottle;
  if (!place || hasUnknownGrape || (type !== 'rosé' && type !== 'sparkling')) return undefined;
  const nationalStyles = styles.filter(
    (style) => style.country === place.country && style.identifiedBy !== 'label',
  );
  const defaultStyles = styles.filter(({ id }) => id === DEFAULT_STYLE_IDS[type][colour]);
  return selectBest(
    type === 'sparkling' && nationalStyles.length > 0 ? nationalStyles : defaultStyles,
    [
      (style) => Math.trunc(getAlcoholFit(bottle, style)),
      (style) => -getTypicalIndex(style, 'quality'),
      (style) => -getTypicalIndex(style, 'sweetness'),
    ],
  )[0];
}

/** Where a dry fortified wine names no style, its strength does: a Sherry of 19% is no Fino. */
function findByFortification(bottle: Bottle, styles: readonly WineStyle[]): WineStyle | undefined {
  const fortifiedStyles = styles.filter(({ type }) => type === 'fortified');
  const usualStyle = findByOrigin(bottle, fortifiedStyles);
  if (usualStyle?.profile.sweetness !== 'dry' || getLabelFit(bottle, usualStyle) > 0)
    return undefined;
  if ((bottle.abv ?? 0) - usualStyle.abv < MIN_REFORTIFIED_ABV_EXCESS) return undefined;
  const localStyles = fortifiedStyles.filter(
    (style) =>
      style.grapes[0] === usualStyle.grapes[0] && getPlaceDistance(bottle.place, style) < Infinity,
  );
  return selectBest(localStyles, [
    (style) => -getTypicalIndex(style, 'sweetness'),
    (style) => getAlcoholFit(bottle, style),
    (style) => -getTypicalIndex(style, 'quality'),
  ])[0];
}

function findByOrigin(bottle: Bottle, styles: readonly WineStyle[]): WineStyle | undefined {
  const hasOnlyUnknownGrapes = bottle.hasUnknownGrape && bottle.blend.length === 0;
  const candidates = styles.filter(
    (style) => !hasOnlyUnknownGrapes || style.identifiedBy !== 'grape',
  );
  return selectBest(findOriginStyles(bottle, candidates), [
    (style) => getLabelFit(bottle, style),
    // Alcohol tells styles of one grape apart, but is no evidence of which grape it is.
    (style) => (bottle.blend.length > 0 ? getAlcoholFit(bottle, style) : 0),
  ])[0];
}

/** In Champagne, Sauternes or Porto the method shapes the wine more than an unusual grape does. */
function findByMethodOfOrigin(bottle: Bottle, styles: readonly WineStyle[]): WineStyle | undefined {
  const methodStyles = styles.filter(
    (style) => !isStillType(style.type) && style.identifiedBy === 'place',
  );
  return findOriginStyles({ ...bottle, blend: [] }, methodStyles)[0];
}

/** A fine appellation stands only for its own region: a Merlot of France is not a Pomerol. */
function findInCountry(
  bottle: Bottle,
  grape: Grape,
  styles: readonly WineStyle[],
): WineStyle | undefined {
  const { place } = bottle;
  if (!place) return undefined;
  const candidates = styles.filter(
    (style) =>
      style.country === place.country &&
      style.identifiedBy !== 'label' &&
      style.grapes.includes(grape.name) &&
      (!isFineStyle(style) ||
        getSharedRegionDistance(place, style) < Infinity ||
        style.identifiedBy === 'grape'),
  );
  return selectBest(candidates, [
    (style) => -getSharedRegionDistance(place, style),
    (style) => Number(style.places.length === 0),
    (style) => getLabelFit(bottle, style),
    (style) => Math.round(getAlcoholFit(bottle, style)),
    (style) => Number(getFallbackStyles(grape).includes(style)),
    (style) => -getTypicalIndex(style, 'quality'),
    (style) => -getTypicalIndex(style, 'finish'),
    // A varietal style is a safer guess than an appellation: French Chardonnay is not Chablis.
    (style) => Number(style.hasAlternativeGrapes === true),
  ])[0];
}

function findByGrapeAlone(
  bottle: Bottle,
  grape: Grape,
  styles: readonly WineStyle[],
): WineStyle | undefined {
  const fallbackStyles = getFallbackStyles(grape).filter((style) => styles.includes(style));
  const internationalStyles = styles.filter(
    (style) =>
      !style.country && style.identifiedBy !== 'label' && style.grapes.includes(grape.name),
  );
  return selectBest(
    [...fallbackStyles, ...internationalStyles],
    [(style) => getLabelFit(bottle, style), (style) => getAlcoholFit(bottle, style)],
  )[0];
}

function getMatchLevel({ place }: Bottle, style: WineStyle): StyleMatchLevel {
  if (!place || place.country !== style.country) return 'grape';
  if (getSharedRegionDistance(place, style) === Infinity) return 'country';

  const distance = getPlaceDistance(place, style);
  const isOwnStyle =
    style.identifiedBy === 'grape'
      ? distance === 0 && !isTopLevelRegion(place)
      : distance < Infinity;
  return isOwnStyle ? 'appellation' : 'region';
}

function isApproximateMatch({ blend, hasUnknownGrape, place }: Bottle, style: WineStyle): boolean {
  if (blend.length > 0) return !blend.some(({ grape }) => listsGrape(style, grape));
  const isGrapeAssumed = style.identifiedBy === 'grape' || style.hasAlternativeGrapes === true;
  return hasUnknownGrape || isGrapeAssumed || getPlaceDistance(place, style) === Infinity;
}
