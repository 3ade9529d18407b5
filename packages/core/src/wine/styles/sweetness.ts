import { FULL_SCALES } from '../../grid';
import { selectBest } from '../../lists';
import {
  FORTIFIED_SWEETNESS_TERMS,
  SPARKLING_SWEETNESS_TERMS,
  STILL_SWEETNESS_TERMS,
  SWEET_WINE_SWEETNESS_TERMS,
  type SweetnessTerms,
} from '../data/styles/label-terms';
import type { WineType } from '../reveal';
import type { Bottle } from './bottle';
import { isStillType } from './key-wine-type';
import { getMatchLength } from './label';
import { getStyleRanges, getTypicalIndex } from './ranges';
import type { FullScaleValue, StepShifts, WineStyle } from './types';

const TERMS_BY_TYPE: Record<WineType, SweetnessTerms> = {
  white: STILL_SWEETNESS_TERMS,
  rosé: STILL_SWEETNESS_TERMS,
  red: STILL_SWEETNESS_TERMS,
  sparkling: SPARKLING_SWEETNESS_TERMS,
  fortified: FORTIFIED_SWEETNESS_TERMS,
  sweet: SWEET_WINE_SWEETNESS_TERMS,
};

/** Ripe grapes that are fermented dry reach this, so less alcohol means that sugar is left. */
const MIN_DRY_ABV = 11.5;
const SWEETNESS_STEPS_PER_ABV_POINT = 0.7;
const MAX_INFERRED_STEPS = 3;
/** A sparkling wine with less alcohol than this had its fermentation stopped. */
const MIN_DRY_SPARKLING_ABV = 10;

/** Place names are not read: Dry Creek Valley states no sweetness. */
function findLabelledSweetness(
  { descriptionText, grapeText }: Bottle,
  terms: SweetnessTerms,
): FullScaleValue<'sweetness'> | undefined {
  const getTermLength = (step: keyof SweetnessTerms) =>
    getMatchLength(descriptionText + grapeText, terms[step] ?? []);
  const labelledSteps = FULL_SCALES.sweetness.filter((step) => getTermLength(step) > 0);
  return selectBest(labelledSteps, [getTermLength])[0];
}

export function isLabelledDry(bottle: Bottle): boolean {
  return findLabelledSweetness(bottle, STILL_SWEETNESS_TERMS) === 'dry';
}

/** Follows a sweetness term on the label or, without one, the sugar that the alcohol implies. */
export function getSweetnessShifts(bottle: Bottle, style: WineStyle): StepShifts {
  const step = findLabelledSweetness(bottle, TERMS_BY_TYPE[style.type]);
  if (!step) {
    const stepCount = getUnfermentedAbv(bottle, style) * SWEETNESS_STEPS_PER_ABV_POINT;
    return { sweetness: Math.min(stepCount, MAX_INFERRED_STEPS) };
  }
  const isDryFortified =
    style.type === 'fortified' && getStyleRanges(style).sweetness.typical === 'dry';
  if (isDryFortified && step === 'off-dry') return {};
  return { sweetness: FULL_SCALES.sweetness.indexOf(step) - getTypicalIndex(style, 'sweetness') };
}

/** The bottle's sugar beyond the style's, in points of potential alcohol. Negative if it has less. */
function getUnfermentedAbv({ abv }: Bottle, style: WineStyle): number {
  if (abv === undefined) return 0;
  if (style.type === 'sparkling') {
    const isStoppedEarly = abv < MIN_DRY_SPARKLING_ABV && style.abv >= MIN_DRY_SPARKLING_ABV;
    return isStoppedEarly ? style.abv - abv : 0;
  }
  if (!isStillType(style.type)) return 0;
  return style.abv < MIN_DRY_ABV ? style.abv - abv : Math.max(0, MIN_DRY_ABV - abv);
}
