import type { FastifyBaseLogger } from 'fastify';

export interface BackgroundTasks {
  /** Starts work that no reply waits for. A failure is logged. */
  start(taskName: string, task: () => Promise<void>): void;
  waitUntilIdle(): Promise<void>;
}

export function createBackgroundTasks(logger: FastifyBaseLogger): BackgroundTasks {
  const runningTasks = new Set<Promise<void>>();
  return {
    start(taskName, task) {
      const runningTask = task()
        .catch((error: unknown) => logger.error({ err: error, taskName }, 'background task failed'))
        .finally(() => runningTasks.delete(runningTask));
      runningTasks.add(runningTask);
    },
    async waitUntilIdle() {
      await Promise.all(runningTasks);
    },
  };
}
