import {
  findNextTerm,
  findTopic,
  getJoinedNext,
  introducesValue,
  isKind,
  isLabel,
  isSubject,
  startsSentence,
  startsWithWord,
} from '../terms/navigation';
import type { Term, TermKind } from '../terms/term';
import { isJoined } from '../text/tokens';
import { LOOSE_DEGREES } from '../vocabulary/degrees';
import { isHeading, isTarget, SCORES, type Candidate } from './scores';

const MAX_FORWARD_GAP = 6;

/** What each word between a degree and a later subject takes off the score. Others block it. */
// prettier-ignore
const FORWARD_GAP_COSTS: Partial<Record<TermKind, number>> = {
  adjective: 0.5, hedge: 1, in: 0.5, of: 1, percentage: 0.5, aroma: 2, unknown: 3,
  and: 1, contrast: 1, article: 2, development: 2, approximation: 1,
};

function getForwardGapCost(term: Term): number | undefined {
  if (term.kind === 'degree') return LOOSE_DEGREES.includes(term.value) ? 1 : undefined;
  if (isLabel(term, 'condition')) return 1;
  // "long on the finish" binds; "high and the finish" does not.
  if (term.kind === 'article' && term.previous?.kind !== 'in') return undefined;
  return FORWARD_GAP_COSTS[term.kind];
}

function scoreForward(degree: Term, target: Term): number {
  if (target.next?.separator === 'colon' && !isSubject(target, 'intensity', 'aromas', 'flavours'))
    return SCORES.weak;
  if (isKind(target.previous, ['and', 'contrast'])) return 0;
  if (!isJoined(target)) {
    const isAdjacent = target.previous === degree || target.previous?.kind === 'hedge';
    return isAdjacent && !isHeading(target) ? SCORES.weak : 0;
  }
  if (isHeading(target)) return isLabel(target.next, 'condition') ? SCORES.weak : SCORES.indirect;
  // In "finish short mousse coarse", the mousse has a description of its own.
  const isDescribed =
    isSubject(target, 'offGrid') && findNextTerm(target, ['hedge'])?.kind === 'adjective';
  return introducesValue(target) || isDescribed ? SCORES.indirect : SCORES.attributive;
}

/** "the vanilla is pronounced on the palate", "the palate is light, crisp acidity" */
function isPredicateOfOther(degree: Term): boolean {
  const topic = findTopic(degree);
  if (topic?.next?.kind !== 'copula' || !introducesValue(topic)) return false;
  if (topic.kind === 'aroma') return startsWithWord(degree.next, 'preposition');
  return isSubject(topic, 'palate') && degree.next?.separator === 'comma';
}

/** Whether `degree` and the word after it are a whole item of a list: "medium oak, soft tannins". */
function endsAtNextWord(degree: Term): boolean {
  const noun = getJoinedNext(degree);
  if (!isKind(noun, ['aroma', 'unknown']) || degree.value === 'long') return false;
  return !isJoined(noun?.next) || noun?.next?.kind === 'and';
}

/** Reads `degree` as describing the next subject: "high, chalky tannins". */
export function findForwardCandidate(degree: Term): Candidate | undefined {
  if (isPredicateOfOther(degree) || endsAtNextWord(degree)) return undefined;
  let cost = 0;
  let term = degree.next;
  for (let count = 0; term && count <= MAX_FORWARD_GAP; count += 1, term = term.next) {
    // A recogniser may put a full stop at every pause: "High. Acidity."
    const isFragment = term.previous === degree && startsSentence(degree) && !isJoined(term.next);
    if ((term.separator === 'sentence' && !isFragment) || term.separator === 'colon')
      return undefined;
    if (isTarget(term)) {
      return { direction: 'forward', target: term, score: scoreForward(degree, term) - cost };
    }
    const termCost = getForwardGapCost(term);
    if (termCost === undefined || startsSentence(term)) return undefined;
    cost += termCost + (isJoined(term) ? 0 : 1);
  }
  return undefined;
}
