import { LEVEL_LABELS } from '@coach/core/grid';
import { prepareStyleSearch, searchStyles } from '@coach/core/practice';
import { capitaliseText, formatCount } from '@coach/core/text';
import { isStyleAtLevel, WINE_TYPES, type WineStyle, type WineType } from '@coach/core/wine';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useDeferredValue, useMemo, useState } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { StyleRow } from '../../../components/wine-styles/style-row';
import { useUser } from '../../../services/use-session';
import { Chip } from '../../../ui/chip';
import { EmptyState } from '../../../ui/empty-state';
import { Column, Row } from '../../../ui/layout';
import { SearchField } from '../../../ui/search-field';
import { Section } from '../../../ui/section';
import { GUTTER, SPACE, useLayoutMetrics } from '../../../ui/theme';
import { ViewSwitcher } from '../../../ui/view-switcher';

const MAX_QUERY_LENGTH = 80;
const MIN_SEARCH_WIDTH = 160;
const ALL_TYPES_LABEL = 'All';
const TYPE_LABELS = [ALL_TYPES_LABEL, ...WINE_TYPES.map(capitaliseText)];
/** In screen heights. The default of 21 would mount most of the guide at once. */
const RENDER_WINDOW_SIZE = 7;

interface StyleFilter {
  query: string;
  type?: WineType;
  isLevelOnly: boolean;
}

interface StyleBrowserProps {
  excludedStyle?: WineStyle;
  /** By default, opens the style. */
  onSelect?: (wineStyle: WineStyle) => void;
}

const MemoisedStyleRow = memo(StyleRow);

function groupByCountry(wineStyles: WineStyle[]) {
  // `sort` puts undefined, for the styles that have no country, last.
  const countries = [...new Set(wineStyles.map(({ country }) => country))].sort();
  return countries.map((country) => ({
    title: country ?? 'Made in many countries',
    data: wineStyles.filter((wineStyle) => wineStyle.country === country),
  }));
}

const StyleList = memo(function StyleList({
  filter,
  excludedStyle,
  onSelect,
}: StyleBrowserProps & { filter: StyleFilter }) {
  const { level } = useUser();
  const matches = useMemo(
    () =>
      searchStyles(filter.query)
        .filter((wineStyle) => wineStyle !== excludedStyle)
        .filter((wineStyle) => !filter.type || wineStyle.type === filter.type)
        .filter((wineStyle) => !filter.isLevelOnly || isStyleAtLevel(wineStyle, level)),
    [filter, excludedStyle, level],
  );

  if (matches.length === 0) {
    return (
      <Column>
        <EmptyState
          icon={SearchX}
          title="No style matches"
          message="Try a grape, a region or an aroma, or turn a filter off."
        />
      </Column>
    );
  }
  const sections = filter.query.trim()
    ? [{ title: formatCount(matches.length, 'style'), data: matches }]
    : groupByCountry(matches);
  // The key returns the list to its top whenever the filter changes.
  return (
    <SectionList
      key={JSON.stringify(filter)}
      sections={sections}
      renderItem={({ item }) => <MemoisedStyleRow wineStyle={item} onSelect={onSelect} />}
      renderSectionHeader={({ section }) => (
        <Column style={styles.sectionHeader}>
          <Section title={section.title} />
        </Column>
      )}
      stickySectionHeadersEnabled={false}
      windowSize={RENDER_WINDOW_SIZE}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
    />
  );
});

export function StyleBrowser(props: StyleBrowserProps) {
  const { level } = useUser();
  const { fontScale } = useLayoutMetrics();
  const [filter, setFilter] = useState<StyleFilter>({ query: '', isLevelOnly: false });
  // A key press or a tap paints first, and the list follows.
  const deferredFilter = useDeferredValue(filter);

  function selectType(label: string) {
    setFilter({ ...filter, type: WINE_TYPES.find((type) => capitaliseText(type) === label) });
  }

  return (
    <>
      <Row gap="sm" wraps style={styles.search}>
        <Column style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_SEARCH_WIDTH * fontScale }}>
          <SearchField
            label="Search styles"
            placeholder="Wine, grape, aroma"
            maxLength={MAX_QUERY_LENGTH}
            value={filter.query}
            onFocus={() => setTimeout(prepareStyleSearch)}
            onChangeText={(query) => setFilter({ ...filter, query })}
          />
        </Column>
        <Chip
          label={LEVEL_LABELS[level]}
          isSelected={filter.isLevelOnly}
          onPress={() => setFilter({ ...filter, isLevelOnly: !filter.isLevelOnly })}
        />
      </Row>
      <ViewSwitcher
        label="Show"
        options={TYPE_LABELS}
        value={filter.type ? capitaliseText(filter.type) : ALL_TYPES_LABEL}
        onSelect={selectType}
      />
      <StyleList filter={deferredFilter} {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingTop: SPACE.sm },
  list: { paddingHorizontal: GUTTER, paddingBottom: SPACE.xxl },
  sectionHeader: { paddingTop: SPACE.xl },
});
