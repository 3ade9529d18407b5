import {
  countAnsweredCards,
  isCourseCard,
  splitCardSide,
  type CardItem,
  type CardResult,
} from '@coach/core/study';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { FlagButton } from '../../../components/content/flag-button';
import { announceMessage } from '../../../ui/announcer';
import { Button } from '../../../ui/button';
import { Icon } from '../../../ui/icon';
import { Row } from '../../../ui/layout';
import { LoadingScreen, PlainScrollView, Screen } from '../../../ui/screen';
import { StepProgress } from '../../../ui/step-progress';
import { Text } from '../../../ui/text';
import { Touchable } from '../../../ui/touchable';
import { useScrollReset } from '../../../ui/use-scroll-reset';
import { RecapScreen } from '../recap-screen';
import type { StepFrame } from '../step-frame';
import { FlashCard } from './flash-card';
import { useRoundCards } from './use-round-cards';

interface CardRoundScreenProps extends StepFrame {
  items: CardItem[];
  /** Receives an item with its new result, which is null for an undo. */
  onChange: (item: CardItem) => void;
  onMoreCards: () => void;
}

export function CardRoundScreen({ items, onChange, onMoreCards, ...frame }: CardRoundScreenProps) {
  const [revealedIndex, setRevealedIndex] = useState<number>();
  const index = countAnsweredCards(items);
  const item = items[index];
  const previousItem = items[index - 1];
  // Only the last answer can be undone, so a double tap on Undo goes back one card.
  const [undoneIndex, setUndoneIndex] = useState<number>();
  const cards = useRoundCards(items, onChange);
  const scrollRef = useScrollReset(index);
  if (!cards) return <LoadingScreen title={frame.title} />;

  function undoAnswer() {
    if (!previousItem) return;
    setUndoneIndex(index - 1);
    setRevealedIndex(index - 1);
    onChange({ ...previousItem, result: null });
  }

  function answerCard(currentItem: CardItem, result: CardResult) {
    onChange({ ...currentItem, result });
    announceMessage(cards?.[index + 1]?.front ?? 'That was the last card');
  }

  // Disabled rather than hidden, so that no other button moves under a second tap.
  const undoButton = (
    <Touchable
      aria-label="Undo last answer"
      disabled={!cards[index - 1] || index === undoneIndex}
      onPress={undoAnswer}
      style={{ alignItems: 'center' }}
    >
      <Icon glyph={Undo2} colour="muted" size={20} />
    </Touchable>
  );

  if (!item) {
    const lines = items.map(({ result }, itemIndex) => ({
      question: splitCardSide(cards[itemIndex]?.front ?? 'A card that you have deleted').lead,
      answer: splitCardSide(cards[itemIndex]?.back ?? '–').lead,
      isCorrect: result === 'knew',
    }));
    return (
      <RecapScreen
        {...frame}
        lines={lines}
        headerAction={undoButton}
        otherAction={{ label: 'More flash cards', onPress: onMoreCards }}
      >
        <Text variant="display" headingLevel={2}>
          You knew {lines.filter(({ isCorrect }) => isCorrect).length} of {lines.length}
        </Text>
      </RecapScreen>
    );
  }

  const card = cards[index];
  if (!card) return <LoadingScreen title={frame.title} />;
  const isRevealed = index === revealedIndex;
  return (
    <Screen
      title={frame.title}
      hasTextInput={false}
      isScrollable={false}
      headerAction={
        <>
          {isCourseCard(card) && <FlagButton isIconOnly kind="card" itemId={card.id} />}
          {undoButton}
        </>
      }
      // The answers keep their space while disabled, so they never appear where the card was tapped.
      footer={
        <Row gap="sm" align="stretch">
          <Button
            fills
            variant="secondary"
            label="Didn't"
            isDisabled={!isRevealed}
            onPress={() => answerCard(item, 'missed')}
          />
          <Button
            fills
            label="Knew"
            isDisabled={!isRevealed}
            onPress={() => answerCard(item, 'knew')}
          />
        </Row>
      }
    >
      <PlainScrollView ref={scrollRef}>
        {frame.banner}
        <StepProgress noun="Card" index={index} count={items.length} />
        <FlashCard
          key={item.reviewId}
          card={card}
          isRevealed={isRevealed}
          onReveal={() => setRevealedIndex(index)}
        />
      </PlainScrollView>
    </Screen>
  );
}
