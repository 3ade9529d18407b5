import { MAX_ABV, type WineColour } from '../../grid';
import { TYPE_TERMS } from '../data/styles/label-terms';
import type { WineType } from '../reveal';
import { listAlternativeTypes } from './alternative-types';
import { type Bottle, readBottle } from './bottle';
import { getKeyWineType, isStillType } from './key-wine-type';
import { hasTerm } from './label';
import { getFallbackStyles } from './lookup';
import { assumeLocalGrapes } from './origin-styles';
import { isLabelledDry } from './sweetness';
import {
  canBeFortified,
  findStylesWhere,
  inferColours,
  inferSpecialType,
  isEvident,
  isOnlyTypeOfOrigin,
  MIN_FORTIFIED_ABV,
  type SpecialType,
} from './type-evidence';
import type { WineDetails, WineStyle, WineTypeAndColour } from './types';

const MIN_CERTAIN_FORTIFIED_ABV = 18;

/** The types and colours that `wine` can be: none for an unknown wine, several if it is unclear. */
export function getPossibleWineTypes(wine: WineDetails): WineTypeAndColour[] {
  const types = getBottleTypes(readBottle(wine));
  const hasType = (expectedType: WineType) => types.some(({ type }) => type === expectedType);
  const isColourUnknown = hasType('white') && hasType('red') && !hasType('rosé');
  return isColourUnknown ? [...types, { type: 'rosé', colour: 'rosé' }] : types;
}

/**
 * The sweet, sparkling or fortified types of a wine whose stated type is only its colour, as
 * "white" is of a Sauternes. Empty where it may be a still wine of that colour.
 */
export function getSpecialTypesOfColour(wine: WineDetails): WineTypeAndColour[] {
  if (!isStillType(wine.type)) return [];
  const bottle = readBottle(wine);
  const types = getBottleTypes({ ...bottle, type: undefined });
  const isStill = ({ type }: WineTypeAndColour) => isStillType(type);
  if (types.some(isStill)) return [];

  const isOnLabel = ({ type }: WineTypeAndColour) =>
    !isStillType(type) &&
    hasTerm(bottle.labelText, TYPE_TERMS[type]) &&
    (type !== 'sweet' || !isLabelledDry(bottle));
  const isFortified =
    (bottle.abv ?? 0) >= MIN_CERTAIN_FORTIFIED_ABV || isOnlyTypeOfOrigin(bottle, 'fortified');
  // A type that is merely usual for the grapes does not overrule the stated one.
  const isCertain = types.some(isOnLabel) || isFortified || !getLikelyTypes(bottle).some(isStill);
  return isCertain ? types : [];
}

export function isFortifiedWine(wine: WineDetails): boolean {
  if (wine.type === 'fortified' || wine.type === 'sparkling') return wine.type === 'fortified';
  const statedTypes = getLikelyTypes(readBottle(wine));
  // A stated type that the origin contradicts, as "red" for a Port, is set aside.
  const possibleTypes =
    statedTypes.length > 0 ? statedTypes : getLikelyTypes(readBottle({ ...wine, type: null }));
  return possibleTypes.length > 0 && possibleTypes.every(({ type }) => type === 'fortified');
}

/** The likely types and, without a stated type, any other that there is a reason to suspect. */
export function getBottleTypes(bottle: Bottle): WineTypeAndColour[] {
  const likelyTypes = getLikelyTypes(bottle);
  if (bottle.type !== undefined) return likelyTypes;
  const alternativeTypes = likelyTypes.flatMap((type) => listAlternativeTypes(bottle, type));
  return deduplicateTypes([...likelyTypes, ...alternativeTypes]);
}

/** The types that the bottle's details point to most directly. Its age is no evidence of type. */
export function getLikelyTypes(bottle: Bottle): WineTypeAndColour[] {
  return deduplicateTypes(resolveTypes({ ...bottle, age: undefined }));
}

function deduplicateTypes(wineTypes: readonly WineTypeAndColour[]): WineTypeAndColour[] {
  const types = new Map<string, WineTypeAndColour>();
  for (const { type, colour } of wineTypes) types.set(`${type} ${colour}`, { type, colour });
  return [...types.values()];
}

function resolveTypes(bottle: Bottle): readonly WineTypeAndColour[] {
  if ((bottle.abv ?? 0) > MAX_ABV) return [];
  if (bottle.type === undefined) return resolveUnstatedType(bottle);
  if (isStillType(bottle.type)) return resolveStillType(bottle, bottle.type);
  return bottle.type === 'sweet' ? resolveSweetType(bottle) : resolveColours(bottle, bottle.type);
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
  const isContradicted = styles.some(
    ({ identifiedBy }) => identifiedBy === 'place' || identifiedBy === 'label',
  );
  const isLabelledFortified =
    canBeFortified(bottle) && hasTerm(bottle.labelText, TYPE_TERMS.fortified);
  return isContradicted || isLabelledFortified ? [] : statedTypes;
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
  const stylesOfColour = grapeStyles.filter(
    (style) => style.colour === colour && (style.type !== 'fortified' || canBeFortified(bottle)),
  );
  return stylesOfColour.length > 0 ? stylesOfColour : [{ type: colour, colour }];
}

function resolveColours(bottle: Bottle, type: SpecialType): readonly WineTypeAndColour[] {
  if (bottle.colour) return [{ type, colour: bottle.colour }];
  // A pink wine of these types says so on its label.
  const isCandidate = (style: WineStyle) => style.type === type && style.colour !== 'rosé';
  const styles = findStylesWhere(bottle, isCandidate);
  const evidentStyles = styles.filter((style) => isEvident(bottle, style));
  if (styles.length > 0) return evidentStyles.length > 0 ? evidentStyles : styles;
  // Sparkling wine is mostly white, whatever the colour of the place's still wine.
  return inferColours(type === 'sparkling' ? bottle : assumeLocalGrapes(bottle), type).map(
    (colour) => ({ type, colour }),
  );
}
