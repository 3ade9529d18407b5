import type { Chapter } from '@coach/core/content';
import type { ChapterProgress } from '@coach/core/study';
import { calculatePercent } from '@coach/core/tasting';
import { router } from 'expo-router';
import { memo } from 'react';
import { Column, Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { PercentTrack } from '../../../ui/percent-track';
import { Text } from '../../../ui/text';
import { SPACE } from '../../../ui/theme';

const TRACK_WIDTH = 120;

interface ChapterRowProps extends Partial<ChapterProgress> {
  chapter: Chapter;
  isRead: boolean;
  isLoading: boolean;
}

export const ChapterRow = memo(function ChapterRow({
  chapter,
  isRead,
  isLoading,
  questionCount = 0,
  answeredCount = 0,
  correctCount = 0,
}: ChapterRowProps) {
  function describeProgress(): string {
    if (isLoading) return '…';
    if (answeredCount > 0) return `${correctCount} of ${questionCount} questions right`;
    return isRead ? 'Opened, not tested' : 'Not started';
  }

  return (
    <ListRow
      title={chapter.title}
      detail={chapter.summary}
      onPress={() => router.navigate(`/chapter/${chapter.id}`)}
    >
      <Row gap="sm" wraps style={{ marginTop: SPACE.sm }}>
        {/* The caption beside the bar gives a screen reader the same figure. */}
        <Column aria-hidden style={{ width: TRACK_WIDTH }}>
          <PercentTrack label="Progress" percent={calculatePercent(correctCount, questionCount)} />
        </Column>
        <Text variant="caption" colour={answeredCount > 0 ? 'accent' : 'muted'}>
          {describeProgress()}
        </Text>
      </Row>
    </ListRow>
  );
});
