import { STYLES } from '../data/styles';
import { DEFAULT_STYLE_IDS } from '../data/styles/grape-styles';
import type { Grape } from '../names';
import { type Bottle, getLeadGrape } from './bottle';
import { isStillType } from './key-wine-type';
import { getFallbackStyles, listsGrape } from './lookup';
import { findOriginStyles, getAlcoholFit, getLabelFit } from './origin-styles';
import { getPlaceDistance, getSharedRegionDistance } from './place-distance';
import { getTypicalIndex, isFineStyle } from './ranges';
import { selectBest } from './select-best';
import type { WineStyle, WineTypeAndColour } from './types';

export type StyleMatchLevel = 'appellation' | 'region' | 'country' | 'grape';

export interface StyleMatch {
  style: WineStyle;
  matchedBy: StyleMatchLevel;
  /** True if the style is only the nearest one: it is of other grapes, or the grapes are assumed. */
  isApproximate: boolean;
}

/** Searches from the appellation out to the grape alone, among the styles of one type and colour. */
export function findStyle(
  bottle: Bottle,
  { type, colour }: WineTypeAndColour,
): StyleMatch | undefined {
  const styles = STYLES.filter((style) => style.type === type && style.colour === colour);
  const leadGrape = getLeadGrape(bottle, colour);
  if (colour === 'red' && leadGrape?.colour === 'white') return undefined;
  const style =
    findByOrigin(bottle, styles) ??
    (leadGrape &&
      (findByMethodOfOrigin(bottle, styles) ??
        findInCountry(bottle, leadGrape, styles) ??
        findByGrape(bottle, leadGrape, styles) ??
        styles.find(({ id }) => id === DEFAULT_STYLE_IDS[type][colour])));
  if (!style) return undefined;
  const isApproximate = leadGrape
    ? !bottle.blend.some(({ grape }) => listsGrape(style, grape))
    : bottle.hasUnknownGrape || style.identifiedBy === 'grape';
  return { style, matchedBy: getMatchLevel(bottle, style), isApproximate };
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
  ])[0];
}

function findByGrape(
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
  const isTopLevelRegion = place.parents.some((parent) => parent.parents.length === 0);
  const distance = getPlaceDistance(place, style);
  const isOwnStyle =
    style.identifiedBy === 'grape' ? distance === 0 && !isTopLevelRegion : distance < Infinity;
  return isOwnStyle ? 'appellation' : 'region';
}
