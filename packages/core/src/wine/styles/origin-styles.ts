import { selectBest } from '../../lists';
import { STYLES } from '../data/styles';
import { findGrape, type Grape } from '../names';
import { type Bottle, getLeadGrape } from './bottle';
import { getMatchLength } from './label';
import { listsGrape } from './lookup';
import { getPlaceDistance } from './place-distance';
import type { WineStyle } from './types';

const GRAPE_FIT = { none: 0, unknown: 1, partial: 2, principal: 3 } as const;

/** A younger bottle cannot be a vintage-dated style, which is released after years of ageing. */
const MIN_VINTAGE_DATED_AGE = 3;

function getGrapeFit(bottle: Bottle, style: WineStyle): number {
  const leadGrape = getLeadGrape(bottle, style.colour);
  if (!leadGrape) return GRAPE_FIT.unknown;
  if (style.grapes.includes(leadGrape.name)) return GRAPE_FIT.principal;
  return isPartialGrapeFit(bottle, leadGrape, style) ? GRAPE_FIT.partial : GRAPE_FIT.none;
}

function isPartialGrapeFit({ blend }: Bottle, leadGrape: Grape, style: WineStyle): boolean {
  const hasStyleColour = (leadGrape.colour === 'white') === (style.colour === 'white');
  if (style.colour === 'red' && !hasStyleColour) return false;
  // Without shares, the order of a list of grapes does not show which one leads.
  const hasPrincipalGrape = blend.some(
    ({ grape, share }) => share === undefined && style.grapes.includes(grape.name),
  );
  if (style.identifiedBy === 'grape') return hasPrincipalGrape && listsGrape(style, leadGrape);
  // A method such as Icewine applies to any grape of its colour.
  const isMethodStyle = style.identifiedBy === 'label' && style.places.length === 0;
  return listsGrape(style, leadGrape) || hasPrincipalGrape || (isMethodStyle && hasStyleColour);
}

/** Longer label words are more specific: "gran reserva" outranks "reserva". 0 is no match. */
export function getLabelFit({ labelText, age = 0 }: Bottle, style: WineStyle): number {
  const hasVintageDate = style.isVintageDated === true && age >= MIN_VINTAGE_DATED_AGE;
  return Math.max(getMatchLength(labelText, style.labelWords), Number(hasVintageDate));
}

/** Higher is closer. The same for every style when the bottle states no alcohol. */
export function getAlcoholFit({ abv }: Bottle, style: WineStyle): number {
  return abv === undefined ? 0 : -Math.abs(abv - style.abv);
}

/** True if the label names the style, which outranks a style that only the place points to. */
export function isNamedOnLabel(bottle: Bottle, style: WineStyle): boolean {
  const hasDecisiveWords =
    style.identifiedBy === 'label' ||
    (style.identifiedBy !== 'grape' && style.country !== undefined);
  return hasDecisiveWords && getLabelFit(bottle, style) > 0;
}

function matchesOrigin(bottle: Bottle, style: WineStyle): boolean {
  if (style.places.length === 0) {
    const isInCountry = style.country === undefined || style.country === bottle.place?.country;
    return isInCountry && style.identifiedBy !== 'grape' && getLabelFit(bottle, style) > 0;
  }
  if (getPlaceDistance(bottle.place, style) === Infinity) return false;
  return style.identifiedBy !== 'label' || getLabelFit(bottle, style) > 0;
}

/** Of `styles`, those that the bottle's place and label point to most closely. */
export function findOriginStyles(
  bottle: Bottle,
  styles: readonly WineStyle[],
): readonly WineStyle[] {
  const matches = styles.filter(
    (style) => matchesOrigin(bottle, style) && getGrapeFit(bottle, style) !== GRAPE_FIT.none,
  );
  return selectBest(matches, [
    (style) => Number(isNamedOnLabel(bottle, style)),
    (style) => -getPlaceDistance(bottle.place, style),
    (style) => getGrapeFit(bottle, style),
  ]);
}

/** A bottle that names no grape is taken to have its place's: a sweet Vouvray is Chenin too. */
export function assumeLocalGrapes(bottle: Bottle): Bottle {
  if (bottle.blend.length > 0 || bottle.hasUnknownGrape) return bottle;
  const localStyles = findOriginStyles(
    bottle,
    STYLES.filter((style) => style.identifiedBy === 'place'),
  );
  const grapes = localStyles.flatMap((style) =>
    style.grapes.flatMap((name) => findGrape(name) ?? []),
  );
  return { ...bottle, blend: grapes.map((grape) => ({ grape })) };
}
