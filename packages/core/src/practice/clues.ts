import { FIELD_LABELS, formatValue, type GridValues, type Level, type ScaleField } from '../grid';
import { formatList } from '../text';
import { getTellingCalls, type WineStyle } from '../wine';

const MAX_CLUES_PER_KIND = 2;

/** A call as it reads inside a sentence: "high acidity", "a dry palate". */
export function formatCall(field: ScaleField, value: string): string {
  if (field === 'development') return `a ${value} nose`;
  if (field === 'sweetness' && value !== 'medium') {
    return `${value === 'off-dry' ? 'an' : 'a'} ${value} palate`;
  }
  const phrase = `${formatValue(value)} ${FIELD_LABELS[field].toLowerCase()}`;
  return field === 'finish' ? `a ${phrase}` : phrase;
}

/** What in a note fits one style and speaks against another, the most decisive first. */
export interface Clues {
  calls: string[];
  aromas: string[];
}

export function findClues(
  grid: GridValues,
  level: Level,
  style: WineStyle,
  rivalStyle: WineStyle,
): Clues {
  // What would have misled a taster of the rival is what points to `style`.
  const { calls, misleadingAromas } = getTellingCalls(grid, level, rivalStyle, style);
  return {
    calls: calls.flatMap(({ field, call }) => (call ? formatCall(field, call) : [])),
    aromas: misleadingAromas,
  };
}

/** The strongest clues as a phrase; the empty string if there are none. */
export function formatClues({ calls, aromas }: Clues): string {
  return formatList([calls, aromas].flatMap((clues) => clues.slice(0, MAX_CLUES_PER_KIND)));
}

/** What either style's entry says about telling it from the other, `first`'s entry first. */
export function getLookAlikeTips(first: WineStyle, second: WineStyle): string[] {
  const lookAlikes = [
    ...first.lookAlikes.filter(({ styleId }) => styleId === second.id),
    ...second.lookAlikes.filter(({ styleId }) => styleId === first.id),
  ];
  return [...new Set(lookAlikes.map(({ difference }) => difference))];
}
