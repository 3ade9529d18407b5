import type { GridValues, Level } from '../../grid';
import { STYLES } from '../data/styles';
import { getAromaPenalty, resolveAromas } from './aroma-evidence';
import { EVIDENCE_FIELDS, getCallPenalty } from './call-evidence';
import type { WineStyle } from './types';

export interface RankedStyle {
  style: WineStyle;
  /** From 0 to 1, where 1 means that every call is typical of the style. It is no probability. */
  score: number;
}

/**
 * Ranks every style by its fit to the grid's appearance, nose and palate, best first. Conclusions
 * are never read. Empty for a grid with no such call.
 */
export function rankStyles(grid: GridValues, level: Level): RankedStyle[] {
  const aromas = resolveAromas(grid);
  const calledFields = EVIDENCE_FIELDS.filter((field) => grid[field] !== undefined);
  const callCount = calledFields.length + aromas.length;
  if (callCount === 0) return [];
  return STYLES.map((style) => {
    let penalty = 0;
    for (const field of calledFields) penalty += getCallPenalty(grid, field, level, style);
    for (const aroma of aromas) penalty += getAromaPenalty(aroma, style);
    return { style, score: Math.exp(-penalty / callCount) };
  }).sort((first, second) => second.score - first.score);
}
