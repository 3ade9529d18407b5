import { MAX_ANSWER_LENGTH, MIN_ANSWER_LENGTH } from '@coach/core/content';
import { listQuestionStates, type MockPaper } from '@coach/core/exams';
import { formatCount } from '@coach/core/text';
import { useState } from 'react';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { DoubleTapGuard } from '../../../ui/double-tap-guard';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { QuestionGrid } from './question-grid';

function listWarnings({ writtenAnswers }: MockPaper, unansweredCount: number): string[] {
  const lengths = writtenAnswers.map(({ answer }) => answer.trim().length);
  return [
    unansweredCount > 0 &&
      `${formatCount(unansweredCount, 'unanswered question')} will score 0. A wrong answer costs no more than a blank.`,
    lengths.some((length) => length > 0 && length < MIN_ANSWER_LENGTH) &&
      `A written answer of under ${MIN_ANSWER_LENGTH} characters counts as unanswered.`,
    lengths.some((length) => length > MAX_ANSWER_LENGTH) &&
      `AI marking reads only the first ${formatCount(MAX_ANSWER_LENGTH, 'character')} of an answer.`,
  ].filter((warning) => warning !== false);
}

interface OverviewSheetProps {
  paper: MockPaper;
  onOpenQuestion: (index: number) => void;
  onSubmit: () => void;
  onClose: () => void;
}

/** Both steps share one sheet, because iOS cannot present a modal while it dismisses another. */
export function OverviewSheet({ paper, onOpenQuestion, onSubmit, onClose }: OverviewSheetProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  const questions = listQuestionStates(paper);
  const answeredCount = questions.filter(({ isAnswered }) => isAnswered).length;
  const warnings = listWarnings(paper, questions.length - answeredCount);
  const quizItemCount = paper.quizItems.length;

  function confirmSubmission() {
    onClose();
    onSubmit();
  }

  if (isConfirming) {
    return (
      <Sheet
        title="Hand in your paper?"
        onClose={onClose}
        footer={
          <DoubleTapGuard contentKey="confirmation">
            <Button label="Hand in anyway" onPress={confirmSubmission} />
            <Button
              label="Keep working"
              variant="secondary"
              onPress={() => setIsConfirming(false)}
            />
          </DoubleTapGuard>
        }
      >
        {warnings.map((warning) => (
          <Banner key={warning} tone="warning" message={warning} />
        ))}
        <Text>You can't change your answers afterwards.</Text>
      </Sheet>
    );
  }
  return (
    <Sheet
      title="Your paper"
      onClose={onClose}
      footer={
        <DoubleTapGuard contentKey="overview">
          <Button
            label="Hand in"
            onPress={warnings.length > 0 ? () => setIsConfirming(true) : confirmSubmission}
          />
        </DoubleTapGuard>
      }
    >
      <Text colour="muted">
        {answeredCount} of {questions.length} answered · {paper.flaggedIndexes.length} flagged
      </Text>
      <QuestionGrid
        title="Multiple choice"
        questions={questions.slice(0, quizItemCount)}
        onSelect={onOpenQuestion}
      />
      <QuestionGrid
        title="Written"
        questions={questions.slice(quizItemCount)}
        onSelect={onOpenQuestion}
      />
    </Sheet>
  );
}
