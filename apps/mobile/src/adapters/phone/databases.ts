import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { openDatabaseSync } from 'expo-sqlite';
import { of } from 'rxjs';
import type { DatabaseService } from '../../services/storage';
import { createSqliteStorage } from './sqlite/storage';

export function createPhoneDatabaseService(): DatabaseService {
  return {
    options: {
      storage: createSqliteStorage((databaseName) => openDatabaseSync(`${databaseName}.db`)),
      // Hermes has no crypto.subtle. RxDB hashes only strings unless attachments are used.
      hashFunction: (input) => digestStringAsync(CryptoDigestAlgorithm.SHA256, input as string),
      multiInstance: false,
    },
    acquireLock: () => of(undefined),
  };
}
