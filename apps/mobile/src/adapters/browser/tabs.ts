import { fromEvent } from 'rxjs';
import type { TabService } from '../../services/tabs';

export const browserTabService: TabService = {
  runExclusively: (lockName, task) => navigator.locks.request(lockName, task),
  preferencesChange$: fromEvent(window, 'storage'),
};
