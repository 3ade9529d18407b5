import type { User } from '@coach/core/api';
import type { AuthService, Session } from '@coach/mobile/src/services/auth';
import type { KeyValueStore } from '@coach/mobile/src/services/storage';
import { BehaviorSubject } from 'rxjs';

const USER_KEY = 'localAuth.user';

export const SAMPLE_USER: User = {
  id: 'sample',
  email: 'student@example.com',
  displayName: 'Sample student',
  level: 'L3',
  schoolLabel: 'Sample Wine School',
  examDate: null,
  aiConsent: false,
  aiConsentAt: null,
  morningTime: '08:00',
  eveningTime: '19:00',
  birthYear: 1990,
  isOnboarded: true,
  createdAt: '2027-01-01T00:00:00.000Z',
};

/** Starts signed in to a sample account, whose profile is kept in `store`. */
export function createLocalAuthService(
  store: KeyValueStore,
  initialUser = SAMPLE_USER,
): AuthService {
  const storedUser = JSON.parse(store.getItem(USER_KEY) ?? 'null') as User | null;
  const session$ = new BehaviorSubject<Session>({
    user: storedUser ?? initialUser,
    isExpired: false,
  });
  return {
    session$,
    getSession: () => session$.value,
    updateProfile(changes) {
      const user = { ...session$.value.user, ...changes };
      store.setItem(USER_KEY, JSON.stringify(user));
      session$.next({ user, isExpired: false });
      return Promise.resolve();
    },
  };
}
