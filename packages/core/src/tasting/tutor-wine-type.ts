import { getColourScale, WINE_COLOURS, type AnswerKey, type GridValues } from '../grid';
import { getPossibleWineTypes, isSweetStep, type WineReveal } from '../wine';

/** From the reveal where it tells, and otherwise from the tutor's sweetness and colour. */
export function getTutorWineType(
  wine: WineReveal,
  tutorGrid: GridValues,
): AnswerKey['wineType'] | undefined {
  const possibleTypes = getPossibleWineTypes(wine);
  const impliedType = possibleTypes.length === 1 ? possibleTypes[0] : undefined;
  const type = wine.type ?? impliedType?.type;
  if (type && type !== 'sparkling' && type !== 'fortified') return type;
  if (isSweetStep(tutorGrid.sweetness)) return 'sweet';
  const calledColour = WINE_COLOURS.find((colour) =>
    getColourScale(colour, 'L3').some((hue) => hue === tutorGrid.colour),
  );
  return wine.colour ?? impliedType?.colour ?? calledColour;
}
