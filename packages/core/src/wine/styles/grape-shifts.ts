import { findGrape, type Grape } from '../names';
import { type Bottle, getLeadGrape } from './bottle';
import { getFallbackStyles } from './lookup';
import { getTypicalIndex } from './ranges';
import type { StepShifts, WineStyle } from './types';

const GRAPE_FIELDS = ['colourIntensity', 'noseIntensity', 'acidity', 'tannin', 'body'] as const;

/** The percentage that the grapes after the first are assumed to make up together. */
const ASSUMED_PARTNER_SHARE = 35;

/** The part of the difference between two grapes that remains when they share an origin. */
const LEAD_GRAPE_WEIGHT = 0.7;

/** `weight` times the difference between the two grapes' usual wines of the style's type. */
function compareGrapes(
  baseGrape: Grape,
  otherGrape: Grape,
  style: WineStyle,
  weight: number,
): StepShifts {
  const [baseStyle, otherStyle] = [baseGrape, otherGrape].map((grape) =>
    getFallbackStyles(grape).find(({ type }) => type === style.type),
  );
  if (!baseStyle || !otherStyle) return {};
  return Object.fromEntries(
    GRAPE_FIELDS.map((field) => [
      field,
      weight * (getTypicalIndex(otherStyle, field) - getTypicalIndex(baseStyle, field)),
    ]),
  );
}

/** A varietal style describes its first grape: a Stellenbosch Merlot is softer than the Cabernet. */
export function getLeadGrapeShifts(bottle: Bottle, style: WineStyle): StepShifts {
  const leadGrape = getLeadGrape(bottle, style.colour);
  const styleGrape = findGrape(style.grapes[0] ?? '');
  const isVarietalStyle = style.identifiedBy === 'grape' || style.hasAlternativeGrapes === true;
  if (!isVarietalStyle || !styleGrape || !leadGrape || !style.grapes.includes(leadGrape.name)) {
    return {};
  }
  return compareGrapes(styleGrape, leadGrape, style, LEAD_GRAPE_WEIGHT);
}

/** One set of shifts for each partner grape, in proportion to its share. */
export function listPartnerShifts(bottle: Bottle, style: WineStyle): StepShifts[] {
  const leadGrape = getLeadGrape(bottle, style.colour);
  if (!leadGrape) return [];
  const partners = bottle.blend.filter(({ grape }) => grape !== leadGrape);
  // The profile of an appellation already allows for its customary blend.
  const assumedShare = style.identifiedBy === 'grape' ? ASSUMED_PARTNER_SHARE / partners.length : 0;
  return partners.map(({ grape, share = assumedShare }) =>
    compareGrapes(leadGrape, grape, style, share / 100),
  );
}
