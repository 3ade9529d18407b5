export { type BlendComponent, findGrape, parseBlend } from './blend';
export { findCountry, findPlace } from './find-place';
export { isGrapeGuessCorrect } from './grape-guess';
export { type Grape, GRAPES } from './grapes';
export { resolveMisspeltGrape } from './misspellings';
export { normaliseName } from './normalise';
export { isWithinPlace, type Place, PLACES } from './places';
export { matchRegionGuess } from './region-guess';
export { suggestCountries, suggestGrapes, suggestPlaces } from './suggest';
