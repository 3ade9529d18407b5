import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import FileClock from 'lucide-react-native/icons/file-clock';
import { ListRow } from '../../ui/list-row';
import { useOpenScreen } from '../navigation/use-open-screen';

export function ExamRoomRow() {
  const openScreen = useOpenScreen();
  return (
    <ListRow
      icon={FileClock}
      title="Exam room"
      detail="Mock papers and your readiness"
      onPress={() => openScreen('/exams')}
    />
  );
}

export function PlanRow() {
  const openScreen = useOpenScreen();
  return (
    <ListRow
      icon={CalendarCheck}
      title="Plan to exam day"
      detail="What to read, review and sit"
      onPress={() => openScreen('/plan')}
    />
  );
}
