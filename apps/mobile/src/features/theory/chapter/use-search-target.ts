import { parseSearchTerms } from '@coach/core/study';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

/** Reads the route's `section` and `query`, and scrolls to that section once it is laid out. */
export function useSearchTarget() {
  const { section, query = '' } = useLocalSearchParams<{ section?: string; query?: string }>();
  const scrollRef = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);
  const terms = useMemo(() => parseSearchTerms(query), [query]);

  function scrollToSection(event: LayoutChangeEvent) {
    if (hasScrolled.current) return;
    hasScrolled.current = true;
    scrollRef.current?.scrollTo({ y: event.nativeEvent.layout.y, animated: false });
  }

  const sectionIndex = Number(section);
  const target = sectionIndex >= 0 ? { sectionIndex, terms, onLayout: scrollToSection } : undefined;
  return { scrollRef, target };
}
