import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createPhoneReminderService } from './reminders';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  addNotificationResponseReceivedListener: () => ({ remove: () => undefined }),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const reminders = createPhoneReminderService();

beforeEach(() => jest.clearAllMocks());

test('a reminder repeats daily at its hour and minute', async () => {
  await reminders.replaceReminders([{ id: 'evening', time: '19:05', title: 'Quiz', body: '' }]);
  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    identifier: 'evening',
    trigger: { type: 'daily', hour: 19, minute: 5 },
  });
});

test('a reminder is shown, silently, while the app is open', async () => {
  createPhoneReminderService();
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: false,
  });
});

test('removing the reminders also dismisses the ones on show', async () => {
  await reminders.replaceReminders([]);
  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('Android has a channel by the time of the prompt', async () => {
  let channelCount;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelCount = Notifications.setNotificationChannelAsync.mock.calls.length;
    return { granted: true };
  });
  await reminders.requestPermission();
  expect(channelCount).toBe(Platform.OS === 'android' ? 1 : 0);
});

test('the tap that launched the app is emitted to the first subscriber only', () => {
  const { getLastNotificationResponse, clearLastNotificationResponse } = Notifications;
  getLastNotificationResponse.mockReturnValue({
    notification: { request: { identifier: 'morning' } },
  });
  clearLastNotificationResponse.mockImplementation(() =>
    getLastNotificationResponse.mockReturnValue(null),
  );
  const tappedIds = [];

  reminders.tappedId$.subscribe((id) => tappedIds.push(id)).unsubscribe();
  reminders.tappedId$.subscribe((id) => tappedIds.push(id)).unsubscribe();

  expect(tappedIds).toEqual(['morning']);
});
