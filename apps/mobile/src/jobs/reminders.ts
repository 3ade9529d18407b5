import { filter, map, merge, type Observable, type Subscription } from 'rxjs';
import type { Services } from '../services/context';
import type { Reminder } from '../services/reminders';

type ReminderServices = Pick<
  Services,
  'auth' | 'connectivity' | 'preferences' | 'reminders' | 'tabs'
>;

/** `denied` means that the student asked for reminders, but the system does not allow them. */
export type ReminderStatus = 'on' | 'off' | 'denied';

const DAILY_REMINDERS = [
  {
    id: 'morning',
    timeField: 'morningTime',
    title: 'Your morning facts',
    body: 'Three facts and five flash cards to start the day.',
    url: '/daily?step=morning',
  },
  {
    id: 'evening',
    timeField: 'eveningTime',
    title: 'Your evening quiz',
    body: 'Five questions, then a few facts to sleep on.',
    url: '/daily?step=quiz',
  },
] as const;

/** Holds `on` or `off`, or nothing on a phone where the student has not chosen yet. */
function getChoiceKey(userId: string): string {
  return `reminders.${userId}`;
}

export async function getReminderStatus(
  { preferences, reminders }: ReminderServices,
  userId: string,
): Promise<ReminderStatus> {
  const choice = preferences.getItem(getChoiceKey(userId));
  if (choice === 'off') return 'off';
  if (await reminders.hasPermission()) return 'on';
  return choice === 'on' ? 'denied' : 'off';
}

async function listExpectedReminders(services: ReminderServices): Promise<Reminder[]> {
  const user = services.auth.getSession()?.user;
  if (!user?.isOnboarded || (await getReminderStatus(services, user.id)) !== 'on') return [];
  return DAILY_REMINDERS.map(({ id, timeField, title, body }) => ({
    id,
    time: user[timeField],
    title,
    body,
  }));
}

/** Runs exclusively, so that a slow update cannot schedule reminders after a sign-out. */
function updateReminders(services: ReminderServices): Promise<void> {
  return services.tabs.runExclusively('reminders', async () =>
    services.reminders.replaceReminders(await listExpectedReminders(services)),
  );
}

async function applyChoice(services: ReminderServices, userId: string, isEnabled: boolean) {
  services.preferences.setItem(getChoiceKey(userId), isEnabled ? 'on' : 'off');
  if (isEnabled) await services.reminders.requestPermission();
  await updateReminders(services);
}

/** Turning reminders on prompts for the system's permission if it has not been asked for. */
export async function setRemindersEnabled(
  services: ReminderServices,
  userId: string,
  isEnabled: boolean,
): Promise<ReminderStatus> {
  await applyChoice(services, userId, isEnabled);
  return getReminderStatus(services, userId);
}

/** A second phone or a reinstall skips onboarding, which is where reminders are first turned on. */
async function syncReminders(services: ReminderServices): Promise<void> {
  const { auth, preferences, reminders } = services;
  const user = auth.getSession()?.user;
  const hasSkippedOnboarding = user?.isOnboarded && !preferences.getItem(getChoiceKey(user.id));
  if (hasSkippedOnboarding && reminders.isSupported) {
    await applyChoice(services, user.id, true);
  } else {
    await updateReminders(services);
  }
}

/** Follows the session, and the foreground for a change of permission or time zone. */
export function startReminderScheduler(services: ReminderServices): Subscription {
  return merge(services.auth.session$, services.connectivity.foreground$).subscribe(() => {
    syncReminders(services).catch((error: unknown) => console.warn('syncReminders failed', error));
  });
}

/** Emits the route of each reminder that the student taps. */
export function observeTappedUrl({ reminders }: ReminderServices): Observable<string> {
  return reminders.tappedId$.pipe(
    map((tappedId) => DAILY_REMINDERS.find(({ id }) => id === tappedId)?.url),
    filter(Boolean),
  );
}
