import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { CHAPTERS_DIRECTORY, readChapter, type SourceChapter } from './read-chapter';
import { readRecord } from './read-records';
import type { ReadContext } from './read-text-file';
import { publishedSchema, releaseSchema, type Published, type Release } from './schemas';

export const RELEASE_FILE = 'release.yaml';
export const PUBLISHED_FILE = 'published.yaml';

export interface SourceCourse {
  chapters: SourceChapter[];
  /** `undefined` if the file is invalid. */
  release: Release | undefined;
  /** `undefined` before the first release, or if the file is invalid. */
  published: Published | undefined;
}

export function readCourse(context: ReadContext): SourceCourse {
  const chapterIds = listSubdirectories(path.join(context.contentDirectory, CHAPTERS_DIRECTORY));
  if (chapterIds.length === 0) {
    context.problems.push({ file: CHAPTERS_DIRECTORY, message: 'the course has no chapters' });
  }
  const isPublished = existsSync(path.join(context.contentDirectory, PUBLISHED_FILE));
  return {
    chapters: chapterIds.map((id) => readChapter(context, id)),
    release: readRecord(context, RELEASE_FILE, releaseSchema).value,
    published: isPublished ? readRecord(context, PUBLISHED_FILE, publishedSchema).value : undefined,
  };
}

function listSubdirectories(directory: string): string[] {
  if (!existsSync(directory)) return [];
  return readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isDirectory() && !entry.name.startsWith('.'))
    .map((entry) => entry.name)
    .sort();
}
