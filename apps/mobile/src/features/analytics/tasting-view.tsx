import { listFieldAccuracy, type TastingSummary } from '@coach/core/analytics';
import { FIELD_LABELS } from '@coach/core/grid';
import { formatCount } from '@coach/core/text';
import Wine from 'lucide-react-native/icons/wine';
import { useMemo } from 'react';
import { Deferred } from '../../ui/deferred';
import { EmptyState } from '../../ui/empty-state';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { PercentBar } from './percent-bar';
import { WeeklyTrend } from './weekly-trend';

export function TastingView({ tastings }: { tastings: TastingSummary[] }) {
  const fields = useMemo(() => listFieldAccuracy(tastings), [tastings]);
  if (tastings.length === 0) {
    return (
      <EmptyState
        icon={Wine}
        title="No graded tastings yet"
        message="Have one graded to start this chart."
      />
    );
  }
  return (
    <>
      <WeeklyTrend
        title="Weekly tasting average"
        scores={tastings}
        noun={['tasting', 'tastings']}
      />
      <Section title="Accuracy by field" gap="lg">
        <Text variant="detail" colour="muted">
          The share of the marks that your blind calls earned in{' '}
          {formatCount(tastings.length, 'tasting')}, weakest first.
        </Text>
        <Deferred>
          {fields.map(({ field, percent, blankCount }) => (
            <PercentBar
              key={field}
              label={FIELD_LABELS[field]}
              note={blankCount > 0 ? `${blankCount} left blank` : undefined}
              percent={percent}
            />
          ))}
        </Deferred>
      </Section>
    </>
  );
}
