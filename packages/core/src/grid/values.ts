import { z } from 'zod';
import { MAX_ABV } from './alcohol';
import { FULL_SCALES, SCALE_FIELDS, type ScaleField, type ScaleValue } from './scales';

export const MIN_VINTAGE = 1900;
export const MAX_NAME_LENGTH = 120;
export const MAX_AROMA_COUNT = 60;

const nameSchema = z.string().max(MAX_NAME_LENGTH);

export const gridValuesSchema = z
  .object({
    clarity: z.enum(FULL_SCALES.clarity),
    colourIntensity: z.enum(FULL_SCALES.colourIntensity),
    colour: z.enum(FULL_SCALES.colour),
    noseIntensity: z.enum(FULL_SCALES.noseIntensity),
    aromaNotes: z.array(nameSchema).max(MAX_AROMA_COUNT),
    development: z.enum(FULL_SCALES.development),
    sweetness: z.enum([...FULL_SCALES.sweetness, 'medium']),
    acidity: z.enum(FULL_SCALES.acidity),
    tannin: z.enum(FULL_SCALES.tannin),
    alcohol: z.enum(FULL_SCALES.alcohol),
    /** The figure behind `alcohol`, kept so that a fortified wine is marked on its own bands. */
    abvGuess: z.number().min(0).max(MAX_ABV),
    body: z.enum(FULL_SCALES.body),
    flavourIntensity: z.enum(FULL_SCALES.flavourIntensity),
    flavourNotes: z.array(nameSchema).max(MAX_AROMA_COUNT),
    finish: z.enum(FULL_SCALES.finish),
    quality: z.enum(FULL_SCALES.quality),
    readiness: z.enum(FULL_SCALES.readiness),
    grapeGuess: nameSchema,
    regionGuess: nameSchema,
    vintageGuess: z.int().min(MIN_VINTAGE),
  })
  .partial();
export type GridValues = z.infer<typeof gridValuesSchema>;

/** Tannin is scored only when the key's `wineType` is `red`. */
export const KEY_WINE_TYPES = ['red', 'white', 'rosé', 'sweet'] as const;

const rangeSchemas = Object.fromEntries(
  SCALE_FIELDS.map((field): [ScaleField, z.ZodType<ScaleValue[]>] => [
    field,
    z.array(z.enum(FULL_SCALES[field])),
  ]),
) as Record<ScaleField, z.ZodType<ScaleValue[], ScaleValue[]>>;

/** For each scale, every Level 3 step that earns the exam-style mark. */
export const acceptedRangesSchema = z.object(rangeSchemas).partial();
export type AcceptedRanges = z.infer<typeof acceptedRangesSchema>;

export const answerKeySchema = gridValuesSchema
  .omit({ abvGuess: true })
  .extend({ wineType: z.enum(KEY_WINE_TYPES), acceptedRanges: acceptedRangesSchema.optional() });
export type AnswerKey = z.infer<typeof answerKeySchema>;

/** A key from a grading service: on the Level 3 scales, with a value for every scored scale. */
export const completeAnswerKeySchema = answerKeySchema
  .extend({ sweetness: z.enum(FULL_SCALES.sweetness) })
  .required({
    colourIntensity: true,
    noseIntensity: true,
    acidity: true,
    alcohol: true,
    body: true,
    flavourIntensity: true,
    finish: true,
    quality: true,
    readiness: true,
  })
  .refine((key) => key.wineType !== 'red' || key.tannin !== undefined, {
    path: ['tannin'],
    error: 'tannin is required when wineType is "red"',
  });
