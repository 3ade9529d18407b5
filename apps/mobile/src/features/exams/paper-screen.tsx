import { editPaper, submitPaper, type PaperEdit } from '@coach/core/exams';
import { useLocalSearchParams } from 'expo-router';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { SaveErrorBanner } from '../../components/records/save-error-banner';
import { useIsTimeUp } from '../../components/time/use-deadline';
import { getNow } from '../../services/clock';
import { useUser } from '../../services/use-session';
import { useDatabase } from '../../store/context';
import { mockPapers } from '../../store/mock-papers';
import { useRecordEditor } from '../../store/use-record-editor';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { LoadingScreen, Screen } from '../../ui/screen';
import { showSaveError } from '../../ui/toast';
import { MissingPaperScreen } from './missing-paper-screen';
import { PaperResultScreen } from './result/paper-result-screen';
import { QuestionScreen } from './sitting/question-screen';

function PaperStage({ id }: { id: string }) {
  const database = useDatabase();
  const { aiConsent } = useUser();
  const {
    record: paper,
    applyChange,
    saveChanges,
    hasSaveFailed,
  } = useRecordEditor(mockPapers, id);
  const isTimeUp = useIsTimeUp(paper?.deadline);

  function applyEdit(edit: PaperEdit) {
    const now = getNow();
    void applyChange((current) => editPaper(current, edit, now));
  }

  // Not optimistic like an edit: the result shows the answers, so it must wait for the write.
  async function storeSubmission() {
    if (!(await saveChanges())) return;
    await mockPapers
      .updateRecord(database, id, (current) => submitPaper(current, aiConsent, getNow()))
      .catch(showSaveError);
  }

  if (paper === undefined) return <LoadingScreen title="Mock" />;
  if (paper === null) return <MissingPaperScreen />;
  if (paper.endedAt !== undefined) return <PaperResultScreen paper={paper} />;

  const banner = hasSaveFailed && <SaveErrorBanner onRetry={saveChanges} />;
  const onSubmit = () => void storeSubmission();
  if (!isTimeUp) {
    return <QuestionScreen paper={paper} banner={banner} onEdit={applyEdit} onSubmit={onSubmit} />;
  }
  return (
    <Screen title="Mock" footer={<Button label="See my result" onPress={onSubmit} />}>
      {banner}
      <EmptyState
        icon={AlarmClock}
        title="Time is up"
        message="Your paper is being handed in as it stood when the clock ran out."
      />
    </Screen>
  );
}

/** Shows the stage that the paper has reached: its questions, then its result. */
export function PaperScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PaperStage key={id} id={id} />;
}
