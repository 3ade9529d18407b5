import type { Day } from '@coach/core/calendar';
import { countStreakDays } from '@coach/core/study';
import Flame from 'lucide-react-native/icons/flame';
import { dailyGoalSummaries } from '../../store/daily-goals';
import { useLiveQuery } from '../../store/use-live-query';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';

/** Shows `emptyText`, if any, while there is no streak. */
export function GoalStreak({ today, emptyText }: { today: Day; emptyText?: string }) {
  const goals = useLiveQuery(dailyGoalSummaries.observeAll);
  if (!goals) return null;
  const dayCount = countStreakDays(goals, today);
  if (dayCount === 0) {
    return (
      <Text variant="detail" colour="muted">
        {emptyText}
      </Text>
    );
  }
  return (
    <Row gap="xs">
      <Icon glyph={Flame} colour="accent" size={18} />
      <Text variant="label" colour="accent">
        {dayCount}-day streak
      </Text>
    </Row>
  );
}
