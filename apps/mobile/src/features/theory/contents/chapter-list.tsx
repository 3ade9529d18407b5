import { PARTS, type Chapter, type ContentPack, type Part } from '@coach/core/content';
import { calculateChapterProgress, selectMistakes } from '@coach/core/study';
import { formatCount } from '@coach/core/text';
import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { memo } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { observeLatestResults } from '../../../store/attempts';
import { chapterReads } from '../../../store/chapter-reads';
import { useLiveQuery } from '../../../store/use-live-query';
import { Column } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { GUTTER, SPACE } from '../../../ui/theme';
import { ChapterRow } from './chapter-row';

function Shortcuts({ lastChapter, mistakeCount }: { lastChapter?: Chapter; mistakeCount: number }) {
  return (
    <Column>
      {lastChapter && (
        <ListRow
          icon={Bookmark}
          title="Continue studying"
          detail={lastChapter.title}
          onPress={() => router.navigate(`/chapter/${lastChapter.id}`)}
        />
      )}
      <ListRow
        icon={RotateCcw}
        title="My mistakes"
        detail={
          mistakeCount > 0
            ? `${formatCount(mistakeCount, 'question')} to put right`
            : 'Questions that you miss come back here'
        }
        onPress={() => router.navigate('/mistakes')}
      />
      <ListRow
        icon={SquarePen}
        title="My cards"
        detail="Write your own, or import a deck"
        onPress={() => router.navigate('/my-cards')}
      />
    </Column>
  );
}

export const ChapterList = memo(function ChapterList({ course }: { course: ContentPack }) {
  const reads = useLiveQuery(chapterReads.observeNewest);
  const results = useLiveQuery(observeLatestResults);
  const readIds = new Set(reads?.map(({ id }) => id));
  const progressByChapter = results && calculateChapterProgress(course.mcqs, results);
  const getChapters = (part: Part) => course.chapters.filter((chapter) => chapter.part === part);

  return (
    <FlatList
      data={PARTS.filter((part) => getChapters(part).length > 0)}
      keyExtractor={(part) => part}
      ListHeaderComponent={
        <Shortcuts
          lastChapter={course.chapters.find(({ id }) => id === reads?.[0]?.id)}
          mistakeCount={results ? selectMistakes(course.mcqs, results).length : 0}
        />
      }
      renderItem={({ item: part }) => (
        <Column style={styles.part}>
          <Section title={part}>
            {getChapters(part).map((chapter) => (
              <ChapterRow
                key={chapter.id}
                chapter={chapter}
                isRead={readIds.has(chapter.id)}
                isLoading={!reads || !results}
                {...progressByChapter?.get(chapter.id)}
              />
            ))}
          </Section>
        </Column>
      )}
      initialNumToRender={1}
      maxToRenderPerBatch={1}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
    />
  );
});

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER, paddingBottom: SPACE.xxl },
  part: { paddingTop: SPACE.xxl },
});
