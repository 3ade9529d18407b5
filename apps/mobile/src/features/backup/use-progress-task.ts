import { useState } from 'react';
import { useExclusiveTask } from '../../ui/use-exclusive-task';

export interface TaskProgress {
  label: string;
  percent: number;
}

export type ShowProgress = (fraction: number) => void;

/** An exclusive task whose `progress` is defined from its first report until it ends. */
export function useProgressTask<Arguments extends unknown[]>(
  label: string,
  runTask: (showProgress: ShowProgress, ...args: Arguments) => Promise<void>,
  onError: (error: unknown) => void,
) {
  const [percent, setPercent] = useState<number>();
  const { isRunning, startTask } = useExclusiveTask((...args: Arguments) => {
    setPercent(undefined);
    return runTask((fraction) => setPercent(Math.floor(100 * fraction)), ...args);
  }, onError);
  const progress = isRunning && percent !== undefined ? { label, percent } : undefined;
  return { progress, startTask };
}
