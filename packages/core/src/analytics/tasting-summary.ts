import { getYear } from '../calendar';
import type { FieldKey } from '../grid';
import { getBlindScore, type GradeLine, type Tasting } from '../tasting';
import { findGuessedGrape, findLeadGrape, referenceKey } from '../wine';

/** A grade line as a tuple, because a long history holds tens of thousands. */
type CallResult = [
  field: FieldKey,
  earned: number,
  possible: number,
  userValue: GradeLine['userValue'],
  keyValue: GradeLine['keyValue'],
];

/** The blind calls of a graded tasting, without its transcript, aromas or advice. */
export interface TastingSummary extends Pick<Tasting, 'id' | 'createdAt' | 'day' | 'level'> {
  scorePercent: number;
  results: CallResult[];
  /** The wine's style in the reference, unless the reference has only an approximate one. */
  styleId?: string;
  /** The main names of the wine's lead grape and of the first grape called, where known. */
  leadGrape?: string;
  calledGrape?: string;
}

/** Null for a tasting that has no grade yet. */
export function summariseTasting(tasting: Tasting): TastingSummary | null {
  const { id, createdAt, day, level, wine } = tasting;
  const score = getBlindScore(tasting);
  if (!wine || !score) return null;
  const reference = referenceKey(wine, getYear(day));
  const grapeCall = score.lines.find((line) => line.fieldKey === 'grapeGuess')?.userValue;
  return {
    id,
    createdAt,
    day,
    level,
    scorePercent: score.percent,
    results: score.lines.map((line) => [
      line.fieldKey,
      line.earned,
      line.possible,
      line.userValue,
      line.keyValue,
    ]),
    styleId: reference?.isApproximate ? undefined : reference?.style.id,
    leadGrape: findLeadGrape(wine.grapes)?.name,
    calledGrape: grapeCall ? findGuessedGrape(String(grapeCall))?.name : undefined,
  };
}
