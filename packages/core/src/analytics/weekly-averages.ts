import { addDays, getWeekStart, type Day } from '../calendar';
import { calculatePercent } from '../marks';
import { sumBy } from '../numbers';
import { toWholePercent } from './whole-percent';

const CHART_WEEK_COUNT = 8;
const DAYS_PER_WEEK = 7;
const CHART_DAY_COUNT = CHART_WEEK_COUNT * DAYS_PER_WEEK;

/** `day` is the student's day when the work was done, so a later change of zone moves nothing. */
export interface DatedScore {
  day: Day;
  scorePercent: number;
}

export interface WeeklyAverage {
  weekStart: Day;
  itemCount: number;
  /** Null for a week without work. */
  percent: number | null;
}

export interface WeeklyPage {
  /** Oldest first. */
  weeks: WeeklyAverage[];
  firstDay: Day;
  lastDay: Day;
  hasEarlierScores: boolean;
}

function averageWeek(scores: DatedScore[], weekStart: Day): WeeklyAverage {
  const nextWeekStart = addDays(weekStart, DAYS_PER_WEEK);
  const weekScores = scores.filter(({ day }) => day >= weekStart && day < nextWeekStart);
  const total = sumBy(weekScores, ({ scorePercent }) => scorePercent);
  const itemCount = weekScores.length;
  return {
    weekStart,
    itemCount,
    percent: itemCount ? calculatePercent(total, 100 * itemCount) : null,
  };
}

function getPageStart(lastDay: Day): Day {
  return addDays(getWeekStart(lastDay), DAYS_PER_WEEK - CHART_DAY_COUNT);
}

/** Page 0 ends with this week, or with the latest score's week if it would otherwise miss it. */
export function getWeeklyPage(scores: DatedScore[], today: Day, pageIndex = 0): WeeklyPage {
  const latestDay = scores.reduce(
    (latest, { day }) => (day > latest ? day : latest),
    scores[0]?.day ?? today,
  );
  const isLatestInView = latestDay >= getPageStart(today) && latestDay <= today;
  const firstDay = addDays(
    getPageStart(isLatestInView ? today : latestDay),
    -pageIndex * CHART_DAY_COUNT,
  );
  const lastDay = addDays(firstDay, CHART_DAY_COUNT - 1);
  const pageScores = scores.filter(({ day }) => day >= firstDay && day <= lastDay);
  const weeks = Array.from({ length: CHART_WEEK_COUNT }, (_, index) =>
    averageWeek(pageScores, addDays(firstDay, index * DAYS_PER_WEEK)),
  );
  return { weeks, firstDay, lastDay, hasEarlierScores: scores.some(({ day }) => day < firstDay) };
}

export interface WeeklyTrend {
  latest: WeeklyAverage & { percent: number };
  /** Whole percentage points since the first week with work; absent if that is `latest`. */
  change?: { points: number; sinceWeekStart: Day };
}

export function getWeeklyTrend(weeks: WeeklyAverage[]): WeeklyTrend | undefined {
  const scoredWeeks = weeks.filter((week): week is WeeklyTrend['latest'] => week.percent !== null);
  const first = scoredWeeks[0];
  const latest = scoredWeeks.at(-1);
  if (!first || !latest) return undefined;
  if (first === latest) return { latest };
  const points = toWholePercent(latest.percent) - toWholePercent(first.percent);
  return { latest, change: { points, sinceWeekStart: first.weekStart } };
}
