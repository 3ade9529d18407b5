import { formatDay, type Day } from '@coach/core/calendar';
import { formatCountdown } from '@coach/core/study';
import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useOpenScreen } from '../../../components/navigation/use-open-screen';
import { describeNextStep } from '../../../components/study/describe-next-step';
import { useStudyPlan } from '../../../components/study/use-study-plan';
import { useToday } from '../../../components/time/use-today';
import { useUser } from '../../../services/use-session';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { Column } from '../../../ui/layout';
import { LoadingScreen, Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { CardsSection, MocksSection, ReadingSection } from './plan-sections';

const TITLE = 'Plan to exam day';

function describeMissingPlan(examDate: Day | null, today: Day) {
  if (examDate === today) {
    return { title: "It's exam day", message: 'There is nothing left to plan. Good luck.' };
  }
  return {
    title: examDate === null ? 'When is your exam?' : 'Your exam date has passed',
    message:
      "With a date ahead, you'll see what to read each week, how many cards to do a day, and when to sit mocks.",
  };
}

export function PlanScreen() {
  const { examDate } = useUser();
  const today = useToday();
  const openScreen = useOpenScreen();
  const studyPlan = useStudyPlan();
  if (!studyPlan) return <LoadingScreen title={TITLE} />;

  const { plan, nextStep } = studyPlan;
  if (!plan || examDate === null) {
    const dateButton = (
      <Button label="Set exam date" onPress={() => router.navigate('/settings')} />
    );
    return (
      <Screen title={TITLE} footer={examDate !== today && dateButton}>
        <EmptyState icon={CalendarCheck} {...describeMissingPlan(examDate, today)} />
      </Screen>
    );
  }

  const { label, path } = describeNextStep(nextStep);
  return (
    <Screen title={TITLE} footer={<Button label={label} onPress={() => openScreen(path)} />}>
      <Column gap="xs">
        <Text variant="display" colour="accent">
          {formatCountdown(today, examDate)} to {formatDay(examDate, 'd\u00a0LLLL')}
        </Text>
        <Text variant="detail" colour="muted">
          Worked out afresh each day. What you miss is spread over the days that are left.
        </Text>
      </Column>
      <ReadingSection reading={plan.reading} />
      <CardsSection pace={plan.cards} />
      <MocksSection mocks={plan.mocks} examDate={examDate} />
    </Screen>
  );
}
