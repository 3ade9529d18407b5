export type SqlValue = string | number;

/** The synchronous calls of expo-sqlite's SQLiteDatabase that the storage uses. */
export interface SqliteConnection {
  execSync(source: string): void;
  runSync(source: string, parameters: SqlValue[]): unknown;
  getAllSync<Row>(source: string, parameters: SqlValue[]): Row[];
  withTransactionSync(task: () => void): void;
  closeSync(): void;
}

export interface ConnectionLease {
  connection: SqliteConnection;
  release: () => void;
}

// With write-ahead logging, a commit at synchronous = NORMAL survives a killed process without
// an fsync on the UI thread. secure_delete overwrites the pages of what a student deletes.
const PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = NORMAL;
  PRAGMA secure_delete = ON;
`;

/** Shares one connection between the collections of a database, and closes it after the last. */
export function createConnectionPool(openConnection: (databaseName: string) => SqliteConnection) {
  const entries = new Map<string, { connection: SqliteConnection; leaseCount: number }>();

  function createEntry(databaseName: string) {
    const entry = { connection: openConnection(databaseName), leaseCount: 0 };
    try {
      entry.connection.execSync(PRAGMAS);
    } catch (error) {
      // expo-sqlite cannot delete a database, even a corrupt one, while a connection is open.
      entry.connection.closeSync();
      throw error;
    }
    entries.set(databaseName, entry);
    return entry;
  }

  return function leaseConnection(databaseName: string): ConnectionLease {
    const entry = entries.get(databaseName) ?? createEntry(databaseName);
    entry.leaseCount += 1;
    return {
      connection: entry.connection,
      release() {
        entry.leaseCount -= 1;
        if (entry.leaseCount > 0) return;
        entries.delete(databaseName);
        entry.connection.closeSync();
      },
    };
  };
}
