import { useLocalSearchParams } from 'expo-router';
import { useCourse } from '../../../components/content/course';
import { writtenDrafts } from '../../../store/answer-drafts';
import { useLiveQuery } from '../../../store/use-live-query';
import { LoadingScreen } from '../../../ui/screen';
import { MissingContentScreen } from '../missing-content-screen';
import { AnswerForm } from './answer-form';

export function AnswerScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const course = useCourse();
  const storedDraft = useLiveQuery(writtenDrafts.observeById, id);
  if (!course || storedDraft === undefined) return <LoadingScreen title="Written question" />;

  const question = course.writtenQs.find((candidate) => candidate.id === id);
  const chapter = course.chapters.find((candidate) => candidate.id === question?.chapterId);
  if (!question || !chapter) return <MissingContentScreen noun="question" />;
  return (
    <AnswerForm
      key={id}
      question={question}
      chapterTitle={chapter.title}
      storedDraft={storedDraft}
    />
  );
}
