import type { ContentPack } from '@coach/core/content';
import { checkChapterOrder, checkItemLevels } from './checks/chapter-details';
import { checkChapterText } from './checks/chapter-text';
import { checkDuplicateIds, checkIdFormats } from './checks/ids';
import { checkNearDuplicates } from './checks/near-duplicates';
import { checkPublishedIds, checkVersion } from './checks/release';
import { createPack } from './create-pack';
import type { Problem } from './problem';
import { readCourse } from './source/read-course';

export type CompileResult =
  { success: true; pack: ContentPack } | { success: false; problems: Problem[] };

/** Reads and checks the course. Writes nothing. */
export function compileCourse(contentDirectory: string, { isRelease = false } = {}): CompileResult {
  const readProblems: Problem[] = [];
  const course = readCourse({ contentDirectory, problems: readProblems });
  const { chapters, release } = course;
  const problems = [
    ...readProblems,
    ...chapters.flatMap(checkChapterText),
    ...chapters.flatMap(checkIdFormats),
    ...chapters.flatMap(checkItemLevels),
    ...checkChapterOrder(chapters),
    ...checkDuplicateIds(chapters),
    ...checkNearDuplicates(chapters),
    ...checkPublishedIds(course),
    ...checkVersion(course, isRelease),
  ];
  if (problems.length > 0 || !release) return { success: false, problems };
  return { success: true, pack: createPack(release.version, chapters) };
}
