import { AppState } from 'react-native';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { waitForNextTask } from './wait-for-next-task';

vi.mock('react-native', () => ({ AppState: {} }));

beforeEach(() => {
  vi.useFakeTimers();
  AppState.currentState = 'active';
  AppState.addEventListener = vi.fn(() => ({ remove: vi.fn() }));
});
afterEach(() => vi.useRealTimers());

function getStatus(promise) {
  return Promise.race([promise, 'pending']).then((value) => value ?? 'resolved');
}

test('in the foreground it outlasts the microtasks', async () => {
  expect(await getStatus(waitForNextTask())).toBe('pending');
});

test('in the foreground it resolves with the next timer', async () => {
  const promise = waitForNextTask();
  vi.runOnlyPendingTimers();
  expect(await getStatus(promise)).toBe('resolved');
});

test('it resolves without a timer when the app leaves the foreground', async () => {
  const promise = waitForNextTask();
  const [, listener] = AppState.addEventListener.mock.lastCall;
  listener('background');
  expect(await getStatus(promise)).toBe('resolved');
});

test('it needs no timer in the background', async () => {
  AppState.currentState = 'background';
  expect(await getStatus(waitForNextTask())).toBe('resolved');
});
