import type { ViewProps } from 'react-native';
import { Column, Row } from './layout';
import { useIsLargeText } from './use-is-large-text';

/** A name and its value at the two ends of a line. In large text they stack, even where they fit. */
export function StackingRow(props: ViewProps) {
  return useIsLargeText() ? (
    <Column {...props} />
  ) : (
    <Row gap="sm" align="baseline" justify="space-between" wraps {...props} />
  );
}
