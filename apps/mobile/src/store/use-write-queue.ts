import { useCallback, useRef, useState } from 'react';

/**
 * Passes changes to `writeChanges` in order, one call at a time. The changes of a failed call stay
 * queued and are passed again with the next, so writing them must be idempotent.
 */
export function useWriteQueue<Change>(writeChanges: (changes: Change[]) => Promise<unknown>) {
  const [unsavedChanges, setUnsavedChanges] = useState<Change[]>([]);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const changeQueue = useRef(unsavedChanges);
  const lastWrite = useRef(Promise.resolve(true));

  /** Resolves to whether every change so far is stored. */
  const saveChanges = useCallback((): Promise<boolean> => {
    lastWrite.current = lastWrite.current.then(async () => {
      const changes = changeQueue.current;
      if (changes.length === 0) return true;
      try {
        await writeChanges(changes);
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
  }, [writeChanges]);

  const applyChange = useCallback(
    (change: Change): Promise<boolean> => {
      changeQueue.current = [...changeQueue.current, change];
      setUnsavedChanges(changeQueue.current);
      return saveChanges();
    },
    [saveChanges],
  );

  return { unsavedChanges, applyChange, saveChanges, hasSaveFailed };
}
