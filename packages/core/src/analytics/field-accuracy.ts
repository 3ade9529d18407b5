import { getFields, type FieldKey } from '../grid';
import { calculatePercent } from '../marks';
import type { TastingSummary } from './tasting-summary';

export interface FieldAccuracy {
  field: FieldKey;
  /** Points earned of points possible. A blank call earns none. */
  percent: number;
  blankCount: number;
}

/** The fields that were scored at least once, the weakest first. */
export function listFieldAccuracy(tastings: TastingSummary[]): FieldAccuracy[] {
  const totals = new Map(
    getFields('L3').map((field) => [field, { earned: 0, possible: 0, blankCount: 0 }]),
  );
  for (const { results } of tastings) {
    for (const [field, earned, possible, userValue] of results) {
      const total = totals.get(field);
      if (!total) continue;
      total.earned += earned;
      total.possible += possible;
      if (userValue === null) total.blankCount += 1;
    }
  }
  return [...totals]
    .filter(([, { possible }]) => possible > 0)
    .map(([field, { earned, possible, blankCount }]) => ({
      field,
      percent: calculatePercent(earned, possible),
      blankCount,
    }))
    .sort((a, b) => a.percent - b.percent);
}
