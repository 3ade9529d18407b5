import { PASS_PERCENT } from '@coach/core/tasting';
import { StackingRow } from '../../ui/stacking-row';
import { Text } from '../../ui/text';
import { ScoreVerdict, type VerdictProps } from './score-verdict';

export function formatPercent(percent: number): string {
  return `${percent.toFixed(1)}%`;
}

interface ScoreSummaryProps extends VerdictProps {
  /** The score as a fraction, such as "11 of 20 points". */
  detail: string;
}

export function ScoreSummary({ detail, ...verdictProps }: ScoreSummaryProps) {
  return (
    <ScoreVerdict figure={formatPercent(verdictProps.percent)} {...verdictProps}>
      <StackingRow>
        <Text variant="detail" colour="muted">
          {detail}
        </Text>
        <Text variant="detail" colour="muted">
          Pass mark {PASS_PERCENT}%
        </Text>
      </StackingRow>
    </ScoreVerdict>
  );
}
