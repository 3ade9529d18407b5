import { FocusFallback } from './focus-fallback';
import { Column } from './layout';
import { PercentTrack } from './percent-track';
import { Text } from './text';

interface StepProgressProps {
  noun: string;
  /** Zero-based. */
  index: number;
  count: number;
}

/** For example "Question 2 of 5", over a bar. */
export function StepProgress({ noun, index, count }: StepProgressProps) {
  return (
    <Column gap="sm">
      <FocusFallback key={index}>
        <Text variant="detail" colour="muted">
          {noun} {index + 1} of {count}
        </Text>
      </FocusFallback>
      <PercentTrack label="Progress" percent={(100 * (index + 1)) / count} />
    </Column>
  );
}
