import { RxError, type MangoQuery, type RxDocument } from 'rxdb/plugins/core';
import { map, type Observable } from 'rxjs';
import type { CollectionName, Database } from './database';
import { createDocumentMetadata, MAX_SORT_KEY, type Envelope } from './envelope';
import { executeQuery, observeQuery } from './queries';

const CONFLICT_STATUS = 409;

interface IndexKeys {
  /** The ISO instant by which records are listed, newest first. */
  instant: string;
  group?: string;
}

export interface ListOptions {
  group?: string;
  limit?: number;
  /** Only the records older than this ISO instant. */
  before?: string;
  /** Only the records of this ISO instant or newer. */
  since?: string;
}

function getSortKey(instant: string): number {
  return MAX_SORT_KEY - Date.parse(instant);
}

function createListQuery({ group, limit, before, since }: ListOptions): MangoQuery<Envelope> {
  const sortKey = {
    $gte: before === undefined ? 0 : getSortKey(before) + 1,
    $lte: since === undefined ? MAX_SORT_KEY : getSortKey(since),
  };
  return {
    selector: group === undefined ? { sortKey } : { group, sortKey },
    index: group === undefined ? ['sortKey'] : ['group', 'sortKey'],
    sort: [{ sortKey: 'asc' }],
    limit,
  };
}

export function isWriteConflict(error: unknown): boolean {
  return error instanceof RxError && error.code === 'CONFLICT';
}

/** Typed reads and writes for the records of one collection. */
export function createRepository<Entity extends { id: string }>(
  name: CollectionName,
  getIndexKeys: (record: Entity) => IndexKeys,
) {
  function wrapRecord(record: Entity): Envelope<Entity> {
    const { instant, group = '' } = getIndexKeys(record);
    return { id: record.id, group, sortKey: getSortKey(instant), record };
  }

  function unwrapRecord(document: RxDocument<Envelope>): Entity {
    return document.toJSON(true).record as Entity;
  }

  async function findById(database: Database, id: string): Promise<Entity | null> {
    const document = await executeQuery(database[name].findOne(id));
    return document && unwrapRecord(document);
  }

  function observeById(database: Database, id: string): Observable<Entity | null> {
    return observeQuery(database[name].findOne(id)).pipe(
      map((document) => document && unwrapRecord(document)),
    );
  }

  /** In the order of `ids`, without those that are not stored. */
  function observeByIds(database: Database, ids: string[]): Observable<Entity[]> {
    return observeQuery(database[name].findByIds(ids)).pipe(
      map((documents) => ids.flatMap((id) => documents.get(id) ?? []).map(unwrapRecord)),
    );
  }

  async function findNewest(database: Database, options: ListOptions = {}): Promise<Entity[]> {
    const documents = await executeQuery(database[name].find(createListQuery(options)));
    return documents.map(unwrapRecord);
  }

  function observeNewest(database: Database, options: ListOptions = {}): Observable<Entity[]> {
    const query = database[name].find(createListQuery(options));
    return observeQuery(query).pipe(map((documents) => documents.map(unwrapRecord)));
  }

  /** Inserts in one transaction, and skips each record whose id is already stored. */
  async function insertRecords(database: Database, records: Entity[]): Promise<void> {
    await database[name].bulkInsert(records.map(wrapRecord));
  }

  /**
   * Stores `getNext(current)`, unless that is null or `current` itself, and resolves to whether it
   * wrote. `getNext` runs again after a write conflict, so no concurrent change is lost.
   */
  async function upsertRecord(
    database: Database,
    id: string,
    getNext: (current: Entity | null) => Entity | null,
  ): Promise<boolean> {
    const document = await executeQuery(database[name].findOne(id));
    const current = document && unwrapRecord(document);
    const next = getNext(current);
    if (next === null || next === current) return false;
    try {
      await (document ? document.patch(wrapRecord(next)) : database[name].insert(wrapRecord(next)));
      return true;
    } catch (error) {
      if (!isWriteConflict(error)) throw error;
      return upsertRecord(database, id, getNext);
    }
  }

  /** Like `upsertRecord`, but does nothing when the record does not exist. */
  function updateRecord(database: Database, id: string, getNext: (current: Entity) => Entity) {
    return upsertRecord(database, id, (current) => current && getNext(current));
  }

  /**
   * Stores `mergeRecord(stored, record)` for each record in one transaction, unless that is `stored`
   * itself, and resolves to the ids written. `mergeRecord` runs again after a write conflict.
   */
  async function mergeRecords(
    database: Database,
    records: Entity[],
    mergeRecord: (stored: Entity | null, record: Entity) => Entity,
  ): Promise<string[]> {
    const { storageInstance } = database[name];
    const ids = records.map(({ id }) => id);
    const documents = await storageInstance.findDocumentsById(ids, true);
    const documentsById = new Map(documents.map((document) => [document.id, document]));
    const rows = records.flatMap((record) => {
      const previous = documentsById.get(record.id);
      const stored = previous && !previous._deleted ? (previous.record as Entity) : null;
      const next = mergeRecord(stored, record);
      if (next === stored) return [];
      return { previous, document: { ...wrapRecord(next), ...createDocumentMetadata() } };
    });
    if (rows.length === 0) return [];

    const { error: errors } = await storageInstance.bulkWrite(rows, 'merge-records');
    if (errors.some(({ status }) => status !== CONFLICT_STATUS)) {
      throw new Error(`could not write ${errors.length} records to ${name}`, { cause: errors });
    }
    const conflictIds = new Set(errors.map(({ documentId }) => documentId));
    const writtenIds = rows.map(({ document }) => document.id).filter((id) => !conflictIds.has(id));
    if (conflictIds.size === 0) return writtenIds;
    const conflicts = records.filter(({ id }) => conflictIds.has(id));
    return [...writtenIds, ...(await mergeRecords(database, conflicts, mergeRecord))];
  }

  return {
    name,
    wrapRecord,
    findById,
    observeById,
    observeByIds,
    findNewest,
    observeNewest,
    insertRecords,
    upsertRecord,
    updateRecord,
    mergeRecords,
  };
}

export type Repository<Entity extends { id: string }> = ReturnType<typeof createRepository<Entity>>;
