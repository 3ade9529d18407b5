import type { Moment } from '../../calendar';
import {
  getAlcoholStep,
  getFields,
  isBlankValue,
  isDescriptorField,
  isScaleField,
  pickFields,
  type FieldKey,
  type Level,
} from '../../grid';
import {
  createNote,
  editNote,
  getTutorWineType,
  gradeTasting,
  isScoredField,
  type Note,
  type NoteEdit,
  type SourcedKey,
  type Tasting,
} from '../../tasting';
import { isFortifiedWine } from '../../wine';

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
  const wineType = wine && getTutorWineType(wine, grid);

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
  const wineType = wine && getTutorWineType(wine, values);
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
