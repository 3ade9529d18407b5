import { useEffect, useState } from 'react';
import { catchError, EMPTY, from, startWith, switchMap } from 'rxjs';
import { getReminderStatus, setRemindersEnabled, type ReminderStatus } from '../../jobs/reminders';
import { useServices } from '../../services/context';
import { showToast } from '../../ui/toast';

export function useReminderStatus(userId: string) {
  const services = useServices();
  const [status, setStatus] = useState<ReminderStatus>('off');

  useEffect(() => {
    // The student may return from the phone's settings with another permission.
    const subscription = services.connectivity.foreground$
      .pipe(
        startWith(undefined),
        // After a failed check, the previous status stays.
        switchMap(() => from(getReminderStatus(services, userId)).pipe(catchError(() => EMPTY))),
      )
      .subscribe(setStatus);
    return () => subscription.unsubscribe();
  }, [services, userId]);

  function toggleReminders(isEnabled: boolean) {
    setStatus(isEnabled ? 'on' : 'off');
    setRemindersEnabled(services, userId, isEnabled).then(setStatus, () => {
      setStatus(status);
      showToast("Reminders couldn't be changed. Try again.");
    });
  }

  return { status, toggleReminders };
}
