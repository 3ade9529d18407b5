import { isVisibleAtLevel, LEVEL_LABELS, LEVELS, type Level } from '../../grid';

/** A heading of a chapter, with the text up to the next heading. */
export interface ChapterSection {
  index: number;
  /** Without its level mark. Empty for text that precedes the first heading. */
  title: string;
  isSubsection: boolean;
  /** The level in the section's own heading, or else in that of the section that contains it. */
  levelMark?: { level: Level; sectionIndex: number };
  markdown: string;
}

const HEADING_PATTERN = /^(#{2,3})\s+(.*)/;

function parseHeading(heading: string): { title: string; level?: Level } {
  const level = LEVELS.find((candidate) => heading.endsWith(`(${LEVEL_LABELS[candidate]})`));
  const title = level ? heading.slice(0, heading.lastIndexOf('(')) : heading;
  return { title: title.replaceAll('*', '').trim(), level };
}

/**
 * Splits at `##` and `###` headings. It reads lines instead of parsing Markdown, which would be
 * too slow for a search of the whole course; the content build refuses code blocks.
 */
export function splitSections(markdown: string): ChapterSection[] {
  const sections: ChapterSection[] = [];
  let parentMark: ChapterSection['levelMark'];

  for (const line of markdown.trim().split('\n')) {
    const match = line.startsWith('#') ? HEADING_PATTERN.exec(line.trim()) : null;
    const index = sections.length;
    const currentSection = sections.at(-1);
    if (match) {
      const [, hashes, heading = ''] = match;
      const { title, level } = parseHeading(heading);
      const isSubsection = hashes === '###';
      const ownMark = level && { level, sectionIndex: index };
      if (!isSubsection) parentMark = ownMark;
      sections.push({ index, title, isSubsection, levelMark: ownMark ?? parentMark, markdown: '' });
    } else if (currentSection) {
      currentSection.markdown += `${line}\n`;
    } else {
      sections.push({ index, title: '', isSubsection: false, markdown: `${line}\n` });
    }
  }
  return sections;
}

export function isSectionAboveLevel({ levelMark }: ChapterSection, studentLevel: Level): boolean {
  return levelMark !== undefined && !isVisibleAtLevel(levelMark.level, studentLevel);
}
