import { useRef } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

/**
 * Takes a browser's keyboard focus when it appears, if the control that had the focus was removed,
 * disabled or hidden.
 */
export function FocusFallback({ style, children }: Pick<ViewProps, 'style' | 'children'>) {
  const ref = useRef<View>(null);
  if (Platform.OS !== 'web') return <View style={style}>{children}</View>;

  function recoverFocus() {
    if (!document.activeElement?.matches('body, :disabled, [aria-hidden=true] *')) return;
    (ref.current as HTMLElement | null)?.focus({ preventScroll: true });
  }

  return (
    <View ref={ref} tabIndex={-1} onLayout={recoverFocus} style={[styles.noRing, style]}>
      {children}
    </View>
  );
}

// A ring would present the text as a control.
const styles = StyleSheet.create({ noRing: { outlineStyle: 'solid', outlineWidth: 0 } });
