import { formatDay, type Day } from '@coach/core/calendar';
import { formatCountdown } from '@coach/core/study';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { Banner } from '../../ui/banner';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';

const NON_BREAKING_DATE_FORMAT = 'cccc d\u00a0LLLL';

export function ExamCountdown({ today, examDate }: { today: Day; examDate: Day }) {
  const countdown = formatCountdown(today, examDate);
  if (countdown === null) {
    return (
      <Banner
        icon={CalendarClock}
        message={`Your exam date, ${formatDay(examDate)}, has passed.`}
        action={{ label: 'Update exam date', onPress: () => router.navigate('/settings') }}
      />
    );
  }
  return (
    <Column accessible>
      <Text variant="figure" colour="accent">
        {countdown}
      </Text>
      <Text variant="quote" colour="muted">
        {today === examDate
          ? 'Good luck. Take your time over each answer.'
          : `until your exam on ${formatDay(examDate, NON_BREAKING_DATE_FORMAT)}`}
      </Text>
    </Column>
  );
}
