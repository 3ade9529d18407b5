import { getYear } from '../../calendar';
import { projectOntoScale, SCALE_FIELDS, type GridValues } from '../../grid';
import { getBlindGrid, getCalledValues, getExpectedValues, type Tasting } from '../../tasting';
import {
  EVIDENCE_FIELDS,
  findGuessedGrape,
  getTellingCalls,
  isGrapeGuessCorrect,
  isGrapePlaceholder,
  isStyleAtLevel,
  matchRegionGuess,
  rankStyles,
  referenceKey,
  type ReferenceKey,
  resolveAromas,
  type TellingCalls,
  type WineReveal,
  type WineStyle,
} from '../../wine';
import { findClues, type Clues } from '../clues';
import { getTastingReference } from './style-guide-key';

const BEST_FIT_COUNT = 3;
const MIN_SCALE_CALL_COUNT = 5;
/** Scale calls and aromas together. Dozens of styles fit a shorter note equally well. */
const MIN_EVIDENCE_COUNT = 8;

export type Verdict =
  /** The note fits the wine, and grape and region were right. */
  | 'sound'
  /** The note fits the wine. No identification was asked for, or the guide cannot judge it. */
  | 'described'
  /** Wrong calls led to another wine, and no identification was asked for. */
  | 'misdescribed'
  /** The note fits the wine, and only the grape was right. */
  | 'originMissed'
  /** The note fits the wine, and no grape was called. */
  | 'noConclusion'
  /** The note fits the wine, and also the wrong grape that was called. */
  | 'closeCall'
  /** The note fits the wine better than the grape that was called. */
  | 'reasoningError'
  /** The grape was right, although the note fits other wines better. */
  | 'unsupportedAnswer'
  /** Wrong calls led to another wine, and the conclusion followed them. */
  | 'palateError'
  /** Wrong calls led to another wine, and the conclusion was a third one or absent. */
  | 'palateAndConclusionError'
  /** No wrong call led away from the wine, but the note lacks what singles it out. */
  | 'missingEvidence';

export interface Assessment {
  verdict: Verdict;
  trueStyle: WineStyle;
  /** The style that the note fits best, which may be `trueStyle`. */
  bestFit: WineStyle;
  /** What separates `trueStyle` from `bestFit`. */
  tellingCalls: TellingCalls;
  /** The style of a wrong conclusion, and what in the student's own note speaks against it. */
  guess?: { style: WineStyle; clues: Clues };
}

export interface NoteDiagnosis {
  /** Best first. */
  bestFits: WineStyle[];
  /** Absent where the guide has no style for the wine, or only an approximate one. */
  assessment?: Assessment;
}

type RevealedTasting = Tasting & { wine: WineReveal };

function hasEnoughEvidence(grid: GridValues): boolean {
  const scaleCallCount = EVIDENCE_FIELDS.filter((field) => grid[field] !== undefined).length;
  const evidenceCount = scaleCallCount + resolveAromas(grid).length;
  return scaleCallCount >= MIN_SCALE_CALL_COUNT && evidenceCount >= MIN_EVIDENCE_COUNT;
}

/** The tasting's own key overrules the guide, so that the advice never contradicts the marks. */
function findTellingCalls(
  { level, wine, grade }: RevealedTasting,
  grid: GridValues,
  reference: ReferenceKey,
  rivalStyle: WineStyle,
): TellingCalls {
  const { style } = reference;
  const input = { level, grid, wine, answerKey: (grade ?? reference).answerKey };
  const key = getExpectedValues(input);
  const ranges = { ...reference.ranges };
  for (const field of SCALE_FIELDS) {
    const value = key[field];
    if (value && value !== projectOntoScale(field, ranges[field].typical, level, style.colour)) {
      Object.assign(ranges, { [field]: { typical: value, accepted: [value] } });
    }
  }

  const telling = getTellingCalls(getCalledValues(input), level, style, rivalStyle, ranges);
  const keyAromas = resolveAromas(key).map(({ name }) => name);
  return {
    calls: telling.calls.filter(({ field, call }) => call ?? key[field]),
    missedAromas: telling.missedAromas.filter(
      (name) => keyAromas.length === 0 || keyAromas.includes(name),
    ),
    misleadingAromas: telling.misleadingAromas.filter((name) => !keyAromas.includes(name)),
  };
}

