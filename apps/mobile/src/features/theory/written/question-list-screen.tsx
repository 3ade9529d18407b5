import type { WrittenQuestion } from '@coach/core/content';
import { LEVEL_LABELS } from '@coach/core/grid';
import { router } from 'expo-router';
import { writtenDrafts } from '../../../store/answer-drafts';
import { observeLatestResults } from '../../../store/attempts';
import { useLiveQuery } from '../../../store/use-live-query';
import { ListRow } from '../../../ui/list-row';
import { Screen } from '../../../ui/screen';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { ChapterRoute, type ChapterProps } from '../chapter-route';
import { MissingContentScreen } from '../missing-content-screen';

/** `lastScore` runs from 0 to 1. */
function QuestionRow({ question, lastScore }: { question: WrittenQuestion; lastScore?: number }) {
  const { id, prompt, level, maxScore } = question;
  const draft = useLiveQuery(writtenDrafts.observeById, id);
  const details = [
    LEVEL_LABELS[level],
    lastScore !== undefined && `Last mark ${Math.round(lastScore * maxScore)} / ${maxScore}`,
    draft?.answer.trim() && 'Draft saved',
  ];
  return (
    <ListRow
      title={prompt}
      detail={details.filter(Boolean).join(' · ')}
      onPress={() => router.navigate(`/written/${id}`)}
    />
  );
}

function QuestionList({ chapter, course }: ChapterProps) {
  const results = useLiveQuery(observeLatestResults);
  const questions = course.writtenQs.filter(({ chapterId }) => chapterId === chapter.id);
  if (questions.length === 0) return <MissingContentScreen noun="question" />;
  return (
    <Screen title="Written questions">
      <Text variant="quote" colour="muted">
        Choose one, and answer it from memory. Marks go to reasons, not to lists of facts.
      </Text>
      <Section title={chapter.title}>
        {questions.map((question) => (
          <QuestionRow
            key={question.id}
            question={question}
            lastScore={results?.get(question.id)?.score}
          />
        ))}
      </Section>
    </Screen>
  );
}

export function QuestionListScreen() {
  return <ChapterRoute component={QuestionList} />;
}
