import type { User } from '@coach/core/api';
import { Redirect, Stack } from 'expo-router';
import { CourseProvider } from '../../components/content/course';
import { useServices } from '../../services/context';
import { UserContext, useSession } from '../../services/use-session';
import { hasSignedInBefore } from '../../store/age-gate';
import { DatabaseContext } from '../../store/context';
import { DatabaseErrorScreen } from './database-error-screen';
import { ErrorScreen } from './error-screen';
import { ReminderLinks } from './reminder-links';
import { useAccountDatabase } from './use-account-database';
import { useToastDismissal } from './use-toast-dismissal';

function AccountScope({ user }: { user: User }) {
  const { state, reopenDatabase } = useAccountDatabase(user.id);
  const dismissToastsOnPush = useToastDismissal();
  if (state.status === 'failed') {
    return (
      <UserContext value={user}>
        <DatabaseErrorScreen onRetry={reopenDatabase} />
      </UserContext>
    );
  }
  if (state.status !== 'open') return null;
  return (
    <UserContext value={user}>
      <DatabaseContext value={state.database}>
        <CourseProvider>
          <Stack
            screenOptions={{ headerShown: false }}
            screenListeners={{ state: dismissToastsOnPush }}
            unstable_screenErrorBoundary={ErrorScreen}
          />
          <ReminderLinks />
        </CourseProvider>
      </DatabaseContext>
    </UserContext>
  );
}

/** Wraps every screen behind sign-in. */
export function StudentLayout() {
  const { preferences } = useServices();
  const user = useSession()?.user;
  if (!user) return <Redirect href={hasSignedInBefore(preferences) ? '/sign-in' : '/sign-up'} />;
  if (!user.isOnboarded) return <Redirect href="/onboarding" />;
  return <AccountScope key={user.id} user={user} />;
}
