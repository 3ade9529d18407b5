import type { FULL_SCALES, ScaleField, WineColour } from '../../grid';
import type { WineReveal, WineType } from '../reveal';

/** A reveal, a half-filled form or a catalogue row: any field may be absent or null. */
export type WineDetails = {
  [Field in keyof WineReveal]?: Readonly<WineReveal[Field]> | null;
};

export type FullScaleValue<Field extends ScaleField = ScaleField> =
  (typeof FULL_SCALES)[Field][number];

type Alternatives<Value extends string> =
  Value | `${Value} or ${Value}` | `${Value} or ${Value} or ${Value}`;

/** The accepted steps of a Level 3 scale, typical step first: `'high or medium+'`. */
type RangeNotation<Field extends ScaleField> = Alternatives<FullScaleValue<Field>>;

type OptionalProfileField = 'clarity' | 'tannin';

/** The fields that follow from a style's `ageing`. */
export type AgeingField = 'development' | 'readiness';

/** A style at its `typicalAge`. An omitted `clarity` is clear, and an omitted `tannin` is low. */
type StyleProfile = {
  [Field in Exclude<ScaleField, OptionalProfileField | AgeingField>]: RangeNotation<Field>;
} & { [Field in OptionalProfileField]?: RangeNotation<Field> };

export interface ScaleRange<Field extends ScaleField = ScaleField> {
  typical: FullScaleValue<Field>;
  /** Adjacent steps in ascending order, `typical` among them. */
  accepted: readonly FullScaleValue<Field>[];
}

export type StyleRanges = { [Field in ScaleField]: ScaleRange<Field> };

/** Signed and possibly fractional numbers of steps, by field. */
export type StepShifts = Partial<Record<ScaleField, number>>;

/** Ages in years since the vintage. Each stage starts at its age, inclusive. */
export interface AgeingYears {
  /** The age that the style's profile describes. */
  typicalAge: number;
  /** Below this age the readiness is `too young`. Omitted for a wine that is ready on release. */
  ready?: number;
  developing: number;
  mature: number;
  tired: number;
}

/** A wine that is aged before bottling, such as Sherry, has a fixed `development` and no `years`. */
export type StyleAgeing = { description: string } & (
  | { years: AgeingYears; development?: never }
  | { years?: never; development: RangeNotation<'development'> }
);

interface StyleAromas {
  primary: readonly string[];
  secondary: readonly string[];
  /** Present in a bottle only once it is no longer youthful. */
  tertiary: readonly string[];
}

interface LookAlike {
  styleId: string;
  /** How to tell the two apart, in the student's words. */
  difference: string;
}

export interface WineTypeAndColour {
  type: WineType;
  colour: WineColour;
}

type StyleChapterId =
  | 'principal-whites'
  | 'principal-reds'
  | 'regional-whites'
  | 'regional-reds'
  | 'bordeaux'
  | 'burgundy'
  | 'alsace'
  | 'loire'
  | 'rhone'
  | 'southern-france'
  | 'germany'
  | 'austria-hungary-greece'
  | 'northern-italy'
  | 'central-southern-italy'
  | 'spain'
  | 'portugal'
  | 'usa-canada'
  | 'chile'
  | 'argentina'
  | 'south-africa'
  | 'australia'
  | 'new-zealand'
  | 'sparkling-wines'
  | 'sherry'
  | 'port'
  | 'muscat-madeira'
  | 'winemaking';

export interface WineStyle extends WineTypeAndColour {
  /** Stored in students' histories, so it must never change. */
  id: string;
  name: string;
  chapterId: StyleChapterId;
  /**
   * What identifies a bottle from one of `places` as this style:
   * - `place`: the place alone (Chablis);
   * - `grape`: one of `grapes` in the lead (Marlborough Sauvignon Blanc);
   * - `type`: the type or colour, where it is not the place's usual one (white Hermitage);
   * - `label`: one of `labelWords` (Rioja Gran Reserva).
   */
  identifiedBy: 'place' | 'grape' | 'type' | 'label';
  /** The grapes that can lead the wine, most usual first. */
  grapes: readonly string[];
  /** Wines of this origin and type differ in their grapes, so the place implies none. */
  hasAlternativeGrapes?: true;
  blendingGrapes?: readonly string[];
  /** Omitted for a style that is made in many countries. */
  country?: string;
  /** Names in `PLACES`. Empty for a style that is made throughout `country`, or anywhere. */
  places: readonly string[];
  labelWords: readonly string[];
  /** A vintage year on the bottle counts as one of `labelWords`. */
  isVintageDated?: true;
  /** Typical alcohol, in percent by volume. */
  abv: number;
  profile: StyleProfile;
  aromas: StyleAromas;
  ageing: StyleAgeing;
  /** Why the wine tastes as it does. */
  explanation: string;
  lookAlikes: readonly LookAlike[];
}
