import { isBlankValue, LEVEL_LABELS } from '@coach/core/grid';
import { getNoteFields, type Note } from '@coach/core/tasting';

export function describeCalledCount(note: Note): string {
  const fields = getNoteFields(note);
  const calledCount = fields.filter((field) => !isBlankValue(note.grid[field])).length;
  return `${LEVEL_LABELS[note.level]} · ${calledCount} of ${fields.length} called`;
}
