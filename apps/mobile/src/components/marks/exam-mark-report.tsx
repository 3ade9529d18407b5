import { examMark, hasExamMark, type ExamMark, type Tasting } from '@coach/core/tasting';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { useState } from 'react';
import { Column, Divider } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { ExamMarkSheet } from './exam-mark-sheet';
import { MarkText } from './mark-text';

const MAX_NAMED_DROP_COUNT = 2;

function summariseMark({ passed, droppedMarks }: ExamMark): string {
  const verdict = passed ? 'Pass.' : 'Not yet.';
  if (droppedMarks.length === 0) return `${verdict} No easy marks dropped.`;
  const namedDrops = droppedMarks.slice(0, MAX_NAMED_DROP_COUNT).join(', ');
  const otherCount = droppedMarks.length - MAX_NAMED_DROP_COUNT;
  const others = otherCount > 0 ? ` and ${otherCount} more` : '';
  return `${verdict} Easy marks dropped: ${namedDrops}${others}.`;
}

/** The mark and the easy marks that were dropped. A tap opens its lines. */
export function ExamMarkRow({ mark }: { mark: ExamMark }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={GraduationCap}
        title="Exam-style mark"
        detail={summariseMark(mark)}
        trailing={<MarkText mark={mark} />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <ExamMarkSheet mark={mark} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

/** Shows nothing at Level 2, or without a grade. */
export function ExamMarkReport({ tasting: { level, grid, wine, grade } }: { tasting: Tasting }) {
  if (!grade || !hasExamMark(level)) return null;
  return (
    <Column>
      <Divider />
      <ExamMarkRow mark={examMark({ level, grid, wine, answerKey: grade.answerKey })} />
    </Column>
  );
}
