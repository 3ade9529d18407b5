import {
  findCountry,
  findGrape,
  findPlace,
  normaliseName,
  parseBlend,
  type BlendComponent,
  type WineReveal,
} from '@coach/core/wine';

const APPELLATION_SUFFIX = / (aoc|aop|ac|doc|docg|doca|doq|dop|do|dac|pdo|ava|gi|wo)$/;

/** Removes case, accents and punctuation. Unlike `normaliseName`, it leaves the words readable. */
function foldText(text: string | null | undefined): string {
  return (text ?? '')
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim();
}

function normaliseGrapeName({ name, grape }: BlendComponent): string {
  const text = foldText(name);
  // "White Zinfandel" names a style as well as a grape.
  const namesStyle = grape?.colour === 'black' && text.startsWith('white ');
  return grape && !namesStyle ? grape.name : text;
}

/** Orders by share, then by name. Without shares the first grape stays first: it leads the blend. */
function normaliseGrapes(entries: string[]): string[] {
  return parseBlend(entries)
    .map((component, index) => ({
      name: normaliseGrapeName(component),
      share: component.share,
      weight: component.share ?? (index === 0 ? 100 : 0),
    }))
    .sort((a, b) => b.weight - a.weight || a.name.localeCompare(b.name, 'en'))
    .map(({ name, share }) => (share === undefined || share === 100 ? name : `${name} ${share}%`));
}

/** Keeps text that says more than its place, such as "Chablis Grand Cru" or "Moscatel de Setúbal". */
function normaliseRegion(region: string, country: string): string {
  const text = foldText(region).replace(APPELLATION_SUFFIX, '');
  const place = findPlace(text, country);
  if (!place || text.split(' ').some((word) => findGrape(word))) return text;
  const placeNames = [place.name, ...place.synonyms].map(normaliseName);
  return placeNames.includes(normaliseName(text)) ? place.name : text;
}

/** Gives one form to the ways in which classmates type the same wine. */
export function normaliseWine(wine: WineReveal): WineReveal {
  const country = wine.country ? findCountry(wine.country)?.name : findPlace(wine.region)?.country;
  return {
    source: 'typed',
    grapes: normaliseGrapes(wine.grapes),
    country: country ?? foldText(wine.country),
    region: normaliseRegion(wine.region, wine.country),
    vintage: wine.vintage ?? null,
    producer: foldText(wine.producer) || null,
    name: foldText(wine.name) || null,
    type: wine.type ?? null,
    colour: wine.colour ?? null,
    abv: wine.abv ?? null,
  };
}
