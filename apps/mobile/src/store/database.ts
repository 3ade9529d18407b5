import {
  createRxDatabase,
  type RxCollection,
  type RxDatabase,
  type RxJsonSchema,
} from 'rxdb/plugins/core';
import type { DatabaseService } from '../services/storage';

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

/**
 * The document of every collection: a record from core, with the keys that it is queried by.
 * RxDB sees only this envelope, so a new optional field of a record needs no migration.
 */
export interface Envelope<Record = unknown> {
  id: string;
  /** The one value that a collection is filtered by, such as a tasting's status. */
  group: string;
  /** Ascends from newest to oldest, because RxDB uses an index only for ascending sorts. */
  sortKey: number;
  record: Record;
}

/** Epoch milliseconds in the year 2286. */
export const MAX_SORT_KEY = 1e13;

const envelopeSchema: RxJsonSchema<Envelope> = {
  version: 0,
  type: 'object',
  primaryKey: 'id',
  properties: {
    id: { type: 'string', maxLength: 128 },
    group: { type: 'string', maxLength: 128 },
    sortKey: { type: 'integer', minimum: 0, maximum: MAX_SORT_KEY, multipleOf: 1 },
    record: { type: 'object' },
  },
  required: ['id', 'group', 'sortKey', 'record'],
  indexes: ['sortKey', ['group', 'sortKey']],
};

type Collections = Record<CollectionName, RxCollection<Envelope>>;
export type Database = RxDatabase<Collections>;

/** The last database opened for each account, so that a deletion can close it first. */
const databasesByUserId = new Map<string, Promise<Database>>();

function getDatabaseName(userId: string): string {
  return `coach-${userId}`;
}

async function createDatabase(service: DatabaseService, userId: string): Promise<Database> {
  const database = await createRxDatabase<Collections>({
    ...service.options,
    name: getDatabaseName(userId),
    closeDuplicates: true,
  });
  try {
    await database.addCollections(
      Object.fromEntries(COLLECTION_NAMES.map((name) => [name, { schema: envelopeSchema }])),
    );
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}

/** Opens the database of one account; no two accounts share one. */
export function openDatabase(service: DatabaseService, userId: string): Promise<Database> {
  const databasePromise = createDatabase(service, userId);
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
