import { formatDay } from '@coach/core/calendar';
import {
  DRILL_TITLES,
  getRoundScore,
  isRoundFinished,
  type DrillKind,
  type PracticeRound,
} from '@coach/core/practice';
import { formatCount } from '@coach/core/text';
import { router } from 'expo-router';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { IconGlyph } from '../ui/icon';
import { ListRow } from '../ui/list-row';
import { Text } from '../ui/text';

export const DRILL_ICONS: Record<DrillKind, IconGlyph> = {
  naming: ScrollText,
  structure: SlidersHorizontal,
};

/** Opens the review of a finished round, and resumes an unfinished one. */
export function PracticeRoundRow({ round }: { round: PracticeRound }) {
  const { id, kind, day, items } = round;
  const isFinished = isRoundFinished(round);
  const { earned, possible } = getRoundScore(round);
  return (
    <ListRow
      icon={DRILL_ICONS[kind]}
      title={DRILL_TITLES[kind]}
      detail={`${formatDay(day)} · ${isFinished ? formatCount(items.length, 'wine') : 'Unfinished'}`}
      trailing={
        isFinished && (
          <Text variant="strong">
            {earned} / {possible}
          </Text>
        )
      }
      onPress={() => router.navigate(`/drill/${id}`)}
    />
  );
}
