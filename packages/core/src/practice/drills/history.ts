import type { TastingSummary } from '../../analytics';
import type { FieldKey } from '../../grid';
import { sumBy } from '../../numbers';
import { STRUCTURE_FIELDS } from '../level-ranges';
import type { DrillKind, PracticeRound } from './round';

/** `score` runs from 0 to 1. */
type StyleResult = [styleId: string, score: number];

export interface RoundSummary {
  createdAt: string;
  kind: DrillKind;
  results: StyleResult[];
}

/** By style id, from 0 to 1. A style that the student has never met is absent. */
export type ErrorRates = ReadonlyMap<string, number>;

/** The lines of a real tasting that test the same skill as each drill. */
const FIELDS_BY_DRILL: Record<DrillKind, readonly FieldKey[]> = {
  naming: ['grapeGuess', 'regionGuess'],
  structure: STRUCTURE_FIELDS,
};

function getRoundResults(round: PracticeRound): StyleResult[] {
  if (round.kind === 'naming') {
    return round.items
      .filter(({ answerId }) => answerId !== undefined)
      .map(({ styleId, answerId }) => [styleId, Number(answerId === styleId)]);
  }
  return round.items.flatMap(({ styleId, score }): StyleResult[] =>
    score ? [[styleId, score.percent / 100]] : [],
  );
}

export function summariseRound(round: PracticeRound): RoundSummary {
  return { createdAt: round.createdAt, kind: round.kind, results: getRoundResults(round) };
}

function getTastingResults({ styleId, results }: TastingSummary, kind: DrillKind): StyleResult[] {
  const lines = results.filter(([field]) => FIELDS_BY_DRILL[kind].includes(field));
  if (styleId === undefined || lines.length === 0) return [];
  const totalEarned = sumBy(lines, ([, earned]) => earned);
  const totalPossible = sumBy(lines, ([, , possible]) => possible);
  return [[styleId, totalEarned / totalPossible]];
}

/** A moving average in which a style's latest result weighs as much as all its earlier ones. */
export function getErrorRates(
  kind: DrillKind,
  rounds: readonly RoundSummary[],
  tastings: readonly TastingSummary[],
): ErrorRates {
  const events = [
    ...rounds.filter((round) => round.kind === kind),
    ...tastings.map((tasting) => ({
      createdAt: tasting.createdAt,
      results: getTastingResults(tasting, kind),
    })),
  ].sort((a, b) => Number(a.createdAt > b.createdAt) - Number(a.createdAt < b.createdAt));

  const errorRates = new Map<string, number>();
  for (const [styleId, score] of events.flatMap((event) => event.results)) {
    const error = 1 - score;
    errorRates.set(styleId, ((errorRates.get(styleId) ?? error) + error) / 2);
  }
  return errorRates;
}
