import { memoiseByKey } from '../../caching';
import type { GridValues } from '../../grid';
import { type Aroma, findAroma } from '../aromas';
import { STYLES } from '../data/styles';
import { listAllAromas } from './style-aromas';
import type { WineStyle } from './types';

/** The fraction of its weight that an aroma keeps when the style only has others of its family. */
const FAMILY_MATCH_FRACTION = 0.35;
const WEIGHT_PER_LOG_RARITY = 0.6;

/** The distinct lexicon entries on the nose and palate. Free text outside the lexicon is dropped. */
export function resolveAromas({ aromaNotes = [], flavourNotes = [] }: GridValues): Aroma[] {
  const aromas = [...aromaNotes, ...flavourNotes].flatMap((text) => findAroma(text) ?? []);
  return [...new Map(aromas.map((aroma) => [aroma.name, aroma])).values()];
}

const getFamily = memoiseByKey((name: string) => findAroma(name)?.family);

const getAromaSets = memoiseByKey((style: WineStyle) => {
  const names = listAllAromas(style);
  return { names: new Set(names), families: new Set(names.map(getFamily)) };
});

/** An aroma that few styles show says more: petrol more than lemon. */
const getAromaWeight = memoiseByKey((name: string): number => {
  const styleCount = STYLES.filter((style) => getAromaSets(style).names.has(name)).length;
  // The offset stops an aroma of one or two styles from outweighing the structure.
  return WEIGHT_PER_LOG_RARITY * Math.log(STYLES.length / (styleCount + 5));
});

/** How strongly `aroma` speaks against `style`: 0 if the style shows it. */
export function getAromaPenalty(aroma: Aroma, style: WineStyle): number {
  const { names, families } = getAromaSets(style);
  if (names.has(aroma.name)) return 0;
  return getAromaWeight(aroma.name) * (families.has(aroma.family) ? 1 - FAMILY_MATCH_FRACTION : 1);
}
