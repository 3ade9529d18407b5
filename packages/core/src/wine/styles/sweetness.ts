import { FULL_SCALES } from '../../grid';
import {
  FORTIFIED_SWEETNESS_TERMS,
  SPARKLING_SWEETNESS_TERMS,
  STILL_SWEETNESS_TERMS,
  type SweetnessTerms,
} from '../data/styles/label-terms';
import type { WineType } from '../reveal';
import type { Bottle } from './bottle';
import { isStillType } from './key-wine-type';
import { getMatchLength } from './label';
import { getStyleRanges, getTypicalIndex } from './ranges';
import { selectBest } from './select-best';
import type { StepShifts, WineStyle } from './types';

const TERMS_BY_TYPE: Record<WineType, SweetnessTerms> = {
  white: STILL_SWEETNESS_TERMS,
  rosé: STILL_SWEETNESS_TERMS,
  red: STILL_SWEETNESS_TERMS,
  sparkling: SPARKLING_SWEETNESS_TERMS,
  fortified: FORTIFIED_SWEETNESS_TERMS,
  sweet: {},
};

/** Ripe grapes that are fermented dry reach this, so less alcohol means that sugar is left. */
const MIN_DRY_ABV = 11.5;
const SWEETNESS_STEPS_PER_ABV_POINT = 0.7;
const MAX_INFERRED_STEPS = 3;

/** Follows a sweetness term on the label or, without one, the sugar that the alcohol implies. */
export function getSweetnessShifts({ labelText, abv }: Bottle, style: WineStyle): StepShifts {
  const terms = TERMS_BY_TYPE[style.type];
  const getTermLength = (step: keyof SweetnessTerms) =>
    getMatchLength(labelText, terms[step] ?? []);
  const labelledSteps = FULL_SCALES.sweetness.filter((step) => getTermLength(step) > 0);
  const [step] = selectBest(labelledSteps, [getTermLength]);
  if (step) {
    const isDryFortified =
      style.type === 'fortified' && getStyleRanges(style).sweetness.typical === 'dry';
    if (isDryFortified && step === 'off-dry') return {};
    return { sweetness: FULL_SCALES.sweetness.indexOf(step) - getTypicalIndex(style, 'sweetness') };
  }
  if (abv === undefined || !isStillType(style.type)) return {};
  const unfermentedAbv = Math.min(style.abv, MIN_DRY_ABV) - Math.min(abv, MIN_DRY_ABV);
  return {
    sweetness: Math.min(unfermentedAbv * SWEETNESS_STEPS_PER_ABV_POINT, MAX_INFERRED_STEPS),
  };
}
