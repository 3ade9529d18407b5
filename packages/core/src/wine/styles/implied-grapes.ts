import { readBottle } from './bottle';
import { findStyle } from './find-style';
import { getPlaceDistance } from './place-distance';
import type { WineDetails } from './types';
import { getBottleTypes } from './wine-types';

/**
 * The principal grapes that the wine's place, type and label imply, most usual first: Chardonnay
 * for a Chablis. Empty where they imply none. The wine's own `grapes` are ignored.
 */
export function getImpliedGrapes(wine: WineDetails): string[] {
  const bottle = readBottle({ ...wine, grapes: [] });
  if (bottle.blend.length > 0) return bottle.blend.map(({ grape }) => grape.name);
  const [firstGrapes = [], ...otherGrapeLists] = getBottleTypes(bottle).map((wineType) => {
    const style = findStyle(bottle, wineType)?.style;
    if (!style || style.identifiedBy === 'grape' || style.hasAlternativeGrapes) return [];
    return getPlaceDistance(bottle.place, style) < Infinity ? style.grapes : [];
  });
  return firstGrapes.filter((name) => otherGrapeLists.every((grapes) => grapes.includes(name)));
}
