import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useChapter } from '../../components/content/course';
import { Column, Panel } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACE, usePalette, type ColourRole } from '../../ui/theme';

interface CardFaceProps {
  chapterId?: string;
  background?: ColourRole;
  hint?: string;
  children: ReactNode;
}

/** A fact, or one side of a flash card, under the title of its chapter. It fills the free height. */
export function CardFace({ chapterId, background = 'surface', hint, children }: CardFaceProps) {
  const chapter = useChapter(chapterId);
  const backgroundColor = usePalette()[background];
  return (
    <Panel style={[styles.face, { backgroundColor }]}>
      <Text variant="quote" colour="accent" align="center">
        {chapter?.title}
      </Text>
      <Column gap="lg" justify="center" style={styles.content}>
        {children}
      </Column>
      <Text variant="detail" colour="muted" align="center">
        {hint}
      </Text>
    </Panel>
  );
}

const styles = StyleSheet.create({
  face: { flexGrow: 1, padding: SPACE.xl },
  content: { flexGrow: 1 },
});
