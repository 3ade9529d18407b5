import { isVisibleAtLevel } from '@coach/core/grid';
import type { Problem } from '../problem';
import { ITEM_KINDS, type SourceChapter } from '../source/read-chapter';

export function checkChapterOrder(chapters: SourceChapter[]): Problem[] {
  return chapters.flatMap(({ details: { location, value } }, index) => {
    if (!value) return [];
    const earlierChapter = chapters
      .slice(0, index)
      .find((other) => other.details.value?.order === value.order);
    if (!earlierChapter) return [];
    const message = `order ${value.order} is already used by ${earlierChapter.id}`;
    return [{ file: location.file, message }];
  });
}

/** An item below its chapter's level would be asked of students who cannot read the chapter. */
export function checkItemLevels(chapter: SourceChapter): Problem[] {
  const chapterLevel = chapter.details.value?.level;
  if (!chapterLevel) return [];
  const problems: Problem[] = [];
  for (const kind of ITEM_KINDS) {
    for (const { location, value } of chapter[kind] ?? []) {
      if (value && !isVisibleAtLevel(chapterLevel, value.level)) {
        const message = `level ${value.level} is below the chapter's level ${chapterLevel}`;
        problems.push({ ...location, message });
      }
    }
  }
  return problems;
}
