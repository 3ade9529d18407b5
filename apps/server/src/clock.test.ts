import { expect, test } from 'vitest';
import { getEarliestCurrentDate, getLatestCurrentYear } from './clock';

test('a date lasts until it has ended in every time zone', () => {
  expect(getEarliestCurrentDate(new Date('2027-03-02T11:59:59Z'))).toBe('2027-03-01');
  expect(getEarliestCurrentDate(new Date('2027-03-02T12:00:00Z'))).toBe('2027-03-02');
});

test('a year begins when it has begun in any time zone', () => {
  expect(getLatestCurrentYear(new Date('2027-12-31T09:59:59Z'))).toBe(2027);
  expect(getLatestCurrentYear(new Date('2027-12-31T10:00:00Z'))).toBe(2028);
});
