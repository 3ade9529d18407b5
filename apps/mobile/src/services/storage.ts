import type { RxDatabaseCreator } from 'rxdb';
import type { Observable } from 'rxjs';

export interface DatabaseService {
  options: Pick<RxDatabaseCreator<unknown, unknown>, 'storage' | 'hashFunction' | 'multiInstance'>;
  /** Emits once this tab is the only subscriber that holds `lockName`, so that a job runs once. */
  acquireLock: (lockName: string) => Observable<void>;
}

/** Small values that belong to the device and not to an account's database. */
export interface KeyValueStore {
  getItem: (key: string) => string | null;
  setItem: (key: string, value: string) => void;
  removeItem: (key: string) => void;
}
