import type { Chapter } from '@coach/core/content';
import { LEVEL_LABELS } from '@coach/core/grid';
import {
  createSnippet,
  isSectionAboveLevel,
  parseSearchTerms,
  searchCourse,
  type CourseSearchResult,
} from '@coach/core/study';
import { formatCount } from '@coach/core/text';
import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo } from 'react';
import { FlatList, Keyboard, StyleSheet } from 'react-native';
import { useUser } from '../../../services/use-session';
import { AlertText } from '../../../ui/alert-text';
import { EmptyState } from '../../../ui/empty-state';
import { Column, Divider } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { GUTTER, SPACE } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { HighlightedText } from '../highlighted-text';

const FIRST_RENDER_ROW_COUNT = 5;
/** In viewport heights. */
const RENDER_WINDOW_SIZE = 5;

const ResultRow = memo(function ResultRow({
  chapter,
  section,
  query,
}: CourseSearchResult & { query: string }) {
  const { level } = useUser();
  const terms = parseSearchTerms(query);
  const higherLevel = isSectionAboveLevel(section, level) ? section.levelMark?.level : undefined;

  function openSection() {
    Keyboard.dismiss();
    router.navigate({
      pathname: '/chapter/[id]',
      params: { id: chapter.id, section: section.index, query },
    });
  }

  return (
    <Column>
      <Touchable onPress={openSection} style={styles.row}>
        <Text variant="caption" colour="muted">
          {chapter.title}
          {higherLevel && ` · ${LEVEL_LABELS[higherLevel]}`}
        </Text>
        <Text variant="heading">{section.title}</Text>
        <Text variant="detail" colour="muted">
          <HighlightedText text={createSnippet(section.markdown, terms)} terms={terms} />
        </Text>
      </Touchable>
      <Divider />
    </Column>
  );
});

interface SearchResultsProps {
  chapters: Chapter[];
  query: string;
}

export const SearchResults = memo(function SearchResults({ chapters, query }: SearchResultsProps) {
  const results = searchCourse(chapters, parseSearchTerms(query), useUser().level);
  return (
    <FlatList
      // A new query starts at the top of its results.
      key={query}
      data={results}
      keyExtractor={({ chapter, section }) => `${chapter.id} ${section.index}`}
      renderItem={({ item }) => <ResultRow {...item} query={query} />}
      ListHeaderComponent={
        results.length > 0 ? (
          <AlertText
            isPolite
            colour="muted"
            message={`Found in ${formatCount(results.length, 'section')}`}
          />
        ) : null
      }
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          title="Nothing found"
          message="Check the spelling, or try fewer words."
        />
      }
      initialNumToRender={FIRST_RENDER_ROW_COUNT}
      windowSize={RENDER_WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
    />
  );
});

const styles = StyleSheet.create({
  list: { padding: GUTTER, paddingTop: SPACE.sm },
  row: { gap: SPACE.xs, paddingVertical: SPACE.md },
});
