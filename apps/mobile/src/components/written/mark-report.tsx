import type { MarkingPoint, WrittenQuestion } from '@coach/core/content';
import type { WrittenMark } from '@coach/core/study';
import { calculatePercent, PASS_PERCENT } from '@coach/core/tasting';
import { formatCount } from '@coach/core/text';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { LeadingIcon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { FlagButton } from '../content/flag-button';
import { AI_DISCLAIMER } from '../grading/grading-messages';
import { ScoreVerdict } from '../marks/score-verdict';
import { AnswerSection } from './answer-section';

const OUTCOMES = {
  missed: { title: 'What you missed', glyph: CircleX, colour: 'miss' },
  made: { title: 'Points you made', glyph: CircleCheck, colour: 'exact' },
} as const;

function PointList({
  outcome,
  points,
}: {
  outcome: keyof typeof OUTCOMES;
  points: MarkingPoint[];
}) {
  if (points.length === 0) return null;
  const { title, glyph, colour } = OUTCOMES[outcome];
  return (
    <Section title={title} gap="md">
      <Column gap="lg" role="list" aria-label={title}>
        {points.map(({ text, marks }) => (
          <Row key={text} gap="md" align="flex-start" role="listitem">
            <LeadingIcon textVariant="body" glyph={glyph} colour={colour} />
            <Column fills>
              <Text>{text}</Text>
              <Text variant="detail" colour="muted">
                {outcome === 'made' ? marks : 0} of {formatCount(marks, 'mark')}
              </Text>
            </Column>
          </Row>
        ))}
      </Column>
    </Section>
  );
}

interface MarkReportProps {
  question: WrittenQuestion;
  answer: string;
  mark: WrittenMark;
}

function formatFlaggedFeedback({ question, answer, mark }: MarkReportProps): string {
  const pointLines = question.points.map(
    ({ text }, index) => `${mark.madePointIndexes.includes(index) ? 'Made' : 'Missed'}: ${text}`,
  );
  return [`Score: ${mark.score}`, ...pointLines, `Answer: ${answer}`].join('\n');
}

export function MarkReport(props: MarkReportProps) {
  const { question, answer, mark } = props;
  const percent = calculatePercent(mark.score, question.maxScore);
  const madePoints = question.points.filter((_point, index) =>
    mark.madePointIndexes.includes(index),
  );
  const missedPoints = question.points.filter((point) => !madePoints.includes(point));
  return (
    <>
      <ScoreVerdict figure={`${mark.score} / ${question.maxScore}`} percent={percent}>
        <Text variant="detail" colour="muted">
          {mark.source ? `Marked by ${mark.source.sourceLabel}.` : 'Self-marked.'} The pass mark is{' '}
          {PASS_PERCENT}%.
        </Text>
      </ScoreVerdict>
      <PointList outcome="missed" points={missedPoints} />
      <PointList outcome="made" points={madePoints} />
      <AnswerSection title="Your answer" answer={answer} />
      <AnswerSection title="Model answer" answer={question.modelAnswer} />
      {mark.source && (
        <Column gap="xs" align="flex-start">
          <Text variant="caption" colour="muted">
            {AI_DISCLAIMER}
          </Text>
          <FlagButton
            kind="feedback"
            itemId={question.id}
            feedback={formatFlaggedFeedback(props)}
            feedbackDescription="your answer with its marks"
          />
        </Column>
      )}
    </>
  );
}
