import { z } from 'zod';
import { gridValuesSchema, levelSchema } from '../../grid';
import { type Marks, type MarkTotal, sumMarks } from '../../marks';
import { datedRecordSchema } from '../../record';
import { noteSchema, scoreSchema } from '../../tasting';

const namingItemSchema = z.object({
  styleId: z.string(),
  /** The note that the student reads. */
  grid: gridValuesSchema,
  /** Style ids in the order shown, `styleId` among them. */
  optionIds: z.array(z.string()),
  /** The index in GRID_SECTIONS of the last section shown before the answer. */
  sectionIndex: z.int().min(0),
  answerId: z.string().optional(),
});
export type NamingItem = z.infer<typeof namingItemSchema>;

const structureItemSchema = z.object({
  styleId: z.string(),
  note: noteSchema,
  /** Absent until the student asks for the calls to be marked. */
  score: scoreSchema.optional(),
});
export type StructureItem = z.infer<typeof structureItemSchema>;

const roundBaseSchema = datedRecordSchema.extend({
  level: levelSchema,
  /** The item on screen; the number of items once the round is finished. */
  itemIndex: z.int().min(0),
});

const namingRoundSchema = roundBaseSchema.extend({
  kind: z.literal('naming'),
  items: z.array(namingItemSchema),
});

const structureRoundSchema = roundBaseSchema.extend({
  kind: z.literal('structure'),
  items: z.array(structureItemSchema),
});

export const practiceRoundSchema = z.discriminatedUnion('kind', [
  namingRoundSchema,
  structureRoundSchema,
]);
export type PracticeRound = z.infer<typeof practiceRoundSchema>;
export type DrillKind = PracticeRound['kind'];

export const DRILL_TITLES: Record<DrillKind, string> = {
  naming: 'Name the wine',
  structure: 'Call the structure',
};

/** For a right answer after the first section. Each further section costs one point. */
const MAX_NAMING_POINTS = 5;

export function getAvailablePoints({ sectionIndex }: NamingItem): number {
  return MAX_NAMING_POINTS - sectionIndex;
}

export function getItemPoints(item: NamingItem | StructureItem): Marks {
  if ('optionIds' in item) {
    const earned = item.answerId === item.styleId ? getAvailablePoints(item) : 0;
    return { earned, possible: MAX_NAMING_POINTS };
  }
  return { earned: item.score?.totalEarned ?? 0, possible: item.score?.totalPossible ?? 0 };
}

export function getRoundScore({ items }: PracticeRound): MarkTotal {
  return sumMarks(items.map(getItemPoints));
}

export function isRoundFinished({ itemIndex, items }: PracticeRound): boolean {
  return itemIndex >= items.length;
}

/** Takes the index that is being left, so that replaying the change skips no item. */
export function finishItem(round: PracticeRound, itemIndex: number): PracticeRound {
  return { ...round, itemIndex: Math.max(round.itemIndex, itemIndex + 1) };
}
