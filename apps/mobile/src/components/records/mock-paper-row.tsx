import {
  BAND_LABELS,
  getPaperResult,
  getPaperTitle,
  wasPaperSat,
  type MockPaper,
} from '@coach/core/exams';
import FileClock from 'lucide-react-native/icons/file-clock';
import { Text } from '../../ui/text';
import {
  getWaitingStatus,
  MARKING_HINT,
  RESUME_HINT,
  type WorkStatus,
} from '../grading/grading-messages';
import { formatPercent } from '../marks/score-summary';
import { WorkRow } from './work-row';

function describeStatus(paper: MockPaper, result: ReturnType<typeof getPaperResult>): WorkStatus {
  if (paper.endedAt === undefined) return { label: 'In progress', hint: RESUME_HINT };
  if (!wasPaperSat(paper)) return { label: 'Stopped early' };
  if (result) return { label: BAND_LABELS[result.band] };
  const waitingAnswer = paper.writtenAnswers.find(({ status }) => status === 'waiting');
  return waitingAnswer
    ? getWaitingStatus(waitingAnswer.waitingReason)
    : { label: 'Answers to mark', hint: MARKING_HINT };
}

/** Opens the paper while it runs, and its result afterwards. */
export function MockPaperRow({ paper }: { paper: MockPaper }) {
  const result = getPaperResult(paper);
  return (
    <WorkRow
      icon={FileClock}
      title={getPaperTitle(paper)}
      day={paper.day}
      status={describeStatus(paper, result)}
      score={
        result && (
          <Text variant="strong" colour={result.band === 'fail' ? 'near' : 'exact'}>
            {formatPercent(result.percent)}
          </Text>
        )
      }
      path={`/exams/${paper.id}`}
    />
  );
}
