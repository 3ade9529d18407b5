import type { Observable } from 'rxjs';

/** Coordinates the browser tabs that share one storage. A phone has a single one. */
export interface TabService {
  /** Runs `task` once every earlier task under `lockName` has settled, in every tab. */
  runExclusively: <Result>(lockName: string, task: () => Promise<Result>) => Promise<Result>;
  /** Emits when another tab has changed the preferences. */
  preferencesChange$: Observable<unknown>;
}
