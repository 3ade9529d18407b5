import { DRILL_TITLES } from '@coach/core/practice';
import { getStyle } from '@coach/core/wine';
import { router, useLocalSearchParams } from 'expo-router';
import WineOff from 'lucide-react-native/icons/wine-off';
import { SaveErrorBanner } from '../../../components/records/save-error-banner';
import { EmptyScreen } from '../../../ui/empty-screen';
import { LoadingScreen } from '../../../ui/screen';
import { NamingStep } from './naming-step';
import { RoundReview } from './round-review';
import { StructureStep } from './structure-step';
import { useRoundEditor } from './use-round-editor';

export function DrillScreen() {
  const params = useLocalSearchParams<{ id: string; kind?: string }>();
  const kind = params.kind === 'naming' || params.kind === 'structure' ? params.kind : undefined;
  const { round, changeRound, saveChanges, hasSaveFailed } = useRoundEditor(params.id, kind);

  const title = kind ? DRILL_TITLES[kind] : 'Practice';
  if (round === undefined) return <LoadingScreen title={title} />;
  if (round === null) {
    return (
      <EmptyScreen
        screenTitle={title}
        icon={WineOff}
        title="This round isn't here"
        message="It was deleted, or played on another phone. Start a new one from Practice."
        action={{ label: 'Go to Practice', onPress: () => router.dismissTo('/practice') }}
      />
    );
  }

  const banner = hasSaveFailed && <SaveErrorBanner onRetry={saveChanges} />;
  const item = round.items[round.itemIndex];
  const wineStyle = item && getStyle(item.styleId);
  if (!wineStyle) return <RoundReview round={round} banner={banner} />;

  const stepProps = { round, wineStyle, banner, onChange: changeRound };
  return 'optionIds' in item ? (
    <NamingStep key={round.itemIndex} item={item} {...stepProps} />
  ) : (
    <StructureStep key={round.itemIndex} item={item} {...stepProps} />
  );
}
