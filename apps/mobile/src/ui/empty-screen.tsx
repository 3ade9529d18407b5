import type { ComponentProps } from 'react';
import { Button } from './button';
import { EmptyState } from './empty-state';
import { Screen } from './screen';

interface EmptyScreenProps extends Omit<ComponentProps<typeof EmptyState>, 'children'> {
  screenTitle: string;
  action: { label: string; onPress: () => void };
}

/** For a route whose record does not exist. */
export function EmptyScreen({ screenTitle, action, ...props }: EmptyScreenProps) {
  return (
    <Screen title={screenTitle} footer={<Button {...action} />}>
      <EmptyState {...props} />
    </Screen>
  );
}
