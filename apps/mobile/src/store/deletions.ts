import type { Deletion } from '@coach/core/archive';
import { getNow } from '../services/clock';
import { eraseQuizAnswers } from './daily-goals';
import type { CollectionName, Database } from './database';
import type { Envelope } from './envelope';
import { findEmptyGlassIds, flights } from './flights';
import { executeQuery } from './queries';
import { createRepository, isWriteConflict } from './repository';
import { removeCachedSummaries } from './summary-view';
import { tastings } from './tastings';

export interface StoredDeletion extends Deletion {
  /** The record's collection, for as long as caches and logs may still hold copies of it. */
  unpurgedCollection?: CollectionName;
}

export const deletions = createRepository<StoredDeletion>('deletions', (deletion) => ({
  instant: deletion.createdAt,
  group: deletion.unpurgedCollection ? 'unpurged' : 'purged',
}));

export interface DeletionTarget {
  repository: { name: CollectionName };
  id: string;
}

export type UndoDeletion = () => Promise<void>;

/** RxDB's own `remove` keeps the content in the tombstone, so this empties it in the same write. */
async function eraseDocument(
  database: Database,
  name: CollectionName,
  id: string,
): Promise<Envelope | null> {
  const document = await executeQuery(database[name].findOne(id));
  if (!document) return null;
  const deletion = { id, createdAt: getNow().instant, unpurgedCollection: name };
  await deletions.upsertRecord(database, id, () => deletion);
  try {
    await document.modify((data) => ({
      ...data,
      group: '',
      sortKey: 0,
      record: {},
      _deleted: true,
    }));
    return document.toMutableJSON();
  } catch (error) {
    if (!isWriteConflict(error)) throw error;
    return eraseDocument(database, name, id);
  }
}

/** A flight's empty glasses go with it, or they would remain as drafts to resume. */
async function findDependentTargets(
  database: Database,
  targets: DeletionTarget[],
): Promise<DeletionTarget[]> {
  const flightTargets = targets.filter(({ repository }) => repository.name === flights.name);
  const idLists = await Promise.all(flightTargets.map(({ id }) => findEmptyGlassIds(database, id)));
  return idLists.flat().map((id) => ({ repository: tastings, id }));
}

/**
 * Deletes at once, and resolves to the function that undoes it, or to null if no target exists.
 * That function holds the only copy of the records, so killing the app makes the deletion final.
 */
export async function deleteRecords(
  database: Database,
  targets: DeletionTarget[],
): Promise<UndoDeletion | null> {
  const erasedDocuments: { name: CollectionName; envelope: Envelope }[] = [];

  async function undoDeletion() {
    for (const { name, envelope } of erasedDocuments) {
      await database[name].insertIfNotExists(envelope);
      await database.deletions.bulkRemove([envelope.id]);
    }
  }

  const dependentTargets = await findDependentTargets(database, targets);
  try {
    for (const { repository, id } of [...dependentTargets, ...targets]) {
      const envelope = await eraseDocument(database, repository.name, id);
      if (envelope) erasedDocuments.unshift({ name: repository.name, envelope });
    }
  } catch (error) {
    await undoDeletion();
    throw error;
  }
  return erasedDocuments.length > 0 ? undoDeletion : null;
}

/** Removes the copies of deleted records from summary caches, daily goals and the storage's log. */
export async function purgeDeletions(database: Database, unpurged: StoredDeletion[]) {
  for (const name of new Set(unpurged.flatMap((deletion) => deletion.unpurgedCollection ?? []))) {
    const ids = unpurged.filter((item) => item.unpurgedCollection === name).map(({ id }) => id);
    // A record that still exists was interrupted while being deleted or restored, and is kept.
    const storedDocuments = await executeQuery(database[name].findByIds(ids));
    await database.deletions.bulkRemove([...storedDocuments.keys()]);
    const deletedIds = ids.filter((id) => !storedDocuments.has(id));
    await removeCachedSummaries(database, name, deletedIds);
    if (name === 'attempts') await eraseQuizAnswers(database, deletedIds);
  }
  // The cleanup of any collection truncates SQLite's log. Dexie's reads the whole collection, so
  // it runs on a small one, and the empty tombstones stay for the summary views of other tabs.
  await database.deletions.storageInstance.cleanup(0);
  for (const { id } of unpurged) {
    await deletions.updateRecord(database, id, ({ createdAt }) => ({ id, createdAt }));
  }
}
