import { AI_TIMEOUT_MS, ApiError } from '@coach/core/api';
import { editTasting, requestGrading } from '@coach/core/tasting';
import {
  buildGradedTasting,
  buildWaitingTasting,
  GRADING_REPLY,
  LATER,
  PAUILLAC,
  PERFECT_GRID,
} from '@coach/core/tasting/test';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createTestServices } from '../../../test/services';
import { openDatabase } from '../../store/database';
import { tastings } from '../../store/tastings';
import { RESEND_INTERVAL_MS, startQueue } from './queue';
import { tastingQueue } from './tasting-queue';

const TASTING_ID = 'tasting-1';

let gradeTasting;
let notifyStudent;
let services;
let database;
let queue;

beforeEach(async () => {
  gradeTasting = vi.fn().mockResolvedValue(GRADING_REPLY);
  notifyStudent = vi.fn();
  services = createTestServices({ user: { aiConsent: true }, grading: { gradeTasting } });
  database = await openDatabase(services.databases, 'sample');
  vi.useFakeTimers();
  queue = startQueue(tastingQueue, services, database, notifyStudent);
});

afterEach(async () => {
  queue.unsubscribe();
  await advanceTime();
  vi.useRealTimers();
  await database.close();
});

function advanceTime(durationMs = 100) {
  return vi.advanceTimersByTimeAsync(durationMs);
}

async function enqueueTasting(overrides) {
  await tastings.insertRecords(database, [buildWaitingTasting(overrides)]);
  await advanceTime();
}

async function readTasting(id = TASTING_ID) {
  await advanceTime();
  return tastings.findById(database, id);
}

function rejectOnAbort(_request, signal) {
  return new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(signal.reason)),
  );
}

/** Returns a function that delivers the reply to the next request. */
function deferReply() {
  let resolveReply;
  gradeTasting.mockReturnValueOnce(new Promise((resolve) => (resolveReply = resolve)));
  return () => resolveReply(GRADING_REPLY);
}

test('a waiting tasting is scored in the app from the returned key', async () => {
  await enqueueTasting();
  expect(await readTasting()).toMatchObject({ status: 'graded', grade: { percent: 100 } });
});

test('the request holds no transcript', async () => {
  await enqueueTasting({ transcript: 'private words' });
  expect(gradeTasting.mock.calls[0][0]).toEqual({
    level: 'L3',
    grid: PERFECT_GRID,
    wine: PAUILLAC,
  });
});

test('a tasting that was in flight when the app was killed is graded at the next launch', async () => {
  deferReply();
  await enqueueTasting();
  queue.unsubscribe();
  queue = startQueue(tastingQueue, services, database, notifyStudent);
  expect((await readTasting()).status).toBe('graded');
});

test('a reply that a full disk refused is stored later, without a second request', async () => {
  const deliverReply = deferReply();
  await enqueueTasting();
  services.databases.disk.isFull = true;
  deliverReply();
  await advanceTime(2 * RESEND_INTERVAL_MS);
  services.databases.disk.isFull = false;
  await advanceTime(RESEND_INTERVAL_MS);
  expect((await readTasting()).status).toBe('graded');
  expect(gradeTasting).toHaveBeenCalledTimes(1);
});

describe('waiting', () => {
  test('offline, a tasting waits for a connection and nothing is sent', async () => {
    services.connectivity.isOnline$.next(false);
    await enqueueTasting();
    expect(await readTasting()).toMatchObject({ status: 'waiting', waitingReason: 'connection' });
    expect(gradeTasting).not.toHaveBeenCalled();
  });

  test('reconnecting grades it and tells the student', async () => {
    services.connectivity.isOnline$.next(false);
    await enqueueTasting();
    services.connectivity.isOnline$.next(true);
    expect((await readTasting()).status).toBe('graded');
    expect(notifyStudent).toHaveBeenCalledOnce();
  });

  test('an unreachable server is tried again after the resend interval', async () => {
    gradeTasting.mockRejectedValueOnce(new ApiError('service_unavailable'));
    await enqueueTasting();
    expect((await readTasting()).waitingReason).toBe('connection');
    await advanceTime(RESEND_INTERVAL_MS);
    expect((await readTasting()).status).toBe('graded');
  });

  test('Retry sends at once', async () => {
    gradeTasting.mockRejectedValueOnce(new ApiError('service_unavailable'));
    await enqueueTasting();
    await tastings.updateRecord(database, TASTING_ID, (tasting) => requestGrading(tasting, LATER));
    expect((await readTasting()).status).toBe('graded');
  });

  test('an ended session keeps it waiting for sign-in', async () => {
    gradeTasting.mockRejectedValue(new ApiError('session_ended'));
    await enqueueTasting();
    expect(await readTasting()).toMatchObject({ status: 'waiting', waitingReason: 'signIn' });
  });

  test('a request in flight is not sent again by a resend trigger', async () => {
    deferReply();
    await enqueueTasting();
    services.connectivity.foreground$.next();
    await advanceTime(RESEND_INTERVAL_MS);
    expect(gradeTasting).toHaveBeenCalledOnce();
  });

  test('newer items that always fail slowly do not hold up an older one', async () => {
    gradeTasting.mockImplementation(async ({ level }) => {
      if (level === 'L3') return GRADING_REPLY;
      await new Promise((resolve) => setTimeout(resolve, RESEND_INTERVAL_MS + 1000));
      throw new ApiError('service_unavailable');
    });
    const failingItems = ['a', 'b', 'c'].map((id) =>
      buildWaitingTasting({ id, level: 'DIP', createdAt: LATER.instant }),
    );
    await tastings.insertRecords(database, [...failingItems, buildWaitingTasting()]);
    await advanceTime(3 * RESEND_INTERVAL_MS);
    expect((await readTasting()).status).toBe('graded');
  });

  test('a stalled item does not hold up another', async () => {
    deferReply();
    await enqueueTasting();
    await enqueueTasting({ id: 'tasting-2' });
    expect((await readTasting('tasting-2')).status).toBe('graded');
  });
});

