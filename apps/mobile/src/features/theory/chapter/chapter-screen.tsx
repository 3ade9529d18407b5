import { router } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { getNow } from '../../../services/clock';
import { recordChapterRead } from '../../../store/chapter-reads';
import { useDatabase } from '../../../store/context';
import { Button } from '../../../ui/button';
import { Deferred } from '../../../ui/deferred';
import { Column, Divider, Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { PlainScrollView, Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { showSaveError } from '../../../ui/toast';
import { ChapterRoute, type ChapterProps } from '../chapter-route';
import { ChapterSections } from './chapter-sections';
import { useSearchTarget } from './use-search-target';

function PracticeButtons({ chapter, course }: ChapterProps) {
  function openWrittenQuestion() {
    const questions = course.writtenQs.filter(({ chapterId }) => chapterId === chapter.id);
    const onlyQuestion = questions.length === 1 ? questions[0] : undefined;
    router.navigate(
      onlyQuestion ? `/written/${onlyQuestion.id}` : `/chapter/${chapter.id}/written`,
    );
  }

  return (
    <Row gap="sm" wraps>
      <Column style={styles.button}>
        <Button label="Written question" variant="secondary" onPress={openWrittenQuestion} />
      </Column>
      <Column style={styles.button}>
        <Button label="MCQ quiz" onPress={() => router.navigate(`/chapter/${chapter.id}/quiz`)} />
      </Column>
    </Row>
  );
}

function NextChapterRow({ chapter, course }: ChapterProps) {
  const nextChapter = course.chapters[course.chapters.indexOf(chapter) + 1];
  if (!nextChapter) return null;
  return (
    <Column>
      <Divider />
      <ListRow
        title="Next chapter"
        detail={nextChapter.title}
        onPress={() => router.replace(`/chapter/${nextChapter.id}`)}
      />
    </Column>
  );
}

function ChapterReadRecorder({ chapterId }: { chapterId: string }) {
  const database = useDatabase();
  useEffect(() => {
    recordChapterRead(database, chapterId, getNow()).catch(showSaveError);
  }, [database, chapterId]);
  return null;
}

function ChapterReader({ chapter, course }: ChapterProps) {
  const { scrollRef, target } = useSearchTarget();
  return (
    <Screen
      title={chapter.title}
      hasTextInput={false}
      isScrollable={false}
      footer={<PracticeButtons chapter={chapter} course={course} />}
    >
      <PlainScrollView ref={scrollRef}>
        <Column gap="xs">
          <Text variant="detail" colour="muted">
            {chapter.part} · Chapter {course.chapters.indexOf(chapter) + 1}
          </Text>
          <Text variant="quote">{chapter.summary}</Text>
        </Column>
        <ChapterSections markdown={chapter.markdown} target={target} />
        <Deferred>
          <NextChapterRow chapter={chapter} course={course} />
          <ChapterReadRecorder chapterId={chapter.id} />
        </Deferred>
      </PlainScrollView>
    </Screen>
  );
}

export function ChapterScreen() {
  return <ChapterRoute component={ChapterReader} />;
}

// The buttons share a line while their labels fit, and stack at large text sizes.
const styles = StyleSheet.create({ button: { flexGrow: 1, maxWidth: '100%' } });
