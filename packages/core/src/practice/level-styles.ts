import type { Level } from '../grid';
import { STYLES, type WineStyle } from '../wine';

/** The classics: the principal grapes in their best-known homes, and the famous regional wines. */
// prettier-ignore
export const LEVEL_2_STYLE_IDS = [
  'bordeaux-rouge', 'medoc', 'saint-emilion', 'pomerol', 'pessac-leognan-blanc', 'sauternes',
  'chablis', 'cote-de-beaune-white', 'macon', 'pouilly-fuisse',
  'bourgogne-rouge', 'cote-de-nuits', 'beaujolais', 'beaujolais-cru',
  'alsace-riesling', 'alsace-gewurztraminer', 'alsace-pinot-gris',
  'sancerre', 'vouvray-sec', 'vouvray-demi-sec',
  'hermitage', 'crozes-hermitage', 'condrieu', 'cotes-du-rhone', 'chateauneuf-du-pape', 'tavel',
  'languedoc-red', 'provence-rose',
  'mosel-kabinett', 'german-dry-riesling', 'riesling-beerenauslese', 'tokaji-aszu',
  'barolo', 'barbera', 'gavi', 'pinot-grigio', 'soave', 'valpolicella', 'amarone',
  'chianti', 'chianti-classico', 'brunello', 'verdicchio', 'montepulciano-d-abruzzo', 'fiano', 'primitivo',
  'rioja-crianza', 'rioja-reserva', 'ribera-del-duero', 'priorat', 'albarino', 'spanish-rosado',
  'napa-cabernet', 'california-merlot', 'california-zinfandel', 'california-pinot',
  'california-chardonnay', 'white-zinfandel', 'oregon-pinot', 'icewine',
  'chilean-cabernet', 'chilean-carmenere', 'chilean-merlot', 'chilean-sauvignon', 'mendoza-malbec',
  'south-african-chenin', 'pinotage', 'stellenbosch-cabernet',
  'australian-shiraz', 'barossa-shiraz', 'coonawarra-cabernet', 'clare-eden-riesling', 'hunter-semillon',
  'australian-chardonnay', 'marlborough-sauvignon', 'central-otago-pinot',
  'champagne', 'prosecco', 'asti', 'cava',
  'fino', 'amontillado', 'oloroso', 'cream-sherry', 'pedro-ximenez',
  'ruby-port', 'vintage-port', 'aged-tawny-port',
];

/** What Level 3 adds to LEVEL_2_STYLE_IDS. */
// prettier-ignore
export const LEVEL_3_STYLE_IDS = [
  'left-bank-classed-growth', 'pessac-leognan-rouge', 'bordeaux-blanc', 'cahors', 'madiran', 'monbazillac',
  'bourgogne-blanc', 'chablis-cru', 'cote-de-beaune-red',
  'alsace-pinot-blanc', 'alsace-vendanges-tardives',
  'muscadet', 'touraine-sauvignon', 'savennieres', 'coteaux-du-layon', 'chinon', 'rose-d-anjou',
  'cote-rotie', 'northern-rhone-white', 'gigondas', 'southern-rhone-white',
  'pays-d-oc-red', 'bandol', 'picpoul',
  'riesling-spatlese', 'riesling-auslese', 'franken-silvaner', 'spatburgunder',
  'gruner-veltliner', 'austrian-riesling', 'blaufrankisch', 'zweigelt', 'dry-furmint',
  'santorini-assyrtiko', 'naoussa', 'nemea',
  'barbaresco', 'dolcetto', 'alto-adige-pinot-grigio', 'valpolicella-ripasso', 'recioto-della-valpolicella',
  'vino-nobile', 'bolgheri', 'vin-santo', 'taurasi', 'nero-d-avola', 'etna-rosso',
  'rioja-joven', 'rioja-gran-reserva', 'white-rioja', 'toro',
  'spanish-garnacha', 'jumilla-monastrell', 'bierzo', 'rueda',
  'vinho-verde', 'alvarinho', 'douro-red', 'dao-red', 'bairrada-baga', 'alentejo-red',
  'fume-blanc', 'california-cabernet', 'washington-cabernet', 'washington-merlot', 'finger-lakes-riesling',
  'maipo-cabernet', 'chilean-chardonnay', 'uco-malbec', 'torrontes',
  'old-vine-chenin', 'cape-sauvignon', 'cape-chardonnay', 'cape-pinot', 'cape-syrah',
  'hunter-shiraz', 'australian-grenache', 'margaret-river-cabernet', 'australian-cool-chardonnay',
  'new-zealand-chardonnay', 'marlborough-pinot', 'martinborough-pinot', 'hawkes-bay-merlot', 'hawkes-bay-syrah',
  'vintage-champagne', 'rose-champagne', 'loire-sparkling', 'riesling-sekt', 'cap-classique',
  'manzanilla', 'tawny-port', 'lbv-port',
  'muscat-de-beaumes-de-venise', 'rutherglen-muscat',
];

/** Diploma adds every style with an origin. The rest are catch-alls for marking unusual bottles. */
export function isStyleAtLevel({ id, country }: WineStyle, level: Level): boolean {
  if (level === 'DIP' && country !== undefined) return true;
  return LEVEL_2_STYLE_IDS.includes(id) || (level !== 'L2' && LEVEL_3_STYLE_IDS.includes(id));
}

/** The styles that a student of `level` is expected to know. */
export function getLevelStyles(level: Level): WineStyle[] {
  return STYLES.filter((style) => isStyleAtLevel(style, level));
}
