import { WINE_COLOURS, type WineColour } from '../../grid';
import { STYLES } from '../data/styles';
import { TYPE_TERMS } from '../data/styles/label-terms';
import type { WineType } from '../reveal';
import type { Bottle } from './bottle';
import { isStillType } from './key-wine-type';
import { hasTerm } from './label';
import { findOriginStyles, getLabelFit } from './origin-styles';
import { isLabelledDry } from './sweetness';
import type { WineStyle } from './types';

export type SpecialType = Exclude<WineType, WineColour>;

/** In percent by volume. Between the two, a wine may be fortified or not. */
export const MIN_FORTIFIED_ABV = 15;
const MAX_UNFORTIFIED_ABV = 17;

export function canBeFortified({ abv = Infinity }: Bottle): boolean {
  return abv >= MIN_FORTIFIED_ABV;
}

/** True if a bottle from the style's origin can be taken for it without a stated type. */
export function isEvident(bottle: Bottle, style: WineStyle): boolean {
  // Words such as "colheita" and "vintage" choose among fortified styles, but prove no spirit.
  if (style.type === 'fortified' && (style.identifiedBy === 'label' || !canBeFortified(bottle))) {
    return false;
  }
  if (!bottle.colour && style.type === 'white' && bottle.blend[0]?.grape.colour === 'black')
    return false;
  if (style.type === 'sweet' && isLabelledDry(bottle)) return false;
  if (style.identifiedBy === 'place') return true;
  if (style.colour === 'rosé' && !bottle.colour) return false;
  if (getLabelFit(bottle, style) > 0) return true;
  if (style.identifiedBy === 'grape') return bottle.blend.length > 0;
  return isStillType(style.type) && (bottle.blend.length > 0 || bottle.colour !== undefined);
}

export function findStylesWhere(
  bottle: Bottle,
  isCandidate: (style: WineStyle) => boolean,
): readonly WineStyle[] {
  const hasColour = (style: WineStyle) => style.colour === (bottle.colour ?? style.colour);
  return findOriginStyles(
    bottle,
    STYLES.filter((style) => hasColour(style) && isCandidate(style)),
  );
}

export function inferSpecialType(bottle: Bottle): SpecialType | undefined {
  if ((bottle.abv ?? 0) > MAX_UNFORTIFIED_ABV) return 'fortified';
  const labelType = (['fortified', 'sparkling', 'sweet'] as const).find((type) =>
    hasTerm(bottle.labelText, TYPE_TERMS[type]),
  );
  if (labelType && (labelType !== 'fortified' || canBeFortified(bottle))) return labelType;
  if (isOnlyTypeOfOrigin({ ...bottle, blend: [] }, 'fortified')) return 'fortified';
  if (isOnlyTypeOfOrigin(bottle, 'sparkling')) return 'sparkling';
  const hasGrape = (name: string) => bottle.blend.some(({ grape }) => grape.name === name);
  return hasGrape('Pinot Noir') && hasGrape('Chardonnay') ? 'sparkling' : undefined;
}

export function isOnlyTypeOfOrigin(bottle: Bottle, type: SpecialType): boolean {
  const anyColourBottle = { ...bottle, colour: undefined };
  const styles = findStylesWhere(anyColourBottle, (style) =>
    isEvident(style.colour === bottle.colour ? bottle : anyColourBottle, style),
  );
  return styles.length > 0 && styles.every((style) => style.type === type);
}

export function inferColours({ blend }: Bottle, type: SpecialType): readonly WineColour[] {
  const leadGrape = blend[0]?.grape;
  if (!leadGrape) return type === 'sparkling' ? ['white'] : ['white', 'red'];
  if (leadGrape.colour === 'white') return ['white'];
  if (type !== 'sparkling') return ['red'];
  const grapeStyle = STYLES.find(
    (style) =>
      style.type === type && style.colour !== 'rosé' && style.grapes.includes(leadGrape.name),
  );
  if (grapeStyle) return [grapeStyle.colour];
  return blend.some(({ grape }) => grape.colour === 'white') ? ['white'] : WINE_COLOURS;
}
