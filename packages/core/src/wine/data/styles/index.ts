import type { WineStyle } from '../../styles/types';
import { ALSACE_JURA_STYLES } from './alsace-jura';
import { ARGENTINA_STYLES } from './argentina';
import { AUSTRALIA_STYLES } from './australia';
import { AUSTRIA_STYLES } from './austria';
import { BORDEAUX_STYLES } from './bordeaux';
import { BURGUNDY_STYLES } from './burgundy';
import { CANADA_STYLES } from './canada';
import { CENTRAL_ITALY_STYLES } from './central-italy';
import { CHILE_STYLES } from './chile';
import { FRENCH_SPARKLING_STYLES } from './french-sparkling';
import { GERMANY_STYLES } from './germany';
import { GREECE_STYLES } from './greece';
import { HUNGARY_STYLES } from './hungary';
import { INTERNATIONAL_RED_STYLES } from './international-reds';
import { INTERNATIONAL_ROSE_AND_SWEET_STYLES } from './international-rose-and-sweet';
import { INTERNATIONAL_WHITE_STYLES } from './international-whites';
import { ITALIAN_SPARKLING_STYLES } from './italian-sparkling';
import { LOIRE_STYLES } from './loire';
import { MUSCAT_MADEIRA_STYLES } from './muscat-madeira';
import { NEW_ZEALAND_STYLES } from './new-zealand';
import { NORTH_EAST_ITALY_STYLES } from './north-east-italy';
import { OTHER_COUNTRIES_STYLES } from './other-countries';
import { OTHER_SPARKLING_STYLES } from './other-sparkling';
import { PIEDMONT_LOMBARDY_STYLES } from './piedmont-lombardy';
import { PORT_STYLES } from './port';
import { PORTUGAL_STYLES } from './portugal';
import { RHONE_STYLES } from './rhone';
import { SHERRY_STYLES } from './sherry';
import { SOUTH_AFRICA_STYLES } from './south-africa';
import { SOUTH_WEST_FRANCE_STYLES } from './south-west-france';
import { SOUTHERN_FRANCE_STYLES } from './southern-france';
import { SOUTHERN_ITALY_STYLES } from './southern-italy';
import { SPAIN_STYLES } from './spain';
import { UNITED_STATES_STYLES } from './united-states';

/** Of two styles that fit a bottle equally well, the one listed first is taken. */
export const STYLES: readonly WineStyle[] = [
  ...BORDEAUX_STYLES,
  ...SOUTH_WEST_FRANCE_STYLES,
  ...BURGUNDY_STYLES,
  ...ALSACE_JURA_STYLES,
  ...LOIRE_STYLES,
  ...RHONE_STYLES,
  ...SOUTHERN_FRANCE_STYLES,
  ...GERMANY_STYLES,
  ...AUSTRIA_STYLES,
  ...HUNGARY_STYLES,
  ...GREECE_STYLES,
  ...PIEDMONT_LOMBARDY_STYLES,
  ...NORTH_EAST_ITALY_STYLES,
  ...CENTRAL_ITALY_STYLES,
  ...SOUTHERN_ITALY_STYLES,
  ...SPAIN_STYLES,
  ...PORTUGAL_STYLES,
  ...OTHER_COUNTRIES_STYLES,
  ...UNITED_STATES_STYLES,
  ...CANADA_STYLES,
  ...CHILE_STYLES,
  ...ARGENTINA_STYLES,
  ...SOUTH_AFRICA_STYLES,
  ...AUSTRALIA_STYLES,
  ...NEW_ZEALAND_STYLES,
  ...FRENCH_SPARKLING_STYLES,
  ...ITALIAN_SPARKLING_STYLES,
  ...OTHER_SPARKLING_STYLES,
  ...SHERRY_STYLES,
  ...PORT_STYLES,
  ...MUSCAT_MADEIRA_STYLES,
  ...INTERNATIONAL_WHITE_STYLES,
  ...INTERNATIONAL_RED_STYLES,
  ...INTERNATIONAL_ROSE_AND_SWEET_STYLES,
];
