import type { QuestionState } from '@coach/core/exams';
import Flag from 'lucide-react-native/icons/flag';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { MIN_TARGET_SIZE, RADIUS, SPACE, useLayoutMetrics, usePalette } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';

/** The width at which a whole number of cells fills a row. */
function useCellWidth(): number {
  const { contentWidth, fontScale } = useLayoutMetrics();
  const rowWidth = contentWidth + SPACE.xs;
  const columnCount = Math.floor(
    rowWidth / (MIN_TARGET_SIZE * Math.max(1, Math.sqrt(fontScale)) + SPACE.xs),
  );
  return Math.floor(rowWidth / columnCount) - SPACE.xs;
}

function describeQuestion({ index, isAnswered, isFlagged }: QuestionState): string {
  return `Question ${index + 1}, ${isAnswered ? 'answered' : 'unanswered'}${isFlagged ? ', flagged' : ''}`;
}

interface QuestionGridProps {
  title: string;
  questions: QuestionState[];
  onSelect: (index: number) => void;
}

/** An answered question is filled, and an unanswered one has a dashed outline. */
export function QuestionGrid({ title, questions, onSelect }: QuestionGridProps) {
  const palette = usePalette();
  const width = useCellWidth();
  if (questions.length === 0) return null;
  const answeredStyle = { backgroundColor: palette.accentTint };
  const unansweredStyle = [styles.unanswered, { borderColor: palette.outline }];
  return (
    <Column gap="sm">
      <Text variant="label" headingLevel={3}>
        {title}
      </Text>
      <Row gap="xs" wraps>
        {questions.map((question) => (
          <Touchable
            key={question.index}
            aria-label={describeQuestion(question)}
            onPress={() => onSelect(question.index)}
            style={[styles.cell, { width }, question.isAnswered ? answeredStyle : unansweredStyle]}
          >
            <Text
              variant={question.isAnswered ? 'label' : 'detail'}
              colour={question.isAnswered ? 'accent' : 'text'}
            >
              {question.index + 1}
            </Text>
            {question.isFlagged && (
              <View style={styles.flag}>
                <Icon glyph={Flag} colour="near" size={14} />
              </View>
            )}
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', borderRadius: RADIUS },
  unanswered: { borderWidth: 1, borderStyle: 'dashed' },
  flag: { position: 'absolute', top: SPACE.xs, right: SPACE.xs },
});
