import { router, useLocalSearchParams } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import { FlagButton } from '../../../components/content/flag-button';
import { attempts } from '../../../store/attempts';
import { useLiveQuery } from '../../../store/use-live-query';
import { Button } from '../../../ui/button';
import { DoubleTapGuard } from '../../../ui/double-tap-guard';
import { EmptyScreen } from '../../../ui/empty-screen';
import { LoadingScreen, navigateBack, PlainScrollView, Screen } from '../../../ui/screen';
import { QuizResult } from './quiz-result';
import { WrittenResult } from './written-result';

export function AttemptScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const attempt = useLiveQuery(attempts.observeById, id);
  if (attempt === undefined) return <LoadingScreen title="Result" />;
  if (attempt === null) {
    return (
      <EmptyScreen
        screenTitle="Result"
        icon={FileX}
        title="This result isn't here"
        message="It was deleted, or belongs to another phone."
        action={{ label: 'See my chapters', onPress: () => router.dismissTo('/theory') }}
      />
    );
  }

  const isWritten = attempt.kind === 'written';
  return (
    <Screen
      key={id}
      title="Result"
      isScrollable={false}
      headerAction={
        isWritten && <FlagButton isIconOnly kind="question" itemId={attempt.question.id} />
      }
      footer={
        <DoubleTapGuard>
          <Button label="Done" onPress={navigateBack} />
        </DoubleTapGuard>
      }
    >
      {/* A mark that arrives is read from the top. */}
      <PlainScrollView key={attempt.scorePercent}>
        {isWritten ? <WrittenResult attempt={attempt} /> : <QuizResult attempt={attempt} />}
      </PlainScrollView>
    </Screen>
  );
}
