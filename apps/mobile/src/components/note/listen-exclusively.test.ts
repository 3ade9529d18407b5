import { expect, test, vi } from 'vitest';
import { listenExclusively } from './listen-exclusively';

function startTwoSessions() {
  const speech = { listen: vi.fn(() => ({ stop: vi.fn() })) };
  listenExclusively(speech, { onEnd: vi.fn() }).stop();
  const secondSession = listenExclusively(speech, { onEnd: vi.fn() });
  return { speech, secondSession, endFirstSession: speech.listen.mock.calls[0][0].onEnd };
}

test('a session does not start while the previous one delivers its last words', () => {
  expect(startTwoSessions().speech.listen).toHaveBeenCalledTimes(1);
});

test('a waiting session starts when the previous one ends', () => {
  const { speech, endFirstSession } = startTwoSessions();
  endFirstSession();
  expect(speech.listen).toHaveBeenCalledTimes(2);
});

test('a session that is stopped while waiting never starts', () => {
  const { speech, secondSession, endFirstSession } = startTwoSessions();
  secondSession.stop();
  endFirstSession();
  expect(speech.listen).toHaveBeenCalledTimes(1);
});
