import { createMoment, getYear, type Moment } from '@coach/core/calendar';

export function getNow(): Moment {
  return createMoment(new Date(), 'system');
}

export function getCurrentYear(): number {
  return getYear(getNow().day);
}
