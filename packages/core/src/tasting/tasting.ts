import { z } from 'zod';
import type { Moment } from '../calendar';
import { type UngradedReason, ungradedReasonSchema, waitingReasonSchema } from '../grading';
import { gridValuesSchema, type GridValues, type Level } from '../grid';
import { createRecordDates, datedRecordSchema } from '../record';
import { wineRevealSchema, type WineReveal } from '../wine';
import { createGrade, gradeSchema, rescoreGrade, type SourcedKey } from './grade';
import { createNote, editNote, noteSchema, type NoteEdit } from './note';
import { revealDraftSchema, type RevealDraft } from './reveal-form';
import { scoreTasting, type Score } from './score';
import { getTutorWineType } from './tutor-wine-type';
import { isSameWine } from './wine-identity';

export const tastingSchema = datedRecordSchema.extend({
  ...noteSchema.shape,
  status: z.enum(['draft', 'revealed', 'waiting', 'graded', 'ungraded']),
  /** Absent from a waiting tasting until an attempt to send it has failed. */
  waitingReason: waitingReasonSchema.optional(),
  /** On a graded tasting, why the grading service's key did not replace the style guide's. */
  ungradedReason: ungradedReasonSchema.optional(),
  /** True from an edit of a waiting tasting until `resumeGrading` queues it again. */
  isGradingPaused: z.boolean().optional(),
  revealDraft: revealDraftSchema.optional(),
  wine: wineRevealSchema.optional(),
  grade: gradeSchema.optional(),
  /** The tutor's key as entered so far. It marks nothing until the student applies it. */
  tutorNote: noteSchema.optional(),
  /** The calls as they stood at the reveal; present only while `grid` differs from them. */
  blindGrid: gridValuesSchema.optional(),
  /** The student says that the edits after the reveal only correct what the app misheard. */
  wasMisheard: z.boolean().optional(),
});
export type Tasting = z.infer<typeof tastingSchema>;

export function createTasting(
  id: string,
  user: { id: string; level: Level },
  now: Moment,
): Tasting {
  return {
    ...createNote(user.level),
    id,
    userId: user.id,
    ...createRecordDates(now),
    status: 'draft',
  };
}

function setStatus(tasting: Tasting, status: Tasting['status'], now: Moment): Tasting {
  const { waitingReason, ungradedReason, isGradingPaused, ...rest } = tasting;
  return { ...rest, status, updatedAt: now.instant };
}

/** A student who has begun to type the wine's details has seen the label. */
function hasSeenWine({ wine, revealDraft }: Tasting): boolean {
  return wine !== undefined || Boolean(revealDraft?.grapes) || Boolean(revealDraft?.region);
}

function isSameGrid(first: GridValues, second: GridValues): boolean {
  const fields = gridValuesSchema.keyof().options;
  return fields.every((field) => String(first[field]) === String(second[field]));
}

/** Takes a waiting tasting out of the queue, which would otherwise send a request for each edit. */
function pauseGrading(tasting: Tasting, now: Moment): Tasting {
  if (tasting.status !== 'waiting') return tasting;
  const status = tasting.grade ? 'graded' : 'revealed';
  return { ...setStatus(tasting, status, now), isGradingPaused: true };
}

/** Call it when a run of edits ends. */
export function resumeGrading(tasting: Tasting, now: Moment): Tasting {
  return tasting.isGradingPaused ? setStatus(tasting, 'waiting', now) : tasting;
}

/** A graded tasting is marked again at once against the key that it holds. */
export function editTasting(tasting: Tasting, edit: NoteEdit, now: Moment): Tasting {
  const edited = pauseGrading(
    { ...tasting, ...editNote(tasting, edit), updatedAt: now.instant },
    now,
  );
  if (!hasSeenWine(tasting) || isSameGrid(tasting.grid, edited.grid)) return edited;

  const blindGrid = tasting.blindGrid ?? tasting.grid;
  edited.blindGrid = isSameGrid(blindGrid, edited.grid) ? undefined : blindGrid;
  edited.wasMisheard = undefined;

  const { wine, grade } = edited;
  if (wine && grade) edited.grade = rescoreGrade({ ...edited, wine }, grade, now.instant);
  return edited;
}

