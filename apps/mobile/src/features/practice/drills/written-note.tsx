import { GRID_SECTIONS, SECTION_LABELS, type GridValues } from '@coach/core/grid';
import { writeNoteSection } from '@coach/core/practice';
import type { WineType } from '@coach/core/wine';
import { Column, Panel } from '../../../ui/layout';
import { Text } from '../../../ui/text';

interface WrittenNoteProps {
  grid: GridValues;
  wineType: WineType;
  /** By default, every section is shown. */
  sectionCount?: number;
}

export function WrittenNote({ grid, wineType, sectionCount }: WrittenNoteProps) {
  return (
    <Panel>
      {GRID_SECTIONS.slice(0, sectionCount).map((section) => (
        <Column key={section}>
          <Text variant="caption" colour="muted">
            {SECTION_LABELS[section]}
          </Text>
          <Text>{writeNoteSection(grid, section, wineType)}</Text>
        </Column>
      ))}
    </Panel>
  );
}
