import { meetsPassMark, PASS_PERCENT } from '@coach/core/tasting';
import { Column, Row } from '../../ui/layout';
import { PercentTrack } from '../../ui/percent-track';
import { StackingRow } from '../../ui/stacking-row';
import { Text } from '../../ui/text';
import { VerdictBadge } from './verdict-badge';

export function formatPercent(percent: number): string {
  return `${percent.toFixed(1)}%`;
}

interface ScoreSummaryProps {
  percent: number;
  /** The score as a fraction, such as "11 of 20 points". */
  detail: string;
  /** For a score that takes more than `percent` to pass. */
  isPass?: boolean;
  /** Replaces the badge's "Pass" or "Not yet". */
  verdictLabel?: string;
}

export function ScoreSummary({
  percent,
  detail,
  isPass = meetsPassMark(percent),
  verdictLabel,
}: ScoreSummaryProps) {
  return (
    <Column gap="md">
      <Row gap="sm" justify="space-between" wraps>
        <Text variant="figure">{formatPercent(percent)}</Text>
        <VerdictBadge isPass={isPass} label={verdictLabel} />
      </Row>
      <PercentTrack
        label="Score"
        percent={percent}
        tickPercent={PASS_PERCENT}
        colour={isPass ? 'exact' : 'near'}
      />
      <StackingRow>
        <Text variant="detail" colour="muted">
          {detail}
        </Text>
        <Text variant="detail" colour="muted">
          Pass mark {PASS_PERCENT}%
        </Text>
      </StackingRow>
    </Column>
  );
}
