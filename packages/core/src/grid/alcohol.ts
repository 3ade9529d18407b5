import type { ScaleValue } from './scales';

/** Inclusive lower bounds, in percent alcohol by volume. */
export const ALCOHOL_BANDS = {
  unfortified: { medium: 11, high: 14 },
  fortified: { medium: 16.5, high: 18.5 },
} as const;

export const MAX_ABV = 25;

export function getAlcoholStep(abv: number, isFortified = false): ScaleValue<'alcohol'> {
  const bands = isFortified ? ALCOHOL_BANDS.fortified : ALCOHOL_BANDS.unfortified;
  if (abv >= bands.high) return 'high';
  return abv >= bands.medium ? 'medium' : 'low';
}
