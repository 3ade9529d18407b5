import type { ScaleField, ScaleValue } from '../../grid';
import { MEDIUM_WORDS } from './spelling';

const MEDIUM = MEDIUM_WORDS.join('|');

/** A degree is a word for an amount. It means nothing until it is bound to a subject. */
// prettier-ignore
export const DEGREE_PHRASES = {
  low: ['low', 'lo', 'lowish', 'minimal', 'on the low|lower side|end', 'very little', 'barely|hardly any'],
  light: ['light', 'lite', 'lightish', 'lightweight', 'on the light|lighter side|end'],
  faint: ['faint', 'subtle', 'muted', 'weak', 'subdued', 'shy', 'delicate'],
  pale: ['pale', 'pail', 'palish', 'on the pale|paler side'],
  short: ['short', 'shortish', 'brief', 'on the short|shorter side'],
  'medium-': [`${MEDIUM} minus|minors|negative`],
  medium: [MEDIUM, 'moderately', 'middling', 'average', 'mid'],
  'medium+': [`${MEDIUM} plus|pluss|plush|positive plus?`],
  high: ['high', 'highly', 'hi', 'highish', 'sky high', 'on the high|higher side|end', 'through the roof'],
  full: ['full', 'fullish', 'fool', 'fully', 'heavy', 'on the full|fuller side|end'],
  deep: ['deep', 'deeply', 'dark', 'inky', 'impenetrable', 'opaque', 'almost|nearly opaque', 'on the deep|deeper side'],
  long: ['long', 'long lasting', 'longish', 'lengthy', 'on the long|longer side', 'goes on and on', 'goes|lasts on? forever'],
  pronounced: ['pronounced', 'pronounce', 'pron'],
  intense: ['intense', 'powerful', 'strong'],
  plentiful: ['lots|loads|tons|bags of'],
} as const;

/** `range` replaces two degrees that are offered together, as in "medium to full". */
export type Degree = keyof typeof DEGREE_PHRASES | 'range';

/** Degrees that may be mere description, so they never replace a call in the grid's own words. */
export const LOOSE_DEGREES: readonly Degree[] = ['faint', 'intense', 'plentiful'];

/** Degrees that commonly qualify an aroma, as in "light cedar". */
// prettier-ignore
export const AROMA_DEGREES: readonly Degree[] = [
  'low', 'light', 'faint', 'pale', 'high', 'full', 'deep', 'intense',
];

const FIVE_STEPS = { 'medium-': 'medium-', medium: 'medium', 'medium+': 'medium+' } as const;
const THREE_STEPS = { 'medium-': 'medium', medium: 'medium', 'medium+': 'medium' } as const;
// prettier-ignore
const INTENSITY = {
  low: 'light', light: 'light', faint: 'light', ...FIVE_STEPS,
  high: 'pronounced', pronounced: 'pronounced', intense: 'pronounced',
} as const;

/** The value of each degree on each scale. A degree that a scale lacks cannot describe it. */
// prettier-ignore
export const DEGREE_VALUES: { [Field in ScaleField]?: Partial<Record<Degree, ScaleValue<Field>>> } = {
  colourIntensity: { pale: 'pale', light: 'pale', low: 'pale', ...THREE_STEPS, deep: 'deep', intense: 'deep', high: 'deep' },
  noseIntensity: INTENSITY,
  flavourIntensity: INTENSITY,
  sweetness: { medium: 'medium' },
  acidity: { low: 'low', light: 'low', ...FIVE_STEPS, high: 'high', pronounced: 'high', plentiful: 'high' },
  tannin: { low: 'low', light: 'low', ...FIVE_STEPS, high: 'high', pronounced: 'high', full: 'high', plentiful: 'high' },
  alcohol: { low: 'low', light: 'low', ...THREE_STEPS, high: 'high' },
  body: { light: 'light', low: 'light', ...FIVE_STEPS, full: 'full', high: 'full' },
  finish: { short: 'short', ...FIVE_STEPS, long: 'long' },
};
