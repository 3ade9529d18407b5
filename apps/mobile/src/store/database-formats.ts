import {
  getAllCollectionDocuments,
  getPrimaryKeyOfInternalDocument,
  getSingleDocument,
  writeSingle,
  type InternalStoreCollectionDocType,
} from 'rxdb/plugins/core';
import type { Database } from './database';
import { createDocumentMetadata, type Envelope } from './envelope';

// RxDB's internal store lists each version of each collection that was ever opened. One more
// document there names the format, which is the version that holds the student's work.

const FORMAT_KEY = { key: 'format', context: 'OTHER' } as const;
const FORMAT_ID = getPrimaryKeyOfInternalDocument(FORMAT_KEY.key, FORMAT_KEY.context);

export async function readFormatVersion({ internalStore }: Database): Promise<number> {
  const document = await getSingleDocument(internalStore, FORMAT_ID);
  return document ? (document.data as { version: number }).version : 0;
}

export async function writeFormatVersion({ internalStore }: Database, version: number) {
  const previous = await getSingleDocument(internalStore, FORMAT_ID);
  const document = { ...FORMAT_KEY, ...createDocumentMetadata(), id: FORMAT_ID, data: { version } };
  await writeSingle(internalStore, { previous, document }, 'write-format-version');
}

export function listTables({ internalStore }: Database) {
  return getAllCollectionDocuments(internalStore);
}

/** Opens a collection's table under the schema that it was written with. */
export function openTable(database: Database, { data }: InternalStoreCollectionDocType) {
  return database.storage.createStorageInstance<Envelope>({
    databaseName: database.name,
    databaseInstanceToken: database.token,
    collectionName: data.name,
    schema: data.schema,
    multiInstance: false,
    devMode: false,
    options: {},
  });
}

export async function dropOtherFormats(database: Database, keptVersion: number) {
  for (const table of await listTables(database)) {
    if (table.data.version === keptVersion) continue;
    await (await openTable(database, table)).remove();
    const deletion = { previous: table, document: { ...table, _deleted: true } };
    await writeSingle(database.internalStore, deletion, 'drop-other-formats');
  }
}
