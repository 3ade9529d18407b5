import { FIELD_LABELS, formatValue, LEVEL_LABELS } from '@coach/core/grid';
import { FOCUS_POINT_COUNT, scoreTasting } from '@coach/core/tasting';
import { z } from 'zod';
import type { FocusPointsInput } from '../examiner';
import { definePrompt, type Prompt } from './prompt';

const MAX_FOCUS_POINT_LENGTH = 1000;

const INSTRUCTIONS = `
You are a wine examiner coaching a student after a blind tasting. "lines" holds the marking, with the most points lost first. It is final: do not mark again or dispute the key.

Write exactly ${FOCUS_POINT_COUNT} focus points, the most valuable first. Each one:
1. names the call, with what the student said and what the key says;
2. says why this wine shows as it does, from its grape, climate, winemaking or age;
3. gives one physical way to feel it in the glass next time.

- Prefer a wrong structure call that led to a wrong conclusion, and say how one led to the other.
- A line with no points lost is correct, even where its call differs from the key. Never present it as a mistake.
- Give only causes that hold for this style of wine. Invent nothing about the producer or the vintage's weather.
- A null call was left blank. Say that a blank can earn nothing.
- If too few lines lost points, use the rest to sharpen a correct call against a wine that is easily confused with this one.
- Address the student as "you", at their level, in plain British English. Use at most 60 words a point, and no Markdown.
`;

const focusPointSchema = z
  .string()
  .trim()
  .refine((text) => text !== '' && text.length <= MAX_FOCUS_POINT_LENGTH);

const outputSchema = z.object({
  focusPoints: z.array(focusPointSchema).refine((points) => points.length === FOCUS_POINT_COUNT),
});

const buildPrompt = definePrompt('focus_points', INSTRUCTIONS, outputSchema);

export function buildFocusPointsPrompt(
  input: FocusPointsInput,
): Prompt<z.infer<typeof outputSchema>> {
  const { source, ...wine } = input.wine;
  const lines = scoreTasting(input).lines.map((line) => ({
    field: FIELD_LABELS[line.fieldKey],
    call: formatValue(line.userValue) || null,
    key: formatValue(line.keyValue),
    pointsLost: line.possible - line.earned,
  }));
  return buildPrompt({
    level: LEVEL_LABELS[input.level],
    wine,
    ageInYears: wine.vintage ? input.year - wine.vintage : null,
    lines: lines.sort((a, b) => b.pointsLost - a.pointsLost),
    calledAromas: input.grid.aromaNotes,
    calledFlavours: input.grid.flavourNotes,
    keyAromas: input.answerKey.aromaNotes,
    keyFlavours: input.answerKey.flavourNotes,
  });
}
