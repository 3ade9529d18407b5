import { countDaysBetween, type Day } from '../../calendar';
import { formatCount } from '../../text';

/** For example "30 days", "1 day" or "Exam day". Null once `examDate` has passed. */
export function formatCountdown(today: Day, examDate: Day): string | null {
  const dayCount = countDaysBetween(today, examDate);
  if (dayCount < 0) return null;
  return dayCount === 0 ? 'Exam day' : formatCount(dayCount, 'day');
}
