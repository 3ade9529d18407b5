import { useCallback } from 'react';
import { useDatabase } from '../../store/context';
import { deleteRecords, type DeletionTarget, type UndoDeletion } from '../../store/deletions';
import { showToast } from '../../ui/toast';

function offerUndo(message: string, undoDeletion: UndoDeletion) {
  showToast(message, {
    label: 'Undo',
    onPress() {
      undoDeletion().catch(() =>
        offerUndo("That couldn't be brought back. Your storage may be full.", undoDeletion),
      );
    },
  });
}

/**
 * Returns a function that deletes `targets` and shows `message` with Undo. It reports its own
 * failure to the student, and resolves to whether anything was deleted.
 */
export function useUndoableDeletion() {
  const database = useDatabase();
  return useCallback(
    async (message: string, targets: DeletionTarget[]): Promise<boolean> => {
      try {
        const undoDeletion = await deleteRecords(database, targets);
        if (undoDeletion) offerUndo(message, undoDeletion);
        return undoDeletion !== null;
      } catch {
        showToast("That couldn't be deleted. Free some storage, then try again.");
        return false;
      }
    },
    [database],
  );
}
