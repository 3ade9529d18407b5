import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useObservedValue } from '../services/use-observed-value';
import { waitForNextTask } from './wait-for-next-task';
import { createWriteQueue, type ChangeWriter } from './write-queue';

/**
 * The state and actions of the component's write queue. React renders an external store
 * synchronously, so a change is drawn before its write starts, even when no tap caused it.
 */
export function useWriteQueue<Change>(writeChanges: ChangeWriter<Change>) {
  const writeAfterDrawing = useLatestCallback(async (changes: Change[]) => {
    // Views are updated only when a task ends, and the phone's storage blocks the thread.
    await waitForNextTask();
    return writeChanges(changes);
  });
  const [{ state$, ...actions }] = useState(() => createWriteQueue(writeAfterDrawing));
  return { ...useObservedValue(state$, () => state$.value), ...actions };
}
