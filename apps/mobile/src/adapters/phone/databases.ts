import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { deleteDatabaseAsync, openDatabaseSync } from 'expo-sqlite';
import { of } from 'rxjs';
import type { DatabaseService } from '../../services/storage';
import { createSqliteStorage } from './sqlite/storage';

function getFileName(databaseName: string): string {
  return `${databaseName}.db`;
}

async function deleteDatabase(databaseName: string): Promise<void> {
  // expo-sqlite deletes only the main file, and throws if it is missing. Opening creates that
  // file, and leaving write-ahead logging deletes the log.
  const connection = openDatabaseSync(getFileName(databaseName));
  try {
    connection.execSync('PRAGMA journal_mode = DELETE');
  } catch (error) {
    // A corrupt database refuses every statement, and must still be deleted.
    console.warn(`could not remove the log of ${databaseName}`, error);
  } finally {
    connection.closeSync();
  }
  await deleteDatabaseAsync(getFileName(databaseName));
}

export function createPhoneDatabaseService(): DatabaseService {
  return {
    options: {
      storage: createSqliteStorage((databaseName) => openDatabaseSync(getFileName(databaseName))),
      // Hermes has no crypto.subtle. RxDB hashes only strings unless attachments are used.
      hashFunction: (input) => digestStringAsync(CryptoDigestAlgorithm.SHA256, input as string),
      multiInstance: false,
    },
    deleteDatabase,
    acquireLock: () => of(undefined),
  };
}
