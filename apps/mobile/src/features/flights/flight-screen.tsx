import { router, useLocalSearchParams } from 'expo-router';
import WineOff from 'lucide-react-native/icons/wine-off';
import { observeFlightWithGlasses } from '../../store/flights';
import { useLiveQuery } from '../../store/use-live-query';
import { EmptyScreen } from '../../ui/empty-screen';
import { LoadingScreen } from '../../ui/screen';
import { FlightResultScreen } from './result/flight-result-screen';
import { RunningFlight } from './running/running-flight';

/** Shows the stage that the flight has reached: its notes, then its reveal and result. */
export function FlightScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const stored = useLiveQuery(observeFlightWithGlasses, id);
  if (stored === undefined) return <LoadingScreen title="Flight" />;
  if (stored === null || stored.glasses.length === 0) {
    return (
      <EmptyScreen
        screenTitle="Flight"
        icon={WineOff}
        title="This flight isn't here"
        message="Its wines were deleted, or it was made on another phone."

        action={{ label: 'New flight', onPress: () => router.replace('/flight/new') }}
      />
    );
  }
  return stored.flight.endedAt ? <FlightResultScreen {...stored} /> : <RunningFlight {...stored} />;
}