describe('failures', () => {
  test.each([
    ['model_timeout', 2, 'unavailable'],
    ['model_invalid_output', 2, 'unavailable'],
    ['model_unavailable', 1, 'unavailable'],
    ['model_busy', 1, 'unavailable'],
    ['model_refused', 1, 'refused'],
    ['allowance_exceeded', 1, 'rateLimited'],
  ])(
    '%s ends, after %i request(s), as ungraded: %s',
    async (code, requestCount, ungradedReason) => {
      gradeTasting.mockRejectedValue(new ApiError(code));
      await enqueueTasting();
      expect(await readTasting()).toMatchObject({
        status: 'ungraded',
        ungradedReason,
        grid: PERFECT_GRID,
      });
      expect(gradeTasting).toHaveBeenCalledTimes(requestCount);
    },
  );

  test('a request is abandoned after 30 s, and its retry can succeed', async () => {
    gradeTasting.mockImplementationOnce(rejectOnAbort);
    await enqueueTasting();
    await advanceTime(AI_TIMEOUT_MS);
    expect((await readTasting()).status).toBe('graded');
  });

  test('two abandoned requests to a reachable server end as ungraded', async () => {
    gradeTasting.mockImplementation(rejectOnAbort);
    await enqueueTasting();
    await advanceTime(2 * AI_TIMEOUT_MS);
    expect((await readTasting()).status).toBe('ungraded');
    expect(gradeTasting).toHaveBeenCalledTimes(2);
  });
});

describe('a connection that hangs', () => {
  beforeEach(async () => {
    gradeTasting.mockImplementation(rejectOnAbort);
    services.auth.pullProfile = () => Promise.reject(new ApiError('service_unavailable'));
    await enqueueTasting();
    await advanceTime(2 * AI_TIMEOUT_MS);
  });

  test('keeps the tasting waiting', async () => {
    expect(await readTasting()).toMatchObject({ status: 'waiting', waitingReason: 'connection' });
  });

  test('has the tasting graded once it recovers', async () => {
    gradeTasting.mockResolvedValue(GRADING_REPLY);
    await advanceTime(AI_TIMEOUT_MS + RESEND_INTERVAL_MS);
    expect((await readTasting()).status).toBe('graded');
  });
});

describe('consent', () => {
  test('without consent nothing is sent', async () => {
    await services.auth.updateProfile({ aiConsent: false });
    await enqueueTasting();
    expect(gradeTasting).not.toHaveBeenCalled();
  });

  test('revoking it offline turns what waits into ungraded', async () => {
    services.connectivity.isOnline$.next(false);
    await enqueueTasting();
    await services.auth.updateProfile({ aiConsent: false });
    expect(await readTasting()).toMatchObject({ status: 'ungraded', ungradedReason: 'noConsent' });
  });

  test('revoking it during a request prevents the retry', async () => {
    gradeTasting.mockImplementationOnce(rejectOnAbort);
    await enqueueTasting();
    await services.auth.updateProfile({ aiConsent: false });
    await advanceTime(AI_TIMEOUT_MS);
    expect(gradeTasting).toHaveBeenCalledOnce();
  });

  test('revoking it keeps existing grades', async () => {
    await tastings.insertRecords(database, [buildGradedTasting()]);
    await services.auth.updateProfile({ aiConsent: false });
    expect((await readTasting()).status).toBe('graded');
  });
});

describe('late replies', () => {
  test('a reply for a tasting that was since edited is dropped', async () => {
    const deliverReply = deferReply();
    await enqueueTasting();
    const edit = { type: 'setField', field: 'body', value: 'light' };
    await tastings.updateRecord(database, TASTING_ID, (tasting) =>
      editTasting(tasting, edit, LATER),
    );
    deliverReply();
    expect((await readTasting()).grade).toBeUndefined();
  });

  test('a reply for a tasting that was since deleted is dropped', async () => {
    const deliverReply = deferReply();
    await enqueueTasting();
    await database.tastings.bulkRemove([TASTING_ID]);
    deliverReply();
    expect(await readTasting()).toBeNull();
  });
});
