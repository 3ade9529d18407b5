import { useMemo } from 'react';
import { useDatabase } from './context';
import type { Repository } from './repository';
import { useLiveQuery } from './use-live-query';
import { useWriteQueue } from './use-write-queue';

/** Must be idempotent: it is replayed over the stored record until its write is acknowledged. */
export type RecordChange<Entity> = (record: Entity) => Entity;

function applyChanges<Entity>(record: Entity, changes: RecordChange<Entity>[]): Entity {
  return changes.reduce((current, change) => change(current), record);
}

/**
 * Edits a record optimistically: a change shows at once and is stored as soon as the previous
 * write ends. After a failed write the changes stay on screen, and are retried with the next one.
 * `initialRecord` stands for a record that is not stored until its first change.
 */
export function useRecordEditor<Entity extends { id: string }>(
  repository: Repository<Entity>,
  id: string,
  initialRecord: Entity | null = null,
) {
  const database = useDatabase();
  const storedRecord = useLiveQuery(repository.observeById, id);

  async function writeChanges(changes: RecordChange<Entity>[]) {
    await repository.upsertRecord(database, id, (current) => {
      const record = current ?? initialRecord;
      return record && applyChanges(record, changes);
    });
    // Waits for `storedRecord`'s query, or the changes would leave the screen until it emitted.
    await repository.findById(database, id);
  }

  const { unsavedChanges, applyChange, saveChanges, hasSaveFailed } = useWriteQueue(writeChanges);

  const record = useMemo(() => {
    if (storedRecord === undefined) return undefined;
    const baseRecord = storedRecord ?? initialRecord;
    return baseRecord && applyChanges(baseRecord, unsavedChanges);
  }, [storedRecord, initialRecord, unsavedChanges]);

  return { record, applyChange, saveChanges, hasSaveFailed };
}
