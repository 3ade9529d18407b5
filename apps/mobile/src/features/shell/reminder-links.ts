import { router } from 'expo-router';
import { useEffect } from 'react';
import { observeTappedUrl } from '../../jobs/reminders';
import { useServices } from '../../services/context';

/** Opens the step of a tapped reminder. Mount it after the navigator that holds that route. */
export function ReminderLinks() {
  const services = useServices();
  useEffect(() => {
    const subscription = observeTappedUrl(services).subscribe((url) => router.navigate(url));
    return () => subscription.unsubscribe();
  }, [services]);
  return null;
}
