import type { Level } from '../../grid';
import { STYLES } from '../data/styles';
import { LEVEL_2_STYLE_IDS, LEVEL_3_STYLE_IDS } from '../data/styles/levels';
import type { WineStyle } from './types';

/** Diploma adds every style with an origin. The rest are catch-alls for marking unusual bottles. */
export function isStyleAtLevel({ id, country }: WineStyle, level: Level): boolean {
  if (level === 'DIP' && country !== undefined) return true;
  return LEVEL_2_STYLE_IDS.includes(id) || (level !== 'L2' && LEVEL_3_STYLE_IDS.includes(id));
}

/** The styles that a student of `level` is expected to know. */
export function getLevelStyles(level: Level): WineStyle[] {
  return STYLES.filter((style) => isStyleAtLevel(style, level));
}
