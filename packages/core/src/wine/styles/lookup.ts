import { createLazyGetter, memoiseByKey } from '../../caching';
import { STYLES } from '../data/styles';
import { GRAPES_BY_FALLBACK_STYLE } from '../data/styles/grape-styles';
import { type Grape, type Place, PLACES } from '../names';
import type { WineStyle } from './types';

const getStylesById = createLazyGetter(() => new Map(STYLES.map((style) => [style.id, style])));

const getPlacesByPath = createLazyGetter(
  () => new Map(PLACES.map((place) => [`${place.country}/${place.name}`, place])),
);

export function getStyle(id: string): WineStyle | undefined {
  return getStylesById().get(id);
}

export const getStylePlaces = memoiseByKey(({ country = '', places }: WineStyle): Place[] =>
  places.flatMap((name) => getPlacesByPath().get(`${country}/${name}`) ?? []),
);

/** The styles that stand for `grape` when the origin points to no other, one for each wine type. */
export const getFallbackStyles = memoiseByKey((grape: Grape): WineStyle[] =>
  Object.entries(GRAPES_BY_FALLBACK_STYLE)
    .filter(([, grapeNames]) => grapeNames.includes(grape.name))
    .flatMap(([styleId]) => getStyle(styleId) ?? []),
);

export function listsGrape(style: WineStyle, grape: Grape): boolean {
  return style.grapes.includes(grape.name) || (style.blendingGrapes ?? []).includes(grape.name);
}
