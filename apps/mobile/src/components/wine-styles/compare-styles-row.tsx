import type { WineStyle } from '@coach/core/wine';
import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { ListRow } from '../../ui/list-row';

export function getComparisonHref(first: WineStyle, second: WineStyle): string {
  return `/styles/compare?first=${first.id}&second=${second.id}`;
}

export function openComparison(first: WineStyle, second: WineStyle) {
  router.navigate(getComparisonHref(first, second));
}

export function CompareStylesRow({ first, second }: { first: WineStyle; second: WineStyle }) {
  return (
    <ListRow
      icon={ArrowLeftRight}
      title="Tell them apart"
      detail={`${first.name} or ${second.name}?`}
      onPress={() => openComparison(first, second)}
    />
  );
}
