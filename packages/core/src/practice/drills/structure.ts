import { getStepOffset, type Level } from '../../grid';
import {
  editNote,
  getCalledValues,
  scoreTasting,
  type Note,
  type NoteEdit,
  type Score,
  type ScoringInput,
} from '../../tasting';
import { getStyle, getStyleKey, type WineStyle } from '../../wine';
import { getLevelRanges, type LevelRange } from '../level-ranges';
import type { PracticeRound, StructureItem } from './round';

/** The calls that the drill asks for. As in a tasting, tannin counts only for a dry red. */
export function getDrillRanges(style: WineStyle, level: Level): LevelRange[] {
  const isRed = getStyleKey(style).wineType === 'red';
  return getLevelRanges(style, level).filter(({ field }) => isRed || field !== 'tannin');
}

function findNearestStep({ field, typical, accepted }: LevelRange, level: Level, call?: string) {
  const getDistance = (step: string) => Math.abs(getStepOffset(field, level, call, step) ?? 0);
  return accepted.reduce(
    (nearest, step) => (getDistance(step) < getDistance(nearest) ? step : nearest),
    typical,
  );
}

/** With no bottle, every step of the style's range is right, and steps off count from its edge. */
export function scoreStructure(
  style: WineStyle,
  { level, grid }: Pick<Note, 'level' | 'grid'>,
): Score {
  const input: ScoringInput = {
    level,
    grid,
    // A wine without grapes, origin or vintage has no identification lines.
    wine: { grapes: [], country: '', region: '', source: 'typed', type: style.type },
    answerKey: { wineType: getStyleKey(style).wineType },
  };
  const calls = getCalledValues(input);
  const keyEntries = getDrillRanges(style, level).map(
    (range) => [range.field, findNearestStep(range, level, calls[range.field])] as const,
  );
  const answerKey = { ...input.answerKey, ...Object.fromEntries(keyEntries) };
  return scoreTasting({ ...input, answerKey });
}

function updateUnmarkedItem(
  round: PracticeRound,
  itemIndex: number,
  getNext: (item: StructureItem) => StructureItem,
): PracticeRound {
  if (round.kind !== 'structure') return round;
  return {
    ...round,
    items: round.items.map((item, index) =>
      index === itemIndex && !item.score ? getNext(item) : item,
    ),
  };
}

export function editStructureItem(round: PracticeRound, itemIndex: number, edit: NoteEdit) {
  return updateUnmarkedItem(round, itemIndex, (item) => ({
    ...item,
    note: editNote(item.note, edit),
  }));
}

export function markStructureItem(round: PracticeRound, itemIndex: number) {
  return updateUnmarkedItem(round, itemIndex, (item) => {
    const style = getStyle(item.styleId);
    return { ...item, score: style && scoreStructure(style, item.note) };
  });
}
