import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import FileClock from 'lucide-react-native/icons/file-clock';
import { ListRow } from '../../ui/list-row';

export function ExamRoomRow() {
  return (
    <ListRow
      icon={FileClock}
      title="Exam room"
      detail="Mock papers and your readiness"
      onPress={() => router.navigate('/exams')}
    />
  );
}

export function PlanRow() {
  return (
    <ListRow
      icon={CalendarCheck}
      title="Plan to exam day"
      detail="What to read, review and sit"
      onPress={() => router.navigate('/plan')}
    />
  );
}
