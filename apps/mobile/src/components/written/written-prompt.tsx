import type { WrittenQuestion } from '@coach/core/content';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';

export function WrittenPrompt({
  question,
  caption,
}: {
  question: WrittenQuestion;
  caption: string;
}) {
  return (
    <Column gap="sm">
      <Text variant="detail" colour="muted">
        {caption}
      </Text>
      <Text variant="heading" headingLevel={2}>
        {question.prompt}
      </Text>
    </Column>
  );
}
