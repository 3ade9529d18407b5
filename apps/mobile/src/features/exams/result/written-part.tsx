import {
  isLongEnoughToMark,
  requestPaperMarking,
  WRITTEN_PART_MARKS,
  type MockPaper,
} from '@coach/core/exams';
import type { MarkableAnswer } from '@coach/core/study';
import { router } from 'expo-router';
import { useChapter } from '../../../components/content/course';
import { AiGradingButton } from '../../../components/grading/ai-grading-button';
import {
  AI_DISCLAIMER,
  getWaitingTitle,
  UNGRADED_MESSAGES,
} from '../../../components/grading/grading-messages';
import { getNow } from '../../../services/clock';
import { useDatabase } from '../../../store/context';
import { mockPapers } from '../../../store/mock-papers';
import { Column } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { SPACE } from '../../../ui/theme';
import { showSaveError } from '../../../ui/toast';

function describeMarking(answer: MarkableAnswer): string {
  if (!isLongEnoughToMark(answer)) return 'Not answered';
  if (answer.mark) return answer.mark.source ? 'Marked' : 'Self-marked';
  if (answer.status === 'waiting') return getWaitingTitle(answer.waitingReason);
  return UNGRADED_MESSAGES[answer.ungradedReason ?? 'studentChoice'].title;
}

function AnswerRow({ paperId, answer }: { paperId: string; answer: MarkableAnswer }) {
  const { question, mark } = answer;
  const chapter = useChapter(question.chapterId);
  return (
    <ListRow
      title={chapter?.title ?? 'Written question'}
      detail={describeMarking(answer)}
      trailing={
        mark && (
          <Text variant="strong">
            {mark.score} / {question.maxScore}
          </Text>
        )
      }
      onPress={() => router.navigate(`/exams/${paperId}/answer/${question.id}`)}
    />
  );
}

function MarkAllButton({ paperId }: { paperId: string }) {
  const database = useDatabase();

  function startMarking() {
    mockPapers
      .updateRecord(database, paperId, (paper) => requestPaperMarking(paper, getNow()))
      .catch(showSaveError);
  }

  return (
    <Column gap="sm" style={{ paddingBottom: SPACE.lg }}>
      <AiGradingButton
        label="Mark with AI"
        variant="secondary"
        declineLabel="I'll mark them myself"
        onStart={startMarking}
      />
      <Text variant="detail" colour="muted" align="center">
        Or open an answer and mark it yourself.
      </Text>
    </Column>
  );
}

export function WrittenPart({ paper: { id, writtenAnswers } }: { paper: MockPaper }) {
  const scalingNote = (
    <Text variant="detail" colour="muted">
      Scaled to {WRITTEN_PART_MARKS} marks
    </Text>
  );
  return (
    <Column gap="md">
      {writtenAnswers.some(({ status }) => status === 'ungraded') && <MarkAllButton paperId={id} />}
      <Section title="Written answers" accessory={scalingNote}>
        {writtenAnswers.map((answer) => (
          <AnswerRow key={answer.question.id} paperId={id} answer={answer} />
        ))}
      </Section>
      {writtenAnswers.some(({ mark }) => mark?.source) && (
        <Text variant="caption" colour="muted">
          {AI_DISCLAIMER}
        </Text>
      )}
    </Column>
  );
}
