import { router } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import { EmptyScreen } from '../../ui/empty-screen';

export function MissingPaperScreen() {
  return (
    <EmptyScreen
      screenTitle="Mock"
      icon={FileX}
      title="There is nothing to show here"
      message="This mock was deleted, is still running, or was sat on another phone."

      action={{ label: 'Go to the exam room', onPress: () => router.dismissTo('/exams') }}
    />
  );
}
