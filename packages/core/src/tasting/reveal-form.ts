import { z } from 'zod';
import { MAX_ABV, MAX_NAME_LENGTH, MIN_VINTAGE, WINE_COLOURS } from '../grid';
import {
  findTypedPlace,
  getImpliedGrapes,
  getPossibleWineTypes,
  getSpecialTypesOfColour,
  isGrapePlaceholder,
  MAX_GRAPE_COUNT,
  parseBlend,
  readPlaceholderLabel,
  restoreSpelling,
  WINE_TYPES,
  type WineReveal,
  type WineType,
} from '../wine';
import { containsWords } from './format-wine';
import { fillBlankOrigin, findOriginConflict } from './reveal-origin';

/** The Reveal form as typed, valid or not. */
export const revealDraftSchema = z.object({
  grapes: z.string(),
  region: z.string(),
  country: z.string(),
  vintage: z.string(),
  producer: z.string(),
  name: z.string(),
  abv: z.string(),
  type: z.enum(WINE_TYPES).nullable(),
  colour: z.enum(WINE_COLOURS).nullable(),
  source: z.enum(['typed', 'label']),
});
export type RevealDraft = z.infer<typeof revealDraftSchema>;

const NON_VINTAGE_PATTERN = /^(|n[./ ]?v\.?|non?[- ]?vintage)$/i;
const ABV_PATTERN = /^(?:alc\.?)?\s*(\d{1,2}(?:[.,]\d{1,2})?)\s*[%°]?\s*(?:(?:by )?vol\.?|abv)?$/i;

const nameTextSchema = z
  .string()
  .trim()
  .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`);

// The length is checked last, because a restored name can be longer: "St" becomes "Saint".
const placeTextSchema = z.string().transform(restoreSpelling).pipe(nameTextSchema);

/** A name with capitals of its own may be a brand that only resembles a place: Jean Leon. */
const wineNameTextSchema = z
  .string()
  .transform((text) => (/\p{Lu}/u.test(text.slice(1)) ? text : restoreSpelling(text)))
  .pipe(nameTextSchema);

const grapesTextSchema = z
  .string()
  .transform((text) =>
    parseBlend(isGrapePlaceholder(text) ? [] : [text]).map(({ name, share }) => {
      const grapeName = restoreSpelling(name);
      return share === undefined ? grapeName : `${grapeName} ${share}%`;
    }),
  )
  .refine((grapes) => grapes.length <= MAX_GRAPE_COUNT, `Name ${MAX_GRAPE_COUNT} grapes or fewer.`)
  .refine(
    (grapes) => grapes.every((grape) => grape.length <= MAX_NAME_LENGTH),
    'Put a comma between grapes.',
  );

const abvTextSchema = z
  .string()
  .trim()
  .transform((text) =>
    text === '' ? null : Number(ABV_PATTERN.exec(text)?.[1]?.replace(',', '.')),
  )
  .refine(
    (abv) => abv === null || abv <= MAX_ABV,
    `Enter a figure up to ${MAX_ABV}, such as 13.5.`,
  );

export function isValidVintage(year: number, currentYear: number): boolean {
  return Number.isInteger(year) && year >= MIN_VINTAGE && year <= currentYear;
}

/** Sparkling, sweet and fortified wines carry a colour beside their type. */
export function hasSeparateColour(type: WineType | null): boolean {
  return type === 'sparkling' || type === 'sweet' || type === 'fortified';
}

/** Moves a name or a colour that was typed in `grapes` to its own field: "Barolo", "white blend". */
function moveLabelWords(draft: RevealDraft): RevealDraft {
  if (!isGrapePlaceholder(draft.grapes)) return draft;
  const { name, colour } = readPlaceholderLabel(draft.grapes);
  if (colour) return { ...draft, type: draft.type ?? colour, colour: draft.colour ?? colour };
  if (!name || containsWords(`${draft.region} ${draft.name}`, name)) return draft;
  return { ...draft, name: `${name} ${draft.name}`.trim() };
}

/** Reads "red" for a Port as fortified and red. Of several such types, the student is asked. */
function refineStatedType(wine: WineReveal): WineReveal {
  const [specialType, ...otherTypes] = getSpecialTypesOfColour(wine);
  if (!specialType) return wine;
  return {
    ...wine,
    colour: specialType.colour,
    type: otherTypes.length === 0 ? specialType.type : null,
  };
}

function fillImpliedGrapes(wine: WineReveal): WineReveal {
  return wine.grapes.length > 0 ? wine : { ...wine, grapes: getImpliedGrapes(wine) };
}

/** The first field that must be filled before the wine can be told from others. */
function findIdentityProblem(wine: WineReveal) {
  if (wine.grapes.length === 0 && wine.region === '') {
    return { field: 'grapes', message: 'Name a grape, a region or both.' };
  }
  if (wine.country === '') return { field: 'country', message: 'Name the country.' };
  const originConflict = findOriginConflict(wine);
  if (originConflict) return { field: 'country', message: originConflict };
  if (getPossibleWineTypes(wine).length <= 1) return undefined;
  if (!wine.type)
    return { field: 'type', message: 'This wine is made in several types. Which is yours?' };
  if (hasSeparateColour(wine.type) && !wine.colour) {
    return { field: 'colour', message: 'This wine is made in several colours. Which is yours?' };
  }
  return undefined;
}

/** Parses a RevealDraft into a WineReveal, with a message for each field that is invalid. */
export function createRevealFormSchema(currentYear: number) {
  const vintageTextSchema = z
    .string()
    .trim()
    .transform((text) => (NON_VINTAGE_PATTERN.test(text) ? null : Number(text)))
    .refine(
      (year) => year === null || isValidVintage(year, currentYear),
      `Enter a year from ${MIN_VINTAGE} to ${currentYear}, or leave it blank for NV.`,
    );

  const wineSchema = revealDraftSchema
    .extend({
      grapes: grapesTextSchema,
      region: placeTextSchema,
      country: placeTextSchema,
      vintage: vintageTextSchema,
      producer: nameTextSchema,
      name: wineNameTextSchema,
      abv: abvTextSchema,
    })
    .transform((wine): WineReveal => ({
      ...wine,
      country: wine.country || (findTypedPlace(wine.region)?.country ?? ''),
      producer: wine.producer || null,
      name: wine.name || null,
      colour: hasSeparateColour(wine.type) ? wine.colour : null,
    }))
    .transform(refineStatedType)
    .transform(fillImpliedGrapes)
    .superRefine((wine, context) => {
      const problem = findIdentityProblem(wine);
      if (problem)
        context.addIssue({ code: 'custom', path: [problem.field], message: problem.message });
    });
  return revealDraftSchema.transform(fillBlankOrigin).transform(moveLabelWords).pipe(wineSchema);
}

export function createRevealDraft(wine?: Partial<WineReveal>): RevealDraft {
  return {
    grapes: wine?.grapes?.join(', ') ?? '',
    region: wine?.region ?? '',
    country: wine?.country ?? '',
    vintage: String(wine?.vintage ?? ''),
    producer: wine?.producer ?? '',
    name: wine?.name ?? '',
    abv: String(wine?.abv ?? ''),
    type: wine?.type ?? null,
    colour: wine?.colour ?? null,
    source: wine?.source ?? 'typed',
  };
}
