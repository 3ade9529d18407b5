import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCROLL_FOCUS_PROPS } from './browser-keyboard';
import { IconButton } from './button';
import { Column, Row } from './layout';
import { ModalLayer } from './modal-layer';
import { Text } from './text';
import { GUTTER, MAX_COLUMN_WIDTH, RADIUS, SPACE, usePalette } from './theme';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Keeps the height steady for content that changes size. */
  isFullHeight?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** A modal bottom sheet, open for as long as it is mounted. */
export function Sheet({ title, onClose, isFullHeight, footer, children }: SheetProps) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <ModalLayer label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom inset.
        keyboardVerticalOffset={-insets.bottom}
        style={[
          styles.scrim,
          { backgroundColor: palette.scrim, paddingTop: insets.top + SPACE.sm },
        ]}
      >
        <Column
          style={[
            styles.sheet,
            isFullHeight && styles.fullHeight,
            { backgroundColor: palette.background, borderColor: palette.divider },
            { paddingBottom: insets.bottom },
          ]}
        >
          <Row style={styles.header}>
            <Text variant="title" headingLevel={2} style={styles.title}>
              {title}
            </Text>
            <IconButton label="Close" icon={X} onPress={onClose} />
          </Row>
          <ScrollView
            {...SCROLL_FOCUS_PROPS}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer && (
            <Column style={[styles.footer, { borderColor: palette.divider }]}>{footer}</Column>
          )}
        </Column>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    borderTopWidth: 1,
    borderTopLeftRadius: 2 * RADIUS,
    borderTopRightRadius: 2 * RADIUS,
  },
  fullHeight: { flex: 1 },
  header: { paddingTop: SPACE.md, paddingLeft: GUTTER, paddingRight: SPACE.xs },
  title: { flex: 1, paddingTop: SPACE.xs },
  content: { gap: SPACE.lg, padding: GUTTER, paddingTop: SPACE.sm },
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACE.md,
    borderTopWidth: 1,
  },
});
