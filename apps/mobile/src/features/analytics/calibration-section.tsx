import {
  CALIBRATION_EXERCISES,
  describeBias,
  describeDirection,
  findPalateBiases,
  MIN_CALIBRATION_TASTING_COUNT,
  RECENT_TASTING_COUNT,
  type PalateBias,
  type TastingSummary,
} from '@coach/core/analytics';
import { FIELD_ADVICE } from '@coach/core/tasting';
import { formatCount } from '@coach/core/text';
import { StyleSheet, View } from 'react-native';
import { Column, Divider, Row } from '../../ui/layout';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { SPACE, usePalette } from '../../ui/theme';

const OUTCOMES = ['low', 'exact', 'high'] as const;
const DOT_SIZE = 12;
const DOTS_PER_ROW = 5;

/** One dot for each wine, stacked by outcome. */
function BiasDotPlot({ field, direction, counts }: PalateBias) {
  const palette = usePalette();
  return (
    <Row align="stretch">
      {OUTCOMES.map((outcome) => {
        const isHabit = outcome === direction;
        const dotStyle = isHabit
          ? { backgroundColor: palette.accent, borderColor: palette.accent }
          : { borderColor: palette.outline };
        return (
          <Column key={outcome} fills gap="sm" justify="flex-end">
            <View aria-hidden style={styles.dotStack}>
              {Array.from({ length: counts[outcome] }, (_, index) => (
                <View key={index} style={[styles.dot, dotStyle]} />
              ))}
            </View>
            <Divider />
            <Text variant="caption" colour={isHabit ? 'accent' : 'muted'} align="center">
              {counts[outcome]} {outcome === 'exact' ? outcome : describeDirection(field, outcome)}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

function BiasReport({ bias }: { bias: PalateBias }) {
  const { field, direction } = bias;
  return (
    <Column gap="lg" style={styles.report}>
      <Column gap="xs">
        <Text variant="heading" headingLevel={3}>
          {describeBias(bias)}
        </Text>
        <Text variant="detail" colour="muted">
          {FIELD_ADVICE[field]?.[direction === 'low' ? 'whenLow' : 'whenHigh']}
        </Text>
      </Column>
      <BiasDotPlot {...bias} />
      <Text variant="detail">
        <Text variant="label" colour="accent">
          Try this.{' '}
        </Text>
        {CALIBRATION_EXERCISES[field][direction]}
      </Text>
    </Column>
  );
}

function explainNoBias(tastingCount: number): string {
  const missingCount = MIN_CALIBRATION_TASTING_COUNT - tastingCount;
  return missingCount > 0
    ? `Do you call some things too low or too high? It takes at least ${formatCount(missingCount, 'more graded tasting')} to tell a habit from chance.`
    : `In your last ${Math.min(tastingCount, RECENT_TASTING_COUNT)} tastings, no field runs low or high often enough to call it a habit. If one does, it will show here with an exercise.`;
}

export function CalibrationSection({ tastings }: { tastings: TastingSummary[] }) {
  const biases = findPalateBiases(tastings);
  return (
    <Section title="Calibration" gap="lg">
      {biases.map((bias) => (
        <BiasReport key={bias.field} bias={bias} />
      ))}
      {biases.length === 0 && (
        <Text variant="detail" colour="muted">
          {explainNoBias(tastings.length)}
        </Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  report: { paddingBottom: SPACE.md },
  dotStack: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    justifyContent: 'center',
    alignSelf: 'center',
    gap: SPACE.xs,
    width: DOTS_PER_ROW * (DOT_SIZE + SPACE.xs),
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderWidth: 1, borderRadius: DOT_SIZE / 2 },
});
