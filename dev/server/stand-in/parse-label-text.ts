import type { LabelFields } from '@coach/core/api';
import { MAX_ABV, MAX_NAME_LENGTH } from '@coach/core/grid';
import {
  findCountry,
  findPlace,
  getImpliedGrapes,
  GRAPES,
  isWithinPlace,
  MAX_GRAPE_COUNT,
  normaliseName,
  PLACES,
  STYLES,
} from '@coach/core/wine';

type NameKind = 'grape' | 'country' | 'region' | 'style';

const MAX_NAME_WORD_COUNT = 6;
const PRODUCER_PATTERN =
  /\b(ch[aâ]teau|domaine|maison|weingut|bodegas?|quinta|tenuta|cantina|estate|winery|cellars|vineyards)\b/i;
const VINTAGE_PATTERN = /(?<!(?:since|depuis|seit|desde|dal|est\.?|founded)\s+)\b(?:19|20)\d\d\b/gi;
const ABV_PATTERN = /(?<![\d.,])(\d{1,2}(?:[.,]\d)?)\s*%\s*(?:vol|alc|abv|by vol)/i;

function indexNames(names: readonly string[], kind: NameKind) {
  return names.map((name) => [normaliseName(name), kind] as const);
}

/** Where a name has two meanings, the later entry wins. */
const KIND_BY_NAME = new Map([
  ...STYLES.flatMap((style) => indexNames(style.labelWords, 'style')),
  ...GRAPES.flatMap((grape) => indexNames([grape.name, ...grape.synonyms], 'grape')),
  ...PLACES.flatMap((place) =>
    indexNames([place.name, ...place.synonyms], place.parents.length > 0 ? 'region' : 'country'),
  ),
]);

/** Finds known names from left to right, the longest first, spelt as in `words`. */
function findNames(words: string[]): { text: string; kind: NameKind }[] {
  if (words.length === 0) return [];
  for (let wordCount = MAX_NAME_WORD_COUNT; wordCount > 0; wordCount--) {
    const text = words.slice(0, wordCount).join(' ');
    const kind = KIND_BY_NAME.get(normaliseName(text));
    if (kind) return [{ text, kind }, ...findNames(words.slice(wordCount))];
  }
  return findNames(words.slice(1));
}

/** The first of `regions` that contains no other: Pauillac, not Bordeaux. */
function findMostSpecificRegion(regions: string[]): string | undefined {
  const places = regions.map((region) => findPlace(region));
  return regions.find((_region, index) => {
    const outer = places[index];
    return (
      outer && !places.some((inner) => inner && inner !== outer && isWithinPlace(inner, outer))
    );
  });
}

function parseAbv(text: string): number | null {
  const abv = Number(ABV_PATTERN.exec(text)?.[1]?.replace(',', '.'));
  return abv <= MAX_ABV ? abv : null;
}

/** Picks the reference's names out of a label's recognised text. */
export function parseLabelText(text: string, currentYear: number): LabelFields {
  const lines = text.split('\n');
  const producerLine = lines.find((line) => PRODUCER_PATTERN.test(line));
  const names = lines
    .filter((line) => line !== producerLine)
    .flatMap((line) => findNames(line.match(/\p{L}[\p{L}'’-]*/gu) ?? []));
  const listNames = (kind: NameKind) => [
    ...new Set(names.filter((name) => name.kind === kind).map((name) => name.text)),
  ];

  const region = findMostSpecificRegion(listNames('region')) ?? '';
  const years = (text.match(VINTAGE_PATTERN) ?? []).map(Number);
  const label = {
    grapes: listNames('grape').slice(0, MAX_GRAPE_COUNT),
    region,
    country: findCountry(listNames('country')[0] ?? '')?.name ?? findPlace(region)?.country ?? '',
    vintage: years.find((year) => year <= currentYear) ?? null,
    producer: producerLine?.trim().slice(0, MAX_NAME_LENGTH) ?? null,
    name: listNames('style').join(' ').slice(0, MAX_NAME_LENGTH) || null,
    abv: parseAbv(text),
  };
  return { ...label, suggestedGrapes: label.grapes.length > 0 ? [] : getImpliedGrapes(label) };
}
