import {
  listGrapeConfusions,
  measureMediumUse,
  type MediumUse,
  type TastingSummary,
} from '@coach/core/analytics';
import { memo } from 'react';
import { Column, Row } from '../../ui/layout';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { CalibrationSection } from './calibration-section';
import { NextPairPanel } from './next-pair-panel';
import { PercentBar } from './percent-bar';

const MAX_CONFUSION_COUNT = 5;

const MEDIUM_VERDICTS: Record<MediumUse['verdict'], { finding: string; advice: string }> = {
  overused: {
    finding: 'You hide in the medium steps.',
    advice:
      'For your next three wines, ask of each scale “could this be at the end?”, and write medium only when you can say why not.',
  },
  underused: {
    finding: 'You go to the ends of the scales too readily.',
    advice:
      'Before you write low or high, recall the most extreme wine that you know, and ask whether this one belongs beside it.',
  },
  inconclusive: {
    finding: 'No clear sign of hiding in the middle.',
    advice: 'Many wines really are medium, so your calls are measured against the keys.',
  },
};

interface PalateProps {
  tastings: TastingSummary[];
}

function MediumUseSection({ tastings }: PalateProps) {
  const mediumUse = measureMediumUse(tastings);
  if (!mediumUse) return null;
  const { finding, advice } = MEDIUM_VERDICTS[mediumUse.verdict];
  return (
    <Section title="The medium steps" gap="lg">
      <Column gap="xs">
        <Text variant="heading">{finding}</Text>
        <Text variant="detail" colour="muted">
          {advice}
        </Text>
      </Column>
      <PercentBar
        label="Medium in your calls"
        percent={mediumUse.callPercent}
        hasPassMark={false}
      />
      <PercentBar label="Medium in the keys" percent={mediumUse.keyPercent} hasPassMark={false} />
    </Section>
  );
}

function ConfusionSection({ tastings }: PalateProps) {
  const confusions = listGrapeConfusions(tastings).slice(0, MAX_CONFUSION_COUNT);
  if (confusions.length === 0) return null;
  return (
    <Section title="Grapes that you confuse" gap="md">
      {confusions.map(({ grape, calledGrape, mistakeCount, wineCount }) => (
        <Row key={`${grape}/${calledGrape}`} accessible gap="md" align="baseline">
          <Column fills>
            <Text>{grape}</Text>
            <Text variant="quote" colour="muted">
              taken for {calledGrape}
            </Text>
          </Column>
          <Text variant="detail" colour="muted">
            {mistakeCount} of {wineCount}
          </Text>
        </Row>
      ))}
    </Section>
  );
}

export const PalateView = memo(function PalateView({ tastings }: PalateProps) {
  return (
    <Column gap="xxl">
      <CalibrationSection tastings={tastings} />
      <MediumUseSection tastings={tastings} />
      <ConfusionSection tastings={tastings} />
      <NextPairPanel tastings={tastings} />
    </Column>
  );
});
