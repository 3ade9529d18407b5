import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { DoubleTapGuard } from '../../ui/double-tap-guard';
import { LeadingIcon } from '../../ui/icon';
import { Column, Divider, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import type { StepFrame } from './step-frame';

interface RecapLine {
  question: string;
  /** The right answer, whatever the student gave. */
  answer: string | undefined;
  isCorrect: boolean;
}

interface RecapScreenProps extends StepFrame {
  lines: RecapLine[];
  otherAction: StepFrame['finishAction'];
  headerAction?: ReactNode;
  /** The score. */
  children: ReactNode;
}

function RecapRow({ question, answer, isCorrect }: RecapLine) {
  return (
    <Column gap="md">
      <Divider />
      <Row accessible gap="md" align="flex-start">
        <Column role="img" aria-label={isCorrect ? 'Right' : 'Missed'}>
          <LeadingIcon
            textVariant="detail"
            glyph={isCorrect ? CircleCheck : CircleX}
            colour={isCorrect ? 'exact' : 'miss'}
          />
        </Column>
        <Column fills>
          <Text variant="detail" colour="muted">
            {question}
          </Text>
          <Text>
            {!isCorrect && <Text variant="strong">Right answer: </Text>}
            {answer}
          </Text>
        </Column>
      </Row>
    </Column>
  );
}

/** Ends a round of cards or the quiz with its score, and each question with its right answer. */
export function RecapScreen({
  title,
  banner,
  finishAction,
  lines,
  otherAction,
  headerAction,
  children,
}: RecapScreenProps) {
  return (
    <Screen
      title={title}
      headerAction={headerAction}
      footer={
        <DoubleTapGuard>
          <Button variant="secondary" {...otherAction} />
          <Button {...finishAction} />
        </DoubleTapGuard>
      }
    >
      {banner}
      {children}
      <Column gap="md" role="group" aria-label="Answers">
        {lines.map((line, index) => (
          <RecapRow key={index} {...line} />
        ))}
      </Column>
    </Screen>
  );
}
