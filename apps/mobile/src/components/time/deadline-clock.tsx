import { formatCount } from '@coach/core/text';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Timer from 'lucide-react-native/icons/timer';
import { memo, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { announceMessage } from '../../ui/announcer';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/theme';
import { useSecondsLeft } from './use-deadline';

const WARNING_MINUTES = 5;

/** The time left until `deadline`, for a screen's header. */
export const DeadlineClock = memo(function DeadlineClock({ deadline }: { deadline: string }) {
  const secondsLeft = useSecondsLeft(deadline);
  const minutesLeft = Math.ceil(secondsLeft / 60);
  const label = `${formatCount(minutesLeft, 'minute')} left`;
  const isNearlyUp = minutesLeft <= WARNING_MINUTES;
  const colour = isNearlyUp ? 'near' : 'text';

  useEffect(() => {
    if (minutesLeft === WARNING_MINUTES || minutesLeft === 1) announceMessage(label);
  }, [minutesLeft, label]);

  return (
    <Row accessible role="timer" aria-label={label} gap="xs" style={styles.clock}>
      <Icon glyph={isNearlyUp ? AlarmClock : Timer} colour={colour} size={18} />
      <Text variant="strong" colour={colour} style={styles.figures}>
        {Math.floor(secondsLeft / 60)}:{String(secondsLeft % 60).padStart(2, '0')}
      </Text>
    </Row>
  );
});

const styles = StyleSheet.create({
  clock: { paddingHorizontal: SPACE.md },
  figures: { fontVariant: ['tabular-nums'] },
});
