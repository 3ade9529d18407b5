import { labelFieldsSchema, type LabelFields } from '@coach/core/api';
import { WINE_COLOURS } from '@coach/core/grid';
import { WINE_TYPES } from '@coach/core/wine';
import { z } from 'zod';
import { getLatestCurrentYear } from '../../clock';
import { definePrompt, type Prompt } from './prompt';

const INSTRUCTIONS = `
Transcribe the wine label in the photo. Report what is printed, with its spelling and accents. Never substitute a similar or better-known wine, and never fill a gap from memory. A field that you cannot read is "", [] or null, as the schema allows. If the photo shows no legible wine label, leave every field empty.

- grapes: only varieties that are printed, each with its share if that is printed, as in "Merlot 60%".
- suggestedGrapes: only when no grape is printed, those that the appellation implies, as Chablis implies Chardonnay.
- region: the most specific appellation or region printed.
- country: in English. It may follow from the region.
- name: the wine's own name and style words, such as Kabinett, Gran Reserva or Brut.
- vintage: the harvest year. A founding date is not a vintage.
- abv: the alcohol, in percent by volume.
- type: only when the label or the appellation makes it certain. colour: only for a sparkling, sweet or fortified wine.
`;

const outputSchema = z
  .object({
    producer: z.string().nullable(),
    name: z.string().nullable(),
    region: z.string(),
    country: z.string(),
    grapes: z.array(z.string()),
    suggestedGrapes: z.array(z.string()),
    vintage: z
      .number()
      .refine((year) => year <= getLatestCurrentYear())
      .nullable(),
    abv: z.number().nullable(),
    type: z.enum(WINE_TYPES).nullable(),
    colour: z.enum(WINE_COLOURS).nullable(),
  })
  .refine((label) => labelFieldsSchema.safeParse(label).success);

const buildPrompt = definePrompt('label', INSTRUCTIONS, outputSchema);

export function buildLabelPrompt(jpeg: Buffer): Prompt<LabelFields> {
  return buildPrompt({ currentYear: getLatestCurrentYear() }, jpeg);
}
