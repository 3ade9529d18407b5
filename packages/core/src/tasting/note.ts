import { z } from 'zod';
import {
  fieldKeySchema,
  getFields,
  getScale,
  gridValuesSchema,
  isBlankValue,
  isDescriptorField,
  isIdentificationField,
  isScaleField,
  levelSchema,
  MAX_AROMA_COUNT,
  removeBlankValues,
  type FieldKey,
  type GridValues,
  type Level,
} from '../grid';

/** A student's calls on one wine, made by voice, by hand or both. */
export const noteSchema = z.object({
  level: levelSchema,
  transcript: z.string(),
  grid: gridValuesSchema,
  /** What the transcript alone says, including calls on locked fields. */
  spokenGrid: gridValuesSchema,
  lockedFields: z.array(fieldKeySchema),
  /** Present when the wine is one of a flight. `number` counts from 1. */
  glass: z.object({ flightId: z.string(), number: z.int().min(1) }).optional(),
  /** Grape, region and vintage are neither asked for nor scored. */
  skipsIdentification: z.boolean().optional(),
});
export type Note = z.infer<typeof noteSchema>;

export type NoteEdit =
  | { type: 'setTranscript'; transcript: string; spokenGrid: GridValues }
  | { type: 'setField'; field: FieldKey; value: GridValues[FieldKey] }
  | { type: 'unlockField'; field: FieldKey };

export type FieldSource = 'manual' | 'spoken';

export function createNote(level: Level): Note {
  return { level, transcript: '', grid: {}, spokenGrid: {}, lockedFields: [] };
}

/** The fields that apply to a note, in tasting order. */
export function getNoteFields(note: Pick<Note, 'level' | 'skipsIdentification'>): FieldKey[] {
  const fields = getFields(note.level);
  return note.skipsIdentification
    ? fields.filter((field) => !isIdentificationField(field))
    : fields;
}

export function isEmptyNote({ transcript, grid }: Note): boolean {
  return transcript.trim() === '' && Object.values(grid).every(isBlankValue);
}

export function getFieldSource(note: Note, field: FieldKey): FieldSource | undefined {
  if (note.lockedFields.includes(field)) return 'manual';
  return isBlankValue(note.spokenGrid[field]) ? undefined : 'spoken';
}

/** Replaces what the previous transcript contributed to `field`, and keeps what it did not. */
function mergeSpokenValue(note: Note, spokenGrid: GridValues, field: FieldKey) {
  if (isDescriptorField(field)) {
    const manualAromas = note.grid[field]?.filter(
      (name) => !note.spokenGrid[field]?.includes(name),
    );
    const aromas = new Set([...(manualAromas ?? []), ...(spokenGrid[field] ?? [])]);
    return [...aromas].slice(0, MAX_AROMA_COUNT);
  }
  const wasSpoken = note.spokenGrid[field] !== undefined;
  return spokenGrid[field] ?? (wasSpoken ? undefined : note.grid[field]);
}

function applySpokenGrid(note: Note, spokenGrid: GridValues): Note {
  const spokenEntries = getFields(note.level)
    .filter((field) => !note.lockedFields.includes(field))
    .map((field) => [field, mergeSpokenValue(note, spokenGrid, field)] as const);
  const abvGuess = note.lockedFields.includes('alcohol') ? undefined : spokenGrid.abvGuess;
  const grid = removeBlankValues({ ...note.grid, ...Object.fromEntries(spokenEntries), abvGuess });
  return { ...note, grid, spokenGrid };
}

function setField(note: Note, field: FieldKey, value: GridValues[FieldKey]): Note {
  const isOffScale =
    isScaleField(field) &&
    value !== undefined &&
    !getScale(field, note.level).some((step) => step === value);
  if (isOffScale) {
    throw new RangeError(`value "${String(value)}" is not on the ${note.level} scale of ${field}`);
  }
  const abvGuess = field === 'alcohol' ? undefined : note.grid.abvGuess;
  return {
    ...note,
    grid: removeBlankValues({ ...note.grid, [field]: value, abvGuess }),
    lockedFields: [...new Set([...note.lockedFields, field])],
  };
}

/** Every edit is idempotent, so an editor can replay unsaved edits over the stored note. */
export function editNote(note: Note, edit: NoteEdit): Note {
  switch (edit.type) {
    case 'setTranscript':
      return applySpokenGrid({ ...note, transcript: edit.transcript }, edit.spokenGrid);
    case 'setField':
      return setField(note, edit.field, edit.value);
    case 'unlockField': {
      const lockedFields = note.lockedFields.filter((field) => field !== edit.field);
      return applySpokenGrid({ ...note, lockedFields }, note.spokenGrid);
    }
  }
}
