import { defer, retry, tap, type Observable } from 'rxjs';
import type { Database } from '../store/database';
import type { Repository } from '../store/repository';

const RETRY_DELAY_MS = 5000;

/** The records of `group`, for a job. A failed read is retried, since an error would end the job. */
export function observeGroup<Entity extends { id: string }>(
  repository: Pick<Repository<Entity>, 'observeNewest'>,
  database: Database,
  group: string,
): Observable<Entity[]> {
  return defer(() => repository.observeNewest(database, { group })).pipe(
    tap({ error: (error: unknown) => console.warn(`could not read group "${group}"`, error) }),
    retry({ delay: RETRY_DELAY_MS }),
  );
}
