import {
  acceptedRangesSchema,
  ALCOHOL_BANDS,
  completeAnswerKeySchema,
  FULL_SCALES,
  getColourScale,
  KEY_WINE_TYPES,
  narrowAcceptedRanges,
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
- development: "youthful" shows only fruit and winemaking; "developing" adds the first aromas of age; in "fully developed" those lead; in "tired" the fruit has gone.
- sweetness is residual sugar, not ripe fruit, oak or alcohol. Judge acidity apart from the sugar that masks it.
- tannin is its amount, however ripe or soft, and "low" for a wine with none.
- alcohol is medium from ${unfortified.medium}% and high from ${unfortified.high}%. For a fortified wine it is medium from ${fortified.medium}% and high from ${fortified.high}%. Go by "abv" when it is given.
- quality follows from balance, length, intensity and complexity, and must agree with your own finish and intensities. Price and fame earn nothing.
- readiness must agree with development: "too young" needs years before it gives pleasure; "can age" is good now, and will improve; "drink now" will not improve; "too old" is in decline.
- aromaNotes holds 8 to 12 specific descriptors in lower-case British English, such as "blackcurrant". Include those from oak, yeast or age only if this bottle would show them, because a student who names none of them loses a mark.
- flavourNotes holds the 4 to 8 descriptors that show most on the palate, by the same rules.
- acceptedRanges lists, for each scale, every step that earns the mark: your own value, and one step next to it where good tasters would disagree.
`;

/** Leaves out grape, region and vintage, which the app marks against the reveal. */
const requestedSchema = z.object({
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
  flavourNotes: z.array(z.string()),
  finish: z.enum(FULL_SCALES.finish),
  quality: z.enum(FULL_SCALES.quality),
  readiness: z.enum(FULL_SCALES.readiness),
  acceptedRanges: acceptedRangesSchema.omit({ clarity: true }).required(),
});

/** A key without flavours or some ranges can still mark a tasting, so it is not refused. */
const outputSchema = requestedSchema
  .partial({ flavourNotes: true })
  .extend({ acceptedRanges: acceptedRangesSchema.optional() })
  .refine((key) => completeAnswerKeySchema.safeParse(key).success)
  // PostgreSQL's jsonb cannot hold a null character or a lone surrogate.
  .refine((key) => !/[\p{Cc}\p{Cs}]/u.test([key.aromaNotes, key.flavourNotes].join()))
  .transform((key) =>
    key.acceptedRanges ? { ...key, acceptedRanges: narrowAcceptedRanges(key) } : key,
  );

const buildPrompt = definePrompt('answer_key', INSTRUCTIONS, requestedSchema);

export function buildAnswerKeyPrompt({
  wine,
  year,
  reference,
}: AnswerKeyInput): Prompt<CompleteAnswerKey> {
  const { source, ...wineDetails } = wine;
  const prompt = buildPrompt({
    wine: wineDetails,
    currentYear: year,
    ageInYears: wine.vintage ? year - wine.vintage : null,
    nearestReferenceStyle: reference && {
      name: reference.style.name,
      explanation: reference.style.explanation,
      profile: reference.answerKey,
    },
  });
  return { ...prompt, outputSchema };
}
