import { DRILL_TITLES, finishItem, type PracticeRound } from '@coach/core/practice';
import type { WineStyle } from '@coach/core/wine';
import type { ReactNode } from 'react';
import { FlagButton } from '../../../components/content/flag-button';
import { Button } from '../../../ui/button';
import { DoubleTapGuard } from '../../../ui/double-tap-guard';
import { Screen } from '../../../ui/screen';
import { StepProgress } from '../../../ui/step-progress';
import { StyleHeading } from '../style-heading';
import type { RoundChange } from './use-round-editor';

export interface DrillStepProps<Item = unknown> {
  round: PracticeRound;
  item: Item;
  wineStyle: WineStyle;
  banner: ReactNode;
  onChange: (change: RoundChange) => void;
}

/** The frame of the feedback on one wine. */
export function MarkedStep(props: DrillStepProps & { children: ReactNode }) {
  const { round, wineStyle, banner, onChange, children } = props;
  const { kind, itemIndex, items } = round;
  return (
    <Screen
      title={DRILL_TITLES[kind]}
      hasTextInput={false}
      headerAction={<FlagButton isIconOnly kind="answer-key" itemId={wineStyle.id} />}
      footer={
        <DoubleTapGuard>
          <Button
            label={itemIndex === items.length - 1 ? 'See my score' : 'Next wine'}
            onPress={() => onChange((current) => finishItem(current, itemIndex))}
          />
        </DoubleTapGuard>
      }
    >
      {banner}
      <StepProgress noun="Wine" index={itemIndex} count={items.length} />
      <StyleHeading wineStyle={wineStyle} />
      {children}
    </Screen>
  );
}
