import { useNavigation } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { EMPTY, switchMap, type Observable } from 'rxjs';
import { observeScreenFocus } from '../services/screen-focus';
import { useDatabase } from './context';
import type { Database } from './database';

/**
 * The latest result of a live query, or undefined while it loads. A failed query is thrown to the
 * screen's error boundary. `observeResult` and `argument` must keep their identity between renders.
 * The query pauses while its screen is covered, so that hidden screens cost a write nothing.
 */
export function useLiveQuery<Result>(
  observeResult: (database: Database) => Observable<Result>,
): Result | undefined;
export function useLiveQuery<Result, Argument>(
  observeResult: (database: Database, argument: Argument) => Observable<Result>,
  argument: Argument,
): Result | undefined;
export function useLiveQuery<Result>(
  observeResult: (database: Database, argument: unknown) => Observable<Result>,
  argument?: unknown,
): Result | undefined {
  const { result, isStale } = useRetainedLiveQuery(observeResult, argument);
  return isStale ? undefined : result;
}

/** Like `useLiveQuery`, but keeps the previous argument's result while the next one loads. */
export function useRetainedLiveQuery<Result, Argument>(
  observeResult: (database: Database, argument: Argument) => Observable<Result>,
  argument: Argument,
) {
  const database = useDatabase();
  const navigation = useNavigation();
  const query = useMemo(
    () => observeResult(database, argument),
    [observeResult, database, argument],
  );
  const [latest, setLatest] = useState<{ query: unknown; result?: Result; error?: unknown }>();

  useEffect(() => {
    const subscription = observeScreenFocus(navigation)
      .pipe(switchMap((isFocused) => (isFocused ? query : EMPTY)))
      .subscribe({
        next: (result) => setLatest({ query, result }),
        error: (error: unknown) => setLatest({ query, error }),
      });
    return () => subscription.unsubscribe();
  }, [navigation, query]);

  const isStale = latest?.query !== query;
  if (!isStale && latest.error) throw new Error('a live query failed', { cause: latest.error });
  return { result: latest?.result, isStale };
}
