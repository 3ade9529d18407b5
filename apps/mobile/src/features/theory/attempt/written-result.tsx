import { formatDay } from '@coach/core/calendar';
import type { WrittenAttempt } from '@coach/core/study';
import { router } from 'expo-router';
import PenLine from 'lucide-react-native/icons/pen-line';
import { AnswerOutcome } from '../../../components/written/answer-outcome';
import { WrittenPrompt } from '../../../components/written/written-prompt';
import { writtenAttempts } from '../../../store/attempts';
import { Column, Divider } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { RereadRow } from './reread-row';

export function WrittenResult({ attempt }: { attempt: WrittenAttempt }) {
  const { day, title, question } = attempt;
  return (
    <>
      <WrittenPrompt question={question} caption={`${formatDay(day)} · ${title}`} />
      <AnswerOutcome repository={writtenAttempts} record={attempt} />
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
