import { formatDay } from '@coach/core/calendar';
import { findMostMissedChapterId, isAnswerCorrect, type QuizAttempt } from '@coach/core/study';
import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { ScoreSummary } from '../../../components/marks/score-summary';
import { QuizReview } from '../../../components/quiz/quiz-review';
import { Column, Divider } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Text } from '../../../ui/text';
import { RereadRow } from './reread-row';

function NextSteps({ attempt: { items } }: { attempt: QuizAttempt }) {
  const missedChapterId = findMostMissedChapterId(items);
  const chapterIds = [...new Set(items.map(({ question }) => question.chapterId))];
  const onlyChapterId = chapterIds.length === 1 ? chapterIds[0] : undefined;
  if (!missedChapterId && !onlyChapterId) return null;
  return (
    <Column>
      <Divider />
      {missedChapterId && <RereadRow chapterId={missedChapterId} />}
      {onlyChapterId && (
        <ListRow
          title="Another quiz on this chapter"
          icon={ListChecks}
          onPress={() => router.replace(`/chapter/${onlyChapterId}/quiz`)}
        />
      )}
    </Column>
  );
}

export function QuizResult({ attempt }: { attempt: QuizAttempt }) {
  const { title, day, items, scorePercent } = attempt;
  return (
    <>
      <Column gap="xs">
        <Text variant="detail" colour="muted">
          {formatDay(day)} · Quiz
        </Text>
        <Text variant="display" headingLevel={2}>
          {title}
        </Text>
      </Column>
      <ScoreSummary
        percent={scorePercent}
        detail={`${items.filter(isAnswerCorrect).length} of ${items.length} right`}
      />
      <NextSteps attempt={attempt} />
      <QuizReview items={items} />
    </>
  );
}
