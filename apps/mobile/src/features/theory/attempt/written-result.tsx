import { formatDay } from '@coach/core/calendar';
import type { WrittenAttempt } from '@coach/core/study';
import { router } from 'expo-router';
import PenLine from 'lucide-react-native/icons/pen-line';
import { AnswerSection } from '../../../components/written/answer-section';
import { MarkReport } from '../../../components/written/mark-report';
import { MarkingStatus } from '../../../components/written/marking-status';
import { WrittenPrompt } from '../../../components/written/written-prompt';
import { getNow } from '../../../services/clock';
import { writtenAttempts } from '../../../store/attempts';
import { useDatabase } from '../../../store/context';
import { Column, Divider } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { RereadRow } from './reread-row';

export function WrittenResult({ attempt }: { attempt: WrittenAttempt }) {
  const database = useDatabase();
  const { id, day, title, question, answer, mark } = attempt;
  return (
    <>
      <WrittenPrompt question={question} caption={`${formatDay(day)} · ${title}`} />
      {mark ? (
        <MarkReport question={question} answer={answer} mark={mark} />
      ) : (
        <>
          <MarkingStatus
            answer={attempt}
            onUpdate={(getNext) =>
              writtenAttempts.updateRecord(database, id, (current) => getNext(current, getNow()))
            }
          />
          <AnswerSection title="Your answer" answer={answer} />
        </>
      )}
      <Column>
        <Divider />
        <RereadRow chapterId={question.chapterId} />
        <ListRow
          title="Answer it again"
          icon={PenLine}
          onPress={() => router.replace(`/written/${question.id}`)}
        />
      </Column>
    </>
  );
}
