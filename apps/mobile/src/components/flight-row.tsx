import { formatDay } from '@coach/core/calendar';
import { getFlightMark, isFlightRunning, type Flight } from '@coach/core/flights';
import type { MarkTotal, Tasting } from '@coach/core/tasting';
import { formatCount } from '@coach/core/text';
import { router } from 'expo-router';
import Timer from 'lucide-react-native/icons/timer';
import { getNow } from '../services/clock';
import { useLiveQuery } from '../store/context';
import { observeFlightWithGlasses } from '../store/flights';
import { ListRow } from '../ui/list-row';
import { getWaitingTitle } from './grading-messages';
import { MarkText } from './mark-text';

function describeStatus(flight: Flight, glasses: Tasting[], mark?: MarkTotal): string {
  if (mark) return mark.passed ? 'Pass' : 'Not yet';
  if (glasses.length === 0) return 'Wines deleted';
  if (isFlightRunning(flight, getNow())) return 'In progress';
  if (glasses.some(({ wine }) => !wine)) return 'Ready to reveal';
  const waitingGlass = glasses.find(({ status }) => status === 'waiting');
  return waitingGlass ? getWaitingTitle(waitingGlass.waitingReason) : 'Ungraded';
}

/** Opens the flight at the stage that it has reached. */
export function FlightRow({ flight }: { flight: Flight }) {
  const glasses = useLiveQuery(observeFlightWithGlasses, flight.id)?.glasses;
  const mark = glasses && getFlightMark(glasses);
  const status = glasses && describeStatus(flight, glasses, mark);
  return (
    <ListRow
      icon={Timer}
      title={`Flight of ${formatCount(flight.tastingIds.length, 'wine')}`}
      detail={[formatDay(flight.day), status].filter(Boolean).join(' · ')}
      trailing={mark && <MarkText mark={mark} />}
      onPress={() => router.navigate(`/flight/${flight.id}`)}
    />
  );
}