function findGuessedStyle({ day }: Tasting, grid: GridValues, { type, colour, grapes }: WineStyle) {
  const grape = findGuessedGrape(grid.grapeGuess ?? '');
  if (!grape) return undefined;
  const findStyle = (region?: string) => {
    const reference = referenceKey({ grapes: [grape.name], region, type, colour }, getYear(day));
    return reference?.isApproximate ? undefined : reference?.style;
  };
  const isRightGrape = isGrapeGuessCorrect(grape.name, grapes);
  // The right grape without an origin has no rival: its general style includes the true one.
  if (isRightGrape && !grid.regionGuess) return undefined;
  return findStyle(grid.regionGuess) ?? findStyle();
}

/** One aroma alone is too slight to fault a conclusion. */
function isDecisive({ calls, aromas }: Clues): boolean {
  return calls.length > 0 || aromas.length > 1;
}

/** The verdict on a wrong grape after a note that fits the wine. Blame needs evidence. */
function judgeWrongGrape(
  grapeGuess: string,
  { trueStyle, guess }: Pick<Assessment, 'trueStyle' | 'guess'>,
): Verdict {
  if (guess) return isDecisive(guess.clues) ? 'reasoningError' : 'closeCall';
  if (isGrapeGuessCorrect(grapeGuess, trueStyle.grapes)) return 'closeCall';
  const grape = findGuessedGrape(grapeGuess);
  const hasWrongColour = grape && trueStyle.type === (grape.colour === 'white' ? 'red' : 'white');
  return hasWrongColour ? 'reasoningError' : 'described';
}

function decideVerdict(
  { wine, skipsIdentification }: RevealedTasting,
  { grapeGuess = '', regionGuess = '' }: GridValues,
  bestFits: WineStyle[],
  { trueStyle, tellingCalls, guess }: Omit<Assessment, 'verdict'>,
): Verdict {
  const trueIndex = bestFits.indexOf(trueStyle);
  const betterFits = trueIndex === -1 ? bestFits : bestFits.slice(0, trueIndex);
  const trueGrapes = wine.grapes.every(isGrapePlaceholder) ? trueStyle.grapes : wine.grapes;
  const isGrapeRight = isGrapeGuessCorrect(grapeGuess, trueGrapes);
  const followsNote = betterFits.some(({ grapes }) => isGrapeGuessCorrect(grapeGuess, grapes));

  if (trueIndex !== -1) {
    if (skipsIdentification) return 'described';
    const isRegionRight = matchRegionGuess(regionGuess, wine) === 'region';
    if (isGrapeRight) return isRegionRight ? 'sound' : 'originMissed';
    if (isGrapePlaceholder(grapeGuess)) return 'noConclusion';
    return followsNote ? 'closeCall' : judgeWrongGrape(grapeGuess, { trueStyle, guess });
  }
  if (isGrapeRight) return 'unsupportedAnswer';
  const hasWrongCall =
    tellingCalls.calls.some(({ call }) => call) || tellingCalls.misleadingAromas.length > 0;
  if (!hasWrongCall) return 'missingEvidence';
  if (skipsIdentification) return 'misdescribed';
  return followsNote ? 'palateError' : 'palateAndConclusionError';
}

/**
 * Traces the blind calls to the styles that they fit, among those of the tasting's level.
 * Undefined before the reveal, and for a note with too few calls to point anywhere.
 */
export function diagnoseNote(tasting: Tasting): NoteDiagnosis | undefined {
  const { wine, level } = tasting;
  const grid = getBlindGrid(tasting);
  if (!wine || !hasEnoughEvidence(grid)) return undefined;

  const reference = getTastingReference(tasting);
  const bestFits = rankStyles(grid, level)
    .map(({ style }) => style)
    .filter((style) => style === reference?.style || isStyleAtLevel(style, level))
    .slice(0, BEST_FIT_COUNT);
  const [bestFit] = bestFits;
  if (!bestFit || !reference || reference.isApproximate) return { bestFits };

  const trueStyle = reference.style;
  const revealedTasting = { ...tasting, wine };
  const tellingCalls = findTellingCalls(revealedTasting, grid, reference, bestFit);
  const guessedStyle = findGuessedStyle(tasting, grid, trueStyle);
  // Length tells a wine's quality, so it rules no grape out.
  const identifyingCalls = { ...grid, finish: undefined };
  const guess =
    guessedStyle && guessedStyle !== trueStyle
      ? { style: guessedStyle, clues: findClues(identifyingCalls, level, trueStyle, guessedStyle) }
      : undefined;
  const findings = { trueStyle, bestFit, tellingCalls, guess };
  const verdict = decideVerdict(revealedTasting, grid, bestFits, findings);
  return { bestFits, assessment: { ...findings, verdict } };
}
