import { concatMap, debounceTime, filter, type Subscription } from 'rxjs';
import type { Database } from '../store/database';
import { deletions, purgeDeletions } from '../store/deletions';
import { observeGroup } from './observe-group';

/** Rewriting a summary cache is slow in a long history, so it waits for a pause in the deleting. */
const PURGE_DELAY_MS = 2000;

/** Purges each deletion soon after it is made, or at the next launch if the app was killed first. */
export function startDeletionPurge(database: Database, delayMs = PURGE_DELAY_MS): Subscription {
  return observeGroup(deletions, database, 'unpurged')
    .pipe(
      debounceTime(delayMs),
      filter((unpurged) => unpurged.length > 0),
      concatMap((unpurged) =>
        // They stay unpurged, so the next deletion or launch tries again.
        purgeDeletions(database, unpurged).catch((error: unknown) => {
          if (!database.closed) console.warn('purgeDeletions failed', error);
        }),
      ),
    )
    .subscribe();
}
