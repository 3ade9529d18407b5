import type { ContentPack } from '@coach/core/content';
import {
  countSectionQuestions,
  createPaper,
  drawPaperQuestions,
  getPaperTitle,
  PAPER_FORMATS,
  type PaperFormat,
} from '@coach/core/exams';
import { PASS_PERCENT } from '@coach/core/tasting';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import Flag from 'lucide-react-native/icons/flag';
import PenLine from 'lucide-react-native/icons/pen-line';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { firstValueFrom } from 'rxjs';
import { getNow } from '../../../services/clock';
import { useUser } from '../../../services/use-session';
import { observeLatestResults } from '../../../store/attempts';
import { useDatabase } from '../../../store/context';
import { mockPapers, mockPaperSummaries } from '../../../store/mock-papers';
import { Button } from '../../../ui/button';
import { DoubleTapGuard } from '../../../ui/double-tap-guard';
import { LeadingIcon, type IconGlyph } from '../../../ui/icon';
import { Row } from '../../../ui/layout';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { FieldError } from '../../../ui/text-field';
import { SAVE_ERROR_MESSAGE } from '../../../ui/toast';

function describeFormat({ sections, writtenQuestionCount, durationMinutes }: PaperFormat): string {
  const parts = [
    sections.length > 0 && `${countSectionQuestions(sections)} multiple-choice`,
    writtenQuestionCount > 0 && `${writtenQuestionCount} written`,
  ];
  return `${parts.filter(Boolean).join(' and ')} questions in ${durationMinutes} minutes.`;
}

function PaperRule({ icon, text }: { icon: IconGlyph; text: string }) {
  return (
    <Row gap="md" align="flex-start">
      <LeadingIcon textVariant="body" glyph={icon} colour="accent" />
      <Text style={{ flex: 1 }}>{text}</Text>
    </Row>
  );
}

export function StartSheet({ course, onClose }: { course: ContentPack; onClose: () => void }) {
  const database = useDatabase();
  const user = useUser();
  // One id for each opening of the sheet, so that a double tap starts one paper.
  const [paperId] = useState(randomUUID);
  const [error, setError] = useState<string>();
  const format = PAPER_FORMATS[user.level];
  const hasWrittenPart = format.writtenQuestionCount > 0;
  const passScope = hasWrittenPart && format.sections.length > 0 ? ' in each part' : '';

  async function startPaper() {
    const results = await firstValueFrom(observeLatestResults(database));
    const pastPapers = await mockPaperSummaries.findAll(database);
    const questions = drawPaperQuestions(
      { level: user.level, course, results, pastPapers },
      Math.random,
    );
    if (!questions) {
      setError(
        'Your course has too few questions for a whole paper. Try again after its next update.',
      );
      return;
    }
    await mockPapers.insertRecords(database, [createPaper(paperId, user, questions, getNow())]);
    onClose();
    router.navigate(`/exams/${paperId}`);
  }

  return (
    <Sheet
      title={getPaperTitle(user)}
      onClose={onClose}
      footer={
        <DoubleTapGuard>
          <FieldError message={error} />
          <Button
            label="Start the clock"
            onPress={() => void startPaper().catch(() => setError(SAVE_ERROR_MESSAGE))}
          />
        </DoubleTapGuard>
      }
    >
      <Text variant="quote">{describeFormat(format)}</Text>
      <PaperRule
        icon={Timer}
        text="The clock keeps running if you leave or close the app. When time is up, the paper hands itself in."
      />
      <PaperRule
        icon={Flag}
        text="Flag any question and come back to it. You see no answers until the end."
      />
      {hasWrittenPart && (
        <PaperRule
          icon={PenLine}
          text={
            user.aiConsent
              ? 'Written answers are sent for AI marking once you hand in.'
              : 'Afterwards, mark the written answers yourself or allow AI marking.'
          }
        />
      )}
      <PaperRule
        icon={Award}
        text={`A pass needs ${PASS_PERCENT}%${passScope}, a merit ${format.bands.merit}% and a distinction ${format.bands.distinction}% overall.`}
      />
    </Sheet>
  );
}
