import { formatLocation, type Problem, type SourceLocation } from '../problem';
import { ITEM_KINDS, type ItemKind, type SourceChapter } from '../source/read-chapter';
import { ID_PATTERN, ID_RULE } from '../source/schemas';

const ID_LETTERS: Record<ItemKind, string> = { facts: 'f', cards: 'c', mcqs: 'q', writtenQs: 'w' };

export function getIdPrefix(chapter: SourceChapter, kind: ItemKind): string {
  return `${chapter.id}-${ID_LETTERS[kind]}`;
}

/** Includes the items that are invalid. */
export function listItemLocations(chapters: SourceChapter[]): SourceLocation[] {
  return chapters.flatMap((chapter) =>
    ITEM_KINDS.flatMap((kind) => chapter[kind]?.map((record) => record.location) ?? []),
  );
}

export function checkIdFormats(chapter: SourceChapter): Problem[] {
  if (!ID_PATTERN.test(chapter.id)) {
    return [{ file: chapter.directory, message: `the directory name ${ID_RULE}` }];
  }
  return ITEM_KINDS.flatMap((kind) => {
    const prefix = getIdPrefix(chapter, kind);
    const pattern = new RegExp(`^${prefix}\\d+$`);
    return (chapter[kind] ?? [])
      .map((record) => record.location)
      .filter(({ itemId }) => itemId !== undefined && !pattern.test(itemId))
      .map((location) => ({ ...location, message: `id must be "${prefix}" and a number` }));
  });
}

export function checkDuplicateIds(chapters: SourceChapter[]): Problem[] {
  const problems: Problem[] = [];
  const firstLocations = new Map<string, SourceLocation>();
  for (const { itemId, ...position } of listItemLocations(chapters)) {
    if (itemId === undefined) continue;
    const firstLocation = firstLocations.get(itemId);
    if (firstLocation) {
      const message = `id is already used at ${formatLocation(firstLocation)}`;
      problems.push({ ...position, itemId, message });
    } else {
      firstLocations.set(itemId, position);
    }
  }
  return problems;
}
