import BookOpen from 'lucide-react-native/icons/book-open';
import { useChapter } from '../../../components/content/course';
import { useOpenScreen } from '../../../components/navigation/use-open-screen';
import { ListRow } from '../../../ui/list-row';

/** Renders nothing for a chapter that is no longer in the student's course. */
export function RereadRow({ chapterId }: { chapterId: string }) {
  const chapter = useChapter(chapterId);
  const openScreen = useOpenScreen();
  if (!chapter) return null;
  return (
    <ListRow
      title="Reread the chapter"
      detail={chapter.title}
      icon={BookOpen}
      onPress={() => openScreen(`/chapter/${chapterId}`)}
    />
  );
}
