import { useLayoutEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';

/**
 * The ref of a scroll view that returns to the top when `contentKey` changes. A React `key` would
 * do the same, but by creating every view in it again.
 */
export function useScrollReset(contentKey: number) {
  const scrollRef = useRef<ScrollView>(null);
  useLayoutEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [contentKey]);
  return scrollRef;
}
