import type { WineColour } from '../../grid';
import { STYLES } from '../data/styles';
import {
  COLOUR_TERMS,
  NON_COLOUR_PHRASES,
  WHITE_FROM_BLACK_GRAPES_TERMS,
} from '../data/styles/label-terms';
import type { Bottle } from './bottle';
import { hasTerm, toLabelText } from './label';
import { startsWithGrape } from './label-grapes';
import { getPlaceDistance } from './place-distance';

type ColourEvidence = Pick<Bottle, 'blend' | 'place' | 'labelText' | 'descriptionText'>;

const ACCENTED_ROSE = /\bros[éè](?![a-z])/i;
/** Without its accent, the word counts only at the end of a name or before a label term. */
const UNACCENTED_ROSE =
  /(?<!\b(?:la|the|de|delle) )\brose\s*(?:,|$|\d|brut|extra|sec|demi|dry|nv|reserv|of |wine)/i;
/** What follows a colour word that describes the wine: the end of a field, a year or a noun. */
const COLOUR_WORD_SEQUEL = /^(?:$| |\d|(?:wine|blend|du) )/;

/** Reads the colour that `title`, the wine's name and region, states. */
export function readLabelColour(title: string, evidence: ColourEvidence): WineColour | undefined {
  const isRose = ACCENTED_ROSE.test(title.normalize('NFC')) || UNACCENTED_ROSE.test(title);
  if (isRose || hasTerm(evidence.labelText, COLOUR_TERMS.rosé)) return 'rosé';
  const { descriptionText } = evidence;
  if (hasTerm(descriptionText, WHITE_FROM_BLACK_GRAPES_TERMS)) return 'white';
  if (hasTerm(descriptionText, NON_COLOUR_PHRASES)) return undefined;
  return (['red', 'white'] as const).find(
    (colour) =>
      hasTerm(descriptionText, COLOUR_TERMS[colour]) && isPlausibleColour(colour, evidence),
  );
}

/**
 * The colour of a word that stands where a description would, whatever the grapes and the place
 * imply: in "White Pinot Noir", but not in "White Oak Pinot Noir".
 */
export function findDescriptiveColour(descriptionText: string): WineColour | undefined {
  if (hasTerm(descriptionText, NON_COLOUR_PHRASES)) return undefined;
  const isDescriptive = (term: string) =>
    descriptionText
      .split(toLabelText(term))
      .slice(1)
      .some((sequel) => COLOUR_WORD_SEQUEL.test(sequel) || startsWithGrape(sequel));
  return (['red', 'white'] as const).find((colour) => COLOUR_TERMS[colour].some(isDescriptive));
}

/** Rejects a colour word that belongs to a brand or an estate: Cheval Blanc is red. */
function isPlausibleColour(
  colour: 'red' | 'white',
  { blend, place, labelText }: ColourEvidence,
): boolean {
  const leadGrape = blend[0]?.grape;
  if (leadGrape) return (leadGrape.colour === 'white') === (colour === 'white');
  const followsPlaceName = (term: string) =>
    place !== undefined && labelText.includes(toLabelText(`${place.name} ${term}`));
  if (COLOUR_TERMS[colour].some(followsPlaceName)) return true;
  const getNearestDistance = (styles: typeof STYLES) =>
    Math.min(...styles.map((style) => getPlaceDistance(place, style)));
  const stylesOfColour = STYLES.filter((style) => style.colour === colour);
  return getNearestDistance(stylesOfColour) <= getNearestDistance(STYLES) + 1;
}
