import { FIELD_LABELS, formatValue, getScale, LEVEL_LABELS, type Level } from '@coach/core/grid';
import { formatRange, getLevelRanges, type LevelRange } from '@coach/core/practice';
import type { WineStyle } from '@coach/core/wine';
import { useUser } from '../../../services/use-session';
import { Column } from '../../../ui/layout';
import { Section } from '../../../ui/section';
import { StackingRow } from '../../../ui/stacking-row';
import { StepTrack } from '../../../ui/step-track';
import { Text } from '../../../ui/text';

function RangeRow({
  range: { field, typical, accepted },
  level,
}: {
  range: LevelRange;
  level: Level;
}) {
  const steps = getScale(field, level);
  const label = FIELD_LABELS[field];
  return (
    <Column
      gap="xs"
      accessible
      role="group"
      aria-label={`${label}: ${formatRange(accepted)}, typically ${formatValue(typical)}`}
    >
      <StackingRow>
        <Text variant="label">{label}</Text>
        <Text variant="detail">{formatRange(accepted)}</Text>
      </StackingRow>
      <StepTrack
        stepCount={steps.length}
        dotIndex={steps.indexOf(typical)}
        bandIndexes={accepted.map((step) => steps.indexOf(step))}
      />
    </Column>
  );
}

export function StyleStructure({ wineStyle }: { wineStyle: WineStyle }) {
  const { level } = useUser();
  return (
    <Section title="Structure" gap="lg">
      {getLevelRanges(wineStyle, level).map((range) => (
        <RangeRow key={range.field} range={range} level={level} />
      ))}
      <Text variant="caption" colour="muted">
        On the {LEVEL_LABELS[level]} grid. The shading is the usual range, and the dot is a typical
        bottle, of about {wineStyle.abv}% alcohol.
        {wineStyle.type === 'fortified' && ' Its alcohol is judged against other fortified wines.'}
      </Text>
    </Section>
  );
}
