/** Words that name a value of one field outright. Context still decides whether they are calls. */

export const CLARITY_PHRASES = {
  clear: ['clear', 'crystal clear', 'limpid', 'claire'],
  hazy: ['hazy', 'cloudy', 'murky', 'turbid', 'haze', 'hazey'],
} as const;

// prettier-ignore
export const HUE_PHRASES = {
  'lemon-green': ['lemon green', 'greenish lemon'],
  lemon: ['lemon yellow?', 'lemmon|lennon'],
  gold: ['gold|golden yellow?', 'yellow gold'],
  amber: ['amber', 'ember'],
  pink: ['pink', 'rose pink'],
  salmon: ['salmon|samon pink?', 'pink|pinky|pinkish orange', 'orange|orangey pink'],
  orange: ['orange'],
  purple: ['purple red?'],
  ruby: ['ruby|rubi|rudy red?'],
  garnet: ['garnet|garnett|garnish|garner red?'],
  tawny: ['tawny|tawney|tony|tawnee'],
  brown: ['brown'],
  /** Not on the grid: "pale straw" calls the depth and leaves the colour blank. */
  other: ['straw yellow?', 'yellow', 'red', 'green', 'brick|cherry|blood red', 'brick', 'crimson', 'copper', 'magenta', 'mahogany', 'onion skin'],
} as const;

// prettier-ignore
export const DEVELOPMENT_PHRASES = {
  youthful: ['youthful', 'youth full'],
  developing: ['developing', 'some|showing development', 'signs of development', 'starting|beginning|started to develop'],
  'fully developed': ['fully|full developed|develop|mature|matured|evolved'],
  tired: ['tired', 'tired or|and? past|passed its|it s? best'],
} as const;

// prettier-ignore
export const SWEETNESS_PHRASES = {
  dry: ['dry', 'bone dry'],
  'off-dry': ['off dry|try', 'offdry', 'semi dry'],
  'medium-dry': ['medium|med|m dry'],
  'medium-sweet': ['medium|med|m|semi|moderately sweet|suite'],
  sweet: ['sweet', 'suite', 'fully sweet'],
  luscious: ['luscious', 'lusciously sweet'],
} as const;

// prettier-ignore
export const QUALITY_PHRASES = {
  faulty: ['faulty'],
  poor: ['poor'],
  acceptable: ['acceptable', 'exceptable'],
  good: ['good'],
  'very good': ['very|v good', 'vg'],
  outstanding: ['outstanding', 'out standing', 'excellent'],
} as const;

/** Ordinary words that are a value only directly beside their field's name: "quality is pour". */
export const LABELLED_WORDS = {
  development: new Map([
    ['young', 'youthful'],
    ['useful', 'youthful'],
    ['developed', 'fully developed'],
    ['mature', 'fully developed'],
  ]),
  quality: new Map([
    ['pour', 'poor'],
    ['pore', 'poor'],
  ]),
} as const;
