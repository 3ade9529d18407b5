import { formatDay } from '@coach/core/calendar';
import { BAND_LABELS, getPaperResult, getPaperTitle, type MockPaper } from '@coach/core/exams';
import { router } from 'expo-router';
import FileClock from 'lucide-react-native/icons/file-clock';
import { ListRow } from '../ui/list-row';
import { Text } from '../ui/text';
import { getWaitingTitle } from './grading-messages';
import { formatPercent } from './score-summary';

function describeUnmarkedPaper({ endedAt, writtenAnswers }: MockPaper): string {
  if (endedAt === undefined) return 'In progress';
  const waitingAnswer = writtenAnswers.find(({ status }) => status === 'waiting');
  return waitingAnswer ? getWaitingTitle(waitingAnswer.waitingReason) : 'Answers to mark';
}

/** Opens the paper while it runs, and its result afterwards. */
export function MockPaperRow({ paper }: { paper: MockPaper }) {
  const result = getPaperResult(paper);
  const status = result ? BAND_LABELS[result.band] : describeUnmarkedPaper(paper);
  return (
    <ListRow
      icon={FileClock}
      title={getPaperTitle(paper)}
      detail={`${formatDay(paper.day)} · ${status}`}
      trailing={
        result && (
          <Text variant="strong" colour={result.band === 'fail' ? 'near' : 'exact'}>
            {formatPercent(result.percent)}
          </Text>
        )
      }
      onPress={() => router.navigate(`/exams/${paper.id}`)}
    />
  );
}
