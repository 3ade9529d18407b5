import { useRef, useState } from 'react';

/** For a button's asynchronous work: `startTask` does nothing while an earlier run is pending. */
export function useExclusiveTask<Arguments extends unknown[]>(
  runTask: (...args: Arguments) => Promise<void>,
  onError: (error: unknown) => void,
) {
  const [isRunning, setIsRunning] = useState(false);
  // The second tap of a double tap can arrive before the next render.
  const isRunningRef = useRef(false);

  function startTask(...args: Arguments) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    void runTask(...args)
      .catch(onError)
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return { isRunning, startTask };
}
