import { estimateReadiness } from '@coach/core/exams';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useCourse } from '../../../components/content/course';
import { MockPaperRow } from '../../../components/records/mock-paper-row';
import { PlanRow } from '../../../components/study/exam-links';
import { DeadlineClock } from '../../../components/time/deadline-clock';
import { useToday } from '../../../components/time/use-today';
import { useUser } from '../../../services/use-session';
import { attemptSummaries } from '../../../store/attempts';
import { mockPapers } from '../../../store/mock-papers';
import { useLiveQuery } from '../../../store/use-live-query';
import { Button } from '../../../ui/button';
import { Column, Divider } from '../../../ui/layout';
import { LoadingScreen, Screen } from '../../../ui/screen';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { ReadinessByTopic, ReadinessSummary } from './readiness-report';
import { StartSheet } from './start-sheet';

const RECENT_QUERY = { limit: 10 };
const RUNNING_QUERY = { group: 'running', limit: 1 };

export function ExamRoomScreen() {
  const { level } = useUser();
  const course = useCourse();
  const today = useToday();
  const attempts = useLiveQuery(attemptSummaries.observeAll);
  const recentPapers = useLiveQuery(mockPapers.observeNewest, RECENT_QUERY);
  const runningPapers = useLiveQuery(mockPapers.observeNewest, RUNNING_QUERY);
  const [isStartOpen, setIsStartOpen] = useState(false);
  const readiness = useMemo(
    () => course && attempts && estimateReadiness({ level, course, attempts, today }),
    [level, course, attempts, today],
  );
  if (!course || !readiness || !recentPapers || !runningPapers) {
    return <LoadingScreen title="Exam room" />;
  }

  const [runningPaper] = runningPapers;
  return (
    <Screen
      title="Exam room"
      headerAction={runningPaper && <DeadlineClock deadline={runningPaper.deadline} />}
      footer={
        runningPaper ? (
          <Button
            label="Resume your mock"
            onPress={() => router.navigate(`/exams/${runningPaper.id}`)}
          />
        ) : (
          <Button label="Sit a mock" onPress={() => setIsStartOpen(true)} />
        )
      }
    >
      <ReadinessSummary readiness={readiness} level={level} />
      <Column>
        <Divider />
        <PlanRow />
      </Column>
      <ReadinessByTopic readiness={readiness} />
      <Column gap="md">
        <Section title="Your mocks">
          {recentPapers.map((paper) => (
            <MockPaperRow key={paper.id} paper={paper} />
          ))}
        </Section>
        <Text variant="detail" colour="muted">
          {recentPapers.length === 0
            ? 'None yet. A mock is a whole theory paper against the clock, and works offline.'
            : 'Every mock is kept in the Archive.'}
        </Text>
      </Column>
      {isStartOpen && <StartSheet course={course} onClose={() => setIsStartOpen(false)} />}
    </Screen>
  );
}
