import { BehaviorSubject } from 'rxjs';

export type ChangeWriter<Change> = (changes: Change[]) => Promise<unknown>;

/**
 * Passes changes to `writeChanges` in order, one call at a time. The changes of a failed call stay
 * queued and are passed again with the next, so writing them must be idempotent.
 */
export function createWriteQueue<Change>(writeChanges: ChangeWriter<Change>) {
  const state$ = new BehaviorSubject({ unsavedChanges: [] as Change[], hasSaveFailed: false });
  let lastWrite = Promise.resolve(true);

  async function writeUnsavedChanges(): Promise<boolean> {
    const changes = state$.value.unsavedChanges;
    if (changes.length === 0) return true;
    try {
      await writeChanges(changes);
    } catch {
      state$.next({ ...state$.value, hasSaveFailed: true });
      return false;
    }
    const unsavedChanges = state$.value.unsavedChanges.slice(changes.length);
    state$.next({ unsavedChanges, hasSaveFailed: false });
    return true;
  }

  /** Resolves to whether every change so far is stored. */
  function saveChanges(): Promise<boolean> {
    lastWrite = lastWrite.then(writeUnsavedChanges);
    return lastWrite;
  }

  function applyChange(change: Change): Promise<boolean> {
    state$.next({ ...state$.value, unsavedChanges: [...state$.value.unsavedChanges, change] });
    return saveChanges();
  }

  return { state$, applyChange, saveChanges };
}
