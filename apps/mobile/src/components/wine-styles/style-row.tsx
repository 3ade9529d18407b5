import { formatStyleSummary } from '@coach/core/practice';
import { getStyleRanges, type WineStyle } from '@coach/core/wine';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import LibraryBig from 'lucide-react-native/icons/library-big';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { usePalette } from '../../ui/theme';
import { useChapter } from '../content/course';
import { SWATCHES } from '../note/swatches';

function openStyle({ id }: WineStyle) {
  router.navigate(`/styles/${id}`);
}

/** The style's typical hue. Decorative: the text beside it names the colour. */
function StyleSwatch({ wineStyle }: { wineStyle: WineStyle }) {
  const backgroundColor = SWATCHES[getStyleRanges(wineStyle).colour.typical];
  return <View style={[styles.swatch, { backgroundColor, borderColor: usePalette().outline }]} />;
}

interface StyleRowProps {
  wineStyle: WineStyle;
  trailing?: ReactNode;
  /** By default, opens the style in the guide. */
  onSelect?: (wineStyle: WineStyle) => void;
}

export function StyleRow({ wineStyle, trailing, onSelect = openStyle }: StyleRowProps) {
  return (
    <ListRow title={wineStyle.name} trailing={trailing} onPress={() => onSelect(wineStyle)}>
      <Row gap="sm">
        <StyleSwatch wineStyle={wineStyle} />
        <Text variant="detail" colour="muted" style={styles.summary}>
          {formatStyleSummary(wineStyle)}
        </Text>
      </Row>
    </ListRow>
  );
}

/** `isApproximate` marks a style that is only the nearest one to the wine in hand. */
export function StyleGuideRow({
  wineStyle,
  isApproximate,
}: {
  wineStyle: WineStyle;
  isApproximate?: boolean;
}) {
  return (
    <ListRow
      icon={LibraryBig}
      title={wineStyle.name}
      detail={isApproximate ? 'The nearest in the style guide' : 'In the style guide'}
      onPress={() => openStyle(wineStyle)}
    />
  );
}

/** Renders nothing unless the student's course has the style's chapter. */
export function StyleChapterRow({ wineStyle }: { wineStyle: WineStyle }) {
  const chapter = useChapter(wineStyle.chapterId);
  if (!chapter) return null;
  return (
    <ListRow
      icon={BookOpen}
      title={chapter.title}
      detail="Read the chapter"
      onPress={() => router.navigate(`/chapter/${chapter.id}`)}
    />
  );
}

const styles = StyleSheet.create({
  swatch: { width: 12, height: 12, borderRadius: 6, borderWidth: 1 },
  summary: { flex: 1 },
});
