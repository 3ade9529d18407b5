/** A node of a country's tree. A plain string is a place that has only a name. */
export type PlaceEntry = string | PlaceDetails;

export interface PlaceDetails {
  /** Unique within its country. */
  name: string;
  /** Local names, short forms, and regional designations that cover the same area. */
  synonyms?: readonly string[];
  /** Names of further regions of the same country that the place lies in, wholly or in part. */
  alsoIn?: readonly string[];
  /** A zone that spans several states or provinces, and is too broad to be a wine region. */
  isUmbrellaZone?: true;
  places?: readonly PlaceEntry[];
}
