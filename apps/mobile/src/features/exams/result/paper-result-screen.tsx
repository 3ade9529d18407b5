import { formatDay } from '@coach/core/calendar';
import { getPaperTitle, scoreSections, wasPaperSat, type MockPaper } from '@coach/core/exams';
import { getMinutesTaken } from '@coach/core/flights';
import { formatCount } from '@coach/core/text';
import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { DoubleTapGuard } from '../../../ui/double-tap-guard';
import { Column } from '../../../ui/layout';
import { navigateBack, Screen } from '../../../ui/screen';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { MarksBar } from './marks-bar';
import { PaperScore } from './paper-score';
import { WrittenPart } from './written-part';

function describeDuration(paper: MockPaper): string {
  if (paper.endedAt === paper.deadline) return 'Time ran out';
  return formatCount(getMinutesTaken(paper) ?? 0, 'minute');
}

function MultipleChoicePart({ paper }: { paper: MockPaper }) {
  return (
    <>
      <Section title="Marks by topic" gap="lg">
        {scoreSections(paper).map((section) => (
          <MarksBar key={section.title} {...section} />
        ))}
      </Section>
      <Button
        label="Review the questions"
        variant="secondary"
        icon={ListChecks}
        onPress={() => router.navigate(`/exams/${paper.id}/review`)}
      />
    </>
  );
}

export function PaperResultScreen({ paper }: { paper: MockPaper }) {
  return (
    <Screen
      title="Result"
      footer={
        <DoubleTapGuard>
          <Button label="Done" onPress={navigateBack} />
        </DoubleTapGuard>
      }
    >
      <Column gap="xs">
        <Text variant="detail" colour="muted">
          {formatDay(paper.day)} · {describeDuration(paper)}
        </Text>
        <Text variant="display" headingLevel={2}>
          {getPaperTitle(paper)}
        </Text>
      </Column>
      {!wasPaperSat(paper) && (
        <Banner message="You stopped early, so this paper is left out of Analytics, readiness and your plan." />
      )}
      <PaperScore paper={paper} />
      {paper.writtenAnswers.length > 0 && <WrittenPart paper={paper} />}
      {paper.quizItems.length > 0 && <MultipleChoicePart paper={paper} />}
    </Screen>
  );
}
