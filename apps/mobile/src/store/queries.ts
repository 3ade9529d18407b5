import { uncacheRxQuery, type RxQuery } from 'rxdb/plugins/core';
import { tap, type Observable } from 'rxjs';
import type { Envelope } from './envelope';

/** RxDB reuses equal queries, and one that has failed rejects for as long as it stays cached. */
function evictQuery(query: RxQuery) {
  uncacheRxQuery(query.collection._queryCache, query);
}

/** Use instead of `query.exec()`, so that a failed read can be retried. */
export async function executeQuery<Result>(query: RxQuery<Envelope, Result>): Promise<Result> {
  try {
    return await query.exec();
  } catch (error) {
    evictQuery(query);
    throw error;
  }
}

/** Use instead of `query.$`, so that a failed read can be retried. */
export function observeQuery<Result>(query: RxQuery<Envelope, Result>): Observable<Result> {
  return query.$.pipe(tap({ error: () => evictQuery(query) }));
}
