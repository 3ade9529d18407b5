import { isAnswerCorrect, type QuizItem } from '@coach/core/study';
import { FocusFallback } from '../../ui/focus-fallback';
import { Column, Panel, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/theme';
import { FlagButton } from '../content/flag-button';
import { AnswerOption } from './answer-option';
import { MakeCardButton } from './make-card-button';

interface QuizQuestionProps {
  item: QuizItem;
  /** Shows the right answer and the explanation, and takes no further answer. */
  isRevealed: boolean;
  onAnswer?: (optionIndex: number) => void;
}

function Explanation({ item }: { item: QuizItem }) {
  const isCorrect = isAnswerCorrect(item);
  const missedLabel = item.answer === null ? 'Not answered' : 'Not quite';
  return (
    <Panel gap="xs" style={{ paddingTop: SPACE.xs }}>
      <Row justify="space-between" style={{ marginRight: -SPACE.md, marginBottom: -SPACE.sm }}>
        <FocusFallback>
          <Text variant="strong" colour={isCorrect ? 'exact' : 'miss'}>
            {isCorrect ? 'Right' : missedLabel}
          </Text>
        </FocusFallback>
        <FlagButton isIconOnly kind="question" itemId={item.question.id} />
      </Row>
      <Text>{item.question.explanation}</Text>
      {!isCorrect && <MakeCardButton question={item.question} />}
    </Panel>
  );
}

export function QuizQuestion({ item, isRevealed, onAnswer }: QuizQuestionProps) {
  const { question, answer } = item;
  return (
    <Column gap="lg">
      <Text variant="heading" headingLevel={2}>
        {question.stem}
      </Text>
      <Column gap="sm" role={isRevealed ? 'group' : 'radiogroup'} aria-label="Answers">
        {question.options.map((option, index) => (
          <AnswerOption
            key={index}
            label={option}
            isSelected={index === answer}
            isCorrect={isRevealed ? index === question.correctIndex : undefined}
            onPress={() => onAnswer?.(index)}
          />
        ))}
      </Column>
      {isRevealed && <Explanation item={item} />}
    </Column>
  );
}
