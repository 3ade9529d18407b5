import { getRxStorageDexie } from 'rxdb/plugins/storage-dexie';
import { Observable } from 'rxjs';
import type { DatabaseService } from '../../services/storage';

export function createBrowserDatabaseService(): DatabaseService {
  return {
    options: { storage: getRxStorageDexie(), multiInstance: true },
    acquireLock: (lockName) =>
      new Observable((subscriber) => {
        // The browser holds the lock until this promise resolves, which unsubscribing causes.
        void navigator.locks.request(lockName, () => {
          subscriber.next();
          return new Promise<void>((release) => subscriber.add(release));
        });
      }),
  };
}
