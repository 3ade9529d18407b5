import { meetsPassMark, PASS_PERCENT } from '@coach/core/tasting';
import { Column } from '../../ui/layout';
import { PercentTrack } from '../../ui/percent-track';
import { StackingRow } from '../../ui/stacking-row';
import { Text } from '../../ui/text';

interface ScoreBarProps {
  label: string;
  value: string;
  /** Null draws no track. */
  percent: number | null;
}

/** A named score against the pass mark. */
export function ScoreBar({ label, value, percent }: ScoreBarProps) {
  return (
    <Column gap="sm">
      <StackingRow accessible>
        <Text>{label}</Text>
        <Text
          variant={percent === null ? 'detail' : 'strong'}
          colour={percent === null ? 'muted' : 'text'}
        >
          {value}
        </Text>
      </StackingRow>
      {percent !== null && (
        <PercentTrack
          label={label}
          percent={percent}
          tickPercent={PASS_PERCENT}
          colour={meetsPassMark(percent) ? 'exact' : 'near'}
        />
      )}
    </Column>
  );
}
