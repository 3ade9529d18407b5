import { WRITTEN_MAX_SCORE } from '@coach/core/content';
import { isAnswerCorrect, type Attempt } from '@coach/core/study';
import { meetsPassMark } from '@coach/core/tasting';
import ListChecks from 'lucide-react-native/icons/list-checks';
import PenLine from 'lucide-react-native/icons/pen-line';
import { Text } from '../../ui/text';
import { getWaitingStatus, MARKING_HINT, type WorkStatus } from '../grading/grading-messages';
import { WorkRow } from './work-row';

function describeStatus(attempt: Attempt): WorkStatus {
  if (attempt.kind !== 'written') return { label: 'Quiz' };
  if (attempt.status === 'waiting') return getWaitingStatus(attempt.waitingReason);
  if (!attempt.mark) return { label: 'Written, not marked', hint: MARKING_HINT };
  return { label: attempt.mark.source ? 'Written' : 'Written, self-marked' };
}

function formatScore(attempt: Attempt): string | undefined {
  if (attempt.kind === 'written')
    return attempt.mark && `${attempt.mark.score} / ${WRITTEN_MAX_SCORE}`;
  return `${attempt.items.filter(isAnswerCorrect).length} / ${attempt.items.length}`;
}

export function AttemptRow({ attempt }: { attempt: Attempt }) {
  const { id, kind, title, day, scorePercent = 0 } = attempt;
  const score = formatScore(attempt);
  return (
    <WorkRow
      icon={kind === 'written' ? PenLine : ListChecks}
      title={title}
      day={day}
      status={describeStatus(attempt)}
      score={
        score !== undefined && (
          <Text variant="strong" colour={meetsPassMark(scorePercent) ? 'exact' : 'near'}>
            {score}
          </Text>
        )
      }
      path={`/attempt/${id}`}
    />
  );
}
