import type { SignInRequest, SignInWithCodeRequest, SignUpRequest, User } from '@coach/core/api';
import type { Observable } from 'rxjs';

export interface Session {
  user: User;
  /** The server no longer accepts this session. Offline study goes on; sending needs a sign-in. */
  isExpired: boolean;
}

export type ProfileChanges = Partial<
  Pick<User, 'level' | 'examDate' | 'morningTime' | 'eveningTime' | 'aiConsent' | 'isOnboarded'>
>;

/** A call to the server rejects with an ApiError; `service_unavailable` means it was not reached. */
export interface AuthService {
  /** Emits the current session on subscription, then every change. Null when signed out. */
  session$: Observable<Session | null>;
  getSession: () => Session | null;
  signUp: (request: SignUpRequest) => Promise<void>;
  signIn: (request: SignInRequest) => Promise<void>;
  requestSignInCode: (email: string) => Promise<void>;
  signInWithCode: (request: SignInWithCodeRequest) => Promise<void>;
  requestPasswordReset: (email: string) => Promise<void>;
  /** Takes effect on this phone at once, with or without a connection. */
  updateProfile: (changes: ProfileChanges) => Promise<void>;
  /** Sends the profile changes that the server has not received. Makes no request if there are none. */
  pushProfileChanges: () => Promise<void>;
  /** Fetches the profile, for the changes made on other phones. */
  pullProfile: () => Promise<void>;
  /** Needs no connection, and erases none of the student's work. */
  signOut: () => Promise<void>;
  /** Deletes the account on the server. jobs/erase-account then erases this phone's copy. */
  deleteAccount: (password: string) => Promise<void>;
}
