import type { RxDatabaseCreator } from 'rxdb';
import type { Observable } from 'rxjs';

export interface DatabaseService {
  options: Pick<RxDatabaseCreator<unknown, unknown>, 'storage' | 'hashFunction' | 'multiInstance'>;
  /** Emits once this tab is the only subscriber that holds `lockName`, so that a job runs once. */
  acquireLock: (lockName: string) => Observable<void>;
  /** Deletes the files of a closed database. Does nothing if there are none. */
  deleteDatabase: (databaseName: string) => Promise<void>;
}

/**
 * Small values that are kept outside an account's database. The key of a value that belongs to an
 * account must contain the user id, so that it is erased with the account.
 */
export interface KeyValueStore {
  getItem: (key: string) => string | null;
  setItem: (key: string, value: string) => void;
  removeItem: (key: string) => void;
  getKeys: () => string[];
}

/** Holds the JSON of the session's tokens, in secure storage where the device has it. */
export interface TokenStore {
  readTokens: () => string | null;
  writeTokens: (json: string) => void;
  deleteTokens: () => Promise<void>;
}
