export const MEDIUM_WORDS = ['medium', 'med', 'm', 'moderate', 'mod', 'median', 'meduim'];

/** A full stop after one of these ends no sentence. */
export const ABBREVIATIONS = new Set([
  'med',
  'mod',
  'alc',
  'approx',
  'st',
  'sta',
  'mt',
  'v',
  'int',
  'cab',
]);

// prettier-ignore
export const FILLERS = new Set([
  'um', 'umm', 'uh', 'uhh', 'uhm', 'er', 'erm', 'err', 'ah', 'eh', 'hm', 'hmm', 'hmmm', 'mm', 'mmm',
]);

export const SYMBOL_WORDS = new Map([
  ['+', 'plus'],
  ['−', 'minus'],
  ['%', 'percent'],
  ['&', 'and'],
  ['½', 'half'],
]);

// prettier-ignore
export const NUMBER_WORDS = new Map(Object.entries({
  one: 1, two: 2, three: 3, four: 4, five: 5, six: 6, seven: 7, eight: 8, nine: 9, ten: 10,
  eleven: 11, twelve: 12, thirteen: 13, fourteen: 14, fifteen: 15, sixteen: 16, seventeen: 17,
  eighteen: 18, nineteen: 19, twenty: 20, thirty: 30, forty: 40, fifty: 50, sixty: 60,
  seventy: 70, eighty: 80, ninety: 90,
}));
