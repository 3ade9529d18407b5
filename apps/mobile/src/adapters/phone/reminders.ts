import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { Observable } from 'rxjs';
import type { Reminder, ReminderService } from '../../services/reminders';

const CHANNEL_ID = 'reminders';

// Silent, because a sound would reach the microphone during a tasting.
const FOREGROUND_BEHAVIOUR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Study reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function scheduleReminder({ id, time, title, body }: Reminder): Promise<string> {
  const [hour = 0, minute = 0] = time.split(':').map(Number);
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    // Without a sound, iOS does not vibrate either.
    content: { title, body, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DAILY,
      channelId: CHANNEL_ID,
      hour,
      minute,
    },
  });
}

const tappedId$ = new Observable<string>((subscriber) => {
  function emitResponse(response: Notifications.NotificationResponse | null) {
    if (!response) return;
    // Otherwise the next subscriber, after a later sign-in, would open it again.
    Notifications.clearLastNotificationResponse();
    subscriber.next(response.notification.request.identifier);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(emitResponse);
  // The tap that launched the app came before any listener existed.
  emitResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
});

export function createPhoneReminderService(): ReminderService {
  // Without a handler, a reminder that falls due while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOUR),
  });
  return {
    isSupported: true,
    hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,
    async requestPermission() {
      // Android 13 shows its prompt only once a channel exists.
      await createChannel();
      await Notifications.requestPermissionsAsync();
    },
    async replaceReminders(reminders) {
      await Notifications.cancelAllScheduledNotificationsAsync();
      if (reminders.length === 0) return Notifications.dismissAllNotificationsAsync();
      await createChannel();
      await Promise.all(reminders.map(scheduleReminder));
    },
    tappedId$,
  };
}
