import type { GridSection, ScaleField } from '../../grid';

const COLOUR = 'colour|color|collar';
const FLAVOUR = 'flavour|flavor|flav|favour|favor';
const PALATE = 'palate|palette|pallet|pallette|pallate|palet';

/** A subject is something that a degree can describe. Section headings are subjects too. */
// prettier-ignore
export const SUBJECT_PHRASES = {
  appearance: ['appearance', 'sight', 'visual', 'visually', 'eye', 'a|look|app|robe:', 'looking at it'],
  colour: [COLOUR, 'coloured|colored'],
  colourIntensity: [`${COLOUR} intensity|depth|concentration`, `depth|intensity of the? ${COLOUR}`],
  nose: ['nose', 'on the nose|knows|noes|news', 'the knows', 'smell|smelling|sniff|sniffing|nosing', 'bouquet', 'n:'],
  aromas: ['aroma', 'aromatics', 'aromatically', 'scent'],
  noseIntensity: ['nose|aroma|aromatic intensity', 'intensity of the? aroma|nose'],
  palate: [PALATE, `on the ${PALATE}|pilot|pellet|plate`, 'in the? mouth', 'taste', 'tasting it|now', 'on|upon tasting', 'sip|sipping', 'p|mouth|structure|mouthfeel:'],
  flavours: [FLAVOUR, 'flavoured|flavored'],
  flavourIntensity: [`${FLAVOUR}|${PALATE}|taste intensity|int`, `intensity|concentration of the? ${FLAVOUR}`, `${FLAVOUR} concentration`],
  intensity: ['intensity', 'int', 'in tensity', 'intense city'],
  bothIntensities: [`intensity on both? the? nose and on? the? ${PALATE}`, `aroma|nose and ${FLAVOUR}|${PALATE} intensity`],
  depth: ['depth', 'concentration'],
  /** Given a degree like any field, which must not fall to the field beside them. */
  offGrid: ['complexity', 'viscosity', 'legs|tears', 'mousse', 'price', 'brightness', 'phenolics'],
  sweetness: ['sweetness', 'sugar', 'residual sugar', 'dryness'],
  acidity: ['acidity', 'acid', 'a|the city|cidity', 'acidy', 'acidic', 'ac'],
  tannin: ['tannin', 'tanning|tanin|tannen|tannon|tenon|tenant|tan', 'tan in|ins', 'tannic structure|grip?'],
  alcohol: ['alcohol', 'alc|alch|alco|alkohol|alchohol|alchol', 'abv', 'a b v', 'alcohol by volume', 'booze'],
  body: ['body', 'bodied', 'bod', 'buddy', 'weight'],
  finish: ['finish', 'finishes|finishing|finished', 'finnish', 'fin', 'length', 'aftertaste', 'after taste', 'persistence', 'length of the? finish', 'finish length'],
} as const;

export type Subject = keyof typeof SUBJECT_PHRASES;

/** The fields that a degree of each subject can set, and the section that the subject opens. */
export const SUBJECTS: Record<Subject, { fields: ScaleField[]; section?: GridSection }> = {
  appearance: { fields: ['colourIntensity'], section: 'appearance' },
  colour: { fields: ['colourIntensity'], section: 'appearance' },
  colourIntensity: { fields: ['colourIntensity'], section: 'appearance' },
  depth: { fields: ['colourIntensity'] },
  nose: { fields: ['noseIntensity'], section: 'nose' },
  aromas: { fields: ['noseIntensity'], section: 'nose' },
  noseIntensity: { fields: ['noseIntensity'], section: 'nose' },
  palate: { fields: ['flavourIntensity'], section: 'palate' },
  flavours: { fields: ['flavourIntensity'], section: 'palate' },
  flavourIntensity: { fields: ['flavourIntensity'], section: 'palate' },
  intensity: { fields: ['colourIntensity', 'noseIntensity', 'flavourIntensity'] },
  bothIntensities: { fields: ['noseIntensity', 'flavourIntensity'] },
  offGrid: { fields: [] },
  sweetness: { fields: ['sweetness'] },
  acidity: { fields: ['acidity'], section: 'palate' },
  tannin: { fields: ['tannin'], section: 'palate' },
  // Alcohol is also seen in the legs and smelled, so it opens no section.
  alcohol: { fields: ['alcohol'] },
  body: { fields: ['body'], section: 'palate' },
  finish: { fields: ['finish'], section: 'palate' },
};

/** Names of fields and parts of a note that take no degree. */
// prettier-ignore
export const LABEL_PHRASES = {
  clarity: ['clarity'],
  rim: ['rim', 'edge', 'meniscus', 'tinge|tint|highlight|reflection|glint|fleck|reflexes|undertone'],
  core: ['core', 'centre|center'],
  condition: ['clean', 'unclean', 'condition'],
  development: ['development', 'maturity', 'dev'],
  conclusions: ['conclusion', 'in conclusion|summary', 'to conclude|summarise|summarize', 'to sum up', 'overall', 'all in all', 'assessment', 'verdict', 'rating', 'c:'],
  quality: ['quality level|assessment|wise?', 'assessment|level of quality', 'qual', 'category', 'q:'],
  readiness: ['readiness', 'drinkability', 'bottle ageing|aging suitability?', 'ageing|aging:', 'readiness for drinking', 'readiness for drinking or|and? potential for ageing|aging', 'suitability for bottle? ageing|aging'],
  grape: ['grape', 'variety|varietal', 'grape|great|gray|grey variety|varietal'],
  region: ['region', 'origin', 'country', 'appellation', 'region|country|place of origin'],
  vintage: ['vintage', 'the year', 'harvest'],
  wine: ['wine', 'whine', 'example', 'sample', 'stuff', 'effort', 'red|white|rose|rosé|sparkling|dessert|fortified|orange wine', 'rosé', 'a rose', 'rose from', 'blend'],
} as const;
