import Wine from 'lucide-react-native/icons/wine';
import type { ObservedValueOf } from 'rxjs';
import { AttemptRow } from '../../components/attempt-row';
import { TastingRow } from '../../components/tasting-row';
import { EmptyState } from '../../ui/empty-state';
import { Section } from '../../ui/section';
import type { observeRecentWork } from './observe-recent-work';

type RecentWorkProps = ObservedValueOf<ReturnType<typeof observeRecentWork>>;

export function RecentWork({ draft, items, hasTastings }: RecentWorkProps) {
  return (
    <>
      {draft && (
        <Section title="Resume">
          <TastingRow tasting={draft} />
        </Section>
      )}
      {items.length > 0 && (
        <Section title="Recent">
          {items.map((item) =>
            'kind' in item ? (
              <AttemptRow key={item.id} attempt={item} />
            ) : (
              <TastingRow key={item.id} tasting={item} />
            ),
          )}
        </Section>
      )}
      {!hasTastings && <EmptyState icon={Wine} title="No tastings yet — start your first." />}
    </>
  );
}
