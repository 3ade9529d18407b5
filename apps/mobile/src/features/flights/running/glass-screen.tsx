import { isPastDeadline } from '@coach/core/calendar';
import { endFlight, type FlightWithGlasses, formatGlassName } from '@coach/core/flights';
import { editTasting, type NoteEdit, type Tasting } from '@coach/core/tasting';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { useCallback, useState } from 'react';
import { describeCalledCount } from '../../../components/note/called-count';
import { NoteScreen } from '../../../components/note/note-screen';
import { SaveErrorBanner } from '../../../components/records/save-error-banner';
import { DeadlineClock } from '../../../components/time/deadline-clock';
import { useIsTimeUp } from '../../../components/time/use-deadline';
import { getNow } from '../../../services/clock';
import { useDatabase } from '../../../store/context';
import { flights } from '../../../store/flights';
import { tastings } from '../../../store/tastings';
import { useRecordEditor } from '../../../store/use-record-editor';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { Screen } from '../../../ui/screen';
import { showSaveError } from '../../../ui/toast';
import { GlassSelector } from './glass-selector';
import { HandInSheet } from './hand-in-sheet';

interface GlassScreenProps extends FlightWithGlasses {
  glass: Tasting;
  /** Whether the microphone was on at the previous glass. */
  startsListening: boolean;
  onListeningChange: (isListening: boolean) => void;
  onSelectGlass: (id: string) => void;
}

export function GlassScreen({
  flight,
  glasses,
  glass,
  onSelectGlass,
  ...listeningProps
}: GlassScreenProps) {
  const { deadline, isBlankPage } = flight;
  const database = useDatabase();
  const { record, applyChange, saveChanges, hasSaveFailed } = useRecordEditor(tastings, glass.id);
  const isTimeUp = useIsTimeUp(deadline);
  const [isHandInOpen, setIsHandInOpen] = useState(false);

  const applyEdit = useCallback(
    (edit: NoteEdit) => {
      const now = getNow();
      if (isPastDeadline({ deadline }, now)) return;
      void applyChange((current) => editTasting(current, edit, now));
    },
    [applyChange, deadline],
  );

  // Leaving the glass unmounts its editor, so its changes must be stored first.
  async function selectGlass(id: string) {
    if (await saveChanges()) onSelectGlass(id);
  }

  async function submitFlight() {
    setIsHandInOpen(false);
    if (!(await saveChanges())) return;
    await flights
      .updateRecord(database, flight.id, (current) => endFlight(current, getNow()))
      .catch(showSaveError);
  }

  const saveError = hasSaveFailed && <SaveErrorBanner onRetry={saveChanges} />;
  if (isTimeUp) {
    return (
      <Screen
        title="Flight"
        footer={<Button label="Reveal the wines" onPress={() => void submitFlight()} />}
      >
        {saveError}
        <EmptyState
          icon={AlarmClock}
          title="Time is up"
          message="Your notes will be marked as they stood when the clock ran out."
        />
      </Screen>
    );
  }

  const note = record ?? glass;
  const nextGlass = glasses[glasses.indexOf(glass) + 1];
  return (
    <NoteScreen
      {...listeningProps}
      title={formatGlassName(glass)}
      note={note}
      onEdit={applyEdit}
      isBlankPage={isBlankPage}
      headerAction={deadline && <DeadlineClock deadline={deadline} />}
      banner={
        <>
          <GlassSelector
            glasses={glasses}
            selectedId={glass.id}
            onSelect={(id) => void selectGlass(id)}
          />
          {saveError}
          {isHandInOpen && (
            <HandInSheet
              glasses={glasses}
              onConfirm={() => void submitFlight()}
              onClose={() => setIsHandInOpen(false)}
            />
          )}
        </>
      }
      status={isBlankPage ? undefined : describeCalledCount(note)}
      action={
        nextGlass ? (
          <Button label="Next wine" onPress={() => void selectGlass(nextGlass.id)} />
        ) : (
          <Button label="Hand in" onPress={() => setIsHandInOpen(true)} />
        )
      }
    />
  );
}
