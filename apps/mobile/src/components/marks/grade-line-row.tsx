import { FIELD_LABELS, formatValue, getScale, isScaleField, type Level } from '@coach/core/grid';
import { formatRange, type LevelRange } from '@coach/core/practice';
import { describeLine, getLineOutcome, type GradeLine } from '@coach/core/tasting';
import { Column, Row } from '../../ui/layout';
import { StackingRow } from '../../ui/stacking-row';
import { StepTrack } from '../../ui/step-track';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/use-is-large-text';

interface CallAndKeyProps {
  call: string;
  expected: string;
}

/** Keeps "medium (+)" on one line. */
function joinModifiers(value: string): string {
  return value.replaceAll(' (', '\u00a0(');
}

/** Two formatted values side by side. An empty string is a blank. */
export function CallAndKey({ call, expected }: CallAndKeyProps) {
  const isStacked = useIsLargeText();
  const Layout = isStacked ? Column : Row;
  return (
    <Layout gap={isStacked ? 'xs' : 'lg'} align="stretch">
      {Object.entries({ You: call, Key: expected }).map(([label, value]) => (
        <Text key={label} variant="detail" colour="muted" style={!isStacked && { flex: 1 }}>
          {label}: <Text variant="detail">{value === '' ? '–' : joinModifiers(value)}</Text>
        </Text>
      ))}
    </Layout>
  );
}

interface GradeLineRowProps {
  line: GradeLine;
  level: Level;
  /** For a call that was marked against a range instead of one value. */
  range?: LevelRange;
}

export function GradeLineRow({ line, level, range }: GradeLineRowProps) {
  const { fieldKey, userValue, keyValue, earned, possible } = line;
  const outcome = getLineOutcome(line);
  const scale: readonly unknown[] = isScaleField(fieldKey) ? getScale(fieldKey, level) : [];
  const steps = scale.filter((step) => step !== 'faulty');
  return (
    <Column gap="xs" role="group" aria-label={FIELD_LABELS[fieldKey]}>
      <StackingRow>
        <Text variant="strong">{FIELD_LABELS[fieldKey]}</Text>
        <Row gap="sm" align="baseline" justify="space-between">
          <Text variant="detail" colour={outcome} style={{ flexShrink: 1 }}>
            {range && outcome === 'exact' ? 'in range' : describeLine(line, level)}
          </Text>
          <Text variant="strong" colour={outcome}>
            {earned} / {possible}
          </Text>
        </Row>
      </StackingRow>
      {steps.length > 0 && (
        <StepTrack
          stepCount={steps.length}
          ringIndex={steps.indexOf(userValue)}
          dotIndex={steps.indexOf(range?.typical ?? keyValue)}
          bandIndexes={range?.accepted.map((step) => steps.indexOf(step))}
          ringColour={outcome}
        />
      )}
      <CallAndKey
        call={formatValue(userValue)}
        expected={range ? formatRange(range.accepted) : formatValue(keyValue)}
      />
    </Column>
  );
}
