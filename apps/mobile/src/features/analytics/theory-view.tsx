import { type AttemptSummary, listTopicScores, type TopicScore } from '@coach/core/study';
import { formatCount } from '@coach/core/text';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useCourse } from '../../components/content/course';
import { ExamRoomRow } from '../../components/study/exam-links';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Icon } from '../../ui/icon';
import { Column, Divider } from '../../ui/layout';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { describeBar, PercentBar } from './percent-bar';
import { WeeklyTrend } from './weekly-trend';

const COLLAPSED_TOPIC_COUNT = 6;

/** Empty while the attempts or the course load. */
export function useTopicScores(attempts: AttemptSummary[] | undefined): TopicScore[] {
  const course = useCourse();
  return useMemo(
    () => (attempts && course ? listTopicScores(attempts, course.chapters) : []),
    [attempts, course],
  );
}

export function openTopicQuiz({ chapterId }: TopicScore) {
  router.navigate(`/chapter/${chapterId}/quiz`);
}

function TopicRow({ topic }: { topic: TopicScore }) {
  const { title, percent, answerCount } = topic;
  const bar = {
    label: title,
    percent,
    note: answerCount > 0 ? formatCount(answerCount, 'answer') : undefined,
  };
  return (
    <Touchable
      aria-label={describeBar(bar)}
      accessibilityHint="Starts a quiz"
      onPress={() => openTopicQuiz(topic)}
      style={styles.row}
    >
      <Column fills aria-hidden>
        <PercentBar {...bar} />
      </Column>
      <Icon glyph={ChevronRight} colour="outline" size={18} />
    </Touchable>
  );
}

function TopicSection({ topics }: { topics: TopicScore[] }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleTopics = isExpanded ? topics : topics.slice(0, COLLAPSED_TOPIC_COUNT);
  const testedCount = topics.filter(({ percent }) => percent !== null).length;
  return (
    <Section title="Topics" gap="sm">
      <Text variant="detail" colour="muted" style={styles.introduction}>
        {testedCount} of {topics.length} tested, weakest first. Tap one for its quiz.
      </Text>
      {visibleTopics.map((topic) => (
        <TopicRow key={topic.chapterId} topic={topic} />
      ))}
      {visibleTopics.length < topics.length && (
        <Button
          variant="text"
          label={`Show all ${topics.length} topics`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}

export function TheoryView({
  attempts,
  topics,
}: {
  attempts: AttemptSummary[];
  topics: TopicScore[];
}) {
  return (
    <>
      {attempts.length > 0 ? (
        <WeeklyTrend title="Weekly theory average" scores={attempts} noun={['quiz', 'quizzes']} />
      ) : (
        <EmptyState
          icon={ListChecks}
          title="No quizzes yet"
          message="Take one to start this chart."
        />
      )}
      <Column>
        <Divider />
        <ExamRoomRow />
      </Column>
      {topics.length > 0 && <TopicSection topics={topics} />}
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingTop: SPACE.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.sm },
});
