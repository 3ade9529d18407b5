import { formatDay } from '../calendar';
import {
  FIELD_LABELS,
  formatValue,
  getSectionFields,
  GRID_SECTIONS,
  LEVEL_LABELS,
  SECTION_LABELS,
  type FieldKey,
} from '../grid';
import { describeLine, formatWineDetails, formatWineTitle, type Tasting } from '../tasting';

function listScoreLines({ grade, blindGrid }: Tasting): string[] {
  if (!grade) return ['Not graded'];
  const { percent, passed, totalEarned, totalPossible, sourceLabel, localSource } = grade;
  return [
    `${percent.toFixed(1)}% · ${passed ? 'Pass' : 'Not yet'} · ${totalEarned} of ${totalPossible} points`,
    `Answer key from ${sourceLabel}.`,
    localSource ? '' : 'AI grading may contain errors.',
    blindGrid ? 'Calls were edited after the reveal.' : '',
  ];
}

/** Empty for a field that is neither called nor scored. */
function formatCall({ grid, grade, level }: Tasting, field: FieldKey): string {
  const line = grade?.lines.find(({ fieldKey }) => fieldKey === field);
  const call = formatValue(line ? line.userValue : grid[field]);
  if (!line) return call && `${FIELD_LABELS[field]}: ${call}`;
  const parts = [call];
  if (line.earned < line.possible) {
    parts.push(`${describeLine(line, level)}, key ${formatValue(line.keyValue)}`);
  }
  parts.push(`${line.earned}/${line.possible}`);
  return `${FIELD_LABELS[field]}: ${parts.filter(Boolean).join(' · ')}`;
}

function addHeading(heading: string, lines: string[]): string[] {
  return lines.some(Boolean) ? [heading.toUpperCase(), ...lines] : [];
}

/** A plain-text result for a message. It leaves out the transcript, which may hold private talk. */
export function formatResultText(tasting: Tasting): string {
  const { day, level, wine, grade } = tasting;
  const paragraphs = [
    [
      `Blind tasting · ${formatDay(day)} · ${LEVEL_LABELS[level]}`,
      ...(wine ? [formatWineTitle(wine), formatWineDetails(wine)] : []),
    ],
    listScoreLines(tasting),
    ...GRID_SECTIONS.map((section) =>
      addHeading(
        SECTION_LABELS[section],
        getSectionFields(section, level).map((field) => formatCall(tasting, field)),
      ),
    ),
    addHeading(
      'Work on next',
      grade?.focusPoints.map((point, index) => `${index + 1}. ${point}`) ?? [],
    ),
  ];
  return paragraphs
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
