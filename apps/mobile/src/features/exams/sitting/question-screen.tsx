import { countQuestions, getPaperTitle, type MockPaper, type PaperEdit } from '@coach/core/exams';
import Flag from 'lucide-react-native/icons/flag';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { QuizQuestion } from '../../../components/quiz/quiz-question';
import { DeadlineClock } from '../../../components/time/deadline-clock';
import { AnswerCount, AnswerField } from '../../../components/written/answer-field';
import { WrittenPrompt } from '../../../components/written/written-prompt';
import { announceMessage } from '../../../ui/announcer';
import { Button } from '../../../ui/button';
import { Chip } from '../../../ui/chip';
import { Row } from '../../../ui/layout';
import { PlainScrollView, Screen, ScreenScrollView } from '../../../ui/screen';
import { StepProgress } from '../../../ui/step-progress';
import { SPACE } from '../../../ui/theme';
import { useScrollReset } from '../../../ui/use-scroll-reset';
import { OverviewSheet } from './overview-sheet';

interface QuestionScrollViewProps {
  questionIndex: number;
  hasTextInput: boolean;
  children: ReactNode;
}

/** Multiple-choice questions reuse their views. A text input must not keep another's undo history. */
function QuestionScrollView({ questionIndex, hasTextInput, children }: QuestionScrollViewProps) {
  const scrollRef = useScrollReset(questionIndex);
  return hasTextInput ? (
    <ScreenScrollView key={questionIndex}>{children}</ScreenScrollView>
  ) : (
    <PlainScrollView ref={scrollRef}>{children}</PlainScrollView>
  );
}

interface QuestionScreenProps {
  paper: MockPaper;
  banner: ReactNode;
  onEdit: (edit: PaperEdit) => void;
  onSubmit: () => void;
}

export function QuestionScreen({ paper, banner, onEdit, onSubmit }: QuestionScreenProps) {
  const [isOverviewOpen, setIsOverviewOpen] = useState(false);
  const { questionIndex, quizItems, writtenAnswers } = paper;
  const questionCount = countQuestions(paper);
  const quizItem = quizItems[questionIndex];
  const writtenAnswer = writtenAnswers[questionIndex - quizItems.length];
  const hasTextInput = writtenAnswer !== undefined;
  const isFlagged = paper.flaggedIndexes.includes(questionIndex);
  const isLastQuestion = questionIndex === questionCount - 1;

  function openQuestion(index: number) {
    setIsOverviewOpen(false);
    announceMessage(`Question ${index + 1}`);
    onEdit({ type: 'open', questionIndex: index });
  }

  function openOverview() {
    Keyboard.dismiss();
    setIsOverviewOpen(true);
  }

  return (
    <Screen
      title={getPaperTitle(paper)}
      isScrollable={false}
      hasTextInput={hasTextInput}
      headerAction={<DeadlineClock deadline={paper.deadline} />}
      footer={
        <>
          {writtenAnswer && <AnswerCount answer={writtenAnswer.answer} />}
          <Row gap="sm">
            <Button
              fills
              label="Previous"
              variant="secondary"
              isDisabled={questionIndex === 0}
              onPress={() => openQuestion(questionIndex - 1)}
            />
            <Button
              fills
              label={isLastQuestion ? 'Finish' : 'Next'}
              onPress={isLastQuestion ? openOverview : () => openQuestion(questionIndex + 1)}
            />
          </Row>
        </>
      }
    >
      <QuestionScrollView questionIndex={questionIndex} hasTextInput={hasTextInput}>
        {banner}
        <StepProgress noun="Question" index={questionIndex} count={questionCount} />
        {quizItem && (
          <QuizQuestion
            item={quizItem}
            isRevealed={false}
            onAnswer={(optionIndex) => onEdit({ type: 'choose', questionIndex, optionIndex })}
          />
        )}
        {writtenAnswer && (
          <>
            <WrittenPrompt question={writtenAnswer.question} caption="Written part" />
            <AnswerField
              value={writtenAnswer.answer}
              onChangeText={(text) => onEdit({ type: 'write', questionIndex, text })}
            />
          </>
        )}
        <Row
          gap="sm"
          justify="space-between"
          wraps
          style={{ marginTop: 'auto', marginBottom: -SPACE.lg }}
        >
          <Chip
            label="Flag for later"
            icon={Flag}
            isSelected={isFlagged}
            onPress={() => onEdit({ type: 'flag', questionIndex, isFlagged: !isFlagged })}
          />
          <Chip label="All questions" icon={LayoutGrid} onPress={openOverview} />
        </Row>
      </QuestionScrollView>
      {isOverviewOpen && (
        <OverviewSheet
          paper={paper}
          onOpenQuestion={openQuestion}
          onSubmit={onSubmit}
          onClose={() => setIsOverviewOpen(false)}
        />
      )}
    </Screen>
  );
}
