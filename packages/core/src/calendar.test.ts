import { expect, onTestFinished, test, vi } from 'vitest';
import {
  addDays,
  countDaysBetween,
  createMoment,
  formatDay,
  formatDayRange,
  getWeekStart,
} from './calendar';

test.each([
  ['Europe/London', '2027-01-08'],
  ['Pacific/Auckland', '2027-01-09'],
])('the day of an instant in %s is %s', (zone, expected) => {
  expect(createMoment(new Date('2027-01-08T20:00:00Z'), zone).day).toBe(expected);
});

test('adding days crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('days are whole across a change of clocks', () => {
  expect(countDaysBetween('2027-03-27', '2027-03-29')).toBe(2);
});

test('a Sunday belongs to the week of the Monday before it', () => {
  expect(getWeekStart('2027-01-10')).toBe('2027-01-04');
});

test('a day is formatted in British order', () => {
  expect(formatDay('2027-01-08')).toBe('8 Jan 2027');
});

test.each([
  ['a 23-hour day', 'Europe/London', '2027-03-28T23:00Z', '2027-03-28', '2027-03-29'],
  ['a 25-hour day', 'Europe/London', '2027-11-01T00:00Z', '2027-10-31', '2027-11-01'],
  [
    'a day with no midnight after it',
    'America/Santiago',
    '2027-09-05T04:00Z',
    '2027-09-04',
    '2027-09-05',
  ],
])('%s ends when the local date changes', (_, zone, endInstant, day, nextDay) => {
  const endMs = Date.parse(endInstant);
  const days = [endMs - 1, endMs].map((timeMs) => createMoment(new Date(timeMs), zone).day);
  expect(days).toEqual([day, nextDay]);
});

test('subtracting days crosses a new year', () => {
  expect(addDays('2027-01-01', -1)).toBe('2026-12-31');
});

test("the system day follows a change of zone while Date's own offset is stale", () => {
  vi.stubEnv('TZ', 'Asia/Tokyo');
  const staleOffset = vi.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(0);
  onTestFinished(() => {
    staleOffset.mockRestore();
    vi.unstubAllEnvs();
  });
  expect(createMoment(new Date('2027-01-08T20:00Z'), 'system').day).toBe('2027-01-09');
});

test.each([
  ['d LLL yyyy', '8 Sep 2027'],
  ['cccc d LLLL', 'Wednesday 8 September'],
])('"%s" does not need the part types that Hermes on iOS omits', (format, expected) => {
  const formatToParts = vi
    .spyOn(Intl.DateTimeFormat.prototype, 'formatToParts')
    .mockReturnValue([{ type: 'literal', value: 'September' }]);
  onTestFinished(() => formatToParts.mockRestore());
  expect(formatDay('2027-09-08', format)).toBe(expected);
});

test.each([
  ['2026-11-02', '2026-12-27', '2 Nov – 27 Dec 2026'],
  ['2026-11-16', '2027-01-10', '16 Nov 2026 – 10 Jan 2027'],
])('the range from %s to %s is formatted as %s', (firstDay, lastDay, expected) => {
  expect(formatDayRange(firstDay, lastDay).replaceAll('\u00a0', ' ')).toBe(expected);
});
