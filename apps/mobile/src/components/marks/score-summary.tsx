import { meetsPassMark, PASS_PERCENT } from '@coach/core/tasting';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { Badge } from '../../ui/badge';
import { Column, Row } from '../../ui/layout';
import { PercentTrack } from '../../ui/percent-track';
import { Text } from '../../ui/text';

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
  const verdict = isPass
    ? ({ label: 'Pass', colour: 'exact', icon: Check } as const)
    : ({ label: 'Not yet', colour: 'near', icon: Hourglass } as const);
  return (
    <Column gap="md">
      <Row gap="sm" justify="space-between" wraps>
        <Text variant="figure">{formatPercent(percent)}</Text>
        <Badge {...verdict} label={verdictLabel ?? verdict.label} />
      </Row>
      <PercentTrack
        label="Score"
        percent={percent}
        tickPercent={PASS_PERCENT}
        colour={verdict.colour}
      />
      <Row gap="sm" justify="space-between" wraps>
        <Text variant="detail" colour="muted">
          {detail}
        </Text>
        <Text variant="detail" colour="muted">
          Pass mark {PASS_PERCENT}%
        </Text>
      </Row>
    </Column>
  );
}
