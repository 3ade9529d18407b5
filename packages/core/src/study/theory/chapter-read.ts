import { z } from 'zod';

/** Stored when a chapter is first opened, which makes it "studied". */
export const chapterReadSchema = z.object({
  /** The chapter's id. */
  id: z.string(),
  createdAt: z.iso.datetime(),
  /** When the chapter was last opened. */
  updatedAt: z.iso.datetime(),
});
export type ChapterRead = z.infer<typeof chapterReadSchema>;
