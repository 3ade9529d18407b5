import type { AnswerDraft, Attempt } from '@coach/core/study';
import { router, useNavigation } from 'expo-router';
import { useRef, useState } from 'react';
import { getNow } from '../../services/clock';
import { attempts } from '../../store/attempts';
import { useDatabase } from '../../store/context';
import type { Repository } from '../../store/repository';
import { useRecordEditor } from '../../store/use-record-editor';
import { showSaveError } from '../../ui/toast';

/**
 * An unfinished quiz or written answer that is stored on every change. The screen shows its own
 * copy, so that emptying the stored draft on submission does not blank it.
 */
export function useAttemptDraft<Draft extends AnswerDraft>(
  repository: Repository<Draft>,
  createInitialDraft: () => Draft,
) {
  const database = useDatabase();
  const navigation = useNavigation();
  const [initialDraft] = useState(createInitialDraft);
  const [draft, setDraft] = useState(initialDraft);
  const isSubmitted = useRef(false);
  const { applyChange, saveChanges, hasSaveFailed } = useRecordEditor(
    repository,
    draft.id,
    initialDraft,
  );

  function storeDraft(changes: Partial<Draft>): Draft {
    const nextDraft = { ...draft, ...changes, updatedAt: getNow().instant };
    void applyChange(() => nextDraft);
    return nextDraft;
  }

  function updateDraft(changes: Partial<Draft>) {
    if (!isSubmitted.current) setDraft(storeDraft(changes));
  }

  /** Stores `attempt`, resets the stored draft to `emptyFields` and opens the result. */
  async function submitAttempt(attempt: Attempt, emptyFields: Partial<Draft>) {
    if (isSubmitted.current) return;
    isSubmitted.current = true;
    try {
      await attempts.insertRecords(database, [attempt]);
    } catch {
      isSubmitted.current = false;
      showSaveError();
      return;
    }
    storeDraft(emptyFields);
    if (navigation.isFocused()) router.replace(`/attempt/${attempt.id}`);
  }

  return { draft, updateDraft, submitAttempt, saveChanges, hasSaveFailed };
}
