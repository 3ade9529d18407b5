import { NEVER } from 'rxjs';
import type { ReminderService } from '../../services/reminders';

export const browserReminderService: ReminderService = {
  isSupported: false,
  hasPermission: () => Promise.resolve(false),
  requestPermission: () => Promise.resolve(),
  replaceReminders: () => Promise.resolve(),
  tappedId$: NEVER,
};
