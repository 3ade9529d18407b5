import type { Subscription } from 'rxjs';
import type { Services } from '../services/context';
import { deleteDatabase } from '../store/database';

type ErasureServices = Pick<Services, 'auth' | 'databases' | 'files' | 'preferences'>;

/** Followed by the user id. Removed last, so that the next launch finishes an interrupted erasure. */
const MARKER_PREFIX = 'pendingErasure.';

async function finishErasure({ databases, files, preferences }: ErasureServices, userId: string) {
  const markerKey = MARKER_PREFIX + userId;
  for (const key of preferences.getKeys()) {
    if (key.includes(userId) && key !== markerKey) preferences.removeItem(key);
  }
  files.deleteTemporaryFiles();
  await deleteDatabase(databases, userId);
  preferences.removeItem(markerKey);
}

/** Signs out, which removes the tokens and reminders, then erases the database and preferences. */
export async function eraseAccount(services: ErasureServices, userId: string): Promise<void> {
  try {
    services.preferences.setItem(MARKER_PREFIX + userId, 'true');
  } catch {
    // Full storage must not prevent the erasure itself.
  }
  await services.auth.signOut();
  await finishErasure(services, userId);
}

/** Finishes interrupted erasures. Signing in to an account again cancels its erasure. */
export function resumeErasures(services: ErasureServices): Subscription {
  const { auth, preferences } = services;
  const subscription = auth.session$.subscribe((session) => {
    if (session) preferences.removeItem(MARKER_PREFIX + session.user.id);
  });
  for (const markerKey of preferences.getKeys().filter((key) => key.startsWith(MARKER_PREFIX))) {
    finishErasure(services, markerKey.slice(MARKER_PREFIX.length)).catch((error: unknown) =>
      console.warn('finishErasure failed', error),
    );
  }
  return subscription;
}
