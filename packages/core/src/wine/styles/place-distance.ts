import { isWithinPlace, type Place } from '../names';
import { getStylePlaces } from './lookup';
import type { WineStyle } from './types';

/** Counts levels upwards from `place`, stopping below the country. Infinity if nothing matches. */
function countLevelsUntil(place: Place | undefined, isMatch: (place: Place) => boolean): number {
  if (!place || place.parents.length === 0) return Infinity;
  if (isMatch(place)) return 0;
  return 1 + Math.min(...place.parents.map((parent) => countLevelsUntil(parent, isMatch)));
}

/** The number of levels from `place` up to one of the style's places. */
export function getPlaceDistance(place: Place | undefined, style: WineStyle): number {
  if (place?.country !== style.country) return Infinity;
  return countLevelsUntil(place, (ancestor) => getStylePlaces(style).includes(ancestor));
}

/** The number of levels from `place` up to a region that contains one of the style's places. */
export function getSharedRegionDistance(place: Place | undefined, style: WineStyle): number {
  return countLevelsUntil(place, (ancestor) =>
    getStylePlaces(style).some((stylePlace) => isWithinPlace(stylePlace, ancestor)),
  );
}

/** True for a place directly below its country, such as Tuscany. */
export function isTopLevelRegion(place: Place): boolean {
  return place.parents.some((parent) => parent.parents.length === 0);
}
