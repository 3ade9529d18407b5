import { z } from 'zod';

/** All that is kept of a deleted record, so that restoring a backup does not bring it back. */
export const deletionSchema = z.object({
  /** The id of the deleted record. */
  id: z.string(),
  /** When it was deleted. */
  createdAt: z.iso.datetime(),
});
export type Deletion = z.infer<typeof deletionSchema>;
