import { useRef, useState } from 'react';

export interface TaskProgress {
  label: string;
  percent: number;
}

export type ShowProgress = (fraction: number) => void;

/** Runs one long task at a time, so that a double tap counts once. */
export function useTask() {
  const [progress, setProgress] = useState<TaskProgress>();
  const isRunning = useRef(false);

  /** `progress` is undefined until `task` first reports it. `task` handles its own errors. */
  async function runTask(label: string, task: (showProgress: ShowProgress) => Promise<void>) {
    if (isRunning.current) return;
    isRunning.current = true;
    let shownPercent: number | undefined;
    try {
      await task((fraction) => {
        const percent = Math.floor(100 * fraction);
        if (percent !== shownPercent) setProgress({ label, percent });
        shownPercent = percent;
      });
    } finally {
      isRunning.current = false;
      setProgress(undefined);
    }
  }

  return { progress, runTask };
}
