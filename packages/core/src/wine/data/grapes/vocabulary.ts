/**
 * Labels use each of these `names` for any of the `grapes`. The bare name matches every one of them,
 * while the grapes stay different from each other.
 */
export const GRAPE_FAMILIES: readonly { names: readonly string[]; grapes: readonly string[] }[] = [
  {
    names: ['Muscat', 'Moscato', 'Moscatel', 'Muscatel'],
    grapes: [
      'Muscat Blanc à Petits Grains',
      'Muscat of Alexandria',
      'Muscat Ottonel',
      'Moscato Giallo',
      'Moscatel Roxo',
    ],
  },
  {
    names: ['Malvasia'],
    grapes: [
      'Malvasia di Candia',
      'Malvasia di Candia Aromatica',
      'Malvasia del Lazio',
      'Malvasia Fina',
      'Malvasia Istriana',
      'Malvasía Volcánica',
    ],
  },
  {
    names: ['Lambrusco'],
    grapes: [
      'Lambrusco di Sorbara',
      'Lambrusco Grasparossa',
      'Lambrusco Maestri',
      'Lambrusco Marani',
      'Lambrusco Salamino',
    ],
  },
  {
    names: ['Trebbiano'],
    grapes: [
      'Trebbiano Toscano',
      'Trebbiano Abruzzese',
      'Trebbiano Romagnolo',
      'Trebbiano Spoletino',
    ],
  },
];

/** Keys are lower case. */
export const BLEND_ABBREVIATIONS: ReadonlyMap<string, readonly string[]> = new Map([
  ['gsm', ['Grenache', 'Syrah', 'Mourvèdre']],
  ['sgm', ['Syrah', 'Grenache', 'Mourvèdre']],
  ['sbs', ['Sauvignon Blanc', 'Sémillon']],
  ['ssb', ['Sémillon', 'Sauvignon Blanc']],
]);

/** Words beside a grape's name that say nothing about the wine, and so are dropped. */
export const GRAPE_QUALIFIERS: readonly string[] = [
  'blend',
  'blend of',
  'based',
  'dominant',
  'dominated',
  'led',
  'mainly',
  'mostly',
  'predominantly',
  'some',
  'a',
  'grape',
  'grapes',
  'varietal',
  'organic',
  'probably',
  'possibly',
  'maybe',
  'perhaps',
  'I think',
];

/** Beside a grape of the other colour, one of these makes another grape: Cabernet Blanc. */
export const GRAPE_COLOUR_WORDS: Readonly<Record<'white' | 'black', readonly string[]>> = {
  white: ['white', 'blanc', 'blanco', 'bianco', 'branco', 'weiss'],
  black: ['red', 'rouge', 'tinto', 'rosso', 'negre', 'rot'],
};

/** The words of a placeholder such as "n/a", "not stated" or "various local varieties". */
// prettier-ignore
export const GRAPE_PLACEHOLDER_WORDS: readonly string[] = [
  'n', 'na', 'a', 'no', 'none', 'not', 'unknown', 'unsure', 'unspecified', 'unstated', 'tbc', 'tbd',
  'idk', 'don', 't', 'dont', 'know', 'known', 'idea', 'sure', 'stated', 'specified', 'listed',
  'given', 'on', 'label', 'various', 'several', 'many', 'multiple', 'mix', 'mixed', 'blended',
  'field', 'local', 'native', 'indigenous', 'traditional', 'proprietary', 'other', 'others', 'grape',
  'grapes', 'variety', 'varieties', 'varietals', 'style', 'assemblage', 'meritage', 'super',
  'i', 'dunno', 'clue',
];
