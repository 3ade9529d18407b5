import type { User } from '@coach/core/api';
import { createContext, use } from 'react';
import type { Session } from './auth';
import { useServices } from './context';
import { useObservedValue } from './use-observed-value';

export function useSession(): Session | null {
  const { auth } = useServices();
  return useObservedValue(auth.session$, auth.getSession);
}

export const UserContext = createContext<User | null>(null);

/** The signed-in student, for screens behind sign-in. */
export function useUser(): User {
  const user = use(UserContext);
  if (!user) throw new Error('useUser was called outside UserContext');
  return user;
}
