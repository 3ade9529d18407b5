import { useCallback, useMemo, useRef, useState } from 'react';
import { useDatabase, useLiveQuery } from './context';
import type { Repository } from './repository';

/** Must be idempotent: it is replayed over the stored record until its write is acknowledged. */
export type RecordChange<Record> = (record: Record) => Record;

function applyChanges<Record>(record: Record, changes: RecordChange<Record>[]): Record {
  return changes.reduce((current, change) => change(current), record);
}

/**
 * Edits a record optimistically: a change shows at once and is stored as soon as the previous
 * write ends. After a failed write the changes stay on screen, and go out with the next one.
 * `initialRecord` stands for a record that is not stored until its first change.
 */
export function useRecordEditor<Record extends { id: string }>(
  repository: Repository<Record>,
  id: string,
  initialRecord: Record | null = null,
) {
  const database = useDatabase();
  const storedRecord = useLiveQuery(repository.observeById, id);
  const [unsavedChanges, setUnsavedChanges] = useState<RecordChange<Record>[]>([]);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const changeQueue = useRef(unsavedChanges);
  const lastWrite = useRef(Promise.resolve(true));

  /** Resolves to whether every change so far is stored. */
  const saveChanges = useCallback((): Promise<boolean> => {
    lastWrite.current = lastWrite.current.then(async () => {
      const changes = changeQueue.current;
      if (changes.length === 0) return true;
      try {
        await repository.upsertRecord(database, id, (current) => {
          const record = current ?? initialRecord;
          return record && applyChanges(record, changes);
        });
      } catch {
        setHasSaveFailed(true);
        return false;
      }
      changeQueue.current = changeQueue.current.slice(changes.length);
      setUnsavedChanges(changeQueue.current);
      setHasSaveFailed(false);
      return true;
    });
    return lastWrite.current;
  }, [repository, database, id, initialRecord]);

  const applyChange = useCallback(
    (change: RecordChange<Record>): Promise<boolean> => {
      changeQueue.current = [...changeQueue.current, change];
      setUnsavedChanges(changeQueue.current);
      return saveChanges();
    },
    [saveChanges],
  );

  const record = useMemo(() => {
    if (storedRecord === undefined) return undefined;
    const baseRecord = storedRecord ?? initialRecord;
    return baseRecord && applyChanges(baseRecord, unsavedChanges);
  }, [storedRecord, initialRecord, unsavedChanges]);

  return { record, applyChange, saveChanges, hasSaveFailed };
}
