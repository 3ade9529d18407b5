import path from 'node:path';
import { BACKUP_COLLECTION_NAMES } from '@coach/core/backup';
import { of } from 'rxjs';
import { createSqliteStorage } from '../src/adapters/phone/sqlite/storage';
import { scanRecords } from '../src/store/batches';
import { openDatabase } from '../src/store/database';
import { getRepository } from '../src/store/repositories';
import { openNodeConnection } from './node-sqlite';

/** The phone's storage on SQLite files in `directory`. */
export function createFileDatabaseService(directory, wrapConnection = (connection) => connection) {
  const storage = createSqliteStorage((name) =>
    wrapConnection(openNodeConnection(path.join(directory, `${name}.db`))),
  );
  return { options: { storage, multiInstance: false }, acquireLock: () => of(undefined) };
}

/** Runs `task` on the sample account's database, then closes it. */
export async function runWithDatabase(service, task, migrations) {
  const database = await openDatabase(service, 'sample', migrations);
  try {
    return await task(database);
  } finally {
    await database.close();
  }
}

export async function storeCollections(database, collections) {
  for (const [name, records] of Object.entries(collections)) {
    await getRepository(name).mergeRecords(database, records, (_stored, record) => record);
  }
}

/** Every record but the caches, by collection, newest first. */
export async function readCollections(database) {
  const collections = {};
  for (const name of BACKUP_COLLECTION_NAMES) {
    collections[name] = [];
    await scanRecords(database[name].storageInstance, (batch) => collections[name].push(...batch));
  }
  return collections;
}
