import type { WineColour } from '../../grid';
import {
  findCountry,
  findGrape,
  findPlace,
  findTypedPlace,
  type Grape,
  isWithinPlace,
  type Place,
  resolveBlend,
  sortByShare,
} from '../names';
import type { WineType } from '../reveal';
import { isStillType } from './key-wine-type';
import { toLabelText } from './label';
import { readLabelColour } from './label-colour';
import { findAppellationGrape, findCustomaryGrape, findGrapesInText } from './label-grapes';
import type { WineDetails } from './types';

interface BottleGrape {
  grape: Grape;
  /** The stated percentage. */
  share?: number;
}

/** A wine's details, resolved against the grape and place lists. */
export interface Bottle {
  /** The known grapes, largest share first. */
  blend: readonly BottleGrape[];
  hasUnknownGrape: boolean;
  /** The most specific known origin, which may be a country. */
  place?: Place;
  /** The name, the region and the grapes, as a result of `toLabelText`. */
  labelText: string;
  /** The name and the region as label text, two spaces apart and without the names of places. */
  descriptionText: string;
  /** The grapes as label text, with any words beside them: "Dry Riesling". */
  grapeText: string;
  type?: WineType;
  /** As stated, or as printed on the label. */
  colour?: WineColour;
  abv?: number;
  /** Years since the vintage. */
  age?: number;
}

/** `year` is the year of tasting; without it the bottle has no age. */
export function readBottle(wine: WineDetails, year?: number): Bottle {
  const components = resolveBlend(wine.grapes ?? []);
  const name = [wine.name, ...components.map(({ labelledName }) => labelledName)]
    .filter(Boolean)
    .join(', ');
  const place = readPlace({ ...wine, name });
  const title = `${name}, ${wine.region ?? ''}`;
  const descriptionText = [name, wine.region]
    .map((text) => removePlaceNames(toLabelText(text ?? ''), place))
    .join('');
  const blend =
    components.length > 0
      ? sortByShare(components.flatMap(({ grape, share }) => (grape ? [{ grape, share }] : [])))
      : readLabelGrapes(descriptionText, place);
  const labelText = toLabelText([title, place?.name, ...(wine.grapes ?? [])].join(' '));
  const statedColour = isStillType(wine.type) ? wine.type : wine.colour;
  const colour =
    statedColour ?? readLabelColour(title, { blend, place, labelText, descriptionText });
  const namesNoGrape = components.length === 0 && blend.length === 0;
  const customaryGrape = namesNoGrape && place ? findCustomaryGrape(place, colour) : undefined;
  return {
    blend: customaryGrape ? [{ grape: customaryGrape }] : blend,
    hasUnknownGrape: components.some(({ grape }) => !grape),
    place,
    labelText: labelText.replace(' non vintage ', ' '),
    descriptionText,
    grapeText: toLabelText((wine.grapes ?? []).join(' ')),
    type: wine.type ?? undefined,
    colour,
    // Catalogues write 0 for a figure that they lack.
    abv: wine.abv != null && wine.abv > 0 ? wine.abv : undefined,
    age: wine.vintage && year !== undefined ? Math.max(0, year - wine.vintage) : undefined,
  };
}

/** The grape that leads a wine of `colour`: the Viognier in a Syrah does not, wherever it is listed. */
export function getLeadGrape({ blend }: Bottle, colour: WineColour): Grape | undefined {
  const grapeColour = colour === 'white' ? 'white' : 'black';
  return (blend.find(({ grape }) => grape.colour === grapeColour) ?? blend[0])?.grape;
}

/** Shops often give a broad region and leave the appellation in the name. */
function readPlace(wine: WineDetails): Place | undefined {
  const country = wine.country ?? '';
  const statedPlace = findTypedPlace(wine.region ?? '', country) ?? findCountry(country);
  if (!statedPlace) return findPlace(wine.name ?? '');

  let place = statedPlace;
  const words = (wine.name ?? '').split(/\s+/);
  for (const [index, word] of words.entries()) {
    const candidate = findPlace(words.slice(index).join(' '), place.country);
    if (!candidate || !isWithinPlace(candidate, place)) continue;
    const isGrapeName =
      findGrape(word) !== undefined && toLabelText(word) === toLabelText(candidate.name);
    if (!isGrapeName) place = candidate;
  }
  return place;
}

/** Red Mountain names no colour, and Vino Nobile di Montepulciano no grape. */
function removePlaceNames(labelText: string, place: Place | undefined): string {
  if (!place) return labelText;
  const names = [place.name, ...place.synonyms].sort(
    (first, second) => second.length - first.length,
  );
  const text = names.reduce((rest, name) => rest.replace(toLabelText(name), ' '), labelText);
  return place.parents.reduce(removePlaceNames, text);
}

function readLabelGrapes(descriptionText: string, place: Place | undefined): BottleGrape[] {
  const appellationGrape = place && findAppellationGrape(place);
  const grapes = appellationGrape ? [appellationGrape] : findGrapesInText(descriptionText, place);
  return grapes.map((grape) => ({ grape }));
}
