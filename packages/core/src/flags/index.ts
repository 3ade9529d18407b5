import { z } from 'zod';
import { flagRequestSchema } from '../api';

/** A student's report of a wrong item, kept on the phone until and after it is sent. */
export const flagSchema = flagRequestSchema.safeExtend({
  createdAt: z.iso.datetime(),
  status: z.enum(['waiting', 'sent']),
});
export type Flag = z.infer<typeof flagSchema>;
