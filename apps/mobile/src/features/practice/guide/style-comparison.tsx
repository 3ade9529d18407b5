import { FIELD_LABELS, formatValue, getScale, type Level } from '@coach/core/grid';
import { compareStyles, type ComparedField, type LevelRange } from '@coach/core/practice';
import type { WineStyle } from '@coach/core/wine';
import { StyleSheet } from 'react-native';
import { useOpenScreen } from '../../../components/navigation/use-open-screen';
import { StyleRow } from '../../../components/wine-styles/style-row';
import { useUser } from '../../../services/use-session';
import { Column, Divider, Row } from '../../../ui/layout';
import { PlainScrollView } from '../../../ui/screen';
import { Section } from '../../../ui/section';
import { StepMarker, StepTrack } from '../../../ui/step-track';
import { Text } from '../../../ui/text';
import { GUTTER, SPACE } from '../../../ui/theme';
import { FactList } from './fact-list';

interface StylePair {
  first: WineStyle;
  second: WineStyle;
}

/** Starts with the typical step, which is where the marker is. */
function describeRange({ abv }: WineStyle, range?: LevelRange): string {
  if (!range) return 'none';
  const { field, typical, accepted } = range;
  const otherSteps = accepted.filter((step) => step !== typical).map((step) => formatValue(step));
  const typicalText = formatValue(typical) + (field === 'alcohol' ? ` at ${abv}%` : '');
  return otherSteps.length > 0
    ? `${typicalText}, sometimes ${otherSteps.join(' or ')}`
    : typicalText;
}

interface ComparedFieldRowProps {
  compared: ComparedField;
  pair: StylePair;
  level: Level;
}

function ComparedFieldRow({
  compared: { field, first, second },
  pair,
  level,
}: ComparedFieldRowProps) {
  const steps: readonly unknown[] = getScale(field, level);
  const firstText = describeRange(pair.first, first);
  const secondText = describeRange(pair.second, second);
  return (
    <Column
      gap="xs"
      accessible
      role="group"
      aria-label={`${FIELD_LABELS[field]}. ${pair.first.name}: ${firstText}. ${pair.second.name}: ${secondText}`}
    >
      <Text variant="label">{FIELD_LABELS[field]}</Text>
      <Text variant="caption" colour="accent">
        ○ {firstText}
      </Text>
      <Text variant="caption">● {secondText}</Text>
      <StepTrack
        stepCount={steps.length}
        ringIndex={steps.indexOf(first?.typical)}
        dotIndex={steps.indexOf(second?.typical)}
        ringColour="accent"
      />
    </Column>
  );
}

/** Stays in view while the tracks scroll. */
function PairLegend({ first, second }: StylePair) {
  return (
    <Column gap="xs" style={styles.legend}>
      <Row gap="sm">
        <StepMarker hasRing ringColour="accent" />
        <Text variant="label" colour="accent" style={styles.fill}>
          {first.name}
        </Text>
      </Row>
      <Row gap="sm">
        <StepMarker hasDot />
        <Text variant="label" style={styles.fill}>
          {second.name}
        </Text>
      </Row>
    </Column>
  );
}

export function StyleComparison(pair: StylePair) {
  const { first, second } = pair;
  const { level } = useUser();
  const openScreen = useOpenScreen();
  const openStyle = ({ id }: WineStyle) => openScreen(`/styles/${id}`);
  const comparison = compareStyles(first, second, level);
  return (
    <>
      <PairLegend {...pair} />
      <Divider />
      <PlainScrollView>
        <Section title="How to tell them apart" gap="md">
          {comparison.tips.map((tip) => (
            <Text key={tip}>{tip}</Text>
          ))}
        </Section>
        <Section title="Structure" gap="lg">
          {comparison.fields.map((compared) => (
            <ComparedFieldRow key={compared.field} compared={compared} pair={pair} level={level} />
          ))}
        </Section>
        <Section title="Aromas" gap="md">
          <FactList
            facts={[
              [`Only ${first.name}`, comparison.firstOnlyAromas],
              [`Only ${second.name}`, comparison.secondOnlyAromas],
              ['Both', comparison.sharedAromas],
            ]}
          />
        </Section>
        <Section title="Each in full">
          <StyleRow wineStyle={first} onSelect={openStyle} />
          <StyleRow wineStyle={second} onSelect={openStyle} />
        </Section>
      </PlainScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  legend: { paddingHorizontal: GUTTER, paddingBottom: SPACE.md },
  fill: { flex: 1 },
});
