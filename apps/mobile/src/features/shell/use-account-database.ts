import { useEffect, useState } from 'react';
import { Subscription } from 'rxjs';
import { startJobs } from '../../jobs/start-jobs';
import { useServices } from '../../services/context';
import { openDatabase, type Database } from '../../store/database';
import { dismissToasts, showBackgroundToast } from '../../ui/toast';

type DatabaseState = { status: 'opening' | 'failed' } | { status: 'open'; database: Database };

/** Keeps the account's database open, and its jobs running, while the caller is mounted. */
export function useAccountDatabase(userId: string) {
  const services = useServices();
  const [state, setState] = useState<DatabaseState>({ status: 'opening' });
  const [attemptNumber, setAttemptNumber] = useState(1);

  useEffect(() => {
    // A teardown that is added after the unsubscription runs at once.
    const subscription = new Subscription();
    openDatabase(services.databases, userId).then(
      (database) => {
        subscription.add(startJobs(services, database, showBackgroundToast));
        subscription.add(() => void database.close());
        if (!subscription.closed) setState({ status: 'open', database });
      },
      (error: unknown) => {
        console.warn('openDatabase failed', error);
        setState({ status: 'failed' });
      },
    );
    return () => subscription.unsubscribe();
  }, [services, userId, attemptNumber]);

  useEffect(() => {
    // A toast may name the account's work. Unmounting could come after the toast that announces an
    // erasure, so the session decides.
    const subscription = services.auth.session$.subscribe((session) => {
      if (session?.user.id !== userId) dismissToasts();
    });
    return () => subscription.unsubscribe();
  }, [services, userId]);

  return { state, reopenDatabase: () => setAttemptNumber(attemptNumber + 1) };
}
