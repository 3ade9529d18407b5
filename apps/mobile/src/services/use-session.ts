import type { User } from '@coach/core/api';
import { createContext, use, useCallback, useSyncExternalStore } from 'react';
import type { Session } from './auth';
import { useServices } from './context';

export function useSession(): Session | null {
  const { auth } = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const subscription = auth.session$.subscribe(onChange);
      return () => subscription.unsubscribe();
    },
    [auth],
  );
  return useSyncExternalStore(subscribe, auth.getSession);
}

export const UserContext = createContext<User | null>(null);

/** The signed-in student, for screens behind sign-in. */
export function useUser(): User {
  const user = use(UserContext);
  if (!user) throw new Error('useUser was called outside UserContext');
  return user;
}
