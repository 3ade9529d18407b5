import type { WineColour } from '../../grid';
import { STYLES } from '../data/styles';
import { COLOUR_TERMS, WHITE_FROM_BLACK_GRAPES_TERMS } from '../data/styles/label-terms';
import type { Bottle } from './bottle';
import { hasTerm } from './label';
import { getPlaceDistance } from './place-distance';

interface ColourEvidence extends Pick<Bottle, 'blend' | 'place' | 'labelText'> {
  /** The title as label text, without the names of places. */
  descriptionText: string;
}

const ACCENTED_ROSE = /\bros[éè](?![a-z])/i;
/** Without its accent, the word counts only at the end of a name or beside a sweetness term. */
const UNACCENTED_ROSE =
  /(?<!\b(?:la|the|de|delle) )\brose\s*(?:,|$|\d|brut|extra|sec|demi|dry|nv)/i;

/** Reads the colour that `title`, the wine's name and region, states. */
export function readLabelColour(title: string, evidence: ColourEvidence): WineColour | undefined {
  const isRose = ACCENTED_ROSE.test(title.normalize('NFC')) || UNACCENTED_ROSE.test(title);
  if (isRose || hasTerm(evidence.labelText, COLOUR_TERMS.rosé)) return 'rosé';
  const { descriptionText } = evidence;
  if (hasTerm(descriptionText, WHITE_FROM_BLACK_GRAPES_TERMS)) return 'white';
  return (['red', 'white'] as const).find(
    (colour) =>
      hasTerm(descriptionText, COLOUR_TERMS[colour]) && isPlausibleColour(colour, evidence),
  );
}

/** Rejects a colour word that belongs to a brand or an estate: Cheval Blanc is red. */
function isPlausibleColour(colour: 'red' | 'white', { blend, place }: ColourEvidence): boolean {
  const leadGrape = blend[0]?.grape;
  if (leadGrape) return (leadGrape.colour === 'white') === (colour === 'white');
  const getNearestDistance = (styles: typeof STYLES) =>
    Math.min(...styles.map((style) => getPlaceDistance(place, style)));
  const stylesOfColour = STYLES.filter((style) => style.colour === colour);
  return getNearestDistance(stylesOfColour) <= getNearestDistance(STYLES) + 1;
}
