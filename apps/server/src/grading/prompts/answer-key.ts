import {
  ALCOHOL_BANDS,
  completeAnswerKeySchema,
  FULL_SCALES,
  getColourScale,
  KEY_WINE_TYPES,
  WINE_COLOURS,
} from '@coach/core/grid';
import { z } from 'zod';
import type { AnswerKeyInput, CompleteAnswerKey } from '../examiner';
import { definePrompt, type Prompt } from './prompt';

const { unfortified, fortified } = ALCOHOL_BANDS;
const hueRules = WINE_COLOURS.map(
  (colour) => `${colour}: ${getColourScale(colour, 'L3').join(', ')}`,
);

const INSTRUCTIONS = `
You are a senior examiner writing the answer key for a blind tasting exam. Describe a typical, sound bottle of "wine" as it tastes in "currentYear". A null vintage means a non-vintage wine, tasted soon after release.

- Reason from grape, climate, appellation rules, winemaking, the producer's standing and age. Style words such as Kabinett, Reserva or Brut change the answer. If you do not know the producer, assume a good example of the appellation.
- "nearestReferenceStyle", when present, is the textbook profile closest to this wine. Start from it, and depart from it wherever this wine differs.
- Scales are absolute across all wines of the world, not relative to the grape. Use their ends where the wine calls for it, and do not retreat to medium.
- wineType is "sweet" for a sweet wine of any colour, Port included. Any other wine, sparkling and dry fortified included, goes by its colour.
- colour must suit the wine (${hueRules.join('; ')}).
- tannin is "low" for a wine with none.
- alcohol is medium from ${unfortified.medium}% and high from ${unfortified.high}%. For a fortified wine it is medium from ${fortified.medium}% and high from ${fortified.high}%.
- readiness: "can age" means good now, and will improve; "drink now" means that it will not improve.
- aromaNotes holds 6 to 10 specific descriptors in lower-case British English, such as "blackcurrant". Include those from oak, yeast or age only if this bottle would show them.
`;

/** Leaves out grape, region and vintage, which the app marks against the reveal. */
const outputSchema = z
  .object({
    wineType: z.enum(KEY_WINE_TYPES),
    clarity: z.enum(FULL_SCALES.clarity),
    colourIntensity: z.enum(FULL_SCALES.colourIntensity),
    colour: z.enum(FULL_SCALES.colour),
    noseIntensity: z.enum(FULL_SCALES.noseIntensity),
    aromaNotes: z.array(z.string()),
    development: z.enum(FULL_SCALES.development),
    sweetness: z.enum(FULL_SCALES.sweetness),
    acidity: z.enum(FULL_SCALES.acidity),
    tannin: z.enum(FULL_SCALES.tannin),
    alcohol: z.enum(FULL_SCALES.alcohol),
    body: z.enum(FULL_SCALES.body),
    flavourIntensity: z.enum(FULL_SCALES.flavourIntensity),
    finish: z.enum(FULL_SCALES.finish),
    quality: z.enum(FULL_SCALES.quality),
    readiness: z.enum(FULL_SCALES.readiness),
  })
  .refine((key) => completeAnswerKeySchema.safeParse(key).success)
  // PostgreSQL's jsonb cannot hold a null character or a lone surrogate.
  .refine((key) => !key.aromaNotes.some((note) => /[\p{Cc}\p{Cs}]/u.test(note)));

const buildPrompt = definePrompt('answer_key', INSTRUCTIONS, outputSchema);

export function buildAnswerKeyPrompt({
  wine,
  year,
  reference,
}: AnswerKeyInput): Prompt<CompleteAnswerKey> {
  const { source, ...wineDetails } = wine;
  return buildPrompt({
    wine: wineDetails,
    currentYear: year,
    ageInYears: wine.vintage ? year - wine.vintage : null,
    nearestReferenceStyle: reference && {
      name: reference.style.name,
      explanation: reference.style.explanation,
      profile: reference.answerKey,
    },
  });
}
