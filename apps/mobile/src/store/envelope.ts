import { getDefaultRevision, getDefaultRxDocumentMeta, type RxJsonSchema } from 'rxdb/plugins/core';

/**
 * The document of every collection: a record from core, with the keys that it is queried by.
 * RxDB sees only this envelope, so a new optional field of a record needs no migration.
 */
export interface Envelope<Entity = unknown> {
  id: string;
  /** The one value that a collection is filtered by, such as a tasting's status. */
  group: string;
  /** Ascends from newest to oldest, because RxDB uses an index only for ascending sorts. */
  sortKey: number;
  record: Entity;
}

/** Epoch milliseconds in the year 2286. */
export const MAX_SORT_KEY = 1e13;

/** Both storages keep each `version` of a collection in a table of its own. */
export function createEnvelopeSchema(version: number): RxJsonSchema<Envelope> {
  return {
    version,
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
}

/** The fields that a direct write to a storage needs. RxDB fills in the time and the revision. */
export function createDocumentMetadata() {
  return {
    _attachments: {},
    _deleted: false,
    _meta: getDefaultRxDocumentMeta(),
    _rev: getDefaultRevision(),
  };
}
