import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useState } from 'react';
import { NEVER } from 'rxjs';
import { useNewRecordId } from '../../components/records/use-new-record-id';
import { attemptSummaries } from '../../store/attempts';
import type { Database } from '../../store/database';
import { tastingSummaries } from '../../store/tastings';
import { useLiveQuery } from '../../store/use-live-query';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { LoadingIndicator, LoadingScreen, PlainScrollView, Screen } from '../../ui/screen';
import { ViewSwitcher } from '../../ui/view-switcher';
import { PalateView } from './palate-view';
import { TastingView } from './tasting-view';
import { openTopicQuiz, TheoryView, useTopicScores } from './theory-view';

const VIEW_NAMES = ['Tastings', 'Palate', 'Theory'] as const;

function NewTastingButton() {
  const tastingId = useNewRecordId();
  return (
    <Button label="Start a tasting" onPress={() => router.navigate(`/tasting/${tastingId}`)} />
  );
}

/** The attempts are the larger history, and the first view does not show them. */
function observeAttempts(database: Database, isNeeded: boolean) {
  return isNeeded ? attemptSummaries.observeAll(database) : NEVER;
}

export function AnalyticsScreen() {
  const tastings = useLiveQuery(tastingSummaries.observeAll);
  const [selectedViewName, setSelectedViewName] = useState<(typeof VIEW_NAMES)[number]>();
  const hasNoTastings = tastings?.length === 0;
  const attempts = useLiveQuery(observeAttempts, hasNoTastings || selectedViewName === 'Theory');
  const topics = useTopicScores(attempts);

  if (!tastings || (hasNoTastings && !attempts)) {
    return <LoadingScreen kind="tab" title="Analytics" />;
  }
  if (hasNoTastings && attempts?.length === 0) {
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

  const viewName = selectedViewName ?? (hasNoTastings ? 'Theory' : 'Tastings');
  const [weakestTopic] = topics;
  const quizButton = weakestTopic && (
    <Button label="Quiz my weakest topic" onPress={() => openTopicQuiz(weakestTopic)} />
  );
  const tastingButton = hasNoTastings && <NewTastingButton />;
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
      <PlainScrollView key={viewName}>
        {viewName === 'Tastings' && <TastingView tastings={tastings} />}
        {viewName === 'Palate' && <PalateView tastings={tastings} />}
        {viewName === 'Theory' &&
          (attempts ? <TheoryView attempts={attempts} topics={topics} /> : <LoadingIndicator />)}
      </PlainScrollView>
    </Screen>
  );
}
