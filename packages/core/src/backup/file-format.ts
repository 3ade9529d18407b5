import { z } from 'zod';
import { userSchema } from '../api';
import type { Day } from '../calendar';

export const BACKUP_FORMAT_NAME = 'wine-tasting-exam-coach-backup';

export const BYTES_PER_MEGABYTE = 1_000_000;
export const MAX_BACKUP_BYTES = 100 * BYTES_PER_MEGABYTE;

/** The part of a profile that a restore may apply. AI consent is not part of it. */
export const backupSettingsSchema = userSchema.pick({
  level: true,
  examDate: true,
  morningTime: true,
  eveningTime: true,
});
export type BackupSettings = z.infer<typeof backupSettingsSchema>;

export const backupHeaderSchema = z.object({
  savedAt: z.object({ instant: z.iso.datetime(), day: z.iso.date() }),
  profile: backupSettingsSchema.extend({ email: z.string() }),
});

export function getBackupFileName(day: Day): string {
  return `wine-coach-backup-${day}.json`;
}
