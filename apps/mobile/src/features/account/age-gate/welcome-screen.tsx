import { checkAge, MIN_AGE, type AgeDeclaration } from '@coach/core/api';
import { useState } from 'react';
import { AI_DISCLAIMER } from '../../../components/grading/grading-messages';
import { getCurrentYear } from '../../../services/clock';
import { Button } from '../../../ui/button';
import { Column } from '../../../ui/layout';
import { SegmentedControl } from '../../../ui/segmented-control';
import { Text } from '../../../ui/text';
import { FieldError } from '../../../ui/text-field';
import { EntryScreen } from '../entry-screen';
import { FlightIllustration } from '../flight-illustration';
import { BirthYearField } from './birth-year-field';

const BIRTHDAY_QUESTION = 'Have you had your birthday this year?';
const BIRTHDAY_OPTIONS = [
  { value: 'yes', label: 'Yes' },
  { value: 'no', label: 'Not yet' },
] as const;

export function WelcomeScreen({ onDeclare }: { onDeclare: (declaration: AgeDeclaration) => void }) {
  const [birthYear, setBirthYear] = useState<number>();
  const [birthdayAnswer, setBirthdayAnswer] = useState<'yes' | 'no'>();
  const [error, setError] = useState<string>();
  const asksBirthday =
    birthYear !== undefined && checkAge({ birthYear }, getCurrentYear()) === 'ask-birthday';

  function submitDeclaration() {
    if (birthYear === undefined) setError('Choose your year of birth.');
    else if (!asksBirthday) onDeclare({ birthYear });
    else if (birthdayAnswer) onDeclare({ birthYear, hasHadBirthday: birthdayAnswer === 'yes' });
    else setError('Say whether you have had your birthday this year.');
  }

  return (
    <EntryScreen
      title="Wine Tasting Exam Coach"
      footer={
        <>
          <FieldError message={error} />
          <Button label="Continue" onPress={submitDeclaration} />
        </>
      }
    >
      <Column gap="xl" justify="center" style={{ flexGrow: 1 }}>
        <FlightIllustration />
        <Column gap="sm">
          <Text variant="display">{'Taste blind.\nCall it with confidence.'}</Text>
          <Text variant="quote" colour="muted">
            Speak your note, reveal the bottle, and have every call marked.
          </Text>
        </Column>
      </Column>
      <Column gap="md">
        <BirthYearField
          value={birthYear}
          onChange={(year) => {
            setBirthYear(year);
            setError(undefined);
          }}
        />
        {asksBirthday && (
          <Column gap="xs">
            <Text variant="label">{BIRTHDAY_QUESTION}</Text>
            <SegmentedControl
              label={BIRTHDAY_QUESTION}
              options={BIRTHDAY_OPTIONS}
              value={birthdayAnswer}
              onSelect={(answer) => {
                setBirthdayAnswer(answer);
                setError(undefined);
              }}
            />
          </Column>
        )}
        <Text variant="caption" colour="muted">
          You must be {MIN_AGE} or over, and of legal drinking age where you live. {AI_DISCLAIMER}
        </Text>
      </Column>
    </EntryScreen>
  );
}
