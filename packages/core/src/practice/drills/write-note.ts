import {
  formatValue,
  type GridSection,
  type GridValues,
  type ScaleField,
  type ScaleValue,
} from '../../grid';
import { capitaliseText, formatList } from '../../text';
import type { WineType } from '../../wine';
import { formatCall } from '../clues';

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
export function writeNoteSection(
  grid: GridValues,
  section: GridSection,
  wineType: WineType,
): string {
  const describeCall = (field: ScaleField) => grid[field] && formatCall(field, grid[field]);
  switch (section) {
    case 'appearance':
      return writeSentence(
        grid.clarity,
        [grid.colourIntensity, grid.colour].join(' '),
        wineType === 'sparkling' ? 'with bubbles' : undefined,
      );
    case 'nose':
      return `${describeAromas('aromas', grid.noseIntensity, grid.aromaNotes)} ${writeSentence(grid.development)}`.trim();
    case 'palate': {
      // The alcohol step of a fortified wine is on its own bands.
      const alcoholSuffix = wineType === 'fortified' ? ' for a fortified wine' : '';
      const structure = writeSentence(
        grid.sweetness === 'medium' ? describeCall('sweetness') : grid.sweetness,
        describeCall('acidity'),
        describeCall('tannin'),
        describeCall('alcohol')?.concat(alcoholSuffix),
        describeCall('body'),
        describeCall('finish'),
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
