export { STYLES } from '../data/styles';
export { drawStyleNote } from './draw-note';
export type { StyleMatchLevel } from './find-style';
export { getImpliedGrapes } from './implied-grapes';
export { getStyle } from './lookup';
export { getStyleRanges } from './ranges';
export { type RankedStyle, rankStyles } from './rank-styles';
export { getStyleKey, type ReferenceKey, referenceKey } from './reference-key';
export { getTellingCalls, type TellingCall, type TellingCalls } from './telling-calls';
export type {
  LookAlike,
  ScaleRange,
  StyleChapterId,
  StyleRanges,
  WineDetails,
  WineStyle,
  WineTypeAndColour,
} from './types';
export { getPossibleWineTypes, isFortifiedWine } from './wine-types';
