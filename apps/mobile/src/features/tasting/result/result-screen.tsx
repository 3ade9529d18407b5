import { formatDay } from '@coach/core/calendar';
import { LEVEL_LABELS } from '@coach/core/grid';
import { formatWineDetails, formatWineTitle } from '@coach/core/tasting';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Tag from 'lucide-react-native/icons/tag';
import { tastings } from '../../../store/tastings';
import { useLiveQuery } from '../../../store/use-live-query';
import { Button } from '../../../ui/button';
import { Deferred } from '../../../ui/deferred';
import { Column } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { LoadingScreen, navigateBack, Screen } from '../../../ui/screen';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { MissingTastingScreen } from '../missing-tasting-screen';
import { GradeReport } from './grade-report';
import { GradingStatus } from './grading-status';
import { LocalMarking, TutorKeyRow } from './local-marking';
import { ShareButton } from './share-button';
import { StudyLinks } from './study-links';
import { useResumeGrading } from './use-resume-grading';

export function ResultScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const tasting = useLiveQuery(tastings.observeById, id);
  useResumeGrading(id, tasting?.isGradingPaused);
  if (tasting === undefined) return <LoadingScreen title="Result" />;
  if (tasting === null) return <MissingTastingScreen />;
  const { wine, grade } = tasting;
  if (!wine) return <Redirect href={`/tasting/${id}`} />;

  // A new grade remounts the screen, so that its score is read from the top.
  return (
    <Screen
      key={grade?.gradedAt}
      title="Result"
      hasTextInput={false}
      headerAction={<ShareButton tasting={tasting} />}
      footer={<Button label="Done" onPress={navigateBack} />}
    >
      <Column gap="xs">
        <Text variant="detail" colour="muted">
          {formatDay(tasting.day)} · {LEVEL_LABELS[tasting.level]}
        </Text>
        <Text variant="display" headingLevel={2}>
          {formatWineTitle(wine)}
        </Text>
        <Text variant="quote" colour="muted">
          {formatWineDetails(wine)}
        </Text>
      </Column>
      {grade ? (
        <GradeReport tasting={tasting} wine={wine} grade={grade} />
      ) : (
        <>
          <GradingStatus tasting={tasting} />
          <LocalMarking tasting={tasting} />
        </>
      )}
      <Deferred>
        <StudyLinks tasting={tasting} />
        <Section title="Make a change">
          {grade && <TutorKeyRow tasting={tasting} />}
          <ListRow
            title="Edit my calls"
            icon={Pencil}
            onPress={() => router.navigate(`/tasting/${id}`)}
          />
          <ListRow
            title="Correct the wine"
            icon={Tag}
            onPress={() => router.navigate(`/tasting/${id}/reveal`)}
          />
        </Section>
      </Deferred>
    </Screen>
  );
}
