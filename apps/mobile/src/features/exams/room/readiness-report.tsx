import { MIN_READINESS_QUESTIONS, type Readiness, type ScoreEstimate } from '@coach/core/exams';
import type { Level } from '@coach/core/grid';
import { meetsPassMark, PASS_PERCENT } from '@coach/core/tasting';
import { formatCount } from '@coach/core/text';
import { Column, Panel } from '../../../ui/layout';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { ScoreBar } from '../score-bar';
import { RangeTrack } from './range-track';

const SCOPE_NOTES: Record<Level, string> = {
  L2: '',
  L3: 'It leaves out the written part and the tasting, which you must pass too. ',
  DIP: "The Diploma has no multiple-choice paper: this measures your recall, weighted as at Level 3, and doesn't predict your essays. ",
};

function describeRange({ lowPercent, highPercent }: ScoreEstimate): string {
  const range = `Likely ${lowPercent}–${highPercent}%`;
  if (meetsPassMark(lowPercent)) return `${range}, clear of the ${PASS_PERCENT}% pass mark.`;
  if (!meetsPassMark(highPercent)) return `${range}, short of the ${PASS_PERCENT}% pass mark.`;
  return `${range}, too close to the ${PASS_PERCENT}% pass mark to call.`;
}

export function ReadinessSummary({ readiness, level }: { readiness: Readiness; level: Level }) {
  const { estimate, answeredCount } = readiness;
  if (!estimate) {
    const advice =
      level === 'DIP' ? 'Take quizzes on different chapters.' : 'One whole mock is enough.';
    return (
      <Panel gap="xs">
        <Text variant="heading" headingLevel={2}>
          Too early to say how ready you are
        </Text>
        <Text variant="detail" colour="muted">
          {answeredCount < MIN_READINESS_QUESTIONS
            ? `An estimate needs answers to ${MIN_READINESS_QUESTIONS} different multiple-choice questions on theory, and you have ${answeredCount}.`
            : 'Your answers so far leave too many topics untested.'}{' '}
          {advice}
        </Text>
      </Panel>
    );
  }
  return (
    <Column gap="md">
      <Column>
        <Text variant="quote" colour="muted" headingLevel={2}>
          {level === 'DIP' ? 'Expected score on recall' : 'Expected multiple-choice score'}
        </Text>
        <Text variant="figure" colour="accent">
          {estimate.percent}%
        </Text>
      </Column>
      <RangeTrack {...estimate} />
      <Text>{describeRange(estimate)}</Text>
      <Text variant="detail" colour="muted">
        From {formatCount(answeredCount, 'different question')}; quick repeats don't count.{' '}
        {SCOPE_NOTES[level]}
        One paper can land outside the range, and no result is promised.
      </Text>
    </Column>
  );
}

function EstimateBar({ label, percent }: { label: string; percent: number | null }) {
  return (
    <ScoreBar
      label={label}
      value={percent === null ? 'Too few answers' : `${percent}%`}
      percent={percent}
    />
  );
}

export function ReadinessByTopic({ readiness: { sections, written } }: { readiness: Readiness }) {
  if (!written && sections.every(({ percent }) => percent === null)) return null;
  return (
    <Section title="Readiness by topic" gap="lg">
      {sections.map(({ title, percent }) => (
        <EstimateBar key={title} label={title} percent={percent} />
      ))}
      {written && (
        <EstimateBar
          label={`Written, from ${formatCount(written.answeredCount, 'question')}`}
          percent={written.percent}
        />
      )}
    </Section>
  );
}
