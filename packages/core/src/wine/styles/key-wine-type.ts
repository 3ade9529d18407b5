import { type AnswerKey, type GridValues, WINE_COLOURS, type WineColour } from '../../grid';
import type { WineType } from '../reveal';
import { getStyleRanges } from './ranges';
import type { WineStyle } from './types';

export function isSweetStep(sweetness: GridValues['sweetness']): boolean {
  return sweetness === 'medium-sweet' || sweetness === 'sweet' || sweetness === 'luscious';
}

/** True for white, rosé and red, whose type is also their colour. */
export function isStillType(type: WineType | null | undefined): type is WineColour {
  return WINE_COLOURS.some((colour) => colour === type);
}

/** The key's flag. A sparkling or fortified wine goes by its colour unless it tastes sweet. */
export function getKeyWineType(
  style: WineStyle,
  sweetness = getStyleRanges(style).sweetness.typical,
): AnswerKey['wineType'] {
  if (isStillType(style.type) || style.type === 'sweet') return style.type;
  return isSweetStep(sweetness) ? 'sweet' : style.colour;
}
