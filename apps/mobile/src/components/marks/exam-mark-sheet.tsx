import { FIELD_LABELS, formatValue, SECTION_LABELS } from '@coach/core/grid';
import { getLineOutcome, type ExamLine, type ExamMark } from '@coach/core/tasting';
import { capitaliseText } from '@coach/core/text';
import { Column, Divider, Panel, Row } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { CallAndKey } from './grade-line-row';
import { ScoreSummary } from './score-summary';

function ExamLineRow({ line }: { line: ExamLine }) {
  const label = FIELD_LABELS[line.fieldKey];
  const expected =
    line.kind === 'scale'
      ? line.accepted.map(formatValue).join(' or ')
      : formatValue(line.expected);
  return (
    <Column gap="xs" role="group" aria-label={label}>
      <Row gap="sm" justify="space-between" wraps>
        <Text variant="strong">{label}</Text>
        <Text variant="strong" colour={getLineOutcome(line)}>
          {line.earned} / {line.possible}
        </Text>
      </Row>
      <CallAndKey call={formatValue(line.called)} expected={expected} />
      {line.kind === 'descriptors' && line.credited.length > 0 && (
        <Text variant="detail" colour="exact">
          Matched: {formatValue(line.credited)}
        </Text>
      )}
    </Column>
  );
}

export function ExamMarkSheet({ mark, onClose }: { mark: ExamMark; onClose: () => void }) {
  const hasDescriptorLine = mark.sections.some(({ lines }) =>
    lines.some(({ kind }) => kind === 'descriptors'),
  );
  return (
    <Sheet title="Exam-style mark" isFullHeight onClose={onClose}>
      <Column gap="xl" role="group" aria-label="Marks by section">
        <ScoreSummary percent={mark.percent} detail={`${mark.earned} of ${mark.possible} marks`} />
        {mark.droppedMarks.length > 0 && (
          <Panel gap="xs">
            <Text variant="strong">Easy marks dropped</Text>
            {mark.droppedMarks.map((text) => (
              <Text key={text} variant="detail">
                {capitaliseText(text)}
              </Text>
            ))}
          </Panel>
        )}
        {mark.sections.map(({ section, earned, possible, lines }) => (
          <Column key={section} gap="md">
            <Column gap="xs">
              <Row gap="sm" justify="space-between" wraps>
                <Text variant="heading" headingLevel={3}>
                  {SECTION_LABELS[section]}
                </Text>
                <Text variant="detail" colour="muted">
                  {earned} of {possible}
                </Text>
              </Row>
              <Divider />
            </Column>
            {lines.map((line) => (
              <ExamLineRow key={line.fieldKey} line={line} />
            ))}
          </Column>
        ))}
        <Text variant="detail" colour="muted">
          A call earns its mark anywhere inside the accepted range.{' '}
          {hasDescriptorLine
            ? 'Aromas and flavours must be specific, and cover each cluster that the wine shows.'
            : 'This key lists no aromas or flavours, so their marks are left out.'}{' '}
          Naming the wine earns nothing here.
        </Text>
      </Column>
    </Sheet>
  );
}
