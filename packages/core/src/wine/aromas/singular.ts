/** Plural endings with their singular, most specific first. */
const PLURAL_ENDINGS = [
  ['brioches', 'brioche'],
  ['kiwis', 'kiwi'],
  ['litchis', 'litchi'],
  ['leaves', 'leaf'],
  ['ies', 'y'],
  ['ches', 'ch'],
  ['oes', 'o'],
  ['sses', 'ss'],
  ['ss', 'ss'],
  ['us', 'us'],
  ['is', 'is'],
  ['s', ''],
] as const;

const MIN_PLURAL_LENGTH = 4;

/** Strips the plural ending of a lower-case `word`. The result is a lookup key, not display text. */
export function toSingular(word: string): string {
  if (word.length < MIN_PLURAL_LENGTH || !word.endsWith('s')) return word;
  const endings = PLURAL_ENDINGS.find(([plural]) => word.endsWith(plural));
  return endings ? word.slice(0, -endings[0].length) + endings[1] : word;
}
