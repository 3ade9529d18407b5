import { getYear } from '@coach/core/calendar';
import {
  FIELD_LABELS,
  getScale,
  hasField,
  SCALE_FIELDS,
  type GridValues,
  type ScaleField,
} from '@coach/core/grid';
import {
  createTasting,
  editTasting,
  getExpectedValues,
  gradeTasting,
  isScoredField,
  markUngraded,
  revealWine,
  type Tasting,
} from '@coach/core/tasting';
import {
  findGrape,
  getStyle,
  referenceKey,
  type WineReveal,
  type WineStyle,
} from '@coach/core/wine';
import type { Simulation, StudyMoment } from './simulation';

/** The sample wines, as the id of a style and the region on the label. */
const REGIONS_BY_STYLE_ID = {
  chablis: 'Chablis',
  sancerre: 'Sancerre',
  muscadet: 'Muscadet Sèvre et Maine',
  albarino: 'Rías Baixas',
  soave: 'Soave',
  'alsace-gewurztraminer': 'Alsace',
  'clare-eden-riesling': 'Clare Valley',
  'marlborough-sauvignon': 'Marlborough',
  'california-chardonnay': 'Napa Valley',
  'beaujolais-cru': 'Morgon',
  'crozes-hermitage': 'Crozes-Hermitage',
  medoc: 'Haut-Médoc',
  barolo: 'Barolo',
  'chianti-classico': 'Chianti Classico',
  'ribera-del-duero': 'Ribera del Duero',
  'mendoza-malbec': 'Mendoza',
  'barossa-shiraz': 'Barossa Valley',
  'central-otago-pinot': 'Central Otago',
  sauternes: 'Sauternes',
};

/** The sample student calls acidity a step low and tannin a step high. */
const BIAS_STEPS: Partial<Record<ScaleField, number>> = { acidity: -1, tannin: 1 };

/** How often the student falls back on medium when unsure. */
const MEDIUM_PROBABILITY = 0.4;

/** One tasting in this many is left ungraded. */
const UNGRADED_INTERVAL = 19;

const KEY_SOURCE = { modelVersion: 'sample-history', sourceLabel: 'generated sample data' };

function createWine(style: WineStyle, region: string, year: number): WineReveal {
  const grapes = style.grapes.slice(0, 1);
  const labelGrape =
    findGrape(grapes.join())?.synonyms.find((name) => style.name.endsWith(name)) ?? grapes[0];
  return {
    grapes,
    country: style.country ?? '',
    region,
    name: style.identifiedBy === 'grape' ? labelGrape : null,
    vintage: year - Math.max(2, style.ageing.years?.typicalAge ?? 0),
    type: style.type,
    colour: style.colour,
    abv: style.abv,
    source: 'typed',
  };
}

function drawScaleCall(
  { user, random }: Simulation,
  field: ScaleField,
  expected: string,
  progress: number,
) {
  const scale: readonly string[] = getScale(field, user.level);
  const index = scale.indexOf(expected);
  const biasSteps = BIAS_STEPS[field];
  if (biasSteps && random() < 0.9 - 0.25 * progress) return scale[index + biasSteps] ?? expected;
  if (random() < 0.5 * progress) return expected;
  if (random() < 0.2 * (1 - 2 * progress)) return undefined;
  if (scale.includes('medium') && random() < MEDIUM_PROBABILITY) return 'medium';
  const stepCount = random() < 0.5 * (1 - progress) ? 2 : 1;
  return scale[index + (random() < 0.5 ? -stepCount : stepCount)] ?? expected;
}

/** A wrong conclusion names one of the style's look-alikes. */
function drawConclusion(
  { random, pickItem }: Simulation,
  style: WineStyle,
  expected: GridValues,
  progress: number,
): GridValues {
  const lookAlike = getStyle(pickItem(style.lookAlikes).styleId);
  if (!lookAlike || random() < 0.05 + 0.6 * progress) return {};
  return {
    grapeGuess: lookAlike.grapes[0],
    regionGuess: lookAlike.places[0] ?? lookAlike.country ?? expected.regionGuess,
  };
}

function drawCalls(
  simulation: Simulation,
  style: WineStyle,
  expected: GridValues,
  progress: number,
): GridValues {
  const { grapeGuess, regionGuess, vintageGuess, aromaNotes } = expected;
  const calls: GridValues = {
    aromaNotes: aromaNotes?.slice(0, 3 + Math.round(3 * progress)),
    flavourNotes: aromaNotes?.slice(0, 2 + Math.round(progress)),
    grapeGuess,
    regionGuess,
    ...drawConclusion(simulation, style, expected, progress),
  };
  if (vintageGuess && hasField(simulation.user.level, 'vintageGuess')) {
    calls.vintageGuess = vintageGuess + simulation.pickItem([-4, -3, -1, 0, 0, 1]);
  }
  for (const field of SCALE_FIELDS) {
    const value = expected[field];
    if (!value) continue;
    Object.assign(calls, {
      [field]: isScoredField(field) ? drawScaleCall(simulation, field, value, progress) : value,
    });
  }
  return calls;
}

function writeTranscript(calls: GridValues): string {
  const scalePhrases = SCALE_FIELDS.flatMap((field) => {
    const value = calls[field]?.replace(/\+$/, ' plus').replace(/-$/, ' minus');
    return value ? `${FIELD_LABELS[field]} ${value}.` : [];
  });
  return [
    `Aromas of ${calls.aromaNotes?.join(', ') ?? 'fruit'}.`,
    ...scalePhrases,
    `Flavours of ${calls.flavourNotes?.join(', ') ?? 'fruit'}.`,
    `I think it is ${[calls.vintageGuess, calls.grapeGuess, 'from', calls.regionGuess].filter(Boolean).join(' ')}.`,
  ].join(' ');
}

function generateTasting(
  simulation: Simulation,
  moment: StudyMoment,
  [styleId, region]: [string, string],
  isGraded: boolean,
): Tasting {
  const { user, createId } = simulation;
  const year = getYear(moment.day);
  const style = getStyle(styleId);
  const wine = style && createWine(style, region, year);
  const answerKey = wine && referenceKey(wine, year)?.answerKey;
  if (!answerKey)
    throw new Error(`styleId "${styleId}" has no reference key in region "${region}"`);

  const expected = getExpectedValues({ level: user.level, grid: {}, wine, answerKey });
  const spokenGrid = drawCalls(simulation, style, expected, moment.progress);
  const edit = {
    type: 'setTranscript',
    transcript: writeTranscript(spokenGrid),
    spokenGrid,
  } as const;
  const draft = editTasting(createTasting(createId(), user, moment), edit, moment);
  const revealed = revealWine(draft, wine, moment);
  return isGraded
    ? gradeTasting(revealed, { ...KEY_SOURCE, answerKey }, moment)
    : markUngraded(revealed, 'studentChoice', moment);
}

/** Draws without replacement, and starts again once every wine has been used. */
export function generateTastings(simulation: Simulation, count: number): Tasting[] {
  const wines = Object.entries(REGIONS_BY_STYLE_ID);
  const remainingWines = new Set<(typeof wines)[number]>();
  return simulation.spreadMoments(count).map((moment, index) => {
    if (remainingWines.size === 0) wines.forEach((wine) => remainingWines.add(wine));
    const wine = simulation.pickItem([...remainingWines]);
    remainingWines.delete(wine);
    return generateTasting(simulation, moment, wine, (index + 1) % UNGRADED_INTERVAL !== 0);
  });
}
