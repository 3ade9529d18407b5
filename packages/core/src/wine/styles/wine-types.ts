import { WINE_COLOURS, type WineColour } from '../../grid';
import { STYLES } from '../data/styles';
import { TYPE_TERMS } from '../data/styles/label-terms';
import type { WineType } from '../reveal';
import { type Bottle, readBottle } from './bottle';
import { getKeyWineType, isStillType } from './key-wine-type';
import { hasTerm } from './label';
import { getFallbackStyles } from './lookup';
import { findOriginStyles, getLabelFit } from './origin-styles';
import type { WineDetails, WineStyle, WineTypeAndColour } from './types';

type SpecialType = Exclude<WineType, WineColour>;

/** In percent by volume. Between the two, a wine may be fortified or not. */
const MIN_FORTIFIED_ABV = 15;
const MAX_UNFORTIFIED_ABV = 17;

/** The types and colours that `wine` can be: none for an unknown wine, several if it is unclear. */
export function getPossibleWineTypes(wine: WineDetails): WineTypeAndColour[] {
  return getBottleTypes(readBottle(wine));
}

export function isFortifiedWine(wine: WineDetails): boolean {
  if (wine.type === 'fortified' || wine.type === 'sparkling') return wine.type === 'fortified';
  const possibleTypes = getPossibleWineTypes(wine);
  return possibleTypes.length > 0 && possibleTypes.every(({ type }) => type === 'fortified');
}

export function getBottleTypes(bottle: Bottle): WineTypeAndColour[] {
  const types = new Map<string, WineTypeAndColour>();
  for (const { type, colour } of resolveTypes(bottle))
    types.set(`${type} ${colour}`, { type, colour });
  return [...types.values()];
}

function resolveTypes(bottle: Bottle): readonly WineTypeAndColour[] {
  if (bottle.type === undefined) return resolveUnstatedType(bottle);
  if (isStillType(bottle.type)) return resolveStillType(bottle, bottle.type);
  return bottle.type === 'sweet' ? resolveSweetType(bottle) : resolveColours(bottle, bottle.type);
}

/** True if a bottle from the style's origin can be taken for it without a stated type. */
function isEvident(bottle: Bottle, style: WineStyle): boolean {
  if (style.type === 'fortified' && (bottle.abv ?? Infinity) < MIN_FORTIFIED_ABV) return false;
  if (!bottle.colour && style.type === 'white' && bottle.blend[0]?.grape.colour === 'black')
    return false;
  if (style.identifiedBy === 'place') return true;
  if (style.colour === 'rosé' && !bottle.colour) return false;
  if (getLabelFit(bottle, style) > 0) return true;
  if (style.identifiedBy === 'grape') return bottle.blend.length > 0;
  return isStillType(style.type) && (bottle.blend.length > 0 || bottle.colour !== undefined);
}

function findStylesWhere(
  bottle: Bottle,
  isCandidate: (style: WineStyle) => boolean,
): readonly WineStyle[] {
  const hasColour = (style: WineStyle) => style.colour === (bottle.colour ?? style.colour);
  return findOriginStyles(
    bottle,
    STYLES.filter((style) => hasColour(style) && isCandidate(style)),
  );
}

/**
 * "White" for a Champagne or a Fino states only the colour, and is refined. For a Sauternes, or
 * "red" for a Port, it contradicts the key's flag, so no type is possible.
 */
function resolveStillType(bottle: Bottle, type: WineColour): readonly WineTypeAndColour[] {
  const styles = findStylesWhere(
    bottle,
    (style) => style.type === type || isEvident(bottle, style),
  );
  const statedTypes = [{ type, colour: type }];
  if (styles.some((style) => style.type === type)) return statedTypes;
  const sameFlagStyles = styles.filter((style) => getKeyWineType(style) === type);
  if (sameFlagStyles.length > 0) return sameFlagStyles;
  return styles.some((style) => style.identifiedBy === 'place') ? [] : statedTypes;
}

/** Shops call Port and Moscato d'Asti sweet wines too. */
function resolveSweetType(bottle: Bottle): readonly WineTypeAndColour[] {
  const isSoldAsSweet = (style: WineStyle) =>
    style.type === 'fortified' || getKeyWineType(style) === 'sweet';
  const styles = findStylesWhere(
    bottle,
    (style) => style.type === 'sweet' || (isSoldAsSweet(style) && isEvident(bottle, style)),
  );
  if (styles.length > 0) return styles;
  const isStrong = (bottle.abv ?? 0) >= MIN_FORTIFIED_ABV;
  const inferredType = inferSpecialType(bottle) ?? (isStrong ? 'fortified' : 'sweet');
  return resolveColours(bottle, inferredType === 'fortified' ? 'fortified' : 'sweet');
}

function resolveUnstatedType(bottle: Bottle): readonly WineTypeAndColour[] {
  const styles = findStylesWhere(bottle, (style) => isEvident(bottle, style));
  if (styles.length > 0 && !styles.some((style) => isStillType(style.type))) return styles;
  const specialType = inferSpecialType(bottle);
  if (specialType) return resolveColours(bottle, specialType);
  if (styles.length > 0) return styles;

  const leadGrape = bottle.blend[0]?.grape;
  const colour = bottle.colour ?? (leadGrape && (leadGrape.colour === 'white' ? 'white' : 'red'));
  if (!colour) return [];
  const grapeStyles = leadGrape ? getFallbackStyles(leadGrape) : [];
  const stylesOfColour = grapeStyles.filter((style) => style.colour === colour);
  return stylesOfColour.length > 0 ? stylesOfColour : [{ type: colour, colour }];
}

function inferSpecialType(bottle: Bottle): SpecialType | undefined {
  if ((bottle.abv ?? 0) > MAX_UNFORTIFIED_ABV) return 'fortified';
  const labelType = (['fortified', 'sparkling', 'sweet'] as const).find((type) =>
    hasTerm(bottle.labelText, TYPE_TERMS[type]),
  );
  if (labelType) return labelType;
  if (isFortifiedOrigin(bottle)) return 'fortified';
  const hasGrape = (name: string) => bottle.blend.some(({ grape }) => grape.name === name);
  return hasGrape('Pinot Noir') && hasGrape('Chardonnay') ? 'sparkling' : undefined;
}

function isFortifiedOrigin(bottle: Bottle): boolean {
  const origin = { ...bottle, blend: [], colour: undefined };
  const styles = findStylesWhere(origin, (style) => isEvident(origin, style));
  return styles.length > 0 && styles.every((style) => style.type === 'fortified');
}

function resolveColours(bottle: Bottle, type: SpecialType): readonly WineTypeAndColour[] {
  if (bottle.colour) return [{ type, colour: bottle.colour }];
  // A pink wine of these types says so on its label.
  const isCandidate = (style: WineStyle) => style.type === type && style.colour !== 'rosé';
  const styles = findStylesWhere(bottle, isCandidate);
  const evidentStyles = styles.filter((style) => isEvident(bottle, style));
  if (styles.length > 0) return evidentStyles.length > 0 ? evidentStyles : styles;
  return inferColours(bottle, type).map((colour) => ({ type, colour }));
}

function inferColours({ blend }: Bottle, type: SpecialType): readonly WineColour[] {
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
