import { GRID_SECTIONS, type GridSection } from '@coach/core/grid';
import {
  answerNamingItem,
  DRILL_TITLES,
  getAvailablePoints,
  showSection,
  writeNoteSection,
  type NamingItem,
} from '@coach/core/practice';
import { getStyle } from '@coach/core/wine';
import { AnswerOption } from '../../../components/quiz/answer-option';
import { announceMessage } from '../../../ui/announcer';
import { Button } from '../../../ui/button';
import { DoubleTapGuard } from '../../../ui/double-tap-guard';
import { Column, Row } from '../../../ui/layout';
import { Screen } from '../../../ui/screen';
import { StepProgress } from '../../../ui/step-progress';
import { Text } from '../../../ui/text';
import { MarkedStep, type DrillStepProps } from './drill-step';
import { NamingFeedback } from './naming-feedback';
import { WrittenNote } from './written-note';

function NamingQuestion({ round, item, wineStyle, banner, onChange }: DrillStepProps<NamingItem>) {
  const { itemIndex } = round;
  const nextIndex = item.sectionIndex + 1;
  const nextSection = GRID_SECTIONS[nextIndex];

  function showNextSection(section: GridSection) {
    announceMessage(writeNoteSection(item.grid, section, wineStyle.type));
    onChange((current) => showSection(current, itemIndex, nextIndex));
  }

  function submitAnswer(answerId: string) {
    announceMessage(answerId === item.styleId ? 'Right' : `Not quite. It was ${wineStyle.name}`);
    onChange((current) => answerNamingItem(current, itemIndex, answerId));
  }

  return (
    <Screen
      title={DRILL_TITLES.naming}
      hasTextInput={false}
      footer={
        nextSection && (
          <DoubleTapGuard contentKey={nextSection}>
            <Button
              label={`Show the ${nextSection}`}
              onPress={() => showNextSection(nextSection)}
            />
          </DoubleTapGuard>
        )
      }
    >
      {banner}
      <StepProgress noun="Wine" index={itemIndex} count={round.items.length} />
      <WrittenNote grid={item.grid} wineType={wineStyle.type} sectionCount={nextIndex} />
      <Column gap="sm">
        <Row gap="sm" align="baseline" justify="space-between" wraps>
          <Text variant="heading" headingLevel={2}>
            Which wine is it?
          </Text>
          <Text variant="detail" colour="muted">
            {getAvailablePoints(item)} points if you name it now
          </Text>
        </Row>
        <DoubleTapGuard contentKey={item.sectionIndex}>
          <Column gap="sm" role="radiogroup" aria-label="Answers">
            {item.optionIds.map((id) => (
              <AnswerOption
                key={id}
                label={getStyle(id)?.name ?? id}
                isSelected={false}
                onPress={() => submitAnswer(id)}
              />
            ))}
          </Column>
        </DoubleTapGuard>
      </Column>
    </Screen>
  );
}

export function NamingStep(props: DrillStepProps<NamingItem>) {
  const { item, wineStyle, round } = props;
  if (item.answerId === undefined) return <NamingQuestion {...props} />;
  return (
    <MarkedStep {...props}>
      <NamingFeedback item={item} wineStyle={wineStyle} level={round.level} />
    </MarkedStep>
  );
}
