import type { Observable } from 'rxjs';

export interface Reminder {
  id: string;
  /** The local time of day, as `HH:mm`. */
  time: string;
  title: string;
  body: string;
}

export interface ReminderService {
  /** False in a browser, which cannot schedule a notification. */
  isSupported: boolean;
  hasPermission: () => Promise<boolean>;
  /** Shows the system's prompt, if the system still allows one. */
  requestPermission: () => Promise<void>;
  /** Cancels every scheduled reminder, then schedules `reminders` to repeat daily. */
  replaceReminders: (reminders: Reminder[]) => Promise<void>;
  /** Emits the id of each tapped reminder once, including the one that launched the app. */
  tappedId$: Observable<string>;
}
