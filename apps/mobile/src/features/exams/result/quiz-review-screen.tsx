import { getPaperTitle } from '@coach/core/exams';
import { QuizReview } from '../../../components/quiz/quiz-review';
import { LoadingScreen, Screen } from '../../../ui/screen';
import { MissingPaperScreen } from '../missing-paper-screen';
import { useSubmittedPaper } from './use-submitted-paper';

export function QuizReviewScreen() {
  const paper = useSubmittedPaper();
  if (paper === undefined) return <LoadingScreen title="Mock" />;
  if (!paper?.quizItems.length) return <MissingPaperScreen />;
  return (
    <Screen title={getPaperTitle(paper)}>
      <QuizReview items={paper.quizItems} />
    </Screen>
  );
}
