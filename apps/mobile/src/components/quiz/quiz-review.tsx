import { isAnswerCorrect, type QuizItem } from '@coach/core/study';
import { useDeferredValue, useState } from 'react';
import { Chip } from '../../ui/chip';
import { Column } from '../../ui/layout';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { QuizQuestion } from './quiz-question';

const FIRST_RENDER_ITEM_COUNT = 1;

/** Every question of a finished quiz, with the student's answer and the explanation. */
export function QuizReview({ items }: { items: QuizItem[] }) {
  const [showsMissedOnly, setShowsMissedOnly] = useState(false);
  // The questions below the first screenful render after the score has been painted.
  const renderedCount = useDeferredValue(items.length, FIRST_RENDER_ITEM_COUNT);
  const canFilter = items.some(isAnswerCorrect) && !items.every(isAnswerCorrect);
  return (
    <Section
      title="Review"
      gap="xl"
      accessory={
        canFilter && (
          <Chip
            label="Missed only"
            isSelected={showsMissedOnly}
            onPress={() => setShowsMissedOnly(!showsMissedOnly)}
          />
        )
      }
    >
      {items.slice(0, renderedCount).map((item, index) =>
        showsMissedOnly && isAnswerCorrect(item) ? null : (
          <Column key={index} gap="xs">
            <Text variant="detail" colour="muted">
              Question {index + 1}
            </Text>
            <QuizQuestion item={item} isRevealed />
          </Column>
        ),
      )}
    </Section>
  );
}
