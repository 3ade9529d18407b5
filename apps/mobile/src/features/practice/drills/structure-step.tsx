import {
  DRILL_TITLES,
  editStructureItem,
  getDrillRanges,
  markStructureItem,
  type StructureItem,
} from '@coach/core/practice';
import type { NoteEdit } from '@coach/core/tasting';
import { useCallback, useMemo } from 'react';
import { NoteScreen } from '../../../components/note/note-screen';
import { Button } from '../../../ui/button';
import { DoubleTapGuard } from '../../../ui/double-tap-guard';
import { StyleHeading } from '../style-heading';
import { MarkedStep, type DrillStepProps } from './drill-step';
import { StructureFeedback } from './structure-feedback';

function StructureQuestion({
  round,
  item,
  wineStyle,
  banner,
  onChange,
}: DrillStepProps<StructureItem>) {
  const { itemIndex, level } = round;
  const fields = useMemo(
    () => getDrillRanges(wineStyle, level).map(({ field }) => field),
    [wineStyle, level],
  );
  const applyEdit = useCallback(
    (edit: NoteEdit) => onChange((current) => editStructureItem(current, itemIndex, edit)),
    [onChange, itemIndex],
  );
  const calledCount = fields.filter((field) => item.note.grid[field]).length;

  return (
    <NoteScreen
      title={DRILL_TITLES.structure}
      note={item.note}
      fields={fields}
      onEdit={applyEdit}
      banner={
        <>
          {banner}
          <StyleHeading isCompact wineStyle={wineStyle} />
        </>
      }
      status={`Wine ${itemIndex + 1} of ${round.items.length} · ${calledCount} of ${fields.length} called`}
      action={
        <DoubleTapGuard>
          <Button
            label="Check"
            onPress={() => onChange((current) => markStructureItem(current, itemIndex))}
          />
        </DoubleTapGuard>
      }
    />
  );
}

export function StructureStep(props: DrillStepProps<StructureItem>) {
  const { item, wineStyle } = props;
  if (!item.score) return <StructureQuestion {...props} />;
  return (
    <MarkedStep {...props}>
      <StructureFeedback item={item} wineStyle={wineStyle} />
    </MarkedStep>
  );
}
