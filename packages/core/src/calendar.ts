import { DateTime } from 'luxon';

/** A calendar day as `YYYY-MM-DD`. It has no zone, so it sorts and compares as a string. */
export type Day = string;

/** An instant as a UTC ISO string, with the student's calendar day at that instant. */
export interface Moment {
  instant: string;
  day: Day;
}

const DAY_FORMAT = 'yyyy-MM-dd';
const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

// Day arithmetic runs in UTC, where no day has 23 or 25 hours. The fixed locale keeps the digits
// and the calendar the same on every phone. For "en" Luxon has its own month and weekday names; for
// "en-GB" it reads Intl's formatToParts, where Hermes on iOS types a standalone name as `literal`.
const DAY_OPTIONS = { zone: 'utc', locale: 'en' };

function parseDay(day: Day): DateTime {
  return DateTime.fromISO(day, DAY_OPTIONS);
}

/**
 * Luxon's system zone reads `Date`'s offset, which Hermes caches until the app restarts, so it is
 * stale after a flight. Intl asks the platform each time.
 */
function getSystemDay(date: Date): Day {
  const options = { day: '2-digit', month: '2-digit', year: 'numeric' } as const;
  return date.toLocaleDateString('en-GB', options).split('/').reverse().join('-');
}

/** `zone` is an IANA name, or "system" for the device's current zone. */
export function createMoment(date: Date, zone: string): Moment {
  const day =
    zone === 'system'
      ? getSystemDay(date)
      : DateTime.fromJSDate(date, { ...DAY_OPTIONS, zone }).toFormat(DAY_FORMAT);
  return { instant: date.toISOString(), day };
}

/** Avoids Luxon, because scheduling a deck calls it for each of thousands of cards. */
export function addDays(day: Day, dayCount: number): Day {
  return new Date(Date.parse(day) + dayCount * DAY_MS).toISOString().slice(0, DAY_FORMAT.length);
}

/** Negative when `end` is before `start`. */
export function countDaysBetween(start: Day, end: Day): number {
  return (Date.parse(end) - Date.parse(start)) / DAY_MS;
}

/** The Monday on or before `day`. */
export function getWeekStart(day: Day): Day {
  return parseDay(day).startOf('week').toFormat(DAY_FORMAT);
}

export function getYear(day: Day): number {
  return parseDay(day).year;
}

/** `format` takes Luxon's tokens; the default gives "8 Jan 2027". */
export function formatDay(day: Day, format = 'd LLL yyyy'): string {
  return parseDay(day).toFormat(format);
}

/** For example "2 Nov – 27 Dec 2026". The first day has its year only when the years differ. */
export function formatDayRange(firstDay: Day, lastDay: Day): string {
  const isSameYear = getYear(firstDay) === getYear(lastDay);
  const labels = [formatDay(firstDay, isSameYear ? 'd LLL' : undefined), formatDay(lastDay)];
  // No-break spaces keep each date on one line.
  return labels.map((label) => label.replaceAll(' ', '\u00a0')).join(' – ');
}

/** Both `instant` and the result are UTC ISO strings. */
export function addMinutes(instant: string, minuteCount: number): string {
  return new Date(Date.parse(instant) + minuteCount * MINUTE_MS).toISOString();
}

export function countMinutesBetween(startInstant: string, endInstant: string): number {
  return (Date.parse(endInstant) - Date.parse(startInstant)) / MINUTE_MS;
}

export function isPastDeadline({ deadline }: { deadline?: string }, now: Moment): boolean {
  return deadline !== undefined && Date.parse(now.instant) >= Date.parse(deadline);
}
