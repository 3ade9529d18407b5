import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import Mic from 'lucide-react-native/icons/mic';
import Settings from 'lucide-react-native/icons/settings';
import Wine from 'lucide-react-native/icons/wine';
import { TastingRow } from '../../components/tasting-row';
import { useToday } from '../../components/use-today';
import { useUser } from '../../services/use-session';
import { useLiveQuery } from '../../store/context';
import { tastings } from '../../store/tastings';
import { Button, IconButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { ExamCountdown } from './exam-countdown';

const RECENT_QUERY = { limit: 3 };

export function HomeScreen() {
  const today = useToday();
  const { examDate } = useUser();
  const recentTastings = useLiveQuery(tastings.observeNewest, RECENT_QUERY);
  return (
    <Screen
      kind="tab"
      title="Today"
      headerAction={
        <IconButton label="Settings" icon={Settings} onPress={() => router.navigate('/settings')} />
      }
      footer={
        <Button
          label="New tasting"
          icon={Mic}
          onPress={() => router.navigate(`/tasting/${randomUUID()}`)}
        />
      }
    >
      {examDate && <ExamCountdown today={today} examDate={examDate} />}
      <Section title="Recent">
        {recentTastings?.length === 0 && (
          <EmptyState icon={Wine} title="No tastings yet — start your first." />
        )}
        {recentTastings?.map((tasting) => (
          <TastingRow key={tasting.id} tasting={tasting} />
        ))}
      </Section>
    </Screen>
  );
}
