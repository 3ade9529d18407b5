import type { MarkingPoint, WrittenQuestion } from '@coach/core/content';
import { sumMadeMarks } from '@coach/core/study';
import { formatCount } from '@coach/core/text';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState } from 'react';
import { AlertText } from '../../ui/alert-text';
import { Button } from '../../ui/button';
import { LeadingIcon } from '../../ui/icon';
import { Column, Panel, Row } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { FieldError } from '../../ui/text-field';
import { SAVE_ERROR_MESSAGE } from '../../ui/toast';
import { Touchable } from '../../ui/touchable';

interface PointCheckboxProps {
  point: MarkingPoint;
  isChecked: boolean;
  onPress: () => void;
}

function PointCheckbox({ point, isChecked, onPress }: PointCheckboxProps) {
  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={onPress}>
      <Row gap="md" align="flex-start">
        <LeadingIcon
          textVariant="body"
          glyph={isChecked ? SquareCheck : Square}
          colour={isChecked ? 'accent' : 'outline'}
          size={24}
        />
        <Column fills>
          <Text>{point.text}</Text>
          <Text variant="detail" colour="muted">
            {formatCount(point.marks, 'mark')}
          </Text>
        </Column>
      </Row>
    </Touchable>
  );
}

interface SelfMarkSheetProps {
  question: WrittenQuestion;
  answer: string;
  /** If it rejects, the sheet shows an error and keeps the selection. */
  onSave: (madePointIndexes: number[]) => Promise<unknown>;
  onClose: () => void;
}

export function SelfMarkSheet({ question, answer, onSave, onClose }: SelfMarkSheetProps) {
  const [madeIndexes, setMadeIndexes] = useState<number[]>([]);
  const [error, setError] = useState<string>();

  function togglePoint(index: number) {
    setMadeIndexes((indexes) =>
      indexes.includes(index) ? indexes.filter((other) => other !== index) : [...indexes, index],
    );
  }

  function saveMark() {
    onSave(madeIndexes).then(onClose, () => setError(SAVE_ERROR_MESSAGE));
  }

  return (
    <Sheet
      title="Mark your answer"
      onClose={onClose}
      footer={
        <>
          <FieldError message={error} />
          <AlertText
            isPolite
            colour="muted"
            align="center"
            message={`${sumMadeMarks(question.points, madeIndexes)} of ${question.maxScore} marks`}
          />
          <Button label="Save my mark" onPress={saveMark} />
        </>
      }
    >
      <Panel gap="xs">
        <Text variant="label">You wrote</Text>
        <Text variant="detail">{answer}</Text>
      </Panel>
      <Text colour="muted">Tick each point that you made in full, in any words.</Text>
      {question.points.map((point, index) => (
        <PointCheckbox
          key={index}
          point={point}
          isChecked={madeIndexes.includes(index)}
          onPress={() => togglePoint(index)}
        />
      ))}
    </Sheet>
  );
}