/** Leaves `updatedAt` alone: a form that is not submitted yet must not restart a grading request. */
export function setRevealDraft(tasting: Tasting, revealDraft: RevealDraft | undefined): Tasting {
  return { ...tasting, revealDraft };
}

/**
 * An unchanged wine keeps its key and grade, and a changed one needs a new key. A tutor's key
 * describes the glass and not the label, so it is kept and the calls are marked again.
 */
export function revealWine(tasting: Tasting, wine: WineReveal, now: Moment): Tasting {
  const { revealDraft, grade, ...rest } = tasting;
  if (grade && tasting.wine && isSameWine(tasting.wine, wine)) {
    return setStatus({ ...rest, wine, grade }, 'graded', now);
  }
  const revealed = setStatus({ ...rest, wine }, 'revealed', now);
  if (grade?.localSource !== 'tutor') return revealed;
  const wineType = getTutorWineType(wine, grade.answerKey) ?? grade.answerKey.wineType;
  const answerKey = { ...grade.answerKey, wineType };
  return gradeTasting(revealed, { ...grade, answerKey, focusPoints: undefined }, now);
}

export function requestGrading(tasting: Tasting, now: Moment): Tasting {
  return tasting.wine && !tasting.grade ? setStatus(tasting, 'waiting', now) : tasting;
}

/** Asks the grading service to replace a style-guide grade, which stands until a reply arrives. */
export function requestServiceKey(tasting: Tasting, now: Moment): Tasting {
  return tasting.grade?.localSource === 'styleGuide' ? setStatus(tasting, 'waiting', now) : tasting;
}

/** Ends the wait for the grading service. A tasting that has a grade keeps it. */
export function markUngraded(tasting: Tasting, reason: UngradedReason, now: Moment): Tasting {
  if (tasting.status === 'graded') return tasting;
  const status = tasting.grade ? 'graded' : 'ungraded';
  return { ...setStatus(tasting, status, now), ungradedReason: reason };
}

export function gradeTasting(tasting: Tasting, key: SourcedKey, now: Moment): Tasting {
  const { level, grid, wine, skipsIdentification } = tasting;
  if (!wine) throw new Error(`tasting ${tasting.id} cannot be graded: wine is undefined`);
  const grade = createGrade({ level, grid, wine, skipsIdentification }, key, now.instant);
  return { ...setStatus(tasting, 'graded', now), grade };
}

/** Marks `tasting` against the key of `source`, a copy of it with the same wine. No time changes. */
export function copyGrade(tasting: Tasting, source: Tasting): Tasting {
  const { wine, grade, tutorNote } = source;
  if (!wine || !grade) return tasting;
  return {
    ...setStatus(tasting, 'graded', { instant: tasting.updatedAt, day: tasting.day }),
    ...(grade.localSource === 'tutor' && { tutorNote }),
    grade: isSameGrid(tasting.grid, source.grid)
      ? grade
      : rescoreGrade({ ...tasting, wine }, grade, grade.gradedAt),
  };
}

export function setMisheard(tasting: Tasting, wasMisheard: boolean, now: Moment): Tasting {
  return { ...tasting, wasMisheard, updatedAt: now.instant };
}

/** The calls that measure the student's palate. */
export function getBlindGrid({ grid, blindGrid, wasMisheard }: Tasting): GridValues {
  return blindGrid && !wasMisheard ? blindGrid : grid;
}

/** The score of the blind calls against the current wine and key; undefined until graded. */
export function getBlindScore(tasting: Tasting): Score | undefined {
  const { level, wine, grade, skipsIdentification } = tasting;
  const grid = getBlindGrid(tasting);
  if (!wine || !grade || grid === tasting.grid) return grade;
  return scoreTasting({ level, grid, wine, skipsIdentification, answerKey: grade.answerKey });
}
