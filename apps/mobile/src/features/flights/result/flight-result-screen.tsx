import { formatDay } from '@coach/core/calendar';
import {
  formatGlassName,
  getFlightMark,
  getMinutesTaken,
  type Flight,
  type FlightWithGlasses,
} from '@coach/core/flights';
import { LEVEL_LABELS } from '@coach/core/grid';
import { getBlindGrid, hasExamMark, type Tasting } from '@coach/core/tasting';
import { formatCount } from '@coach/core/text';
import { router } from 'expo-router';
import { AI_DISCLAIMER } from '../../../components/grading/grading-messages';
import { ScoreSummary } from '../../../components/marks/score-summary';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Column } from '../../../ui/layout';
import { navigateBack, Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { GlassResult } from './glass-result';
import { StyleGuideButton } from './style-guide-button';

function describeFlight(flight: Flight): string {
  const minutesTaken = getMinutesTaken(flight);
  return [
    formatDay(flight.day),
    LEVEL_LABELS[flight.level],
    flight.isBlankPage && 'Blank page',
    flight.deadline && minutesTaken && formatCount(minutesTaken, 'minute'),
  ]
    .filter(Boolean)
    .join(' · ');
}

function FlightTotal({ flight, glasses }: FlightWithGlasses) {
  const mark = getFlightMark(glasses);
  if (!mark) {
    return (
      <Text>
        Your notes are in. The flight gets its mark once every wine is revealed and graded.
      </Text>
    );
  }
  const unit = hasExamMark(flight.level) ? 'exam-style marks' : 'points';
  return (
    <ScoreSummary percent={mark.percent} detail={`${mark.earned} of ${mark.possible} ${unit}`} />
  );
}

function KeySources({ glasses }: { glasses: Tasting[] }) {
  const sourceLabels = new Set(glasses.flatMap(({ grade }) => grade?.sourceLabel ?? []));
  if (sourceLabels.size === 0) return null;
  return (
    <Text variant="caption" colour="muted">
      Answer keys from {[...sourceLabels].join(' and from ')}. {AI_DISCLAIMER}
    </Text>
  );
}

/** Lists the glasses to reveal, and becomes the result as their grades arrive. */
export function FlightResultScreen({ flight, glasses }: FlightWithGlasses) {
  const nextGlass = glasses.find(({ wine }) => !wine);
  const footer = nextGlass ? (
    <Button
      label={`Reveal ${formatGlassName(nextGlass).toLowerCase()}`}
      onPress={() => router.navigate(`/tasting/${nextGlass.id}/reveal`)}
    />
  ) : (
    <Button label="Done" onPress={navigateBack} />
  );
  return (
    <Screen title={nextGlass ? 'Reveal the flight' : 'Flight result'} footer={footer}>
      <Column gap="sm">
        <Text variant="detail" colour="muted">
          {describeFlight(flight)}
        </Text>
        <FlightTotal flight={flight} glasses={glasses} />
      </Column>
      <StyleGuideButton glasses={glasses} />
      {glasses.some((glass) => getBlindGrid(glass) !== glass.grid) && (
        <Banner message="These marks are for your blind calls, without the edits made after the reveal." />
      )}
      {glasses.map((glass) => (
        <GlassResult key={glass.id} glass={glass} />
      ))}
      <KeySources glasses={glasses} />
    </Screen>
  );
}
