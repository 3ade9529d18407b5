import { getLastEditedGlass, type FlightWithGlasses } from '@coach/core/flights';
import { useState } from 'react';
import { GlassScreen } from './glass-screen';

export function RunningFlight({ flight, glasses }: FlightWithGlasses) {
  const [selectedId, setSelectedId] = useState(() => getLastEditedGlass(glasses)?.id);
  const [isListening, setIsListening] = useState(false);
  const glass = glasses.find(({ id }) => id === selectedId) ?? glasses[0];
  if (!glass) return null;
  // The key gives each glass its own editor and dictation, so late words stay with their wine.
  return (
    <GlassScreen
      key={glass.id}
      flight={flight}
      glasses={glasses}
      glass={glass}
      startsListening={isListening}
      onListeningChange={setIsListening}
      onSelectGlass={setSelectedId}
    />
  );
}
