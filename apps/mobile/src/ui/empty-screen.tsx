import type { ComponentProps } from 'react';
import { EmptyState } from './empty-state';
import { Screen } from './screen';

interface EmptyScreenProps extends ComponentProps<typeof EmptyState> {
  screenTitle: string;
}

/** For a route whose record does not exist. */
export function EmptyScreen({ screenTitle, ...props }: EmptyScreenProps) {
  return (
    <Screen title={screenTitle}>
      <EmptyState {...props} />
    </Screen>
  );
}
