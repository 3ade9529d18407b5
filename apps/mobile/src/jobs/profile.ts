import { distinctUntilChanged, filter, interval, map, merge, type Subscription } from 'rxjs';
import type { Services } from '../services/context';

export const PROFILE_RESEND_INTERVAL_MS = 30_000;

/** Exchanges the profile with the server after a sign-in, on reconnection and in the foreground. */
export function startProfileSync({
  auth,
  connectivity,
}: Pick<Services, 'auth' | 'connectivity'>): Subscription {
  // Unsent changes stay pending, so the next trigger tries again.
  const ignoreFailure = () => undefined;

  const signIn$ = auth.session$.pipe(
    map((session) => (session?.isExpired ? undefined : session?.user.id)),
    distinctUntilChanged(),
    filter(Boolean),
  );
  const subscription = merge(
    signIn$,
    connectivity.isOnline$.pipe(filter(Boolean)),
    connectivity.foreground$,
  ).subscribe(() => void auth.pushProfileChanges().then(auth.pullProfile).catch(ignoreFailure));

  // A server that comes back causes no connectivity event.
  subscription.add(
    interval(PROFILE_RESEND_INTERVAL_MS).subscribe(
      () => void auth.pushProfileChanges().catch(ignoreFailure),
    ),
  );
  return subscription;
}
