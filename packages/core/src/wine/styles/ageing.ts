import { clamp } from '../../numbers';
import type {
  AgeingField,
  AgeingYears,
  FullScaleValue,
  StepShifts,
  StyleAgeing,
  WineStyle,
} from './types';

/** Bottles of one style age at different rates; the stage at either rate is accepted too. */
const AGEING_RATES = [1, 0.7, 1.35];

/** A wine that matures sooner than this has no potential for ageing. */
const MIN_AGEWORTHY_MATURE_AGE = 6;

/** The changes between a style's typical age and the age at which it is tired. */
const LIFETIME_SHIFTS = {
  white: { colour: 1.5, colourIntensity: 1.1 },
  rosé: { colour: 1.2, colourIntensity: 0 },
  red: { colour: 1.45, colourIntensity: -0.7 },
} as const;
/** Colour changes at its own rate, however soon the fruit of a simple wine fades. */
const MIN_COLOUR_CHANGE_YEARS = { white: 10, rosé: 4, red: 10 } as const;
const LIFETIME_TANNIN_SHIFT = -1.3;
/** Tannin softens at its own rate, however soon the fruit of a simple wine fades. */
const MIN_TANNIN_SOFTENING_YEARS = 15;
const TIRED_SHIFTS: StepShifts = {
  noseIntensity: -1,
  flavourIntensity: -1,
  finish: -1,
  quality: -1,
};

function getDevelopment(
  years: AgeingYears,
  age: number,
  longevity: number,
): FullScaleValue<'development'> {
  if (age >= years.tired * longevity) return 'tired';
  if (age >= years.mature * longevity) return 'fully developed';
  return age >= years.developing * longevity ? 'developing' : 'youthful';
}

function getReadiness(
  years: AgeingYears,
  age: number,
  longevity: number,
): FullScaleValue<'readiness'> {
  if (age >= years.tired * longevity) return 'too old';
  if (age < (years.ready ?? 0) * longevity) return 'too young';
  const matureAge = years.mature * longevity;
  return age < matureAge && matureAge >= MIN_AGEWORTHY_MATURE_AGE ? 'can age' : 'drink now';
}

/**
 * Development and readiness at `age`, in range notation. `age` defaults to the typical age, and
 * `longevity` multiplies the ages at which the stages start.
 */
export function getStageNotation(
  { years, development }: StyleAgeing,
  age?: number,
  longevity = 1,
): Record<AgeingField, string> {
  if (!years) return { development, readiness: 'drink now' };
  const formatStages = (getStage: typeof getDevelopment | typeof getReadiness) => {
    const stages = AGEING_RATES.map((rate) =>
      getStage(years, age ?? years.typicalAge, longevity * rate),
    );
    return [...new Set(stages)].slice(0, 2).join(' or ');
  };
  return { development: formatStages(getDevelopment), readiness: formatStages(getReadiness) };
}

/** How a bottle of `age` differs from the style at its typical age. */
export function getAgeShifts(
  style: WineStyle,
  age: number | undefined,
  longevity: number,
): StepShifts {
  const { years } = style.ageing;
  if (!years || age === undefined) return {};
  const tiredAge = years.tired * longevity;
  const remainingYears = tiredAge - years.typicalAge;
  const getElapsedFraction = (spanYears: number) =>
    clamp((age - years.typicalAge) / spanYears, -0.4, 1.4);
  const lifeFraction = getElapsedFraction(remainingYears);
  const colourFraction = getElapsedFraction(
    Math.max(remainingYears, MIN_COLOUR_CHANGE_YEARS[style.colour]),
  );
  const { colour, colourIntensity } = LIFETIME_SHIFTS[style.colour];
  return {
    colour: colour * colourFraction,
    colourIntensity: colourIntensity * colourFraction,
    tannin:
      LIFETIME_TANNIN_SHIFT * lifeFraction * Math.min(1, tiredAge / MIN_TANNIN_SOFTENING_YEARS),
    ...(age >= tiredAge && TIRED_SHIFTS),
  };
}
