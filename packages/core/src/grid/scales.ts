import type { Level } from './levels';

export const WINE_COLOURS = ['white', 'rosé', 'red'] as const;
export type WineColour = (typeof WINE_COLOURS)[number];

const MEDIUM_STEPS = ['medium-', 'medium', 'medium+'] as const;

/** Every value of each scale, in ascending order. Level 3 uses all of them. */
export const FULL_SCALES = {
  clarity: ['clear', 'hazy'],
  colourIntensity: ['pale', 'medium', 'deep'],
  // prettier-ignore
  colour: [
    'lemon-green', 'lemon', 'gold', 'amber',
    'pink', 'salmon', 'orange',
    'purple', 'ruby', 'garnet', 'tawny', 'brown',
  ],
  noseIntensity: ['light', ...MEDIUM_STEPS, 'pronounced'],
  development: ['youthful', 'developing', 'fully developed', 'tired'],
  sweetness: ['dry', 'off-dry', 'medium-dry', 'medium-sweet', 'sweet', 'luscious'],
  acidity: ['low', ...MEDIUM_STEPS, 'high'],
  tannin: ['low', ...MEDIUM_STEPS, 'high'],
  alcohol: ['low', 'medium', 'high'],
  body: ['light', ...MEDIUM_STEPS, 'full'],
  flavourIntensity: ['light', ...MEDIUM_STEPS, 'pronounced'],
  finish: ['short', ...MEDIUM_STEPS, 'long'],
  quality: ['faulty', 'poor', 'acceptable', 'good', 'very good', 'outstanding'],
  readiness: ['too young', 'can age', 'drink now', 'too old'],
} as const;

export type ScaleField = keyof typeof FULL_SCALES;
export const SCALE_FIELDS = Object.keys(FULL_SCALES) as ScaleField[];

/** `medium` sweetness is the one value that exists at Level 2 and not at Level 3. */
export type ScaleValue<Field extends ScaleField = ScaleField> =
  (typeof FULL_SCALES)[Field][number] | (Field extends 'sweetness' ? 'medium' : never);

type LevelScales = { [Field in ScaleField]: readonly ScaleValue<Field>[] };

/** An empty scale means that the level has no such field. */
const SCALES_BY_LEVEL: Record<Level, LevelScales> = {
  L2: {
    ...FULL_SCALES,
    clarity: [],
    colour: FULL_SCALES.colour.filter((value) => value !== 'lemon-green' && value !== 'brown'),
    noseIntensity: ['light', 'medium', 'pronounced'],
    development: [],
    sweetness: ['dry', 'off-dry', 'medium', 'sweet'],
    acidity: ['low', 'medium', 'high'],
    tannin: ['low', 'medium', 'high'],
    body: ['light', 'medium', 'full'],
    flavourIntensity: ['light', 'medium', 'pronounced'],
    finish: ['short', 'medium', 'long'],
    quality: FULL_SCALES.quality.filter((value) => value !== 'faulty'),
    readiness: [],
  },
  L3: FULL_SCALES,
  DIP: {
    ...FULL_SCALES,
    clarity: [],
    development: [],
    sweetness: FULL_SCALES.sweetness.filter((value) => value !== 'luscious'),
    quality: FULL_SCALES.quality.filter((value) => value !== 'faulty'),
  },
};

const HUES_BY_WINE_COLOUR: Record<WineColour, readonly ScaleValue<'colour'>[]> = {
  white: ['lemon-green', 'lemon', 'gold', 'amber', 'brown'],
  rosé: ['pink', 'salmon', 'orange'],
  red: ['purple', 'ruby', 'garnet', 'tawny', 'brown'],
};

/** The replacement for a value that a shorter scale lacks. */
const SHORTER_SCALE_VALUES: Partial<Record<string, ScaleValue>> = {
  'medium-': 'medium',
  'medium+': 'medium',
  'medium-dry': 'medium',
  'medium-sweet': 'medium',
  luscious: 'sweet',
  'lemon-green': 'lemon',
  brown: 'amber',
  faulty: 'poor',
};

export function isScaleField(field: string): field is ScaleField {
  return Object.hasOwn(FULL_SCALES, field);
}

export function getScale<Field extends ScaleField>(
  field: Field,
  level: Level,
): readonly ScaleValue<Field>[] {
  return SCALES_BY_LEVEL[level][field];
}

export function getColourScale(wineColour: WineColour, level: Level): ScaleValue<'colour'>[] {
  return HUES_BY_WINE_COLOUR[wineColour].filter((hue) => getScale('colour', level).includes(hue));
}

/**
 * Maps `value` onto the scale of `level`, or returns undefined if it has no equivalent there.
 * `wineColour` decides whether brown becomes amber or tawny.
 */
export function projectOntoScale<Field extends ScaleField>(
  field: Field,
  value: string,
  level: Level,
  wineColour?: WineColour,
): ScaleValue<Field> | undefined {
  const scale = getScale(field, level);
  const replacement =
    value === 'brown' && wineColour === 'red' ? 'tawny' : SHORTER_SCALE_VALUES[value];
  return scale.find((step) => step === value) ?? scale.find((step) => step === replacement);
}

/**
 * The signed number of steps from `keyValue` to `callValue`: negative when the call is low.
 * Undefined when they differ and either is not a step, which includes the quality `faulty`.
 */
export function getStepOffset(
  field: ScaleField,
  level: Level,
  callValue: unknown,
  keyValue: unknown,
): number | undefined {
  const scale: readonly unknown[] = getScale(field, level);
  const callIndex = scale.indexOf(callValue);
  const keyIndex = scale.indexOf(keyValue);
  if (callIndex === -1 || keyIndex === -1) return undefined;
  if (callIndex !== keyIndex && (callValue === 'faulty' || keyValue === 'faulty')) return undefined;
  return callIndex - keyIndex;
}
