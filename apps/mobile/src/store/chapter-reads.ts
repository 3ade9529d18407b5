import type { Moment } from '@coach/core/calendar';
import type { ChapterRead } from '@coach/core/study';
import type { Database } from './database';
import { createRepository } from './repository';

/** One record for each chapter that was opened, the most recently opened first. */
export const chapterReads = createRepository<ChapterRead>('chapterReads', (read) => ({
  instant: read.updatedAt,
}));

export function recordChapterRead(database: Database, chapterId: string, now: Moment) {
  return chapterReads.upsertRecord(database, chapterId, (current) => ({
    id: chapterId,
    createdAt: current?.createdAt ?? now.instant,
    updatedAt: now.instant,
  }));
}
