import { ApiError } from '@coach/core/api';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { createTestServices } from '../../test/services';
import { startProfileSync } from './profile';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

async function startJob(pullProfile = vi.fn(async () => undefined)) {
  const services = createTestServices();
  Object.assign(services.auth, { pullProfile, pushProfileChanges: vi.fn(async () => undefined) });
  const job = startProfileSync(services);
  onTestFinished(() => job.unsubscribe());
  await vi.advanceTimersByTimeAsync(0);
  return services;
}

test('launching fetches the profile once', async () => {
  const { auth } = await startJob();
  expect(auth.pullProfile).toHaveBeenCalledTimes(1);
});

test('returning to the foreground fetches it again', async () => {
  const { auth, connectivity } = await startJob();
  connectivity.foreground$.next();
  await vi.advanceTimersByTimeAsync(0);
  expect(auth.pullProfile).toHaveBeenCalledTimes(2);
});

test("a failed fetch is repeated within a refresh token's minute of grace", async () => {
  const pullProfile = vi.fn().mockRejectedValueOnce(new ApiError('service_unavailable'));
  await startJob(pullProfile);
  await vi.advanceTimersByTimeAsync(40_000);
  expect(pullProfile).toHaveBeenCalledTimes(2);
});

test('pending changes are resent without any event', async () => {
  const { auth } = await startJob();
  await vi.advanceTimersByTimeAsync(30_000);
  expect(auth.pushProfileChanges).toHaveBeenCalledTimes(2);
});
