import { useCallback, useSyncExternalStore } from 'react';
import type { Observable } from 'rxjs';

/** The result of `getValue`, read again whenever `change$` emits. `change$` must keep its identity. */
export function useObservedValue<Value>(
  change$: Observable<unknown>,
  getValue: () => Value,
): Value {
  const subscribe = useCallback(
    (onChange: () => void) => {
      const subscription = change$.subscribe(onChange);
      return () => subscription.unsubscribe();
    },
    [change$],
  );
  return useSyncExternalStore(subscribe, getValue);
}
