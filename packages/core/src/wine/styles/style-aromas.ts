import { findAroma } from '../aromas';
import { BRIEF_OAK_TERMS, type LabelTier, UNOAKED_TERMS } from '../data/styles/label-terms';
import { hasTerm } from './label';
import type { FullScaleValue, WineStyle } from './types';

const OAK_AROMAS = ['vanilla', 'toast'];

/** The number of primary aromas that outlast the wine's youth. */
const PRIMARY_AROMA_LIMITS = {
  youthful: Infinity,
  developing: Infinity,
  'fully developed': 4,
  tired: 1,
};

/** The aromas that the style shows at any age. */
export function listAllAromas({ aromas }: WineStyle): string[] {
  return [...aromas.primary, ...aromas.secondary, ...aromas.tertiary];
}

/** The aromas that the style shows at a stage of `development`. */
export function listStyleAromas(
  { aromas }: WineStyle,
  development: FullScaleValue<'development'>,
): string[] {
  return [
    ...aromas.primary.slice(0, PRIMARY_AROMA_LIMITS[development]),
    ...aromas.secondary,
    ...(development === 'youthful' ? [] : aromas.tertiary),
  ];
}

/** Adds or removes oak aromas where the label says how the wine was matured. */
export function applyOakTerms(
  aromas: string[],
  style: WineStyle,
  labelText: string,
  tier: LabelTier | undefined,
): string[] {
  const isOakAroma = (name: string) => findAroma(name)?.family === 'oak';
  const isUnoaked = hasTerm(labelText, UNOAKED_TERMS) && !hasTerm(labelText, BRIEF_OAK_TERMS);
  if (isUnoaked) return aromas.filter((name) => !isOakAroma(name));
  const isOaked = tier?.oak === 'always' || tier?.oak === style.type;
  return isOaked && !aromas.some(isOakAroma) ? [...aromas, ...OAK_AROMAS] : aromas;
}
