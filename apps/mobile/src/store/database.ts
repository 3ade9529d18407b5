import { MIGRATIONS, type Migration } from '@coach/core/backup';
import { createRxDatabase, type RxCollection, type RxDatabase } from 'rxdb/plugins/core';
import { concatMap, firstValueFrom, timeout, type Observable } from 'rxjs';
import type { DatabaseService } from '../services/storage';
import { dropOtherFormats, readFormatVersion } from './database-formats';
import { migrateDatabase } from './database-migration';
import { createEnvelopeSchema, type Envelope } from './envelope';

// The free edition of RxDB opens at most 13 collections at a time.
export const COLLECTION_NAMES = [
  'tastings',
  'flights',
  'practiceRounds',
  'attempts',
  'answerDrafts',
  'mockPapers',
  'cardReviews',
  'ownCards',
  'chapterReads',
  'dailyGoals',
  'flags',
  'deletions',
  'summaryCaches',
] as const;
export type CollectionName = (typeof COLLECTION_NAMES)[number];

type Collections = Record<CollectionName, RxCollection<Envelope>>;
export type Database = RxDatabase<Collections>;

const OTHER_TABS_TIMEOUT_MS = 3000;

/** The last database opened for each account, so that a deletion can close it first. */
const databasesByUserId = new Map<string, Promise<Database>>();

function getDatabaseName(userId: string): string {
  return `coach-${userId}`;
}

function runWithLock(lock$: Observable<void>, task: () => Promise<void>): Promise<void> {
  return firstValueFrom(lock$.pipe(concatMap(task)));
}

async function openCollections(
  service: DatabaseService,
  database: Database,
  migrations: Migration[],
) {
  const version = migrations.length;
  const storedVersion = await readFormatVersion(database);
  if (storedVersion > version) {
    throw new Error(`database format ${storedVersion} is newer than this app's format ${version}`);
  }
  // An interrupted migration leaves its partial copy, or its source if it had committed.
  await dropOtherFormats(database, storedVersion);
  const collection = { schema: createEnvelopeSchema(version), autoMigrate: false };
  await database.addCollections(
    Object.fromEntries(COLLECTION_NAMES.map((name) => [name, collection])),
  );
  if (storedVersion === version) return;
  // The jobs of any tab that still runs the old app hold this lock, and it may still write.
  const jobsLock$ = service
    .acquireLock(database.name)
    .pipe(timeout({ first: OTHER_TABS_TIMEOUT_MS }));
  await runWithLock(jobsLock$, () => migrateDatabase(database, storedVersion, migrations));
}

async function createDatabase(service: DatabaseService, userId: string, migrations: Migration[]) {
  const name = getDatabaseName(userId);
  const database = await createRxDatabase<Collections>({
    ...service.options,
    name,
    closeDuplicates: true,
  });
  try {
    await runWithLock(service.acquireLock(`${name}-opening`), () =>
      openCollections(service, database, migrations),
    );
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}

/** Opens the database of one account, migrating it if necessary. A failure erases nothing. */
export function openDatabase(
  service: DatabaseService,
  userId: string,
  migrations = MIGRATIONS,
): Promise<Database> {
  // Waits for the previous call, which may be migrating.
  const databasePromise = Promise.allSettled([databasesByUserId.get(userId)]).then(() =>
    createDatabase(service, userId, migrations),
  );
  databasesByUserId.set(userId, databasePromise);
  return databasePromise;
}

/** Closes the account's database and deletes its files, tombstones included. */
export async function deleteDatabase(service: DatabaseService, userId: string): Promise<void> {
  const database = await databasesByUserId.get(userId)?.catch(() => undefined);
  await database?.close();
  databasesByUserId.delete(userId);
  await service.deleteDatabase(getDatabaseName(userId));
}
