import type { Level } from '../grid';
import { STYLES, type WineStyle } from '../wine';

/** The classics: the principal grapes in their best-known homes, and the famous regional wines. */
// prettier-ignore
export const LEVEL_2_STYLE_IDS = [
  'bordeaux-rouge', 'medoc', 'saint-emilion', 'sauternes',
  'chablis', 'cote-de-beaune-white', 'macon', 'cote-de-nuits', 'beaujolais',
  'alsace-riesling', 'alsace-gewurztraminer', 'alsace-pinot-gris', 'sancerre', 'vouvray-demi-sec',
  'crozes-hermitage', 'condrieu', 'cotes-du-rhone', 'chateauneuf-du-pape', 'tavel', 'provence-rose',
  'mosel-kabinett', 'german-dry-riesling', 'riesling-beerenauslese', 'tokaji-aszu',
  'barolo', 'barbera', 'gavi', 'pinot-grigio', 'soave', 'valpolicella', 'amarone',
  'chianti-classico', 'montepulciano-d-abruzzo', 'primitivo', 'rioja-reserva', 'albarino', 'spanish-rosado',
  'napa-cabernet', 'california-merlot', 'california-zinfandel', 'california-pinot',
  'california-chardonnay', 'white-zinfandel', 'icewine',
  'chilean-cabernet', 'chilean-carmenere', 'chilean-merlot', 'mendoza-malbec',
  'south-african-chenin', 'pinotage',
  'barossa-shiraz', 'coonawarra-cabernet', 'clare-eden-riesling', 'hunter-semillon',
  'australian-chardonnay', 'marlborough-sauvignon', 'central-otago-pinot',
  'champagne', 'prosecco', 'asti', 'cava',
  'fino', 'oloroso', 'pedro-ximenez', 'ruby-port', 'aged-tawny-port',
];

/** What Level 3 adds to LEVEL_2_STYLE_IDS. */
// prettier-ignore
export const LEVEL_3_STYLE_IDS = [
  'left-bank-classed-growth', 'pomerol', 'bordeaux-blanc', 'pessac-leognan-blanc', 'cahors', 'madiran',
  'chablis-cru', 'pouilly-fuisse', 'bourgogne-rouge', 'cote-de-beaune-red', 'beaujolais-cru',
  'alsace-vendanges-tardives',
  'muscadet', 'vouvray-sec', 'savennieres', 'coteaux-du-layon', 'chinon', 'rose-d-anjou',
  'hermitage', 'cote-rotie', 'northern-rhone-white', 'gigondas',
  'languedoc-red', 'bandol', 'picpoul',
  'riesling-spatlese', 'riesling-auslese', 'franken-silvaner', 'spatburgunder',
  'gruner-veltliner', 'austrian-riesling', 'blaufrankisch', 'zweigelt', 'dry-furmint',
  'santorini-assyrtiko', 'naoussa', 'nemea',
  'barbaresco', 'dolcetto', 'alto-adige-pinot-grigio', 'valpolicella-ripasso',
  'chianti', 'brunello', 'bolgheri', 'verdicchio', 'taurasi', 'fiano', 'nero-d-avola', 'etna-rosso',
  'rioja-crianza', 'rioja-gran-reserva', 'white-rioja', 'ribera-del-duero', 'priorat',
  'spanish-garnacha', 'jumilla-monastrell', 'bierzo', 'rueda',
  'vinho-verde', 'douro-red', 'dao-red', 'alentejo-red',
  'fume-blanc', 'oregon-pinot', 'washington-merlot', 'finger-lakes-riesling',
  'maipo-cabernet', 'chilean-sauvignon', 'uco-malbec', 'torrontes',
  'old-vine-chenin', 'stellenbosch-cabernet', 'cape-syrah',
  'australian-shiraz', 'australian-grenache', 'margaret-river-cabernet', 'australian-cool-chardonnay',
  'new-zealand-chardonnay', 'marlborough-pinot', 'hawkes-bay-syrah',
  'vintage-champagne', 'rose-champagne', 'loire-sparkling', 'riesling-sekt', 'cap-classique',
  'amontillado', 'cream-sherry', 'lbv-port', 'vintage-port',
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
