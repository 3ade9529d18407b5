import { drawChapterQuiz } from '@coach/core/study';
import { ChapterRoute, type ChapterProps } from '../chapter-route';
import { MissingContentScreen } from '../missing-content-screen';
import { QuizSession } from './quiz-session';

function ChapterQuiz({ chapter, course }: ChapterProps) {
  const questions = course.mcqs.filter(({ chapterId }) => chapterId === chapter.id);
  return (
    <QuizSession
      draftId={`quiz:chapter:${chapter.id}`}
      title={chapter.title}
      drawItems={(results) => drawChapterQuiz(questions, results, Math.random)}
      emptyScreen={<MissingContentScreen noun="quiz" />}
    />
  );
}

export function ChapterQuizScreen() {
  return <ChapterRoute component={ChapterQuiz} />;
}
