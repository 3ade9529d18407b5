import { countDaysBetween, formatDay, type Day } from '@coach/core/calendar';
import {
  MAX_DAILY_CHAPTERS,
  type CardPace,
  type PlannedMock,
  type ReadingPlan,
} from '@coach/core/exams';
import { formatCount } from '@coach/core/text';
import BookOpen from 'lucide-react-native/icons/book-open';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileClock from 'lucide-react-native/icons/file-clock';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';
import { useOpenScreen } from '../../../components/navigation/use-open-screen';
import type { IconGlyph } from '../../../ui/icon';
import { Column } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';

interface TaskRowProps {
  title: string;
  detail?: string;
  icon: IconGlyph;
  isDone: boolean;
  path: string;
}

function TaskRow({ title, detail, icon, isDone, path }: TaskRowProps) {
  const openScreen = useOpenScreen();
  return (
    <ListRow
      title={title}
      detail={detail}
      icon={isDone ? CircleCheck : icon}
      iconColour={isDone ? 'exact' : 'accent'}
      trailing={
        isDone && (
          <Text variant="label" colour="exact">
            Done
          </Text>
        )
      }
      onPress={() => openScreen(path)}
    />
  );
}

function TaskSection({
  title,
  note,
  children,
}: {
  title: string;
  note: string;
  children: ReactNode;
}) {
  return (
    <Column gap="sm">
      <Section title={title}>{children}</Section>
      <Text variant="detail" colour="muted">
        {note}
      </Text>
    </Column>
  );
}

function describeReading({ unreadCount, toRead, canFinish }: ReadingPlan): string {
  if (unreadCount === 0) return 'You have opened every chapter. Reread your weakest ones.';
  const remainder = `${formatCount(unreadCount, 'chapter')} left in the course.`;
  if (!canFinish) {
    return `${remainder} At ${MAX_DAILY_CHAPTERS} a day they won't all fit, so skip any that you know from class.`;
  }
  return toRead.length === 0 ? `That's this week's reading done. ${remainder}` : remainder;
}

export function ReadingSection({ reading }: { reading: ReadingPlan }) {
  const { readThisWeek, toRead } = reading;
  return (
    <TaskSection title="Read this week" note={describeReading(reading)}>
      {[...toRead, ...readThisWeek].map((chapter) => (
        <TaskRow
          key={chapter.id}
          title={chapter.title}
          icon={BookOpen}
          isDone={readThisWeek.includes(chapter)}
          path={`/chapter/${chapter.id}`}
        />
      ))}
    </TaskSection>
  );
}

function describePace({ requiredCount, targetCount, unseenCount, dueCount }: CardPace): string {
  const deck = `You began today with ${formatCount(unseenCount, 'unseen card')} and ${formatCount(dueCount, 'review')} due.`;
  if (requiredCount > targetCount) {
    return `${deck} Covering them all would take about ${formatCount(requiredCount, 'card')} a day, so the plan stops at ${targetCount}.`;
  }
  return `${deck} This pace covers the deck in time, repeats included.`;
}

export function CardsSection({ pace }: { pace: CardPace }) {
  const { targetCount, reviewedTodayCount } = pace;
  return (
    <TaskSection title="Flash cards" note={describePace(pace)}>
      <TaskRow
        title={`${targetCount} cards a day`}
        detail={`${reviewedTodayCount} so far today`}
        icon={Layers}
        isDone={reviewedTodayCount >= targetCount}
        path="/cards"
      />
    </TaskSection>
  );
}

export function MocksSection({ mocks, examDate }: { mocks: PlannedMock[]; examDate: Day }) {
  const note = mocks.every(({ status }) => status === 'done')
    ? 'No more mocks are planned. Keep the last days for light review.'
    : 'A mock that you miss is dropped, not carried over.';
  return (
    <TaskSection title="Mocks" note={note}>
      {mocks.map(({ day, status }) => (
        <TaskRow
          key={day}
          title={formatDay(day, 'cccc d LLLL')}
          detail={
            status === 'due' ? 'Due now' : `${countDaysBetween(day, examDate)} days before the exam`
          }
          icon={FileClock}
          isDone={status === 'done'}
          path="/exams"
        />
      ))}
    </TaskSection>
  );
}
