import { getRxStorageDexie } from 'rxdb/plugins/storage-dexie';
import { Observable } from 'rxjs';
import type { DatabaseService } from '../../services/storage';

function deleteIndexedDb(name: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.deleteDatabase(name);
    request.onsuccess = () => resolve();
    request.onerror = () => reject(new Error(`could not delete ${name}`, { cause: request.error }));
  });
}

/** RxDB's own removal only empties the IndexedDB databases, whose names hold the user id. */
async function deleteDatabase(databaseName: string): Promise<void> {
  const names = (await indexedDB.databases()).map(({ name = '' }) => name);
  const prefix = `rxdb-dexie-${databaseName}--`;
  await Promise.all(names.filter((name) => name.startsWith(prefix)).map(deleteIndexedDb));
}

export function createBrowserDatabaseService(): DatabaseService {
  return {
    options: { storage: getRxStorageDexie(), multiInstance: true },
    deleteDatabase,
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
