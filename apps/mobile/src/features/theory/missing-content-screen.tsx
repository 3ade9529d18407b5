import { router } from 'expo-router';
import BookX from 'lucide-react-native/icons/book-x';
import { EmptyScreen } from '../../ui/empty-screen';

export function MissingContentScreen({ noun }: { noun: 'chapter' | 'quiz' | 'question' }) {
  return (
    <EmptyScreen
      screenTitle="Theory"
      icon={BookX}
      title={`This ${noun} isn't in your course`}
      message="It belongs to a higher level, or has been withdrawn. You can change your level in Settings."

      action={{ label: 'See my chapters', onPress: () => router.dismissTo('/theory') }}
    />
  );
}
