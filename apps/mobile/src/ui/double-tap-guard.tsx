import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from './layout';

export const DOUBLE_TAP_MS = 300;

interface DoubleTapGuardProps {
  /** Identifies what the buttons act on, such as the index of the item on screen. */
  contentKey?: string | number;
  children: ReactNode;
}

/**
 * Ignores touches for DOUBLE_TAP_MS after it mounts or `contentKey` changes. Unlike
 * RepeatTapBlocker, it covers all of `children`, whichever control took the first tap.
 */
export function DoubleTapGuard({ contentKey = '', children }: DoubleTapGuardProps) {
  const [enabledKey, setEnabledKey] = useState<string | number>();
  useEffect(() => {
    const timer = setTimeout(() => setEnabledKey(contentKey), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [contentKey]);
  // Android would flatten the view once it stops blocking, and crash if its screen were closing.
  return (
    <Column gap="sm" collapsable={false} style={enabledKey !== contentKey && styles.blocked}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ blocked: { pointerEvents: 'box-only' } });
