import { expect, onTestFinished, test, vi } from 'vitest';
import { createTestReminderService, createTestServices } from '../../test/services';
import { observeTappedUrl, setRemindersEnabled, startReminderScheduler } from './reminders';

const DEFAULT_TIMES = { morning: '08:00', evening: '19:00' };

function startScheduler(reminderOptions?, serviceOptions?) {
  const services = createTestServices({
    reminders: createTestReminderService(reminderOptions),
    ...serviceOptions,
  });
  const job = startReminderScheduler(services);
  onTestFinished(() => job.unsubscribe());
  return services;
}

async function getScheduledTimes({ reminders }) {
  await new Promise(setImmediate);
  return Object.fromEntries(reminders.scheduled.map(({ id, time }) => [id, time]));
}

test("both reminders are scheduled at the profile's times", async () => {
  expect(await getScheduledTimes(startScheduler())).toEqual(DEFAULT_TIMES);
});

test('a reminder follows a change of its time', async () => {
  const services = startScheduler();
  await services.auth.updateProfile({ eveningTime: '21:15' });
  expect(await getScheduledTimes(services)).toEqual({ morning: '08:00', evening: '21:15' });
});

test('reminders stop at sign-out', async () => {
  const services = startScheduler();
  await getScheduledTimes(services);
  await services.auth.signOut();
  expect(await getScheduledTimes(services)).toEqual({});
});

test('reminders that were turned off stay off after a change of time', async () => {
  const services = startScheduler();
  await setRemindersEnabled(services, 'sample', false);
  await services.auth.updateProfile({ eveningTime: '21:15' });
  expect(await getScheduledTimes(services)).toEqual({});
});

test('a phone that skipped onboarding prompts for permission and schedules', async () => {
  const services = startScheduler({ permission: 'undetermined' });
  expect(await getScheduledTimes(services)).toEqual(DEFAULT_TIMES);
});

test('a refused prompt is not repeated', async () => {
  const services = startScheduler({ permission: 'undetermined', promptAnswer: 'denied' });
  await getScheduledTimes(services);
  const requestPermission = vi.spyOn(services.reminders, 'requestPermission');

  services.connectivity.foreground$.next();
  await getScheduledTimes(services);

  expect(requestPermission).not.toHaveBeenCalled();
});

test.each([
  ['sign-in', { isSignedIn: false }],
  ['the end of onboarding', { user: { isOnboarded: false } }],
])('nothing prompts for permission before %s', async (_name, serviceOptions) => {
  const services = startScheduler({ permission: 'undetermined' }, serviceOptions);
  await getScheduledTimes(services);
  expect(services.reminders.permission).toBe('undetermined');
});

test("a permission granted in the phone's settings takes effect on return", async () => {
  const services = startScheduler({ permission: 'denied' });
  expect(await getScheduledTimes(services)).toEqual({});

  services.reminders.permission = 'granted';
  services.connectivity.foreground$.next();

  expect(await getScheduledTimes(services)).toEqual(DEFAULT_TIMES);
});

test('each reminder opens its own step', () => {
  const services = createTestServices();
  const urls = [];
  observeTappedUrl(services).subscribe((url) => urls.push(url));

  for (const id of ['morning', 'unknown', 'evening']) services.reminders.tappedId$.next(id);

  expect(urls).toEqual(['/daily?step=morning', '/daily?step=quiz']);
});
