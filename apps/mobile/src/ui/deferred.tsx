import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` after the first paint. For what starts below the edge of the screen. */
export function Deferred({ children }: { children: ReactNode }) {
  const isPainted = useDeferredValue(true, false);
  return isPainted ? children : null;
}
