import type { WineColour } from '../../../grid';
import type { FullScaleValue, StepShifts } from '../../styles/types';

// Every term matches as whole words, whatever the case, accents or punctuation.

/** "Rosé" itself is read apart, because without its accent it is also a word in estates' names. */
// prettier-ignore
export const COLOUR_TERMS: Record<WineColour, readonly string[]> = {
  white: ['white', 'blanc', 'blanco', 'branco', 'bianco', 'weiss', 'weisswein', 'ambré'],
  rosé: [
    'rosado', 'rosato', 'rosat', 'roséwein', 'blush', 'pink', 'chiaretto', 'weissherbst', 'vin gris',
    'clairet', 'schilcher', 'oeil de perdrix', "cerasuolo d'abruzzo", 'white zinfandel',
    'white merlot', 'gris de gris', 'clarete',
  ],
  red: ['red', 'rouge', 'tinto', 'rosso', 'negre', 'rot', 'rotwein'],
};

/** Names of wines that end in a colour word which is not the wine's colour. */
export const NON_COLOUR_PHRASES = ['cheval blanc', 'moulin blanc', 'moulin rouge'];

export const WHITE_FROM_BLACK_GRAPES_TERMS = ['blanc de noirs', 'blanc de noir'];

// prettier-ignore
export const TYPE_TERMS = {
  fortified: [
    'fortified', 'vin doux naturel', 'vdn', 'liquoroso', 'licoroso', 'generoso', 'liqueur muscat',
    'tawny', 'ruby port', 'vintage port', 'white port', 'cape vintage', 'cape ruby', 'sherry',
    'oloroso', 'amontillado', 'topaque', 'apera', 'jerepigo', 'lbv', 'late bottled', 'palo cortado',
    'vin de liqueur', 'vino de licor', 'mistela',
  ],
  sparkling: [
    'bruto', 'schaumwein', 'perlwein', 'pezsgő', 'método tradicional', 'méthode ancestrale',
    'bubbly', 'millesimato', 'col fondo', 'satèn', 'mcc',
    'sparkling', 'brut', 'spumante', 'frizzante', 'espumante', 'espumoso', 'frisante', 'sekt',
    'winzersekt', 'crémant', 'mousseux', 'pétillant', 'pet nat', 'cap classique', 'pas dosé',
    'metodo classico', 'méthode traditionnelle', 'traditional method', 'champenoise', 'charmat',
  ],
  sweet: [
    'late harvest', 'vendanges tardives', 'vendange tardive', 'cosecha tardía', 'colheita tardia',
    'vendemmia tardiva', 'moelleux', 'liquoreux', 'passito', 'recioto', 'botrytis', 'noble rot',
    'noble riesling', 'straw wine', 'vin de paille', 'dessert', 'beerenauslese',
    'trockenbeerenauslese', 'vin santo', 'vinsanto', 'ausbruch', 'strohwein', 'schilfwein',
    'vendimia tardía', 'tardío', 'botrytised', 'cordon cut', 'cane cut', 'dolce naturale',
    'grains nobles',
  ],
} as const;

/** Words that suggest a type, but also stand on other wines. They make the type unclear. */
// prettier-ignore
export const TYPE_HINTS = {
  fortified: ['port', 'solera', 'rancio', 'liqueur', 'vin doux'],
  sparkling: [
    'blanc de blancs', 'blanc de noirs', 'blanc de noir', 'champagne', 'prosecco', 'bubbles', 'fizz',
    'extra dry', 'ancestral', 'dosage',
  ],
  sweet: [
    'sweet', 'dolce', 'dulce', 'doce', 'doux', 'süss', 'edelsüss', 'édes', 'noble', 'auslese',
    'late picked',
  ],
} as const;

/** With little alcohol, a wine with one of these words is sold both as a white and as a sweet wine. */
export const LATE_PICKING_TERMS = ['spätlese'];

/** Where several terms are on one label, the longest decides: "demi-sec" is not "sec". */
export type SweetnessTerms = Partial<Record<FullScaleValue<'sweetness'>, readonly string[]>>;

// prettier-ignore
export const STILL_SWEETNESS_TERMS: SweetnessTerms = {
  dry: ['dry', 'sec', 'seco', 'secco', 'trocken', 'auslese trocken', 'száraz'],
  'off-dry': ['off-dry', 'halbtrocken', 'feinherb', 'sec tendre', 'abboccato', 'meio seco'],
  'medium-dry': ['medium dry', 'semi-dry', 'demi-sec', 'semi-seco', 'semiseco', 'liebfraumilch'],
  'medium-sweet': [
    'medium sweet', 'semi-sweet', 'semisweet', 'semi-dulce', 'semidulce', 'lieblich', 'amabile',
    'suave', 'sweet', 'auslese',
  ],
  sweet: ['moelleux', 'doux', 'dolce', 'dulce', 'doce', 'süss', 'édes', 'late harvest'],
};

