import { z } from 'zod';
import type { Moment } from './calendar';

/** A record that can change. Backups merge its versions by `id` and `updatedAt`. */
export const recordSchema = z.object({
  id: z.string(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

/** A piece of one student's work. */
export const datedRecordSchema = recordSchema.extend({
  userId: z.string(),
  /** The student's calendar day when the work began. */
  day: z.iso.date(),
});

export function createRecordDates({ instant, day }: Moment) {
  return { createdAt: instant, updatedAt: instant, day };
}
