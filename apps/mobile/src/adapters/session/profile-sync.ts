import {
  ApiError,
  updateProfileRequestSchema,
  type UpdateProfileRequest,
  type User,
} from '@coach/core/api';
import type { ProfileChanges } from '../../services/auth';
import { getNow } from '../../services/clock';
import type { TabService } from '../../services/tabs';
import type { ApiClient } from '../http/api-client';
import type { SessionStore } from './session-store';
import type { SendAuthorised } from './token-manager';

const PROFILE_LOCK_NAME = 'profile-sync';

function omitSentChanges(
  changes: UpdateProfileRequest,
  sentChanges: Record<string, unknown>,
): UpdateProfileRequest {
  const unsentChanges = Object.fromEntries(
    Object.entries(changes).filter(([field, value]) => value !== sentChanges[field]),
  );
  // A request must hold both consent fields or neither.
  const { aiConsent, aiConsentAt } = changes;
  const isConsentUnsent = 'aiConsent' in unsentChanges || 'aiConsentAt' in unsentChanges;
  return isConsentUnsent ? { ...unsentChanges, aiConsent, aiConsentAt } : unsentChanges;
}

/** The student sees the server's profile with this phone's unsent changes applied to it. */
export function createProfileSync(
  callApi: ApiClient,
  tabs: TabService,
  store: SessionStore,
  sendAuthorised: SendAuthorised,
) {
  function applyPendingChanges(user: User): User {
    return { ...user, ...store.readPendingChanges(user.id) };
  }

  /** One request at a time, so that an older reply never replaces a newer one. */
  function runForCurrentUser(task: (userId: string) => Promise<void>): Promise<void> {
    return tabs.runExclusively(PROFILE_LOCK_NAME, async () => {
      const session = store.loadSession();
      if (session && !session.isExpired) await task(session.user.id);
    });
  }

  async function sendPendingChanges(userId: string): Promise<void> {
    const changes = store.readPendingChanges(userId);
    if (Object.keys(changes).length === 0) return;
    const user = await sendAuthorised(userId, (accessToken) =>
      callApi('updateProfile', { ...changes, sentAt: getNow().instant }, { accessToken }),
    );
    store.writePendingChanges(userId, omitSentChanges(store.readPendingChanges(userId), changes));
    store.patchSession(userId, { user: applyPendingChanges(user) });
    // The student may have changed more while the request was in flight.
    await sendPendingChanges(userId);
  }

  async function fetchProfile(userId: string): Promise<void> {
    const user = await sendAuthorised(userId, (accessToken) =>
      callApi('getProfile', undefined, { accessToken }),
    );
    store.patchSession(userId, { user: applyPendingChanges(user) });
  }

  function storeChanges(changes: ProfileChanges): void {
    const user = store.loadSession()?.user;
    if (!user) throw new ApiError('session_ended');
    // Validated here, because a change that the server rejects would block every later one.
    const pendingChanges = updateProfileRequestSchema.parse({
      ...store.readPendingChanges(user.id),
      ...changes,
      ...(changes.aiConsent !== undefined && { aiConsentAt: getNow().instant }),
    });
    store.writePendingChanges(user.id, pendingChanges);
    store.patchSession(user.id, { user: applyPendingChanges(user) });
  }

  const pushProfileChanges = () => runForCurrentUser(sendPendingChanges);
  const pullProfile = () => runForCurrentUser(fetchProfile);

  // eslint-disable-next-line @typescript-eslint/require-await -- A failed write must reject.
  async function updateProfile(changes: ProfileChanges): Promise<void> {
    storeChanges(changes);
    // The changes stay pending after a failure, and jobs/profile sends them later.
    pushProfileChanges().catch(() => undefined);
  }

  return { applyPendingChanges, updateProfile, pushProfileChanges, pullProfile };
}
