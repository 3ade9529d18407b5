import { z } from 'zod';

export const LEVELS = ['L2', 'L3', 'DIP'] as const;
export const levelSchema = z.enum(LEVELS);
export type Level = z.infer<typeof levelSchema>;

export const LEVEL_LABELS: Record<Level, string> = { L2: 'Level 2', L3: 'Level 3', DIP: 'Diploma' };

/** A student sees the content of their own level and of the levels below it. */
export function isVisibleAtLevel(contentLevel: Level, studentLevel: Level): boolean {
  return LEVELS.indexOf(contentLevel) <= LEVELS.indexOf(studentLevel);
}
