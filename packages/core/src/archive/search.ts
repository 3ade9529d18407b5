import {
  findCountry,
  findPlace,
  getImpliedGrapes,
  listPlaceNames,
  normaliseName,
  parseBlend,
  type WineReveal,
} from '../wine';

/** The wine's own details, every name of its grapes, and every region that contains it. */
export function listWineNames(wine: WineReveal): string[] {
  const blend = parseBlend(wine.grapes.length > 0 ? wine.grapes : getImpliedGrapes(wine));
  const place = findPlace(wine.region, wine.country) ?? findCountry(wine.country);
  return [
    ...[wine.producer, wine.name, wine.region, wine.country, wine.vintage].map((detail) =>
      String(detail ?? ''),
    ),
    ...blend.flatMap(({ name, grape }) => (grape ? [name, grape.name, ...grape.synonyms] : name)),
    ...(place ? listPlaceNames(place) : []),
  ];
}

/** The distinct normalised words of `names`, each after a space. */
export function createSearchText(names: string[]): string {
  const words = new Set(normaliseName(names.join(' ')).split(' '));
  return ` ${[...words].join(' ')}`;
}

/** Matches a result of `createSearchText` in which every word of `query` begins a word. */
export function createSearchMatcher(query: string): (searchText: string) => boolean {
  // Each word is also tried as typed: "st" normalises to "saint", but may begin "Stellenbosch".
  const terms = query
    .toLowerCase()
    .split(/\s+/)
    .map((word) => ({
      typed: ` ${word}`,
      parts: normaliseName(word)
        .split(' ')
        .map((part) => ` ${part}`),
    }));
  return (searchText) =>
    terms.every(
      ({ typed, parts }) =>
        searchText.includes(typed) || parts.every((part) => searchText.includes(part)),
    );
}
