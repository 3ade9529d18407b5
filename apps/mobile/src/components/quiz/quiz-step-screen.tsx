import { isAnswerCorrect, type QuizItem } from '@coach/core/study';
import { useRef, type ReactNode } from 'react';
import { announceMessage } from '../../ui/announcer';
import { Button } from '../../ui/button';
import { PlainScrollView, Screen } from '../../ui/screen';
import { StepProgress } from '../../ui/step-progress';
import { SPACE } from '../../ui/theme';
import { useScrollReset } from '../../ui/use-scroll-reset';
import { QuizQuestion } from './quiz-question';

interface QuizStepScreenProps {
  title: string;
  item: QuizItem;
  index: number;
  itemCount: number;
  /** The label of the last question's button. */
  finishLabel: string;
  banner?: ReactNode;
  onAnswer: (optionIndex: number) => void;
  onNext: () => void;
}

/** One question of a quiz that explains each answer as soon as it is given. */
export function QuizStepScreen({
  title,
  item,
  index,
  itemCount,
  finishLabel,
  banner,
  onAnswer,
  onNext,
}: QuizStepScreenProps) {
  const scrollRef = useScrollReset(index);
  // Unknown for a question that was already answered when the screen opened.
  const questionHeight = useRef<number>(undefined);
  const isAnswered = item.answer !== null;
  const nextLabel = index === itemCount - 1 ? finishLabel : 'Next question';

  function submitAnswer(answer: number) {
    announceMessage(isAnswerCorrect({ ...item, answer }) ? 'Right' : 'Not quite');
    onAnswer(answer);
  }

  /** Stops at the explanation's first line, if the whole of it does not fit. */
  function scrollToExplanation(_width: number, contentHeight: number) {
    if (isAnswered) scrollRef.current?.scrollTo({ y: questionHeight.current ?? contentHeight });
    else questionHeight.current = contentHeight - SPACE.xxl;
  }

  return (
    <Screen
      title={title}
      hasTextInput={false}
      isScrollable={false}
      footer={<Button label={nextLabel} isDisabled={!isAnswered} onPress={onNext} />}
    >
      <PlainScrollView ref={scrollRef} onContentSizeChange={scrollToExplanation}>
        {banner}
        <StepProgress noun="Question" index={index} count={itemCount} />
        <QuizQuestion item={item} isRevealed={isAnswered} onAnswer={submitAnswer} />
      </PlainScrollView>
    </Screen>
  );
}
