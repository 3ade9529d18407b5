import {
  formatValue,
  type GridSection,
  type GridValues,
  type ScaleField,
  type ScaleValue,
} from '../../grid';
import { capitaliseText } from '../../text';
import { formatCall } from '../clues';
import { formatList } from '../format-list';

const READINESS_PHRASES: Record<ScaleValue<'readiness'>, string> = {
  'too young': 'too young to drink',
  'can age': 'ready now, and can age',
  'drink now': 'for drinking now',
  'too old': 'past its best',
};

/** Skips the phrases that are absent. */
function writeSentence(...phrases: (string | undefined)[]): string {
  const text = phrases.filter(Boolean).join(', ');
  return text && `${capitaliseText(text)}.`;
}

function describeAromas(noun: string, intensity: string | undefined, names: string[] = []): string {
  return writeSentence(
    `${noun} of ${formatList(names)}`,
    intensity && `${formatValue(intensity)} in intensity`,
  );
}

/** One section of a grid as a taster would write it out. */
export function writeNoteSection(grid: GridValues, section: GridSection): string {
  const describeCall = (field: ScaleField) => grid[field] && formatCall(field, grid[field]);
  switch (section) {
    case 'appearance':
      return writeSentence(grid.clarity, [grid.colourIntensity, grid.colour].join(' '));
    case 'nose':
      return `${describeAromas('aromas', grid.noseIntensity, grid.aromaNotes)} ${writeSentence(grid.development)}`.trim();
    case 'palate': {
      const structure = writeSentence(
        grid.sweetness === 'medium' ? describeCall('sweetness') : grid.sweetness,
        ...(['acidity', 'tannin', 'alcohol', 'body', 'finish'] as const).map(describeCall),
      );
      return `${structure} ${describeAromas('flavours', grid.flavourIntensity, grid.flavourNotes)}`;
    }
    case 'conclusions':
      return writeSentence(
        describeCall('quality'),
        grid.readiness && READINESS_PHRASES[grid.readiness],
      );
  }
}