// prettier-ignore
export const SPARKLING_SWEETNESS_TERMS: SweetnessTerms = {
  dry: ['brut', 'bruto', 'nature', 'pas dosé', 'zero dosage', 'dosaggio zero'],
  'off-dry': ['extra dry', 'extra sec', 'extra seco', 'extra trocken', 'secco'],
  'medium-dry': ['dry', 'sec', 'seco', 'trocken'],
  'medium-sweet': [
    'demi-sec', 'semi-seco', 'semiseco', 'meio seco', 'halbtrocken', 'amabile', 'semi-sweet',
    'medium dry',
  ],
  sweet: ['doux', 'dolce', 'dulce', 'doce', 'sweet'],
};

/** A style that is dry already, such as Fino, stays dry under an `off-dry` term. */
export const FORTIFIED_SWEETNESS_TERMS: SweetnessTerms = {
  dry: ['vergine'],
  'off-dry': ['dry', 'seco', 'secco', 'sercial'],
  'medium-dry': ['medium dry', 'meio seco', 'semisecco'],
  'medium-sweet': ['medium sweet', 'medium rich', 'meio doce'],
};

export const SWEET_WINE_SWEETNESS_TERMS: SweetnessTerms = {
  'medium-sweet': ['medium sweet', 'semi-sweet', 'lieblich', 'spätlese'],
  luscious: ['eszencia', 'essencia', 'grains nobles'],
};

export interface LabelTier {
  terms: readonly string[];
  /** Appellations that are of this tier even where the label does not say so. */
  places?: readonly string[];
  /** Omitted where the terms mean the same in every country. */
  countries?: readonly string[];
  shifts: StepShifts;
  /** Multiplies the ages at which the style develops, matures and tires. */
  longevity: number;
  /** Whether the terms imply oak: in any wine, or in a red only. */
  oak?: 'always' | 'red';
}

/** A young wine with a few months in oak, which ranks below Crianza. */
export const BRIEF_OAK_TERMS = ['roble'];

type TierEffect = Pick<LabelTier, 'shifts' | 'longevity'>;

const TOP_TIER: TierEffect = {
  shifts: {
    noseIntensity: 0.6,
    flavourIntensity: 0.6,
    body: 0.6,
    tannin: 0.4,
    finish: 0.9,
    quality: 0.6,
  },
  longevity: 1.5,
};

const MINOR_TIER: TierEffect = {
  shifts: { flavourIntensity: 0.25, body: 0.25, tannin: 0.2, finish: 0.4, quality: 0.25 },
  longevity: 1.15,
};

