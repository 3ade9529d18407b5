import { memo } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { getStaticStyle } from './static-style';
import { RADIUS, SPACE, usePalette } from './theme';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof SPACE;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the free space of its parent. */
  fills?: boolean;
}

export function Column({ gap, align, justify, fills, style, ...props }: LayoutProps) {
  return (
    <View
      style={[
        gap && getStaticStyle('gap', SPACE[gap]),
        align && getStaticStyle('alignItems', align),
        justify && getStaticStyle('justifyContent', justify),
        fills && styles.fill,
        style,
      ]}
      {...props}
    />
  );
}

export function Row({
  align = 'center',
  wraps,
  style,
  ...props
}: LayoutProps & { wraps?: boolean }) {
  return <Column align={align} style={[styles.row, wraps && styles.wrap, style]} {...props} />;
}

/** A filled surface for the one thing on a screen that stands apart. */
export function Panel({ gap = 'md', style, ...props }: LayoutProps) {
  const palette = usePalette();
  return (
    <Column
      gap={gap}
      style={[styles.panel, { backgroundColor: palette.surface }, style]}
      {...props}
    />
  );
}

export const Divider = memo(function Divider() {
  const palette = usePalette();
  return <View style={[styles.divider, getStaticStyle('backgroundColor', palette.divider)]} />;
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  divider: { height: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  panel: { padding: SPACE.lg, borderRadius: RADIUS },
});
