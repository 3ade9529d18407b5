import { getFlightMark, type Flight } from '@coach/core/flights';
import type { MarkTotal, Tasting } from '@coach/core/tasting';
import { formatCount } from '@coach/core/text';
import Timer from 'lucide-react-native/icons/timer';
import { observeFlightWithGlasses } from '../../store/flights';
import { useLiveQuery } from '../../store/use-live-query';
import {
  getWaitingStatus,
  MARKING_HINT,
  RESUME_HINT,
  type WorkStatus,
} from '../grading/grading-messages';
import { MarkText } from '../marks/mark-text';
import { useIsTimeUp } from '../time/use-deadline';
import { WorkRow } from './work-row';

export function getFlightTitle({ tastingIds }: Flight): string {
  return `Flight of ${formatCount(tastingIds.length, 'wine')}`;
}

function describeStatus(isRunning: boolean, glasses: Tasting[], mark?: MarkTotal): WorkStatus {
  if (mark) return { label: mark.passed ? 'Pass' : 'Not yet' };
  if (glasses.length === 0) return { label: 'Wines deleted' };
  if (isRunning) return { label: 'In progress', hint: RESUME_HINT };
  if (glasses.some(({ wine }) => !wine)) return { label: 'Ready to reveal', hint: RESUME_HINT };
  const waitingGlass = glasses.find(({ status }) => status === 'waiting');
  return waitingGlass
    ? getWaitingStatus(waitingGlass.waitingReason)
    : { label: 'Ungraded', hint: MARKING_HINT };
}

/** Opens the flight at the stage that it has reached. */
export function FlightRow({ flight }: { flight: Flight }) {
  const glasses = useLiveQuery(observeFlightWithGlasses, flight.id)?.glasses;
  const isTimeUp = useIsTimeUp(flight.endedAt ? undefined : flight.deadline);
  const mark = glasses && getFlightMark(glasses);
  const status = glasses && describeStatus(!flight.endedAt && !isTimeUp, glasses, mark);
  return (
    <WorkRow
      icon={Timer}
      title={getFlightTitle(flight)}
      day={flight.day}
      status={status}
      score={mark && <MarkText mark={mark} />}
      path={`/flight/${flight.id}`}
    />
  );
}
