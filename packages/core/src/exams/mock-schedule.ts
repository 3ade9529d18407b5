import { addDays, type Day } from '../calendar';
import type { Level } from '../grid';
import type { PaperSummary } from './paper-summary';

const DAYS_BEFORE_EXAM = [56, 28, 14, 7, 3];
/** A paper sat this many days early still counts for its date. */
const EARLY_DAYS = 1;
/** A mock that is still not sat this many days after its date is dropped, not carried over. */
const GRACE_DAYS = 2;

export interface PlannedMock {
  day: Day;
  status: 'done' | 'due' | 'upcoming';
}

interface MockScheduleSource {
  level: Level;
  papers: PaperSummary[];
  today: Day;
  examDate: Day;
}

export function planMocks({ level, papers, today, examDate }: MockScheduleSource): PlannedMock[] {
  const satPapers = papers.filter((paper) => paper.level === level && paper.wasSat);
  return DAYS_BEFORE_EXAM.flatMap((dayCount): PlannedMock[] => {
    const day = addDays(examDate, -dayCount);
    const firstDay = addDays(day, -EARLY_DAYS);
    const lastDay = addDays(day, GRACE_DAYS);
    if (satPapers.some((paper) => paper.day >= firstDay && paper.day <= lastDay)) {
      return [{ day, status: 'done' }];
    }
    if (lastDay < today) return [];
    return [{ day, status: day <= today ? 'due' : 'upcoming' }];
  });
}
