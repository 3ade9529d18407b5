import MiniSearch from 'minisearch';
import { createLazyGetter } from '../../caching';
import {
  findGrape,
  findPlace,
  getStyle,
  getStylePlaces,
  listAllAromas,
  listPlaceNames,
  normaliseName,
  type Place,
  STYLES,
  type WineStyle,
} from '../../wine';

const FIELD_BOOSTS = { name: 8, grapes: 3, origin: 3, type: 2, aromas: 0.5 };
/** The share of a word's letters that may be wrong. */
const FUZZINESS = 0.25;

function createDocument(style: WineStyle) {
  const { id, name, grapes, country } = style;
  return {
    id,
    name,
    grapes: grapes.flatMap((grape) => [grape, ...(findGrape(grape)?.synonyms ?? [])]).join(' '),
    origin: [...new Set([country, ...getStylePlaces(style).flatMap(listPlaceNames)])].join(' '),
    type: [style.type, style.colour, ...style.labelWords].join(' '),
    aromas: listAllAromas(style).join(' '),
  };
}

const getSearchIndex = createLazyGetter(() => {
  const index = new MiniSearch({
    fields: Object.keys(FIELD_BOOSTS),
    tokenize: (text) => normaliseName(text).split(' '),
    searchOptions: { boost: FIELD_BOOSTS, prefix: true, combineWith: 'AND' },
  });
  index.addAll(STYLES.map(createDocument));
  return index;
});

/** Builds the index ahead of the first query. */
export function prepareStyleSearch(): void {
  getSearchIndex();
}

function searchWords(query: string, fuzzy: number | false): WineStyle[] {
  return getSearchIndex()
    .search(query, { fuzzy })
    .flatMap(({ id }) => getStyle(String(id)) ?? []);
}

/** The styles of the smallest region around `place` that has any. */
function findStylesAround(place: Place | undefined): WineStyle[] {
  if (!place) return [];
  const styles = STYLES.filter((style) => getStylePlaces(style).includes(place));
  return styles.length > 0 ? styles : findStylesAround(place.parents[0]);
}

/** Finds styles by name, grape, place, type or aroma, best first. A blank `query` gives them all. */
export function searchStyles(query: string): readonly WineStyle[] {
  if (query.trim() === '') return STYLES;
  const wordMatches = searchWords(query, false);
  if (wordMatches.length > 0) return wordMatches;
  const placeMatches = findStylesAround(findPlace(query));
  return placeMatches.length > 0 ? placeMatches : searchWords(query, FUZZINESS);
}
