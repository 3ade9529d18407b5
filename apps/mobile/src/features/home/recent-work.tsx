import Wine from 'lucide-react-native/icons/wine';
import type { ObservedValueOf } from 'rxjs';
import { AttemptRow } from '../../components/records/attempt-row';
import { FlightRow } from '../../components/records/flight-row';
import { MockPaperRow } from '../../components/records/mock-paper-row';
import { PracticeRoundRow } from '../../components/records/practice-round-row';
import { TastingRow } from '../../components/records/tasting-row';
import { EmptyState } from '../../ui/empty-state';
import { Section } from '../../ui/section';
import type { observeRecentWork } from './observe-recent-work';

type RecentWorkProps = ObservedValueOf<ReturnType<typeof observeRecentWork>>;

function RecentRow({ item }: { item: RecentWorkProps['items'][number] }) {
  if ('quizItems' in item) return <MockPaperRow paper={item} />;
  if ('tastingIds' in item) return <FlightRow flight={item} />;
  if ('grid' in item) return <TastingRow tasting={item} />;
  return 'title' in item ? <AttemptRow attempt={item} /> : <PracticeRoundRow round={item} />;
}

export function RecentWork({ draft, flight, items, hasTastings }: RecentWorkProps) {
  return (
    <>
      {draft && (
        <Section title="Resume">
          {flight ? <FlightRow flight={flight} /> : <TastingRow tasting={draft} />}
        </Section>
      )}
      {items.length > 0 && (
        <Section title="Recent">
          {items.map((item) => (
            <RecentRow key={item.id} item={item} />
          ))}
        </Section>
      )}
      {!hasTastings && <EmptyState icon={Wine} title="No tastings yet — start your first." />}
    </>
  );
}
