import type { BackupSettings } from '@coach/core/backup';
import { formatDay } from '@coach/core/calendar';
import { LEVEL_LABELS } from '@coach/core/grid';

export function describeSettings({ level, examDate, morningTime, eveningTime }: BackupSettings) {
  const exam = examDate ? `exam on ${formatDay(examDate)}` : 'no exam date';
  return `${LEVEL_LABELS[level]}, ${exam}, reminders at ${morningTime} and ${eveningTime}`;
}
