import { isSectionAboveLevel, splitSections, type ChapterSection } from '@coach/core/study';
import { useDeferredValue, useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useUser } from '../../../services/use-session';
import { Column, Divider } from '../../../ui/layout';
import { SearchTermsContext } from '../markdown/inline-tokens';
import { Markdown } from '../markdown/markdown';
import { SectionHeading } from './section-heading';

/** The characters of Markdown that fill a tall phone's screen. */
const SCREENFUL_LENGTH = 900;

/** The number of sections up to the end of a screenful that begins at `startIndex`. */
function countInitialSections(sections: ChapterSection[], startIndex: number): number {
  let length = 0;
  for (const { index, markdown } of sections.slice(startIndex)) {
    length += markdown.length;
    if (length >= SCREENFUL_LENGTH) return index + 1;
  }
  return sections.length;
}

/** The section that a search result opens. */
export interface SearchTarget {
  sectionIndex: number;
  terms: string[];
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Renders the sections as siblings, so that the target's layout is relative to the scroll view. */
export function ChapterSections({ markdown, target }: { markdown: string; target?: SearchTarget }) {
  const { level } = useUser();
  const sections = useMemo(() => splitSections(markdown), [markdown]);
  const [expandedIndexes, setExpandedIndexes] = useState(() => {
    const targetMark = target && sections[target.sectionIndex]?.levelMark;
    return targetMark ? [targetMark.sectionIndex] : [];
  });
  // The sections below the first screenful render after it has been painted.
  const renderedCount = useDeferredValue(
    sections.length,
    countInitialSections(sections, target?.sectionIndex ?? 0),
  );

  function toggleSection(index: number) {
    setExpandedIndexes((indexes) =>
      indexes.includes(index) ? indexes.filter((other) => other !== index) : [...indexes, index],
    );
  }

  return sections.slice(0, renderedCount).map((section) => {
    const { index, levelMark, isSubsection } = section;
    const disclosureIndex = isSectionAboveLevel(section, level)
      ? levelMark?.sectionIndex
      : undefined;
    const isExpanded = disclosureIndex === undefined || expandedIndexes.includes(disclosureIndex);
    const disclosure =
      disclosureIndex === index ? { isExpanded, onToggle: () => toggleSection(index) } : undefined;
    if (!isExpanded && !disclosure) return null;

    const ownTarget = target?.sectionIndex === index ? target : undefined;
    return (
      <Column key={index} gap="xl" onLayout={ownTarget?.onLayout}>
        {!isSubsection && <Divider />}
        <Column gap="md">
          <SectionHeading section={section} disclosure={disclosure} />
          {isExpanded && (
            <SearchTermsContext value={ownTarget?.terms}>
              <Markdown source={section.markdown} />
            </SearchTermsContext>
          )}
        </Column>
      </Column>
    );
  });
}
