import Sqlite from 'better-sqlite3';

/** expo-sqlite's synchronous calls, over a real SQLite in Node. */
export function openNodeConnection(filePath = ':memory:') {
  const database = new Sqlite(filePath);
  return {
    execSync: (source: string) => void database.exec(source),
    runSync: (source: string, parameters: unknown[]) => database.prepare(source).run(parameters),
    getAllSync: <Row>(source: string, parameters: unknown[]) =>
      database.prepare(source).all(parameters) as Row[],
    withTransactionSync: (task: () => void) => database.transaction(task)(),
    closeSync: () => void database.close(),
  };
}
