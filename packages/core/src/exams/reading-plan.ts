import { countDaysBetween, getWeekStart, type Day } from '../calendar';
import type { Chapter } from '../content';

/** The most that a day asks for, however far behind the student is. */
export const MAX_DAILY_CHAPTERS = 2;
const DAYS_PER_WEEK = 7;
const MAX_REVISION_DAYS = 7;
const MAX_REVISION_SHARE = 0.25;

type PlannedChapter = Pick<Chapter, 'id' | 'title'>;

export interface ReadingPlan {
  readThisWeek: PlannedChapter[];
  /** Still to read by Sunday, in course order. */
  toRead: PlannedChapter[];
  unreadCount: number;
  /** False when `MAX_DAILY_CHAPTERS` a day would not finish the course before the exam. */
  canFinish: boolean;
}

interface ReadingSource {
  chapters: PlannedChapter[];
  /** The day on which each studied chapter was first opened, by its id. */
  firstReadDays: ReadonlyMap<string, Day>;
  today: Day;
  /** After `today`. */
  examDate: Day;
}

/** The chapters to read from `day` to its Sunday, at a pace that leaves the last days to revise. */
function getWeeklyShare(unreadCount: number, day: Day, examDate: Day): number {
  const daysLeft = countDaysBetween(day, examDate);
  const revisionDays = Math.min(MAX_REVISION_DAYS, Math.floor(daysLeft * MAX_REVISION_SHARE));
  const readingDays = daysLeft - revisionDays;
  const daysThisWeek = Math.min(
    readingDays,
    DAYS_PER_WEEK - countDaysBetween(getWeekStart(day), day),
  );
  return Math.min(
    Math.ceil((unreadCount * daysThisWeek) / readingDays),
    MAX_DAILY_CHAPTERS * daysThisWeek,
  );
}

/** The chapters that the days after this week have no room for. */
function countOverflow(unreadCount: number, weekStart: Day, examDate: Day): number {
  const laterDayCount = Math.max(0, countDaysBetween(weekStart, examDate) - DAYS_PER_WEEK);
  return Math.max(0, unreadCount - MAX_DAILY_CHAPTERS * laterDayCount);
}

export function planReading({
  chapters,
  firstReadDays,
  today,
  examDate,
}: ReadingSource): ReadingPlan {
  const weekStart = getWeekStart(today);
  const unread = chapters.filter(({ id }) => !firstReadDays.has(id));
  const readThisWeek = chapters.filter(({ id }) => (firstReadDays.get(id) ?? '') >= weekStart);
  // Monday's share lets the week be finished; today's share spreads missed days over later weeks.
  const mondayShare = getWeeklyShare(unread.length + readThisWeek.length, weekStart, examDate);
  const pacedCount = Math.min(
    Math.max(0, mondayShare - readThisWeek.length),
    getWeeklyShare(unread.length, today, examDate),
  );
  const readTodayCount = readThisWeek.filter(({ id }) => firstReadDays.get(id) === today).length;
  const capacity =
    MAX_DAILY_CHAPTERS * countDaysBetween(today, examDate) -
    Math.min(readTodayCount, MAX_DAILY_CHAPTERS);
  const canFinish = unread.length <= capacity;
  // Finishing the course comes before the days kept for revision.
  const minCount = canFinish ? countOverflow(unread.length, weekStart, examDate) : 0;
  return {
    readThisWeek,
    toRead: unread.slice(0, Math.max(pacedCount, minCount)),
    unreadCount: unread.length,
    canFinish,
  };
}
