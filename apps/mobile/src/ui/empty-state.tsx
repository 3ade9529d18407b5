import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { announceAlert } from './announcer';
import { Icon, type IconGlyph } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { SPACE, usePalette } from './theme';

interface EmptyStateProps {
  icon: IconGlyph;
  title: string;
  message?: string;
  /** What the student can do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const palette = usePalette();
  useEffect(() => announceAlert(title), [title]);
  return (
    <Column gap="lg" justify="center" style={styles.container}>
      <Column gap="sm" aria-live="polite" style={styles.summary}>
        <Column style={[styles.medallion, { backgroundColor: palette.accentTint }]}>
          <Icon glyph={icon} colour="accent" size={28} />
        </Column>
        <Text variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text variant="detail" colour="muted" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: SPACE.xl },
  summary: { paddingHorizontal: SPACE.lg },
  medallion: { alignSelf: 'center', padding: SPACE.lg, marginBottom: SPACE.sm, borderRadius: 999 },
});
