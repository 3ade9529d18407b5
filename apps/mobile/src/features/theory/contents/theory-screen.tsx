import { parseSearchTerms } from '@coach/core/study';
import { useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useCourse } from '../../../components/course';
import { Column } from '../../../ui/layout';
import { LoadingScreen, Screen } from '../../../ui/screen';
import { GUTTER, SPACE } from '../../../ui/theme';
import { ChapterList } from './chapter-list';
import { SearchField } from './search-field';
import { SearchResults } from './search-results';

export function TheoryScreen() {
  const course = useCourse();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  if (!course) return <LoadingScreen kind="tab" title="Theory" />;

  const isSearching = parseSearchTerms(deferredQuery).length > 0;
  return (
    <Screen kind="tab" title="Theory" isScrollable={false}>
      <Column style={styles.search}>
        <SearchField label="Search the course" value={query} onChangeText={setQuery} />
      </Column>
      {isSearching ? (
        <SearchResults chapters={course.chapters} query={deferredQuery} />
      ) : (
        <ChapterList course={course} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingVertical: SPACE.sm },
});
