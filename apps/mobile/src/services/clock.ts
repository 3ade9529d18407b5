import { createMoment, getYear, type Moment } from '@coach/core/calendar';

const MINUTE_MS = 60_000;

/** Finding the day builds an Intl formatter, which is too slow to do for every tap. */
let dayCache = { key: '', day: '' };

export function getNow(): Moment {
  const date = new Date();
  // Midnight starts a minute in every zone.
  const key = `${Math.floor(date.getTime() / MINUTE_MS)} ${date.getTimezoneOffset()}`;
  if (key !== dayCache.key) dayCache = { key, day: createMoment(date, 'system').day };
  return { instant: date.toISOString(), day: dayCache.day };
}

export function getCurrentYear(): number {
  return getYear(getNow().day);
}
