import type { StoredRecord } from '@coach/core/backup';
import {
  normalizeMangoQuery,
  prepareQuery,
  type RxDocumentData,
  type RxStorageInstance,
} from 'rxdb/plugins/core';
import type { Database } from './database';
import type { Envelope } from './envelope';
import type { Repository } from './repository';

// Bulk work goes straight to the storage, because RxDB's queries would cache every document.

const BATCH_SIZE = 200;

const TIME_SLICE_MS = 50;

type Storage = Pick<RxStorageInstance<Envelope, unknown, unknown>, 'schema' | 'query'>;
type Document = RxDocumentData<Envelope>;

interface Scan {
  selector: object;
  /** An indexed numeric field. */
  path: string;
  getKey: (document: Document) => number;
  minKey: number;
}

/**
 * Returns a function to await between batches. The phone's storage is synchronous, so without a
 * timer nothing would be painted, and no tap handled, until the last batch.
 */
export function createYielder(): () => Promise<void> {
  let sliceStartMs = performance.now();
  return async function yieldToUi() {
    if (performance.now() - sliceStartMs < TIME_SLICE_MS) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStartMs = performance.now();
  };
}

export function splitIntoBatches<Item>(items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, index) =>
    items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}

async function scanDocuments(
  storage: Storage,
  { selector, path, getKey, minKey }: Scan,
  handleBatch: (documents: Document[]) => unknown,
): Promise<void> {
  async function findDocuments(range: object, limit?: number) {
    const query = normalizeMangoQuery(storage.schema, {
      selector: { ...selector, [path]: range },
      sort: [{ [path]: 'asc' }],
      limit,
    });
    return (await storage.query(prepareQuery(storage.schema, query))).documents;
  }

  const yieldToUi = createYielder();
  let documents = await findDocuments({ $gte: minKey }, BATCH_SIZE);
  while (documents.length === BATCH_SIZE) {
    // The limit may have cut through the documents that share the last key.
    const lastKey = Math.max(...documents.map(getKey));
    const earlierDocuments = documents.filter((document) => getKey(document) < lastKey);
    const lastDocuments = await findDocuments({ $gte: lastKey, $lte: lastKey });
    await handleBatch([...earlierDocuments, ...lastDocuments]);
    await yieldToUi();
    documents = await findDocuments({ $gt: lastKey }, BATCH_SIZE);
  }
  if (documents.length > 0) await handleBatch(documents);
}

/** Passes every record to `handleBatch`, newest first, and awaits each call. */
export function scanRecords(storage: Storage, handleBatch: (records: StoredRecord[]) => unknown) {
  return scanDocuments(
    storage,
    { selector: { _deleted: false }, path: 'sortKey', getKey: ({ sortKey }) => sortKey, minKey: 0 },
    (documents) => handleBatch(documents.map(({ record }) => record as StoredRecord)),
  );
}

/** Newest first. Unlike `findNewest`, it yields to the UI and caches nothing. */
export async function readAllRecords<Entity extends { id: string }>(
  database: Database,
  { name }: Repository<Entity>,
): Promise<Entity[]> {
  const records: unknown[] = [];
  await scanRecords(database[name].storageInstance, (batch) => records.push(...batch));
  return records as Entity[];
}

/** Includes deleted documents, which RxDB's own queries hide. */
export function scanWritesSince(
  storage: Storage,
  timeMs: number,
  handleBatch: (documents: Document[]) => unknown,
) {
  return scanDocuments(
    storage,
    { selector: {}, path: '_meta.lwt', getKey: ({ _meta }) => _meta.lwt, minKey: timeMs },
    handleBatch,
  );
}