/** The first tier with a term on the label applies. */
// prettier-ignore
export const LABEL_TIERS: readonly LabelTier[] = [
  {
    terms: ['nouveau', 'primeur', 'novello', 'joven', 'steinfeder', 'petit chablis'],
    shifts: { body: -0.5, tannin: -0.6, finish: -0.6, quality: -0.3 },
    longevity: 0.7,
  },
  { terms: ['cru classé'], ...TOP_TIER },
  // An appellation that hundreds of estates use, and no rank.
  { terms: ['saint-émilion grand cru'], ...MINOR_TIER },
  {
    terms: ['grand cru', 'gran selezione', 'grosses gewächs', 'gg', 'grosse lage', 'smaragd'],
    places: [
      'Chambertin', 'Chambertin-Clos de Bèze', 'Chapelle-Chambertin', 'Charmes-Chambertin',
      'Griotte-Chambertin', 'Latricières-Chambertin', 'Mazis-Chambertin', 'Mazoyères-Chambertin',
      'Ruchottes-Chambertin', 'Clos de la Roche', 'Clos Saint-Denis', 'Clos des Lambrays',
      'Clos de Tart', 'Musigny', 'Bonnes-Mares', 'Clos de Vougeot', 'Romanée-Conti', 'La Romanée',
      'La Tâche', 'Richebourg', 'Romanée-Saint-Vivant', 'La Grande Rue', 'Échezeaux',
      'Grands Échezeaux', 'Corton', 'Corton-Charlemagne', 'Charlemagne', 'Montrachet',
      'Bâtard-Montrachet', 'Chevalier-Montrachet', 'Bienvenues-Bâtard-Montrachet',
      'Criots-Bâtard-Montrachet',
    ],
    ...TOP_TIER,
  },
  {
    terms: ['passito', 'vin de paille', 'straw wine', 'strohwein'],
    shifts: { flavourIntensity: 0.6, body: 0.8, finish: 0.8, quality: 0.5 },
    longevity: 1.8,
  },
  {
    terms: ['appassimento', 'appassite', 'sforzato', 'sfursat', 'ripasso'],
    shifts: {
      colourIntensity: 0.4, flavourIntensity: 0.6, body: 0.8, sweetness: 0.4, finish: 0.4,
    },
    longevity: 1.1,
  },
  {
    terms: ['gran reserva', 'grande reserva', 'grand reserve', 'garrafeira'],
    shifts: {
      noseIntensity: 0.5, flavourIntensity: 0.5, body: 0.6, tannin: 0.6, finish: 0.8, quality: 0.6,
    },
    longevity: 1.6,
    oak: 'red',
  },
  {
    terms: ['premier cru', '1er cru', 'erste lage'],
    shifts: { flavourIntensity: 0.4, body: 0.3, tannin: 0.3, finish: 0.6, quality: 0.45 },
    longevity: 1.25,
  },
  {
    terms: ['riserva', 'reserva', 'reserve'],
    countries: ['Spain', 'Italy', 'Portugal', 'Austria'],
    shifts: { flavourIntensity: 0.4, body: 0.5, tannin: 0.5, finish: 0.7, quality: 0.45 },
    longevity: 1.4,
    oak: 'red',
  },
  {
    terms: [
      'barrel', 'barrique', 'barrica', 'oak aged', 'oaked', 'wooded', 'fût de chêne',
      'fûts de chêne', 'crianza',
    ],
    shifts: { flavourIntensity: 0.3, body: 0.45, tannin: 0.4, finish: 0.4 },
    longevity: 1.2,
    oak: 'always',
  },
  {
    terms: BRIEF_OAK_TERMS,
    shifts: { tannin: -0.3, finish: -0.4, quality: -0.4 },
    longevity: 0.7,
    oak: 'always',
  },
  { terms: ['unoaked', 'unwooded', 'no oak'], shifts: { body: -0.5 }, longevity: 0.9 },
  {
    terms: [
      'old vine', 'old vines', 'vieilles vignes', 'viñas viejas', 'vinhas velhas', 'alte reben',
      'vecchie vigne', 'single vineyard',
    ],
    shifts: { flavourIntensity: 0.5, body: 0.4, tannin: 0.2, finish: 0.5, quality: 0.4 },
    longevity: 1.2,
  },
  {
    terms: ['superiore', 'supérieur', 'villages', 'classico', 'cru bourgeois', 'reserve', 'reserva'],
    ...MINOR_TIER,
  },
];

export const UNOAKED_TERMS = ['unoaked', 'unwooded', 'no oak', 'sin crianza', 'inox', 'joven'];

/** Origins that mostly stand on high-volume wines. A place inside one of them is not affected. */
// prettier-ignore
export const HIGH_VOLUME_PLACES = [
  'Central Valley', 'San Joaquin Valley', 'Madera', 'Clarksburg', 'Riverland', 'Riverina',
  'Murray Darling', 'Swan Hill', 'Breede River Valley', 'Worcester', 'Breedekloof',
  'Olifants River', 'East Mendoza', 'La Mancha', 'Valdepeñas', 'Friuli Grave', 'California',
  'South Eastern Australia', 'Western Cape', 'Castilla-La Mancha', 'Delle Venezie', 'Puglia',
  'Sicily', 'Rubicone',
];

/** Every term above that describes a wine, and the common ones that move no key. */
// prettier-ignore
export const LABEL_TERMS: readonly string[] = [
  ...[
    COLOUR_TERMS, TYPE_TERMS, TYPE_HINTS, STILL_SWEETNESS_TERMS, SPARKLING_SWEETNESS_TERMS,
    SWEET_WINE_SWEETNESS_TERMS,
  ].flatMap((termsByValue) => Object.values<readonly string[]>(termsByValue).flat()),
  ...LABEL_TIERS.flatMap(({ terms }) => terms),
  ...UNOAKED_TERMS,
  'barrel aged', 'barrel fermented', 'bush vine', 'bush vines', 'classic', 'cuvée', 'estate',
  'ice wine', 'oak', 'private', 'selection', 'SGN', 'special', 'TBA',
];
