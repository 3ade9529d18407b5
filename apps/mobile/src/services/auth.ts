import type { User } from '@coach/core/api';
import type { Observable } from 'rxjs';

export interface Session {
  user: User;
  /** The server no longer accepts this session. Offline study goes on; sending needs a sign-in. */
  isExpired: boolean;
}

export type ProfileChanges = Partial<
  Pick<User, 'level' | 'examDate' | 'morningTime' | 'eveningTime' | 'aiConsent' | 'isOnboarded'>
>;

export interface AuthService {
  /** Emits the current session on subscription, then every change. Null when signed out. */
  session$: Observable<Session | null>;
  getSession: () => Session | null;
  /** Takes effect on this phone at once, with or without a connection. */
  updateProfile: (changes: ProfileChanges) => Promise<void>;
}
