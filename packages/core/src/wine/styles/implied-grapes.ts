import { type Bottle, readBottle } from './bottle';
import { findStyle } from './find-style';
import { isNamedOnLabel } from './origin-styles';
import { getPlaceDistance, isTopLevelRegion } from './place-distance';
import type { WineDetails, WineStyle } from './types';
import { getLikelyTypes } from './wine-types';

/**
 * The principal grapes that the wine's place, type and label imply, most usual first: Chardonnay
 * for a Chablis. Empty where they imply none. The wine's own `grapes` are ignored.
 */
export function getImpliedGrapes(wine: WineDetails): string[] {
  const bottle = readBottle({ ...wine, grapes: [] });
  if (bottle.blend.length > 0) return bottle.blend.map(({ grape }) => grape.name);
  const [firstGrapes = [], ...otherGrapeLists] = getLikelyTypes(bottle).map((wineType) => {
    const match = findStyle(bottle, wineType);
    return match && !match.isApproximate && impliesGrapes(bottle, match.style)
      ? match.style.grapes
      : [];
  });
  return firstGrapes.filter((name) => otherGrapeLists.every((grapes) => grapes.includes(name)));
}

/** A red of Sancerre must be Pinot Noir, but a red of Tuscany is only likely to be Sangiovese. */
function impliesGrapes(bottle: Bottle, style: WineStyle): boolean {
  const { place } = bottle;
  if (style.identifiedBy !== 'type' || isNamedOnLabel(bottle, style)) return true;
  return place !== undefined && getPlaceDistance(place, style) === 0 && !isTopLevelRegion(place);
}
