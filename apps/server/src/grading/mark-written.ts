import type { MarkWrittenRequest, MarkWrittenResponse } from '@coach/core/api';
import { sumBy } from '@coach/core/numbers';
import type { Examiner } from './examiner';

/** The examiner only says which points were made. The score and `missed` follow from that. */
export async function markWritten(
  examiner: Examiner,
  request: MarkWrittenRequest,
  signal: AbortSignal,
): Promise<MarkWrittenResponse> {
  const madeIndexes = new Set(await examiner.findMadePoints(request, signal));
  const points = request.points.map((point, index) => ({ ...point, index }));
  const madePoints = points.filter(({ index }) => madeIndexes.has(index));
  const missedPoints = points.filter(({ index }) => !madeIndexes.has(index));
  return {
    ...examiner.source,
    score: sumBy(madePoints, (point) => point.marks),
    madePointIndexes: madePoints.map((point) => point.index),
    missed: missedPoints.map((point) => point.text),
    modelAnswer: request.modelAnswer,
  };
}
