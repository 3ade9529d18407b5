import { useCallback, useState, useSyncExternalStore } from 'react';
import useLatestCallback from 'use-latest-callback';
import { createWriteQueue, type ChangeWriter } from './write-queue';

/**
 * The state and actions of the component's write queue. React renders an external store
 * synchronously, so a change is drawn before its write starts, even when no tap caused it.
 */
export function useWriteQueue<Change>(writeChanges: ChangeWriter<Change>) {
  const writeLatestChanges = useLatestCallback(writeChanges);
  const [{ state$, ...actions }] = useState(() => createWriteQueue(writeLatestChanges));
  const subscribe = useCallback(
    (onChange: () => void) => {
      const subscription = state$.subscribe(onChange);
      return () => subscription.unsubscribe();
    },
    [state$],
  );
  return { ...useSyncExternalStore(subscribe, () => state$.value), ...actions };
}
