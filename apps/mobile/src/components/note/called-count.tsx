import { isBlankValue, LEVEL_LABELS } from '@coach/core/grid';
import { getNoteFields, type Note } from '@coach/core/tasting';
import { Text } from '../../ui/text';

export function CalledCount({ note }: { note: Note }) {
  const fields = getNoteFields(note);
  const calledCount = fields.filter((field) => !isBlankValue(note.grid[field])).length;
  return (
    <Text variant="detail" colour="muted" align="center">
      {LEVEL_LABELS[note.level]} · {calledCount} of {fields.length} called
    </Text>
  );
}
