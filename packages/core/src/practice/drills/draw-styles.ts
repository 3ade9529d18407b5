import type { Level } from '../../grid';
import { shuffleByWeight, type Random } from '../../random';
import { getLevelStyles, getStyle, type WineStyle } from '../../wine';
import type { ErrorRates } from './history';

/** A style that was missed once falls to this rate after two right answers. */
const MAX_KNOWN_ERROR_RATE = 0.25;
const WEAK_STYLE_PROBABILITY = 0.5;
/** Relative to a style that the student has never met. */
const KNOWN_STYLE_WEIGHT = 0.25;

/** A real bottle may be of a style above the level; its grape's classic then stands for it. */
function findLevelStyle(styleId: string, levelStyles: WineStyle[]): WineStyle | undefined {
  const style = getStyle(styleId);
  if (!style || levelStyles.includes(style)) return style;
  const relatives = levelStyles.filter(
    ({ type, grapes }) => type === style.type && grapes[0] === style.grapes[0],
  );
  return relatives.find(({ chapterId }) => chapterId === style.chapterId) ?? relatives[0];
}

function getWeakStyleWeights(errorRates: ErrorRates, levelStyles: WineStyle[]) {
  const weights = new Map<WineStyle, number>();
  for (const [styleId, errorRate] of errorRates) {
    const style = findLevelStyle(styleId, levelStyles);
    if (!style) continue;
    // The level style's own results come first, or no drill could clear a relative's error.
    const weight = errorRates.get(style.id) ?? errorRate;
    if (weight > MAX_KNOWN_ERROR_RATE) weights.set(style, weight);
  }
  return weights;
}

/** Undefined when `weights` is empty. */
function drawByWeight(weights: Map<WineStyle, number>, random: Random): WineStyle | undefined {
  const [entry] = shuffleByWeight([...weights], ([, weight]) => weight, random);
  return entry?.[0];
}

/** Draws distinct styles of `level`: about half weak ones, and the rest mostly new ones. */
export function drawStyles(
  count: number,
  level: Level,
  errorRates: ErrorRates,
  random: Random,
): WineStyle[] {
  const levelStyles = getLevelStyles(level);
  const weakWeights = getWeakStyleWeights(errorRates, levelStyles);
  const allWeights = new Map(
    levelStyles.map((style) => [style, errorRates.has(style.id) ? KNOWN_STYLE_WEIGHT : 1]),
  );

  const styles: WineStyle[] = [];
  while (styles.length < count) {
    const isWeakDraw = weakWeights.size > 0 && random() < WEAK_STYLE_PROBABILITY;
    const style = drawByWeight(isWeakDraw ? weakWeights : allWeights, random);
    if (!style) break;
    styles.push(style);
    weakWeights.delete(style);
    allWeights.delete(style);
  }
  return styles;
}
