import type { WineTypeAndColour } from '../../styles/types';

/**
 * By place name, the grapes of an appellation that no style describes: at most one white and one
 * black. Of two, the wine's colour chooses.
 */
export const APPELLATION_GRAPES: Readonly<Record<string, readonly string[]>> = {
  Ajaccio: ['Mammolo', 'Vermentino'],
  Apremont: ['Jacquère'],
  Beaujolais: ['Gamay', 'Chardonnay'],
  'Beaujolais-Villages': ['Gamay', 'Chardonnay'],
  'Castel del Monte': ['Nero di Troia', 'Bombino Bianco'],
  Cirò: ['Gaglioppo', 'Greco Bianco'],
  Colares: ['Ramisco', 'Malvasia'],
  Commandaria: ['Xynisteri'],
  'Côte Roannaise': ['Gamay'],
  'Côtes du Forez': ['Gamay'],
  'Cour-Cheverny': ['Romorantin'],
  Dézaley: ['Chasselas'],
  Dingač: ['Plavac Mali'],
  Fronton: ['Négrette'],
  Gutturnio: ['Barbera'],
  Mâcon: ['Chardonnay', 'Gamay'],
  Marcillac: ['Fer Servadou'],
  Patrimonio: ['Sangiovese', 'Vermentino'],
  Postup: ['Plavac Mali'],
  'Pouilly-sur-Loire': ['Chasselas'],
  Ramandolo: ['Verduzzo'],
  Ribeiro: ['Treixadura', 'Caíño Tinto'],
  Samos: ['Muscat Blanc à Petits Grains'],
  'Teroldego Rotaliano': ['Teroldego'],
  Touraine: ['Sauvignon Blanc', 'Gamay'],
  Tsinandali: ['Rkatsiteli'],
  'Verduno Pelaverga': ['Pelaverga'],
  Vesuvio: ['Piedirosso', 'Coda di Volpe'],
};

/** Grape names that are also the names of producers, people or places: Ca' del Bosco, Mission Hill. */
// prettier-ignore
export const AMBIGUOUS_GRAPE_NAMES = [
  'Amaral', 'Baroque', 'Bergeron', 'Bianca', 'Bosco', 'Bouchet', 'Breton', 'Calabrese', 'Domina',
  'Duras', 'Favorita', 'Fer', 'Frontenac', 'Goethe', 'Isabel', 'Isabella', 'Ives', 'Lado', 'Lenoir',
  'Lorena', 'Marquette', 'Mission', 'Monica', 'Niagara', 'Norton', 'Optima', 'Ortega', 'Perera',
  'Phoenix', 'Pressac', 'Regent', 'Rondo', 'Rubin', 'Sacy', 'Vidal',
];

export interface OriginTypes {
  /** A place inside one of these is not affected. */
  places: readonly string[];
  /** The entry applies only to a wine of exactly these grapes. Omitted where any grapes will do. */
  grapes?: readonly string[];
  types: readonly WineTypeAndColour[];
}

/** Types that an origin makes so much of that a label without a type word does not rule them out. */
// prettier-ignore
export const COMMON_ORIGIN_TYPES: readonly OriginTypes[] = [
  {
    places: [
      'Provence', 'Côtes de Provence', 'Sainte-Victoire', "Coteaux d'Aix-en-Provence",
      'Coteaux Varois en Provence', 'Var', 'Rosé des Riceys',
    ],
    types: [{ type: 'rosé', colour: 'rosé' }],
  },
  {
    places: ['Bandol', 'Les Baux-de-Provence', 'Alpilles', 'Palette', 'Bellet'],
    grapes: [],
    types: [{ type: 'red', colour: 'red' }, { type: 'rosé', colour: 'rosé' }],
  },
  {
    places: ['Kent', 'Sussex', 'East Sussex', 'West Sussex', 'Hampshire', 'Surrey', 'Dorset'],
    grapes: ['Pinot Noir'],
    types: [{ type: 'red', colour: 'red' }, { type: 'rosé', colour: 'rosé' }],
  },
  {
    places: ['Oltrepò Pavese'],
    grapes: ['Pinot Noir'],
    types: [{ type: 'sparkling', colour: 'white' }],
  },
  {
    places: ['Penedès'],
    grapes: ['Macabeo', 'Xarel·lo', 'Parellada'],
    types: [{ type: 'sparkling', colour: 'white' }],
  },
  {
    places: ['Távora-Varosa', 'Pinto Bandeira', 'Lessini Durello', 'Seyssel'],
    types: [{ type: 'sparkling', colour: 'white' }],
  },
  {
    places: ['Ramandolo', 'Malvasia delle Lipari', 'Samos', 'Commandaria', 'Málaga', 'Cotnari'],
    types: [{ type: 'sweet', colour: 'white' }],
  },
  {
    places: ['Samos', 'Commandaria', 'Carcavelos', 'Rivesaltes'],
    types: [{ type: 'fortified', colour: 'white' }],
  },
];
