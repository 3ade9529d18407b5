import { useEffect } from 'react';
import { timer, zip } from 'rxjs';

/** Long enough for a screen's entry transition to end. */
const START_DELAY_MS = 400;
const TASK_INTERVAL_MS = 20;

/**
 * Does slow first-use work soon after the caller has been painted. Each task gets its own turn, so
 * that a tap waits for one at most. `tasks` must keep its identity.
 */
export function useWarmUp(tasks: readonly (() => unknown)[]) {
  useEffect(() => {
    const turn$ = timer(START_DELAY_MS, TASK_INTERVAL_MS);
    const subscription = zip(turn$, tasks).subscribe(([, runTask]) => runTask());
    return () => subscription.unsubscribe();
  }, [tasks]);
}
