import type { User } from '@coach/core/api';
import { LEVEL_LABELS, LEVELS, type Level } from '@coach/core/grid';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import type { ProfileChanges } from '../../services/auth';
import { useServices } from '../../services/context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { DateTimeField } from '../../ui/date-time/date-time-field';
import { Column, Row } from '../../ui/layout';
import { Section } from '../../ui/section';
import { SegmentedControl } from '../../ui/segmented-control';
import { SwitchRow } from '../../ui/switch-row';
import { Text } from '../../ui/text';
import { useLayoutMetrics } from '../../ui/theme';
import { showSaveError } from '../../ui/toast';
import { CONSENT_EXPLANATION } from '../grading/consent-sheet';
import { useToday } from '../time/use-today';

const MIN_TIME_FIELD_WIDTH = 130;

const LEVEL_OPTIONS = LEVELS.map((level) => ({ value: level, label: LEVEL_LABELS[level] }));

const LEVEL_DESCRIPTIONS: Record<Level, string> = {
  L2: 'A short grid with three-step scales, and the core chapters.',
  L3: 'The full grid with five-step scales, readiness and vintage.',
  DIP: 'A Diploma-style grid, and every chapter of the course.',
};

const TIME_FIELDS = [
  { name: 'morningTime', label: 'Morning facts' },
  { name: 'eveningTime', label: 'Evening quiz' },
] as const;

function useProfileUpdate() {
  const { auth } = useServices();
  return (changes: ProfileChanges) => void auth.updateProfile(changes).catch(showSaveError);
}

export function ExamSection({ user }: { user: User }) {
  const updateProfile = useProfileUpdate();
  const today = useToday();
  return (
    <Section title="Your exam" gap="lg">
      <Column gap="xs">
        <Text variant="label">Level</Text>
        <SegmentedControl
          label="Level"
          options={LEVEL_OPTIONS}
          value={user.level}
          onSelect={(level) => updateProfile({ level })}
        />
        <Text variant="caption" colour="muted">
          {LEVEL_DESCRIPTIONS[user.level]}
        </Text>
      </Column>
      <Column gap="xs">
        <DateTimeField
          label="Exam date"
          mode="date"
          value={user.examDate}
          minimum={today}
          onChange={(examDate) => updateProfile({ examDate })}
        />
        {user.examDate ? (
          <Row>
            <Button
              label="Remove the date"
              variant="text"
              onPress={() => updateProfile({ examDate: null })}
            />
          </Row>
        ) : (
          <Text variant="caption" colour="muted">
            Optional. Home counts down to it.
          </Text>
        )}
      </Column>
    </Section>
  );
}

interface RemindersSectionProps {
  user: User;
  isEnabled: boolean;
  onToggle: (isEnabled: boolean) => void;
  /** Shown under the switch. */
  children?: ReactNode;
}

export function RemindersSection({ user, isEnabled, onToggle, children }: RemindersSectionProps) {
  const { reminders } = useServices();
  const updateProfile = useProfileUpdate();
  const flexBasis = MIN_TIME_FIELD_WIDTH * useLayoutMetrics().fontScale;
  return (
    <Section title="Reminders" gap="lg">
      {reminders.isSupported ? (
        <SwitchRow
          label="Daily reminders"
          detail="About ten minutes of study a day, in two sittings."
          value={isEnabled}
          onChange={onToggle}
        />
      ) : (
        <Banner
          icon={BellOff}
          message="A browser has no reminders. These times apply in the app on your phone."
        />
      )}
      {reminders.isSupported && children}
      <Row gap="md" align="flex-start" wraps>
        {TIME_FIELDS.map(({ name, label }) => (
          <Column key={name} style={{ flexGrow: 1, flexShrink: 1, flexBasis }}>
            <DateTimeField
              label={label}
              mode="time"
              value={user[name]}
              onChange={(time) => updateProfile({ [name]: time })}
            />
          </Column>
        ))}
      </Row>
    </Section>
  );
}

export function ConsentSection({ user }: { user: User }) {
  const updateProfile = useProfileUpdate();
  return (
    <Section title="AI marking" gap="sm">
      <SwitchRow
        label="Allow AI marking"
        value={user.aiConsent}
        onChange={(aiConsent) => updateProfile({ aiConsent })}
      />
      <Text variant="detail" colour="muted">
        {CONSENT_EXPLANATION} Turning it off keeps the grades that you have.
      </Text>
    </Section>
  );
}
