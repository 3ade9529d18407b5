import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useState } from 'react';
import { attemptSummaries } from '../../store/attempts';
import { useLiveQuery } from '../../store/context';
import { tastingSummaries } from '../../store/tastings';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { LoadingScreen, Screen, ScreenScrollView } from '../../ui/screen';
import { ViewSwitcher } from '../../ui/view-switcher';
import { PalateView } from './palate-view';
import { TastingView } from './tasting-view';
import { openTopicQuiz, TheoryView, useTopicScores } from './theory-view';

const VIEW_NAMES = ['Tastings', 'Palate', 'Theory'] as const;

function NewTastingButton() {
  return (
    <Button label="Start a tasting" onPress={() => router.navigate(`/tasting/${randomUUID()}`)} />
  );
}

export function AnalyticsScreen() {
  const tastings = useLiveQuery(tastingSummaries.observeAll);
  const attempts = useLiveQuery(attemptSummaries.observeAll);
  const topics = useTopicScores(attempts);
  const [selectedViewName, setSelectedViewName] = useState<(typeof VIEW_NAMES)[number]>();

  if (!tastings || !attempts) return <LoadingScreen kind="tab" title="Analytics" />;
  if (tastings.length === 0 && attempts.length === 0) {
    return (
      <Screen kind="tab" title="Analytics" footer={<NewTastingButton />}>
        <EmptyState
          icon={ChartLine}
          title="Complete a tasting or quiz to see trends."
          message="Work counts here once it has been marked."
        />
      </Screen>
    );
  }

  const viewName = selectedViewName ?? (tastings.length > 0 ? 'Tastings' : 'Theory');
  const [weakestTopic] = topics;
  const quizButton = weakestTopic && (
    <Button label="Quiz my weakest topic" onPress={() => openTopicQuiz(weakestTopic)} />
  );
  const tastingButton = tastings.length === 0 && <NewTastingButton />;
  return (
    <Screen
      kind="tab"
      title="Analytics"
      isScrollable={false}
      footer={viewName === 'Theory' ? quizButton : tastingButton}
    >
      <ViewSwitcher
        label="Show"
        options={VIEW_NAMES}
        value={viewName}
        onSelect={setSelectedViewName}
      />
      <ScreenScrollView key={viewName} tabIndex={0}>
        {viewName === 'Tastings' && <TastingView tastings={tastings} />}
        {viewName === 'Palate' && <PalateView tastings={tastings} />}
        {viewName === 'Theory' && <TheoryView attempts={attempts} topics={topics} />}
      </ScreenScrollView>
    </Screen>
  );
}
