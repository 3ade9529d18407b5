import { meetsPassMark, PASS_PERCENT } from '@coach/core/tasting';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/badge';
import { Column, Row } from '../../ui/layout';
import { PercentTrack } from '../../ui/percent-track';
import { Text } from '../../ui/text';

export interface VerdictProps {
  percent: number;
  /** For a score that takes more than `percent` to pass. */
  isPass?: boolean;
  /** Replaces the badge's "Pass" or "Not yet". */
  verdictLabel?: string;
}

interface ScoreVerdictProps extends VerdictProps {
  figure: string;
  /** Shown under the track. */
  children: ReactNode;
}

/** A score and its badge, over a track with the pass mark. */
export function ScoreVerdict({
  figure,
  percent,
  isPass = meetsPassMark(percent),
  verdictLabel,
  children,
}: ScoreVerdictProps) {
  const verdict = isPass
    ? ({ label: 'Pass', colour: 'exact', icon: Check } as const)
    : ({ label: 'Not yet', colour: 'near', icon: Hourglass } as const);
  return (
    <Column gap="md">
      <Row gap="sm" justify="space-between" wraps>
        <Text variant="figure">{figure}</Text>
        <Badge {...verdict} label={verdictLabel ?? verdict.label} />
      </Row>
      <PercentTrack
        label="Score"
        percent={percent}
        tickPercent={PASS_PERCENT}
        colour={verdict.colour}
      />
      {children}
    </Column>
  );
}
