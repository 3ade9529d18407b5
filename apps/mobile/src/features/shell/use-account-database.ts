import { useEffect, useState } from 'react';
import { Subscription } from 'rxjs';
import { startJobs } from '../../jobs/start-jobs';
import { useServices } from '../../services/context';
import { openDatabase, type Database } from '../../store/database';
import { showToast } from '../../ui/toast';

type DatabaseState = { status: 'opening' | 'failed' } | { status: 'open'; database: Database };

/** Keeps the account's database open, and its jobs running, while the caller is mounted. */
export function useAccountDatabase(userId: string) {
  const services = useServices();
  const [state, setState] = useState<DatabaseState>({ status: 'opening' });
  const [attemptNumber, setAttemptNumber] = useState(1);

  useEffect(() => {
    // A teardown that is added after the unsubscription runs at once.
    const lifetime = new Subscription();
    openDatabase(services.databases, userId).then(
      (database) => {
        lifetime.add(startJobs(services, database, showToast));
        lifetime.add(() => void database.close());
        if (!lifetime.closed) setState({ status: 'open', database });
      },
      (error: unknown) => {
        console.warn('openDatabase failed', error);
        setState({ status: 'failed' });
      },
    );
    return () => lifetime.unsubscribe();
  }, [services, userId, attemptNumber]);

  return { state, reopenDatabase: () => setAttemptNumber(attemptNumber + 1) };
}
