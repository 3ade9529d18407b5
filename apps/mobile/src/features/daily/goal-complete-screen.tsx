import { formatDay, type Day } from '@coach/core/calendar';
import { GOAL_STEPS } from '@coach/core/study';
import { router } from 'expo-router';
import { GoalStreak } from '../../components/study/goal-streak';
import { Button } from '../../ui/button';
import { DoubleTapGuard } from '../../ui/double-tap-guard';
import { Column } from '../../ui/layout';
import { ProgressRing } from '../../ui/progress-ring';
import { navigateBack, Screen } from '../../ui/screen';
import { Text } from '../../ui/text';

const RING_SIZE = 160;

export function GoalCompleteScreen({ day }: { day: Day }) {
  const stepCount = GOAL_STEPS.length;
  return (
    <Screen
      title="Daily goal"
      footer={
        <DoubleTapGuard>
          <Button
            variant="secondary"
            label="More flash cards"
            onPress={() => router.navigate('/cards')}
          />
          <Button label="Done" onPress={navigateBack} />
        </DoubleTapGuard>
      }
    >
      <Column gap="xl" justify="center" style={{ flexGrow: 1 }}>
        <ProgressRing label="Daily goal" size={RING_SIZE} count={stepCount} doneCount={stepCount} />
        <Column gap="sm" align="center">
          <Text variant="display" align="center" headingLevel={2}>
            {formatDay(day, 'cccc')}'s goal is done
          </Text>
          <GoalStreak today={day} />
        </Column>
      </Column>
    </Screen>
  );
}
