import { markFactRead, type FactStep, type GoalStepState } from '@coach/core/study';
import { useState } from 'react';
import { announceMessage } from '../../ui/announcer';
import { Button } from '../../ui/button';
import { DoubleTapGuard } from '../../ui/double-tap-guard';
import { PlainScrollView, Screen } from '../../ui/screen';
import { StepProgress } from '../../ui/step-progress';
import { Text } from '../../ui/text';
import { useScrollReset } from '../../ui/use-scroll-reset';
import { CardFace } from './card-face';
import type { StepFrame } from './step-frame';
import type { GoalChange } from './use-goal-editor';

interface FactsScreenProps extends StepFrame {
  step: FactStep;
  facts: GoalStepState<FactStep>;
  onChange: (change: GoalChange) => void;
}

export function FactsScreen({
  title,
  banner,
  finishAction,
  step,
  facts,
  onChange,
}: FactsScreenProps) {
  const { items, readCount } = facts;
  // A finished step can be read again from its first fact.
  const [index, setIndex] = useState(readCount < items.length ? readCount : 0);
  const scrollRef = useScrollReset(index);
  const fact = items[index];
  const nextFact = items[index + 1];

  function finishFact() {
    onChange((goal, now) => markFactRead(goal, step, index, now));
    if (nextFact) {
      setIndex(index + 1);
      announceMessage(nextFact.text);
    } else {
      finishAction.onPress();
    }
  }

  return (
    <Screen
      title={title}
      hasTextInput={false}
      isScrollable={false}
      footer={
        <DoubleTapGuard contentKey={index}>
          <Button label={nextFact ? 'Next fact' : finishAction.label} onPress={finishFact} />
        </DoubleTapGuard>
      }
    >
      <PlainScrollView ref={scrollRef}>
        {banner}
        {fact && (
          <>
            <StepProgress noun="Fact" index={index} count={items.length} />
            <CardFace chapterId={fact.chapterId}>
              <Text variant="title" align="center">
                {fact.text}
              </Text>
            </CardFace>
          </>
        )}
      </PlainScrollView>
    </Screen>
  );
}
