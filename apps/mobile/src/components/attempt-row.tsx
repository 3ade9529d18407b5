import { formatDay } from '@coach/core/calendar';
import { WRITTEN_MAX_SCORE } from '@coach/core/content';
import { isAnswerCorrect, type Attempt } from '@coach/core/study';
import { PASS_PERCENT } from '@coach/core/tasting';
import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import PenLine from 'lucide-react-native/icons/pen-line';
import { ListRow } from '../ui/list-row';
import { Text } from '../ui/text';
import { getWaitingTitle } from './grading-messages';

function describeAttempt(attempt: Attempt): string {
  if (attempt.kind !== 'written') return 'Quiz';
  if (attempt.status === 'waiting') return getWaitingTitle(attempt.waitingReason);
  if (!attempt.mark) return 'Written, not marked';
  return attempt.mark.source ? 'Written' : 'Written, self-marked';
}

function formatScore(attempt: Attempt): string | undefined {
  if (attempt.kind === 'written')
    return attempt.mark && `${attempt.mark.score} / ${WRITTEN_MAX_SCORE}`;
  return `${attempt.items.filter(isAnswerCorrect).length} / ${attempt.items.length}`;
}

export function AttemptRow({ attempt }: { attempt: Attempt }) {
  const { id, kind, title, day, scorePercent = 0 } = attempt;
  return (
    <ListRow
      icon={kind === 'written' ? PenLine : ListChecks}
      title={title}
      detail={`${formatDay(day)} · ${describeAttempt(attempt)}`}
      trailing={
        <Text variant="strong" colour={scorePercent >= PASS_PERCENT ? 'exact' : 'near'}>
          {formatScore(attempt)}
        </Text>
      }
      onPress={() => router.navigate(`/attempt/${id}`)}
    />
  );
}
