import { DRILL_TITLES, type DrillKind } from '@coach/core/practice';
import { STYLES } from '@coach/core/wine';
import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Timer from 'lucide-react-native/icons/timer';
import { DRILL_ICONS, PracticeRoundRow } from '../../components/records/practice-round-row';
import { ExamRoomRow, PlanRow } from '../../components/study/exam-links';
import { practiceRounds } from '../../store/practice-rounds';
import { useLiveQuery } from '../../store/use-live-query';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { useRoundPath } from './drills/use-round-path';

const RECENT_QUERY = { limit: 3 };

function DrillRow({ kind, detail }: { kind: DrillKind; detail: string }) {
  const roundPath = useRoundPath(kind);
  return (
    <ListRow
      icon={DRILL_ICONS[kind]}
      title={DRILL_TITLES[kind]}
      detail={detail}
      onPress={() => router.navigate(roundPath)}
    />
  );
}

function RecentRounds() {
  const rounds = useLiveQuery(practiceRounds.observeNewest, RECENT_QUERY);
  if (!rounds?.length) return null;
  return (
    <Section title="Recent drills">
      {rounds.map((round) => (
        <PracticeRoundRow key={round.id} round={round} />
      ))}
    </Section>
  );
}

export function PracticeScreen() {
  return (
    <Screen kind="tab" title="Practice" hasTextInput={false}>
      <Section title="Without a bottle">
        <DrillRow kind="naming" detail="Read a note, a section at a time" />
        <DrillRow kind="structure" detail="Say how a named wine should taste" />
      </Section>
      <Section title="As in the exam">
        <ExamRoomRow />
        <ListRow
          icon={Timer}
          title="Timed flights"
          detail="Taste several wines against the clock"
          onPress={() => router.navigate('/flight/new')}
        />
        <PlanRow />
      </Section>
      <Section title="Look it up">
        <ListRow
          icon={LibraryBig}
          title="Style guide"
          detail={`How ${STYLES.length} wines taste, and why`}
          onPress={() => router.navigate('/styles')}
        />
        <ListRow
          icon={ArrowLeftRight}
          title="Compare two styles"
          detail="Learn to tell them apart"
          onPress={() => router.navigate('/styles/compare')}
        />
      </Section>
      <RecentRounds />
    </Screen>
  );
}
