import { toWholePercent } from '@coach/core/analytics';
import { meetsPassMark } from '@coach/core/tasting';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../ui/layout';
import { PercentTrack } from '../../ui/percent-track';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/theme';

export function formatWholePercent(percent: number): string {
  return `${toWholePercent(percent)}%`;
}

interface PercentBarProps {
  label: string;
  note?: string;
  /** Null when there is nothing to measure yet. */
  percent: number | null;
  /** False for a share that is not a score. */
  hasPassMark?: boolean;
}

function formatValue(percent: number | null): string {
  return percent === null ? 'Not tested' : formatWholePercent(percent);
}

export function describeBar({ label, note, percent }: PercentBarProps): string {
  return [label, note, formatValue(percent)].filter(Boolean).join(', ');
}

/** A bar below the pass mark has the accent colour. */
export function PercentBar(props: PercentBarProps) {
  const { label, note, percent, hasPassMark = true } = props;
  const isMeasured = percent !== null;
  return (
    <Column accessible role="img" aria-label={describeBar(props)} gap="sm">
      <Row gap="md" align="baseline">
        <Row fills wraps align="baseline" style={styles.label}>
          <Text style={styles.shrink}>{label}</Text>
          {note !== undefined && (
            <Text variant="caption" colour="muted">
              {note}
            </Text>
          )}
        </Row>
        <Text variant={isMeasured ? 'heading' : 'detail'} colour={isMeasured ? 'text' : 'muted'}>
          {formatValue(percent)}
        </Text>
      </Row>
      {isMeasured && (
        <View aria-hidden>
          <PercentTrack
            label={label}
            percent={percent}
            colour={hasPassMark && !meetsPassMark(percent) ? 'accent' : 'outline'}
          />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { columnGap: SPACE.sm },
  shrink: { flexShrink: 1 },
});
