import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import Mic from 'lucide-react-native/icons/mic';
import Wine from 'lucide-react-native/icons/wine';
import { TastingRow } from '../../components/tasting-row';
import { useLiveQuery } from '../../store/context';
import { tastings } from '../../store/tastings';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';

const RECENT_QUERY = { limit: 3 };

export function HomeScreen() {
  const recentTastings = useLiveQuery(tastings.observeNewest, RECENT_QUERY);
  return (
    <Screen
      kind="tab"
      title="Today"
      footer={
        <Button
          label="New tasting"
          icon={Mic}
          onPress={() => router.navigate(`/tasting/${randomUUID()}`)}
        />
      }
    >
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
