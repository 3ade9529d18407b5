import { FIELD_LABELS, formatValue, getFields } from '@coach/core/grid';
import { getExpectedValues, isScoredField, type Grade, type Tasting } from '@coach/core/tasting';
import type { WineReveal } from '@coach/core/wine';
import { FlagButton } from '../../../components/content/flag-button';
import { AI_DISCLAIMER } from '../../../components/grading/grading-messages';
import { ExamMarkReport } from '../../../components/marks/exam-mark-report';
import { CallAndKey, GradeLineRow } from '../../../components/marks/grade-line-row';
import { ScoreSummary } from '../../../components/marks/score-summary';
import { Deferred } from '../../../ui/deferred';
import { Column, Row } from '../../../ui/layout';
import { Section } from '../../../ui/section';
import { StepTrackLegend } from '../../../ui/step-track';
import { Text } from '../../../ui/text';
import { EditedNotice } from './edited-notice';
import { KeySource } from './key-source';
import { NoteDiagnosis } from './note-diagnosis';

interface GradeReportProps {
  tasting: Tasting;
  wine: WineReveal;
  grade: Grade;
}

function FocusPoints({ grade: { focusPoints, hasServiceFeedback } }: { grade: Grade }) {
  return (
    <Section
      title="Work on next"
      gap="lg"
      accessory={
        hasServiceFeedback && (
          <FlagButton isIconOnly kind="feedback" feedback={focusPoints.join('\n')} />
        )
      }
    >
      {focusPoints.map((point, index) => (
        <Row key={index} gap="md" align="flex-start">
          <Text variant="title" colour="accent">
            {index + 1}
          </Text>
          <Text style={{ flex: 1 }}>{point}</Text>
        </Row>
      ))}
    </Section>
  );
}

function UnscoredCalls({ tasting: { level, grid }, wine, grade }: GradeReportProps) {
  const expectedValues = getExpectedValues({ level, grid, wine, answerKey: grade.answerKey });
  // Most keys give one list for the nose and the palate.
  expectedValues.flavourNotes ??= expectedValues.aromaNotes;
  const fields = getFields(level).filter((field) => !isScoredField(field));
  return (
    <Section title="Not scored" gap="lg">
      {fields.map((field) => (
        <Column key={field} gap="xs" role="group" aria-label={FIELD_LABELS[field]}>
          <Text variant="strong">{FIELD_LABELS[field]}</Text>
          <CallAndKey
            call={formatValue(grid[field])}
            expected={formatValue(expectedValues[field])}
          />
        </Column>
      ))}
    </Section>
  );
}

export function GradeReport({ tasting, wine, grade }: GradeReportProps) {
  return (
    <>
      <Column gap="md">
        <ScoreSummary
          percent={grade.percent}
          detail={`${grade.totalEarned} of ${grade.totalPossible} points`}
        />
        <KeySource tasting={tasting} wine={wine} grade={grade} />
        <ExamMarkReport tasting={tasting} />
      </Column>
      <EditedNotice tasting={tasting} />
      <FocusPoints grade={grade} />
      <Deferred>
        <NoteDiagnosis tasting={tasting} />
        <Section
          title="Your calls"
          gap="xl"
          accessory={<StepTrackLegend ringLabel="You" dotLabel="Key" />}
        >
          {grade.lines.map((line) => (
            <GradeLineRow key={line.fieldKey} line={line} level={tasting.level} />
          ))}
        </Section>
        <UnscoredCalls tasting={tasting} wine={wine} grade={grade} />
      </Deferred>
      <Text variant="caption" colour="muted">
        {AI_DISCLAIMER}
      </Text>
    </>
  );
}
