import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { getNow } from './clock';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

test('the day changes on the first millisecond after local midnight', () => {
  vi.setSystemTime(new Date(2027, 0, 8, 23, 59, 59, 999));
  expect(getNow().day).toBe('2027-01-08');
  vi.advanceTimersByTime(1);
  expect(getNow().day).toBe('2027-01-09');
});

test('the instant advances within a minute', () => {
  vi.setSystemTime('2027-01-08T12:00:00Z');
  getNow();
  vi.advanceTimersByTime(1500);
  expect(getNow().instant).toBe('2027-01-08T12:00:01.500Z');
});
