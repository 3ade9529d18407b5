import { createTasting, editTasting, resumeGrading, type NoteEdit } from '@coach/core/tasting';
import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { describeCalledCount } from '../../components/note/called-count';
import { NoteScreen } from '../../components/note/note-screen';
import { SaveErrorBanner } from '../../components/records/save-error-banner';
import { getNow } from '../../services/clock';
import { useUser } from '../../services/use-session';
import { deletions } from '../../store/deletions';
import { tastings } from '../../store/tastings';
import { useLiveQuery } from '../../store/use-live-query';
import { useRecordEditor } from '../../store/use-record-editor';
import { Button } from '../../ui/button';
import { LoadingScreen } from '../../ui/screen';
import { FlightGate } from './flight-gate';
import { MissingTastingScreen } from './missing-tasting-screen';

/** An id that was never stored is a new tasting, which is stored on its first change. */
export function CaptureScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const user = useUser();
  const [blankTasting] = useState(() => createTasting(id, user, getNow()));
  const editor = useRecordEditor(tastings, id, blankTasting);
  const { record: tasting, applyChange } = editor;
  const deletion = useLiveQuery(deletions.observeById, id);

  const applyEdit = useCallback(
    (edit: NoteEdit) => {
      const now = getNow();
      void applyChange((current) => editTasting(current, edit, now));
    },
    [applyChange],
  );

  // Result resumes a paused grading, but a student who leaves the app here may never return to it.
  const isGradingPaused = tasting?.isGradingPaused;
  useEffect(() => {
    if (!isGradingPaused) return;
    const subscription = AppState.addEventListener('change', (state) => {
      const now = getNow();
      if (state !== 'active') void applyChange((current) => resumeGrading(current, now));
    });
    return () => subscription.remove();
  }, [isGradingPaused, applyChange]);

  if (!tasting) return <LoadingScreen title="Tasting" />;
  if (deletion && tasting === blankTasting) return <MissingTastingScreen />;
  const isRevealed = tasting.wine !== undefined;

  async function finishNote() {
    // An identity change stores a tasting that is still blank, so that Reveal can load it.
    const isSaved = await applyChange((current) => current);
    if (!isSaved) return;
    if (isRevealed) router.dismissTo(`/tasting/${id}/result`);
    else router.navigate(`/tasting/${id}/reveal`);
  }

  return (
    <FlightGate tasting={tasting} action="edit">
      <NoteScreen
        title={isRevealed ? 'Edit calls' : 'Tasting'}
        note={tasting}
        onEdit={applyEdit}
        banner={editor.hasSaveFailed && <SaveErrorBanner onRetry={editor.saveChanges} />}
        status={describeCalledCount(tasting)}
        action={
          <Button label={isRevealed ? 'See result' : 'Reveal'} onPress={() => void finishNote()} />
        }
      />
    </FlightGate>
  );
}
