import { useEffect, type ComponentProps } from 'react';
import { announceAlert } from './announcer';
import { Text } from './text';

interface AlertTextProps extends Omit<ComponentProps<typeof Text>, 'children' | 'role'> {
  message: string;
  /** In a browser, waits for the screen reader instead of interrupting it. */
  isPolite?: boolean;
}

/** A message that screen readers read out when it appears or changes. */
export function AlertText({ message, isPolite, ...props }: AlertTextProps) {
  useEffect(() => announceAlert(message), [message]);
  const liveProps = isPolite ? ({ 'aria-live': 'polite' } as const) : ({ role: 'alert' } as const);
  return (
    <Text variant="detail" {...liveProps} {...props}>
      {message}
    </Text>
  );
}
