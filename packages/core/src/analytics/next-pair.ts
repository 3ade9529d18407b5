import type { Level } from '../grid';
import { groupBy, selectBest } from '../lists';
import { getStyle, getStyleRanges, isStyleAtLevel, STYLES, type WineStyle } from '../wine';
import { listGrapeConfusions, type GrapeConfusion } from './grape-confusions';
import type { TastingSummary } from './tasting-summary';

interface WinePair {
  first: WineStyle;
  second: WineStyle;
  /** How to tell the two apart, if the reference lists them as look-alikes. */
  difference?: string;
}

export interface PairSuggestion extends WinePair {
  /** The mistake that the pair addresses; absent if it was chosen to widen the student's range. */
  confusion?: GrapeConfusion;
  untastedCount: number;
}

function listLookAlikePairs(): WinePair[] {
  return STYLES.flatMap((first) =>
    first.lookAlikes.flatMap(({ styleId, difference }) => {
      const second = getStyle(styleId);
      if (!second) return [];
      return [
        { first, second, difference },
        { first: second, second: first, difference },
      ];
    }),
  );
}

function listConfusionPairs(
  { grape, calledGrape, styleId }: GrapeConfusion,
  lookAlikes: WinePair[],
): WinePair[] {
  const mistaken = getStyle(styleId ?? '') ?? STYLES.find((style) => style.grapes[0] === grape);
  if (!mistaken) return [];
  const calledStyles = STYLES.filter(
    (style) =>
      style !== mistaken &&
      style.grapes[0] === calledGrape &&
      style.type === mistaken.type &&
      style.colour === mistaken.colour,
  );
  const pairs = lookAlikes.filter(
    ({ first, second }) =>
      (first === mistaken || first.grapes[0] === grape) && calledStyles.includes(second),
  );
  if (pairs.length === 0) return calledStyles.map((second) => ({ first: mistaken, second }));
  return [...selectBest(pairs, [({ first }) => Number(first === mistaken)])];
}

/**
 * Two wines to taste side by side: for the student's most frequent grape confusion that is not
 * corrected yet, or else classic look-alikes that they have not tasted. Styles of `level` come first.
 * `tastings` is oldest first.
 */
export function suggestNextPair(
  tastings: TastingSummary[],
  level: Level,
): PairSuggestion | undefined {
  const lookAlikes = listLookAlikePairs();
  const tastedIds = new Set(tastings.map(({ styleId }) => styleId));
  // The styles that many others are compared with are the classics, which shops stock.
  const pairsByStyle = groupBy(lookAlikes, ({ first }) => first);
  const countMentions = (style: WineStyle) => pairsByStyle.get(style)?.length ?? 0;

  const countStylesAtLevel = ({ first, second }: WinePair) =>
    [first, second].filter((style) => isStyleAtLevel(style, level)).length;
  const countUntastedStyles = ({ first, second }: WinePair) =>
    [first, second].filter(({ id }) => !tastedIds.has(id)).length;
  const countAffordableStyles = ({ first, second }: WinePair) =>
    [first, second].filter((style) => getStyleRanges(style).quality.typical !== 'outstanding')
      .length;
  const getMentionProduct = ({ first, second }: WinePair) =>
    countMentions(first) * countMentions(second);

  function selectPair(pairs: WinePair[]) {
    const [pair] = selectBest(pairs, [
      countStylesAtLevel,
      countAffordableStyles,
      countUntastedStyles,
      getMentionProduct,
    ]);
    return pair && { ...pair, untastedCount: countUntastedStyles(pair) };
  }

  for (const confusion of listGrapeConfusions(tastings).filter(({ isCorrected }) => !isCorrected)) {
    const pair = selectPair(listConfusionPairs(confusion, lookAlikes));
    if (pair) return { ...pair, confusion };
  }
  return selectPair(lookAlikes);
}
