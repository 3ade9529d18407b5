import { z } from 'zod';
import { levelSchema } from '../grid';

export const timeOfDaySchema = z.iso.time({ precision: -1 });

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  level: levelSchema,
  schoolLabel: z.string().nullable(),
  examDate: z.iso.date().nullable(),
  aiConsent: z.boolean(),
  /** When consent last changed, in either direction; the newest change wins. */
  aiConsentAt: z.iso.datetime().nullable(),
  morningTime: timeOfDaySchema,
  eveningTime: timeOfDaySchema,
  birthYear: z.int(),
  isOnboarded: z.boolean(),
  createdAt: z.iso.datetime(),
});
export type User = z.infer<typeof userSchema>;
