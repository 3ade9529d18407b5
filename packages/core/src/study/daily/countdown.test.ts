import { expect, test } from 'vitest';
import { formatCountdown } from '.';
import { createMoment } from '../../calendar';

test.each([
  ['2027-02-07', '30 days'],
  ['2027-01-09', '1 day'],
  ['2027-01-08', 'Exam day'],
  ['2027-01-07', null],
])('on 8 January, the countdown to %s is %s', (examDate, expected) => {
  expect(formatCountdown('2027-01-08', examDate)).toBe(expected);
});

test.each([
  ['the first minute of a 23-hour day', '2027-03-28T00:00Z', '2027-03-29'],
  ['the last minute of a 23-hour day', '2027-03-28T22:59Z', '2027-03-29'],
  ['the first minute of a 25-hour day', '2027-10-30T23:00Z', '2027-11-01'],
  ['the last minute of a 25-hour day', '2027-10-31T23:59Z', '2027-11-01'],
])('in %s, the next day is 1 day away', (_, instant, examDate) => {
  const { day } = createMoment(new Date(instant), 'Europe/London');
  expect(formatCountdown(day, examDate)).toBe('1 day');
});

test.each([
  ['America/Los_Angeles', '2 days'],
  ['Asia/Tokyo', '1 day'],
])('after a flight to %s, the countdown follows the local day', (zone, expected) => {
  const { day } = createMoment(new Date('2027-01-08T20:00Z'), zone);
  expect(formatCountdown(day, '2027-01-10')).toBe(expected);
});
