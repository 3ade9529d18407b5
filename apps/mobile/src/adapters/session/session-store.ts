import type { UpdateProfileRequest } from '@coach/core/api';
import { BehaviorSubject } from 'rxjs';
import type { Session } from '../../services/auth';
import type { DeviceServices } from '../../services/context';

const SESSION_KEY = 'session';

/** Kept by user id, so that a change made offline outlasts a sign-out. */
function getPendingChangesKey(userId: string): string {
  return `pendingProfileChanges.${userId}`;
}

/** The session and the unsent profile changes, as every tab shares them through the preferences. */
export function createSessionStore({
  preferences,
  tabs,
}: Pick<DeviceServices, 'preferences' | 'tabs'>) {
  const session$ = new BehaviorSubject<Session | null>(null);
  let emittedJson: string | null = null;

  /** Reads the stored session, and emits it if it has changed. */
  function loadSession(): Session | null {
    const json = preferences.getItem(SESSION_KEY);
    if (json !== emittedJson) {
      emittedJson = json;
      session$.next(JSON.parse(json ?? 'null') as Session | null);
    }
    return session$.value;
  }

  function writeSession(session: Session | null): void {
    if (session) preferences.setItem(SESSION_KEY, JSON.stringify(session));
    else preferences.removeItem(SESSION_KEY);
    loadSession();
  }

  /** Does nothing once `userId` has signed out, so that a late reply cannot restore a session. */
  function patchSession(userId: string, patch: Partial<Session>): void {
    const session = loadSession();
    if (session?.user.id === userId) writeSession({ ...session, ...patch });
  }

  function readPendingChanges(userId: string): UpdateProfileRequest {
    const json = preferences.getItem(getPendingChangesKey(userId));
    return JSON.parse(json ?? '{}') as UpdateProfileRequest;
  }

  function writePendingChanges(userId: string, changes: UpdateProfileRequest): void {
    const key = getPendingChangesKey(userId);
    if (Object.keys(changes).length === 0) preferences.removeItem(key);
    else preferences.setItem(key, JSON.stringify(changes));
  }

  loadSession();
  tabs.preferencesChange$.subscribe(loadSession);

  return {
    session$: session$.asObservable(),
    getSession: () => session$.value,
    loadSession,
    writeSession,
    patchSession,
    readPendingChanges,
    writePendingChanges,
  };
}

export type SessionStore = ReturnType<typeof createSessionStore>;
