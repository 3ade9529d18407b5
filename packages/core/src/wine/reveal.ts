import { z } from 'zod';
import { MAX_ABV, MAX_NAME_LENGTH, MIN_VINTAGE, WINE_COLOURS } from '../grid';

export const WINE_TYPES = [...WINE_COLOURS, 'sparkling', 'sweet', 'fortified'] as const;
export type WineType = (typeof WINE_TYPES)[number];

export const MAX_GRAPE_COUNT = 20;

const nameSchema = z.string().trim().max(MAX_NAME_LENGTH);

export const wineRevealSchema = z.object({
  /** As typed or printed; an entry may state its share, as in "Merlot 60%". */
  grapes: z.array(nameSchema).max(MAX_GRAPE_COUNT),
  country: nameSchema,
  region: nameSchema,
  /** Null or absent for a non-vintage wine. */
  vintage: z.int().min(MIN_VINTAGE).nullish(),
  producer: nameSchema.nullish(),
  source: z.enum(['typed', 'label']),
  type: z.enum(WINE_TYPES).nullish(),
  /** The colour of a sparkling, sweet or fortified wine. */
  colour: z.enum(WINE_COLOURS).nullish(),
  /** The wine's name or style words: Kabinett, Reserva, Brut. */
  name: nameSchema.nullish(),
  abv: z.number().min(0).max(MAX_ABV).nullish(),
});
export type WineReveal = z.infer<typeof wineRevealSchema>;
