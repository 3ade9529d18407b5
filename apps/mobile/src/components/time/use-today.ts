import type { Day } from '@coach/core/calendar';
import { useEffect, useState } from 'react';
import { defer, merge, repeat, timer } from 'rxjs';
import { getNow } from '../../services/clock';
import { useServices } from '../../services/context';

const MINUTE_MS = 60_000;

// Midnight starts a minute in every zone. One long timer would miss a change of zone or clock.
const minuteStart$ = defer(() => timer(MINUTE_MS - (Date.now() % MINUTE_MS))).pipe(repeat());

/** The student's calendar day, which changes at midnight and on return from the background. */
export function useToday(): Day {
  const { foreground$ } = useServices().connectivity;
  const [today, setToday] = useState(() => getNow().day);
  useEffect(() => {
    const subscription = merge(minuteStart$, foreground$).subscribe(() => setToday(getNow().day));
    return () => subscription.unsubscribe();
  }, [foreground$]);
  return today;
}
