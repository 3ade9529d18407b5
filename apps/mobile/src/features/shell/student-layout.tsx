import type { User } from '@coach/core/api';
import { Stack } from 'expo-router';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { CourseProvider } from '../../components/course';
import { UserContext, useSession } from '../../services/use-session';
import { DatabaseContext } from '../../store/context';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ErrorScreen } from './error-screen';
import { useAccountDatabase } from './use-account-database';

function AccountScope({ user }: { user: User }) {
  const { state, reopenDatabase } = useAccountDatabase(user.id);
  if (state.status === 'failed') {
    return (
      <EmptyState
        icon={DatabaseZap}
        title="Your work couldn't be opened"
        message="Nothing has been erased. Free some storage or restart the app, then try again."
      >
        <Button label="Try again" onPress={reopenDatabase} />
      </EmptyState>
    );
  }
  if (state.status !== 'open') return null;
  return (
    <UserContext value={user}>
      <DatabaseContext value={state.database}>
        <CourseProvider>
          <Stack
            screenOptions={{ headerShown: false }}
            unstable_screenErrorBoundary={ErrorScreen}
          />
        </CourseProvider>
      </DatabaseContext>
    </UserContext>
  );
}

/** Wraps every screen behind sign-in. */
export function StudentLayout() {
  const user = useSession()?.user;
  return user ? <AccountScope key={user.id} user={user} /> : null;
}
