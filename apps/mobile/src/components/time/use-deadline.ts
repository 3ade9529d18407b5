import { useMemo } from 'react';
import { EMPTY, interval, merge } from 'rxjs';
import { useServices } from '../../services/context';
import { useObservedValue } from '../../services/use-observed-value';

/** Shorter than a second, so that timer drift never makes the clock skip a figure. */
const TICK_MS = 250;

function getSecondsLeft(deadline: string): number {
  return Math.max(0, Math.ceil((Date.parse(deadline) - Date.now()) / 1000));
}

/** Renders again only when the result of `getValue` changes. */
function useClockValue<Value extends number | boolean>(
  getValue: () => Value,
  isTicking = true,
): Value {
  const { foreground$ } = useServices().connectivity;
  const change$ = useMemo(
    () => merge(isTicking ? interval(TICK_MS) : EMPTY, foreground$),
    [foreground$, isTicking],
  );
  return useObservedValue(change$, getValue);
}

export function useSecondsLeft(deadline: string): number {
  return useClockValue(() => getSecondsLeft(deadline));
}

export function useIsTimeUp(deadline: string | undefined): boolean {
  const hasDeadline = deadline !== undefined;
  return useClockValue(() => hasDeadline && getSecondsLeft(deadline) === 0, hasDeadline);
}
