import type { ContentPack } from '@coach/core/content';
import { replaceCardItem, type CardItem } from '@coach/core/study';
import { Redirect } from 'expo-router';
import { useEffect, useState } from 'react';
import { SaveErrorBanner } from '../../../components/records/save-error-banner';
import { GOAL_STEP_LABELS } from '../../../components/study/goal-steps';
import { useUser } from '../../../services/use-session';
import { useDatabase } from '../../../store/context';
import { Banner } from '../../../ui/banner';
import { LoadingScreen, navigateBack } from '../../../ui/screen';
import { drawCardRound, type CardRound } from '../draw-step';
import { useErrorBoundary } from '../use-error-boundary';
import { CardRoundScreen } from './card-round-screen';
import { useReviewLog } from './use-review-log';

const ROUND_CARD_COUNT = 10;

interface ExtraRoundScreenProps {
  course: ContentPack;
  isOwnCardsOnly?: boolean;
  onMoreCards: () => void;
}

/** One round of cards beyond the daily goal. Only its reviews are stored. */
export function ExtraRoundScreen({ course, isOwnCardsOnly, onMoreCards }: ExtraRoundScreenProps) {
  const database = useDatabase();
  const { examDate } = useUser();
  const throwError = useErrorBoundary();
  const { applyChange, saveChanges, hasSaveFailed } = useReviewLog();
  // Held in state, so that a new content pack does not draw the round again.
  const [drawContext] = useState({ database, course, examDate, isOwnCardsOnly });
  const [round, setRound] = useState<CardRound>();

  useEffect(() => {
    drawCardRound(drawContext, ROUND_CARD_COUNT).then(setRound, throwError);
  }, [drawContext, throwError]);

  function changeCard(item: CardItem) {
    void applyChange(item);
    setRound((current) => current && { ...current, items: replaceCardItem(current.items, item) });
  }

  async function runOnceSaved(action: () => void) {
    if (await saveChanges()) action();
  }

  const title = isOwnCardsOnly ? 'My cards' : GOAL_STEP_LABELS.cards.title;
  const aheadAdvice = isOwnCardsOnly ? '' : ' Open another chapter to add its cards.';
  if (!round) return <LoadingScreen title={title} />;
  if (isOwnCardsOnly && round.items.length === 0) return <Redirect href="/my-cards" />;
  return (
    <CardRoundScreen
      title={title}
      items={round.items}
      banner={
        <>
          {round.isAhead && (
            <Banner message={`You're up to date, so these cards come early.${aheadAdvice}`} />
          )}
          {hasSaveFailed && <SaveErrorBanner onRetry={saveChanges} />}
        </>
      }
      finishAction={{ label: 'Done', onPress: () => void runOnceSaved(navigateBack) }}
      onChange={changeCard}
      onMoreCards={() => void runOnceSaved(onMoreCards)}
    />
  );
}
