import { isGlassLocked, type GlassAction } from '@coach/core/flights';
import type { Tasting } from '@coach/core/tasting';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { getNow } from '../../services/clock';
import { flights } from '../../store/flights';
import { useLiveQuery } from '../../store/use-live-query';
import { LoadingScreen } from '../../ui/screen';

interface FlightGateProps {
  tasting: Tasting;
  action: GlassAction;
  children: ReactNode;
}

function GlassGate({
  flightId,
  tasting,
  action,
  children,
}: FlightGateProps & { flightId: string }) {
  const flight = useLiveQuery(flights.observeById, flightId);
  const isLocked = flight != null && isGlassLocked(flight, tasting, action, getNow());
  useFocusEffect(
    useCallback(() => {
      if (isLocked) router.dismissTo(`/flight/${flightId}`);
    }, [isLocked, flightId]),
  );
  return flight === undefined || isLocked ? <LoadingScreen title="Flight" /> : children;
}

/** Shows `children`, unless the tasting's flight forbids `action`: then it opens the flight. */
export function FlightGate(props: FlightGateProps) {
  const { glass } = props.tasting;
  return glass ? <GlassGate {...props} flightId={glass.flightId} /> : props.children;
}
