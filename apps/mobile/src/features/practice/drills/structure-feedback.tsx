import { getDrillRanges, getItemPoints, type StructureItem } from '@coach/core/practice';
import type { WineStyle } from '@coach/core/wine';
import { GradeLineRow } from '../../../components/marks/grade-line-row';
import { StyleGuideRow } from '../../../components/wine-styles/style-row';
import { Column, Divider, Row } from '../../../ui/layout';
import { StepTrackLegend } from '../../../ui/step-track';
import { Text } from '../../../ui/text';

export function StructureFeedback({
  item,
  wineStyle,
}: {
  item: StructureItem;
  wineStyle: WineStyle;
}) {
  const { level } = item.note;
  const { earned, possible } = getItemPoints(item);
  const ranges = getDrillRanges(wineStyle, level);
  return (
    <>
      <Text>{wineStyle.explanation}</Text>
      <Column gap="xs">
        <Row gap="sm" justify="space-between" wraps>
          <Text variant="title">
            {earned} of {possible} points
          </Text>
          <StepTrackLegend ringLabel="You" dotLabel="Typical" />
        </Row>
        <Text variant="detail" colour="muted">
          Bottles vary, so any shaded step is right.
        </Text>
      </Column>
      {item.score?.lines.map((line) => (
        <GradeLineRow
          key={line.fieldKey}
          line={line}
          level={level}
          range={ranges.find(({ field }) => field === line.fieldKey)}
        />
      ))}
      <Column>
        <Divider />
        <StyleGuideRow wineStyle={wineStyle} />
      </Column>
    </>
  );
}
