import { AFRICA } from './africa';
import { ASIA } from './asia';
import { CENTRAL_EUROPE } from './central-europe';
import { EASTERN_EUROPE } from './eastern-europe';
import { EASTERN_MEDITERRANEAN } from './eastern-mediterranean';
import { FRANCE } from './france';
import { GERMANY } from './germany';
import { ITALY } from './italy';
import { NORTH_AMERICA } from './north-america';
import { NORTHERN_EUROPE } from './northern-europe';
import { OCEANIA } from './oceania';
import type { PlaceDetails } from './place-entry';
import { PORTUGAL } from './portugal';
import { SOUTH_AMERICA } from './south-america';
import { SPAIN } from './spain';

export type * from './place-entry';
export * from './vocabulary';
export * from './well-known';

/** The order resolves a homonym without a country: Orange is Australia's, La Rioja Spain's. */
export const COUNTRY_TREES: readonly PlaceDetails[] = [
  ...OCEANIA,
  FRANCE,
  ITALY,
  SPAIN,
  PORTUGAL,
  GERMANY,
  ...CENTRAL_EUROPE,
  ...NORTHERN_EUROPE,
  ...EASTERN_EUROPE,
  ...EASTERN_MEDITERRANEAN,
  ...AFRICA,
  ...SOUTH_AMERICA,
  ...NORTH_AMERICA,
  ...ASIA,
];
