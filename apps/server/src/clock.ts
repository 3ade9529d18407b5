/** The server doesn't know a student's time zone, so date rules use the zone most in their favour. */
import { DateTime } from 'luxon';

/** The date, as `YYYY-MM-DD`, in the last time zone to reach midnight. */
export function getEarliestCurrentDate(now = new Date()): string {
  return DateTime.fromJSDate(now, { zone: 'UTC-12' }).toFormat('yyyy-MM-dd');
}

/** The year in the first time zone to reach midnight. */
export function getLatestCurrentYear(now = new Date()): number {
  return DateTime.fromJSDate(now, { zone: 'UTC+14' }).year;
}
