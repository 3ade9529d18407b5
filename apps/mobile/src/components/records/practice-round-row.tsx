import {
  DRILL_TITLES,
  getRoundScore,
  isRoundFinished,
  type DrillKind,
  type PracticeRound,
} from '@coach/core/practice';
import { formatCount } from '@coach/core/text';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { IconGlyph } from '../../ui/icon';
import { Text } from '../../ui/text';
import { RESUME_HINT } from '../grading/grading-messages';
import { WorkRow } from './work-row';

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
    <WorkRow
      icon={DRILL_ICONS[kind]}
      title={DRILL_TITLES[kind]}
      day={day}
      status={
        isFinished
          ? { label: formatCount(items.length, 'wine') }
          : { label: 'Unfinished', hint: RESUME_HINT }
      }
      score={
        isFinished && (
          <Text variant="strong">
            {earned} / {possible}
          </Text>
        )
      }
      path={`/drill/${id}`}
    />
  );
}
