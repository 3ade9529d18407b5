/** Tasting terms that a general recogniser tends to mis-hear. iOS accepts at most 100. */
// prettier-ignore
export const CONTEXTUAL_STRINGS = [
  'medium plus', 'medium minus', 'pale', 'lemon-green', 'ruby', 'garnet', 'tawny', 'pronounced',
  'palate', 'off-dry', 'luscious', 'acidity', 'tannin', 'tannins', 'full-bodied', 'tertiary',
  'flavour intensity', 'lees', 'malolactic', 'botrytis', 'brioche', 'cassis', 'quince', 'lychee',
  'gooseberry', 'clove', 'cedar', 'grape variety',
  'Albariño', 'Assyrtiko', 'Cabernet Franc', 'Cabernet Sauvignon', 'Carménère', 'Chenin Blanc',
  'Gamay', 'Garnacha', 'Gewürztraminer', 'Grenache', 'Grüner Veltliner', 'Malbec', 'Mourvèdre',
  'Nebbiolo', 'Pinot Grigio', 'Pinot Gris', 'Pinot Noir', 'Pinotage', 'Riesling', 'Sangiovese',
  'Sauvignon Blanc', 'Sémillon', 'Shiraz', 'Syrah', 'Tempranillo', 'Torrontés', 'Viognier',
  'Alsace', 'Barbaresco', 'Barolo', 'Barossa', 'Beaujolais', 'Chablis', 'Châteauneuf-du-Pape',
  'Chianti', 'Chinon', 'Coonawarra', 'Côte-Rôtie', 'Côtes du Rhône', 'Douro', 'Marlborough',
  'Médoc', 'Meursault', 'Mosel', 'Muscadet', 'Pauillac', 'Pomerol', 'Pouilly-Fumé', 'Priorat',
  'Rías Baixas', 'Ribera del Duero', 'Rioja', 'Saint-Émilion', 'Sancerre', 'Sauternes', 'Soave',
  'Stellenbosch', 'Tokaji', 'Valpolicella', 'Vouvray', 'Wachau',
];
