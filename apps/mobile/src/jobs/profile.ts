import {
  catchError,
  combineLatest,
  defer,
  distinctUntilChanged,
  EMPTY,
  interval,
  map,
  retry,
  startWith,
  switchMap,
  type Subscription,
} from 'rxjs';
import type { Services } from '../services/context';

const RESEND_INTERVAL_MS = 30_000;

/** A token refresh whose reply was lost must be repeated within the server's minute of grace. */
const RETRY_OPTIONS = { count: 5, delay: 10_000 };

/** Exchanges the profile with the server after a sign-in, on reconnection and in the foreground. */
export function startProfileSync({
  auth,
  connectivity: { isOnline$, foreground$ },
}: Pick<Services, 'auth' | 'connectivity'>): Subscription {
  const userId$ = auth.session$.pipe(
    map((session) => (session?.isExpired ? undefined : session?.user.id)),
    distinctUntilChanged(),
  );
  const exchange$ = defer(() => auth.pushProfileChanges().then(auth.pullProfile)).pipe(
    retry(RETRY_OPTIONS),
    catchError(() => EMPTY),
  );
  const subscription = combineLatest([userId$, isOnline$, foreground$.pipe(startWith(undefined))])
    .pipe(switchMap(([userId, isOnline]) => (userId && isOnline ? exchange$ : EMPTY)))
    .subscribe();

  // Unsent changes stay pending, and a server that comes back causes no connectivity event.
  subscription.add(
    interval(RESEND_INTERVAL_MS).subscribe(() => {
      auth.pushProfileChanges().catch(() => undefined);
    }),
  );
  return subscription;
}
