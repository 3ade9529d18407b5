import {
  createRound,
  getErrorRates,
  type DrillKind,
  type PracticeRound,
  type RoundRequest,
} from '@coach/core/practice';
import { useCallback, useMemo } from 'react';
import { from, of, type Observable } from 'rxjs';
import { getNow } from '../../../services/clock';
import { useUser } from '../../../services/use-session';
import type { Database } from '../../../store/database';
import { practiceRounds, practiceRoundSummaries } from '../../../store/practice-rounds';
import { tastingSummaries } from '../../../store/tastings';
import { useLiveQuery } from '../../../store/use-live-query';
import { useRecordEditor, type RecordChange } from '../../../store/use-record-editor';

export type RoundChange = RecordChange<PracticeRound>;

async function drawRound(database: Database, request: RoundRequest): Promise<PracticeRound> {
  const [rounds, tastings] = await Promise.all([
    practiceRoundSummaries.findAll(database),
    tastingSummaries.findAll(database),
  ]);
  return createRound(request, getErrorRates(request.kind, rounds, tastings), getNow(), Math.random);
}

/** Draws once, however often it is subscribed to. */
function observeNewRound(
  database: Database,
  request?: RoundRequest,
): Observable<PracticeRound | null> {
  return request ? from(drawRound(database, request)) : of(null);
}

/** An `id` that is not stored yet is a new round of `kind`, which is stored on its first change. */
export function useRoundEditor(id: string, kind?: DrillKind) {
  const { id: userId, level } = useUser();
  const request = useMemo(() => kind && { id, userId, level, kind }, [id, userId, level, kind]);
  const newRound = useLiveQuery(observeNewRound, request);
  const { record, applyChange, ...saveState } = useRecordEditor(practiceRounds, id, newRound);

  const changeRound = useCallback(
    (change: RoundChange) => {
      const updatedAt = getNow().instant;
      void applyChange((round) => ({ ...change(round), updatedAt }));
    },
    [applyChange],
  );

  const isDrawing = record === null && newRound === undefined;
  return { round: isDrawing ? undefined : record, changeRound, ...saveState };
}
