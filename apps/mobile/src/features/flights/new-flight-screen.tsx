import {
  createFlight,
  EXAM_FLIGHT_FORMATS,
  MAX_GLASS_COUNT,
  type FlightFormat,
} from '@coach/core/flights';
import { LEVEL_LABELS, type Level } from '@coach/core/grid';
import { formatCount } from '@coach/core/text';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import Wine from 'lucide-react-native/icons/wine';
import { useRef, useState } from 'react';
import { getNow } from '../../services/clock';
import { useUser } from '../../services/use-session';
import { useDatabase } from '../../store/context';
import { insertFlight } from '../../store/flights';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Column, Panel, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { SwitchRow } from '../../ui/switch-row';
import { Text } from '../../ui/text';
import { showSaveError } from '../../ui/toast';

const UNTIMED = 0;

const GLASS_COUNT_OPTIONS = Array.from({ length: MAX_GLASS_COUNT }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

const PACE_OPTIONS = [
  ...[5, 10, 15].map((minutes) => ({ value: minutes, label: `${minutes} min` })),
  { value: UNTIMED, label: 'No clock' },
];

const TASKS: Record<Level, string> = {
  L2: 'Describe each wine, then name its grape and region.',
  L3: 'Describe each wine, then judge its quality and readiness. You are not asked what it is.',
  DIP: 'Describe each wine, judge it, and say what it is.',
};

function FormatSummary({ format, level }: { format: FlightFormat; level: Level }) {
  const { glassCount, durationMinutes } = format;
  const time = durationMinutes ? ` in ${durationMinutes} minutes` : ', no clock';
  return (
    <Panel gap="sm">
      <Row gap="xs">
        {Array.from({ length: glassCount }, (_, index) => (
          <Icon key={index} glyph={Wine} colour="accent" size={32} />
        ))}
      </Row>
      <Text variant="title" headingLevel={2}>
        {formatCount(glassCount, 'wine') + time}
      </Text>
      <Text variant="detail" colour="muted">
        {TASKS[level]} Move between the glasses as you like, and reveal them at the end.
      </Text>
    </Panel>
  );
}

export function NewFlightScreen() {
  const user = useUser();
  const database = useDatabase();
  const [kind, setKind] = useState<'exam' | 'free'>('exam');
  const [glassCount, setGlassCount] = useState(3);
  const [minutesPerGlass, setMinutesPerGlass] = useState(10);
  const [isBlankPage, setIsBlankPage] = useState(false);
  const isStarting = useRef(false);

  const examFormat = EXAM_FLIGHT_FORMATS[user.level];
  const durationMinutes = minutesPerGlass === UNTIMED ? undefined : glassCount * minutesPerGlass;
  const isFree = kind === 'free' || !examFormat;
  const format = isFree ? { glassCount, durationMinutes } : examFormat;

  async function startFlight() {
    if (isStarting.current) return;
    isStarting.current = true;
    const created = createFlight({ ...format, isBlankPage }, user, getNow(), randomUUID);
    try {
      await insertFlight(database, created);
      router.replace(`/flight/${created.flight.id}`);
    } catch {
      isStarting.current = false;
      showSaveError();
    }
  }

  const startLabel = format.durationMinutes ? 'Start the clock' : 'Start';
  return (
    <Screen
      title="New flight"
      footer={<Button label={startLabel} onPress={() => void startFlight()} />}
    >
      {examFormat && (
        <SegmentedControl
          label="Kind of flight"
          options={[
            { value: 'exam', label: `${LEVEL_LABELS[user.level]} paper` },
            { value: 'free', label: 'Free flight' },
          ]}
          value={kind}
          onSelect={setKind}
        />
      )}
      <FormatSummary format={format} level={user.level} />
      {isFree && (
        <>
          <Column gap="sm">
            <Text variant="label">Wines</Text>
            <SegmentedControl
              label="Wines"
              options={GLASS_COUNT_OPTIONS}
              value={glassCount}
              onSelect={setGlassCount}
            />
          </Column>
          <Column gap="sm">
            <Text variant="label">Time for each wine</Text>
            <SegmentedControl
              label="Time for each wine"
              options={PACE_OPTIONS}
              value={minutesPerGlass}
              onSelect={setMinutesPerGlass}
            />
          </Column>
        </>
      )}
      <SwitchRow
        label="Blank page"
        detail="The grid stays hidden, as in the exam. Speak or type each note from memory."
        value={isBlankPage}
        onChange={setIsBlankPage}
      />
    </Screen>
  );
}
