import type { Moment } from '../../calendar';
import {
  getAlcoholStep,
  getColourScale,
  getFields,
  isBlankValue,
  isDescriptorField,
  isScaleField,
  pickFields,
  WINE_COLOURS,
  type AnswerKey,
  type FieldKey,
  type GridValues,
  type Level,
} from '../../grid';
import {
  createNote,
  editNote,
  gradeTasting,
  isScoredField,
  type Note,
  type NoteEdit,
  type SourcedKey,
  type Tasting,
} from '../../tasting';
import { getPossibleWineTypes, isFortifiedWine, isSweetStep, type WineReveal } from '../../wine';

/** From the reveal where it tells, and otherwise from the tutor's sweetness and colour. */
function getWineType(wine: WineReveal, tutorGrid: GridValues): AnswerKey['wineType'] | undefined {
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

/** Grape, region and vintage are marked against the reveal, so a key has none. */
export function getTutorKeyFields(level: Level): FieldKey[] {
  return getFields(level).filter((field) => isScaleField(field) || isDescriptorField(field));
}

export function getTutorNote(tasting: Tasting): Note {
  return tasting.tutorNote ?? createNote(tasting.level);
}

/** Leaves `updatedAt` alone: a key that is not applied yet must not restart a grading request. */
export function editTutorNote(tasting: Tasting, edit: NoteEdit): Tasting {
  return { ...tasting, tutorNote: editNote(getTutorNote(tasting), edit) };
}

/** The blank fields of the tutor's key that the marking cannot do without. */
export function getMissingTutorFields(tasting: Tasting): FieldKey[] {
  const { wine, level } = tasting;
  const { grid } = getTutorNote(tasting);
  const wineType = wine && getWineType(wine, grid);

  function isRequired(field: FieldKey): boolean {
    if (field === 'colour') return wineType === undefined;
    if (field === 'tannin') return wineType === 'red';
    if (field === 'alcohol') return wine?.abv == null;
    return isScoredField(field);
  }
  return getTutorKeyFields(level).filter((field) => isRequired(field) && isBlankValue(grid[field]));
}

/** Replaces any other key. Leaves a tasting alone while its tutor's key is incomplete. */
export function gradeWithTutorKey(tasting: Tasting, now: Moment): Tasting {
  const { wine, level } = tasting;
  const { abvGuess, ...values } = pickFields(getTutorNote(tasting).grid, getTutorKeyFields(level));
  const wineType = wine && getWineType(wine, values);
  if (!wineType || getMissingTutorFields(tasting).length > 0) return tasting;
  if (abvGuess !== undefined) values.alcohol = getAlcoholStep(abvGuess, isFortifiedWine(wine));
  const key: SourcedKey = {
    answerKey: { ...values, wineType },
    localSource: 'tutor',
    modelVersion: 'tutor',
    sourceLabel: 'your tutor',
  };
  return gradeTasting(tasting, key, now);
}
