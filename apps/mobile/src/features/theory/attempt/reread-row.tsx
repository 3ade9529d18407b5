import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useCourse } from '../../../components/course';
import { ListRow } from '../../../ui/list-row';

/** Renders nothing for a chapter that is no longer in the student's course. */
export function RereadRow({ chapterId }: { chapterId: string }) {
  const chapter = useCourse()?.chapters.find(({ id }) => id === chapterId);
  if (!chapter) return null;
  return (
    <ListRow
      title="Reread the chapter"
      detail={chapter.title}
      icon={BookOpen}
      onPress={() => router.navigate(`/chapter/${chapterId}`)}
    />
  );
}
