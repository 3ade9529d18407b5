import { pickFields, type FieldKey, type Level } from '@coach/core/grid';
import { readNote, type NoteReading } from '@coach/core/notes';
import { useMemo } from 'react';
import { getCurrentYear } from '../../services/clock';
import { useWarmUp } from '../../ui/use-warm-up';

/** The misspelt names make the reader build its spelling and sound indexes too. */
const WARM_UP_NOTE = 'Pale lemon, green apple, high acidity. I think a Reesling from the Mozel.';
const WARM_UP_TASKS = [() => readNote(WARM_UP_NOTE, 'L3')];

/** Caches the last reading, which both the edit and the render that follows it need. */
function createNoteReader(level: Level, fields: readonly FieldKey[]) {
  const currentYear = getCurrentYear();
  let last: NoteReading & { transcript: string } = { transcript: '', grid: {}, spans: [] };
  return function readTranscript(transcript: string): NoteReading {
    if (transcript !== last.transcript) {
      const { grid, spans } = readNote(transcript, level, { currentYear });
      last = {
        transcript,
        grid: pickFields(grid, fields),
        spans: spans.filter((span) => fields.includes(span.field)),
      };
    }
    return last;
  };
}

/** Reads transcripts into `fields`. The reader's indexes are built before the first phrase. */
export function useNoteReader(level: Level, fields: readonly FieldKey[]) {
  useWarmUp(WARM_UP_TASKS);
  return useMemo(() => createNoteReader(level, fields), [level, fields]);
}
