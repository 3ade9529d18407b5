import type { TastingSummary } from './tasting-summary';

/** Longer than the calibration window, because one grape comes up in few tastings. */
const CONFUSION_TASTING_COUNT = 100;

export interface GrapeConfusion {
  grape: string;
  calledGrape: string;
  mistakeCount: number;
  /** The wines of `grape` for which any grape was called. */
  wineCount: number;
  /** The style of the wine that was last mistaken. */
  styleId?: string;
  /** The student has named `grape` correctly since the last mistake. */
  isCorrected: boolean;
}

/** The most frequent first, and the latest first among equals. `tastings` is oldest first. */
export function listGrapeConfusions(tastings: TastingSummary[]): GrapeConfusion[] {
  const newestFirst = tastings.slice(-CONFUSION_TASTING_COUNT).reverse();
  const confusions = new Map<string, GrapeConfusion>();
  const namedGrapes = new Set<string>();
  for (const { leadGrape: grape, calledGrape, styleId, results } of newestFirst) {
    if (!grape || !calledGrape) continue;
    if (results.some(([field, earned]) => field === 'grapeGuess' && earned > 0)) {
      namedGrapes.add(grape);
      continue;
    }
    const key = `${grape}/${calledGrape}`;
    const confusion = confusions.get(key) ?? {
      grape,
      calledGrape,
      mistakeCount: 0,
      wineCount: newestFirst.filter((other) => other.leadGrape === grape && other.calledGrape)
        .length,
      styleId,
      isCorrected: namedGrapes.has(grape),
    };
    confusions.set(key, { ...confusion, mistakeCount: confusion.mistakeCount + 1 });
  }
  return [...confusions.values()].sort((a, b) => b.mistakeCount - a.mistakeCount);
}
