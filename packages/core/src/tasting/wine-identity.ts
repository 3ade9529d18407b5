import { findCountry, normaliseName, parseBlend, type WineReveal } from '../wine';

function serialiseWine(wine: WineReveal): string {
  const grapes = parseBlend(wine.grapes).map(({ name, grape, share }) => [
    grape?.name ?? normaliseName(name),
    share,
  ]);
  const country = findCountry(wine.country)?.name ?? wine.country;
  const names = [country, wine.region, wine.producer, wine.name].map((name) =>
    normaliseName(name ?? ''),
  );
  return JSON.stringify([grapes, names, wine.vintage, wine.type, wine.colour, wine.abv]);
}

/** Ignores case, accents, grape synonyms and how the details were entered. */
export function isSameWine(first: WineReveal, second: WineReveal): boolean {
  return serialiseWine(first) === serialiseWine(second);
}
