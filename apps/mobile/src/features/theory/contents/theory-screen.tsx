import { parseSearchTerms, prepareCourseSearch } from '@coach/core/study';
import { useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useCourse } from '../../../components/content/course';
import { Column } from '../../../ui/layout';
import { LoadingScreen, Screen } from '../../../ui/screen';
import { SearchField } from '../../../ui/search-field';
import { GUTTER, SPACE } from '../../../ui/theme';
import { useLexerWarmUp } from '../markdown/use-lexer-warm-up';
import { ChapterList } from './chapter-list';
import { SearchResults } from './search-results';

export function TheoryScreen() {
  const course = useCourse();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  useLexerWarmUp();
  if (!course) return <LoadingScreen kind="tab" title="Theory" />;

  const isSearching = parseSearchTerms(deferredQuery).length > 0;
  return (
    <Screen kind="tab" title="Theory" isScrollable={false}>
      <Column style={styles.search}>
        <SearchField
          label="Search the course"
          value={query}
          onChangeText={setQuery}
          onFocus={() => setTimeout(() => prepareCourseSearch(course.chapters))}
        />
      </Column>
      {isSearching && <SearchResults chapters={course.chapters} query={deferredQuery} />}
      {/* Hidden instead of unmounted, so that starting or clearing a search renders no chapter row. */}
      <Column fills style={isSearching && styles.hidden}>
        <ChapterList course={course} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  search: { paddingHorizontal: GUTTER, paddingVertical: SPACE.sm },
});
