import { drawMistakesQuiz } from '@coach/core/study';
import { router } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useCourse } from '../../../components/content/course';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { LoadingScreen, Screen } from '../../../ui/screen';
import { QuizSession } from './quiz-session';

const TITLE = 'My mistakes';

function NoMistakesScreen() {
  return (
    <Screen
      title={TITLE}
      footer={<Button label="Choose a chapter" onPress={() => router.dismissTo('/theory')} />}
    >
      <EmptyState
        icon={CheckCheck}
        title="No mistakes to put right"
        message="A question that you miss in any quiz waits here until you get it right."
      />
    </Screen>
  );
}

export function MistakesScreen() {
  const course = useCourse();
  if (!course) return <LoadingScreen title={TITLE} />;
  return (
    <QuizSession
      draftId="quiz:mistakes"
      title={TITLE}
      drawItems={(results) => drawMistakesQuiz(course.mcqs, results, Math.random)}
      emptyScreen={<NoMistakesScreen />}
    />
  );
}
