/** Spoken forms that the wine reference does not list, with the name that each stands for. */
// prettier-ignore
export const NAME_ALIASES = {
  grape: {
    'sav blanc': 'Sauvignon Blanc', 'sauv blanc': 'Sauvignon Blanc', 'cab sav': 'Cabernet Sauvignon',
    'cab sauv': 'Cabernet Sauvignon', 'cab franc': 'Cabernet Franc', 'cab frank': 'Cabernet Franc',
    gsm: 'Grenache', sarah: 'Syrah', sara: 'Syrah', sirah: 'Syrah', wrestling: 'Riesling',
    ganache: 'Grenache', nebula: 'Nebbiolo', gamey: 'Gamay', infidel: 'Zinfandel',
    'carbonate sauvignon': 'Cabernet Sauvignon', 'cabinet sauvignon': 'Cabernet Sauvignon',
  },
  place: {
    french: 'France', italian: 'Italy', spanish: 'Spain', german: 'Germany', portuguese: 'Portugal',
    austrian: 'Austria', hungarian: 'Hungary', greek: 'Greece', australian: 'Australia',
    aussie: 'Australia', chilean: 'Chile', chili: 'Chile', chilli: 'Chile', chilly: 'Chile',
    argentinian: 'Argentina', argentinean: 'Argentina', argentine: 'Argentina',
    'south african': 'South Africa', 'south australian': 'South Australia',
    californian: 'California', tuscan: 'Tuscany', sicilian: 'Sicily', alsatian: 'Alsace',
    tasmanian: 'Tasmania',
  },
} as const;

export const NAME_ABBREVIATIONS = new Map([
  ['st', 'saint'],
  ['sta', 'santa'],
  ['mt', 'mount'],
]);

/** Names that are also everyday words or descriptors, and so need a clear sign of being names. */
// prettier-ignore
export const AMBIGUOUS_NAMES = new Set([
  'orange', 'melon', 'cassis', 'sultana', 'chard', 'pecorino', 'concord', 'mission', 'baroque',
  'regent', 'phoenix', 'rust', 'robe', 'hunter', 'drama', 'darling', 'vulture', 'marches',
  'hilltops', 'turkey', 'china', 'chili', 'chilli', 'chilly', 'us', 'sarah', 'sara', 'cab',
  'ives', 'palette', 'port', 'sherry', 'madeira', 'wrestling', 'ganache', 'nebula', 'gamey',
  'infidel',
]);

/** Rewrites, in order, that turn a name's spelling into how an English speaker says it. */
export const PRONUNCIATION_RULES: readonly (readonly [RegExp, string])[] = [
  [/eaux?\b|aux\b|ault\b|ot\b|ough\b/g, 'o'],
  [/ier\b/g, 'yay'],
  [/(?:et|ais)\b/g, 'ay'],
  [/is\b/g, 'y'],
  [/oire?\b/g, 'war'],
  [/gio/g, 'jo'],
  [/gn/g, 'ny'],
  [/illo\b/g, 'eeyo'],
  [/oja\b/g, 'oka'],
  [/^chia/, 'kia'],
  [/^ch(?=[ae])/, 'sh'],
  [/^gew/, 'gav'],
  [/urz/g, 'erts'],
  [/auv/g, 'ov'],
];
