import type { Problem } from '../problem';
import { ITEM_KINDS, type SourceChapter } from '../source/read-chapter';
import { RELEASE_FILE, type SourceCourse } from '../source/read-course';
import { getIdPrefix, listItemLocations } from './ids';

/** Students' progress is stored against ids, so one may neither vanish by accident nor be reused. */
export function checkPublishedIds({ chapters, release, published }: SourceCourse): Problem[] {
  if (!release) return [];
  const locations = [
    ...chapters.map((chapter) => ({ file: chapter.directory, itemId: chapter.id })),
    ...listItemLocations(chapters),
  ];
  const currentIds = new Set(locations.map((location) => location.itemId));
  const retiredIds = new Set(release.retired);

  const reuseProblems = locations
    .filter(({ itemId }) => itemId !== undefined && retiredIds.has(itemId))
    .map((location) => ({ ...location, message: `id is retired in ${RELEASE_FILE}` }));
  const removalProblems = (published?.ids ?? [])
    .filter((id) => !currentIds.has(id) && !retiredIds.has(id) && !isInUnreadableFile(id, chapters))
    .map((itemId) => ({
      file: RELEASE_FILE,
      itemId,
      message: 'published id is missing from the course; restore it or list it under "retired"',
    }));
  return [...reuseProblems, ...removalProblems];
}

export function checkVersion({ release, published }: SourceCourse, isRelease: boolean): Problem[] {
  if (!release || !published) return [];
  const minVersion = isRelease ? published.version + 1 : published.version;
  if (release.version >= minVersion) return [];
  const message = `version is ${release.version}; expected at least ${minVersion}, because ${published.version} is published`;
  return [{ file: RELEASE_FILE, message }];
}

/** An unreadable file is already reported, and its ids are probably still in it. */
function isInUnreadableFile(id: string, chapters: SourceChapter[]): boolean {
  return chapters.some((chapter) =>
    ITEM_KINDS.some((kind) => !chapter[kind] && id.startsWith(getIdPrefix(chapter, kind))),
  );
}
