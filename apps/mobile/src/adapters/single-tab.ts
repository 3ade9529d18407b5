import { NEVER } from 'rxjs';
import type { TabService } from '../services/tabs';

/** The TabService of an app that runs in one process. */
export function createSingleTabService(): TabService {
  const lastTaskByLockName = new Map<string, Promise<unknown>>();
  return {
    runExclusively(lockName, task) {
      const result = Promise.resolve(lastTaskByLockName.get(lockName)).then(task, task);
      lastTaskByLockName.set(lockName, result);
      return result;
    },
    preferencesChange$: NEVER,
  };
}
