import { z } from 'zod';
import { levelSchema } from '../grid';
import { displayNameSchema, examDateSchema } from './inputs';

const timeOfDaySchema = z.iso.time({ precision: -1, error: 'Choose a time like 08:30.' });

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

export const DEFAULT_MORNING_TIME = '08:00';
export const DEFAULT_EVENING_TIME = '19:00';

/** Holds only the fields that changed. Sending it twice is the same as sending it once. */
export const updateProfileRequestSchema = z
  .object({
    displayName: displayNameSchema,
    level: levelSchema,
    examDate: examDateSchema.nullable(),
    morningTime: timeOfDaySchema,
    eveningTime: timeOfDaySchema,
    isOnboarded: z.boolean(),
    aiConsent: z.boolean(),
    /** When the student changed `aiConsent`, by the phone's clock. */
    aiConsentAt: z.iso.datetime({ offset: true }),
    /** The phone's clock at the moment of sending, from which the server corrects `aiConsentAt`. */
    sentAt: z.iso.datetime({ offset: true }),
  })
  .partial()
  .refine((update) => (update.aiConsent === undefined) === (update.aiConsentAt === undefined), {
    path: ['aiConsentAt'],
    error: 'aiConsent and aiConsentAt must be sent together',
  });
export type UpdateProfileRequest = z.infer<typeof updateProfileRequestSchema>;
