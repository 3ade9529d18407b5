import { useEffect } from 'react';
import { announceAlert } from './announcer';
import { Text } from './text';
import type { ColourRole } from './theme';

/** A message that screen readers read out when it appears or changes. */
export function AlertText({ message, colour }: { message: string; colour?: ColourRole }) {
  useEffect(() => announceAlert(message), [message]);
  return (
    <Text variant="detail" colour={colour} role="alert">
      {message}
    </Text>
  );
}
