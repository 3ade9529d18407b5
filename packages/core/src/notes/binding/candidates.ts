import {
  findNext,
  followsCorrection,
  getJoinedNext,
  getJoinedPrevious,
  introducesValue,
  isKind,
  isLabel,
  isSubject,
  LEAD_IN_KINDS,
  startsSentence,
} from '../terms/navigation';
import type { Term, TermKind } from '../terms/term';
import { isJoined } from '../text/tokenize';
import { LOOSE_DEGREES } from '../vocabulary/degrees';
import { canDescribe } from './compatibility';

/** One way to read a degree. `target` is the subject or hue that it would describe. */
export interface Candidate {
  direction: 'forward' | 'backward' | 'none';
  target: Term | undefined;
  score: number;
}

/** How strongly each form suggests a binding. Only the order and rough spacing matter. */
const SCORES = {
  /** "acidity is high", "Acidity: high" */
  stated: 14,
  /** "acidity high", at the start of a clause */
  listed: 12.5,
  /** "high acidity", and equally "high viscosity" */
  attributive: 10,
  /** "acidity high", in mid run */
  trailing: 9,
  /** "pronounced nose", or "sorry, medium plus" */
  indirect: 6,
  /** "crisp acidity, high": the subject already has a description */
  weak: 3,
  /** "the acidity makes my mouth water, so high" */
  distant: 1,
} as const;

const MAX_FORWARD_GAP = 6;
const MAX_BACKWARD_GAP = 16;

/** What each word between a degree and a later subject takes off the score. Others block it. */
// prettier-ignore
const FORWARD_GAP_COSTS: Partial<Record<TermKind, number>> = {
  adjective: 0.5, hedge: 1, in: 0.5, of: 1, percentage: 0.5, aroma: 2, unknown: 3,
  and: 1, contrast: 1, article: 2, development: 2,
};
// prettier-ignore
const BACKWARD_GAP_KINDS: TermKind[] = [
  ...LEAD_IN_KINDS, 'denial', 'excess', 'approximation', 'habit', 'correction', 'between', 'in', 'of', 'to', 'from',
];

function isHeading(term: Term): boolean {
  return isSubject(term, 'appearance', 'nose', 'aromas', 'palate', 'flavours');
}

function isTarget(term: Term): boolean {
  return term.kind === 'subject' || term.kind === 'hue';
}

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
  if (isHeading(target)) return SCORES.indirect;
  return introducesValue(target) ? SCORES.indirect : SCORES.attributive;
}

function findForward(degree: Term): Candidate | undefined {
  let cost = 0;
  let term = degree.next;
  for (let count = 0; term && count <= MAX_FORWARD_GAP; count += 1, term = term.next) {
    if (term.separator === 'sentence' || term.separator === 'colon') return undefined;
    if (isTarget(term)) {
      return { direction: 'forward', target: term, score: scoreForward(degree, term) - cost };
    }
    const termCost = getForwardGapCost(term);
    if (termCost === undefined || startsSentence(term)) return undefined;
    cost += termCost + (isJoined(term) ? 0 : 1);
  }
  return undefined;
}

/** Scores `target` as the subject of a degree that directly follows it, lead-in words aside. */
function scoreAdjacent(target: Term, path: Term[]): number {
  const before = getJoinedPrevious(target);
  const opensClause =
    !before ||
    isKind(before, ['article', 'hedge', 'sweetness', 'for', 'verdict']) ||
    isHeading(before);
  if (path.some(startsSentence)) return opensClause ? SCORES.weak + 1 : 0;
  if (isHeading(target) || target.kind === 'hue') return SCORES.indirect + 1;
  if (introducesValue(target)) return SCORES.stated;
  if (path.some((term) => term.separator === 'comma'))
    return opensClause ? SCORES.indirect : SCORES.weak;
  // "balanced by the tannins medium body" also has an article before the subject.
  if (opensClause)
    return before?.kind === 'article' && path.length === 1 ? SCORES.trailing : SCORES.listed;
  return isKind(before, ['adjective', 'aroma', 'of', 'denial']) ? SCORES.weak : SCORES.trailing;
}

function scoreBackward(degree: Term, target: Term, gap: Term[]): number {
  const path = [...gap, degree];
  const content = gap.filter((term) => !isKind(term, BACKWARD_GAP_KINDS) && !isLabel(term, 'wine'));
  if (content.length === 0) return scoreAdjacent(target, path);

  // "the tannins are ripe and high", "Nose: clean, pronounced"
  const isDescription = content.every(
    (term) =>
      isKind(term, ['adjective', 'and', 'contrast', 'clarity', 'development']) ||
      isLabel(term, 'condition'),
  );
  if (isDescription && !path.some((term) => term.separator === 'sentence')) {
    return introducesValue(target) || isHeading(target) ? SCORES.indirect : SCORES.weak;
  }
  const leadIn = gap.find(
    (term) => !isKind(term, ['hedge', 'pronoun', 'relative', 'article', 'in', 'as']),
  );
  const isAnnounced = isKind(leadIn, ['verdict', 'copula', 'possibility']) || !isJoined(degree);
  const isNear = content.length <= 3 && introducesValue(target) && !path.some(startsSentence);
  const changesTopic =
    target.kind === 'hue' ||
    (leadIn?.kind === 'copula' &&
      isKind(getJoinedPrevious(leadIn), ['noun', 'aroma', 'label', 'unknown']) &&
      leadIn.previous !== undefined &&
      introducesValue(leadIn.previous));
  const isLabelled = degree.separator === 'colon';
  return (isAnnounced || isNear) && !changesTopic && !isLabelled ? SCORES.distant : 0;
}

function findBackward(degree: Term): Candidate | undefined {
  const gap: Term[] = [];
  for (let term = degree.previous; term && gap.length <= MAX_BACKWARD_GAP; term = term.previous) {
    if (isTarget(term)) {
      return { direction: 'backward', target: term, score: scoreBackward(degree, term, gap) };
    }
    if (term.kind === 'degree' && !LOOSE_DEGREES.includes(term.value)) return undefined;
    gap.push(term);
  }
  return undefined;
}

/** Whether `degree` describes something that is not on the grid: "medium legs", "light cedar". */
export function describesOtherNoun(degree: Term): boolean {
  const noun = findNext(degree, ['adjective']);
  if (noun?.kind === 'aroma')
    return !/^(?:medium|pronounced|long|short)/.test(String(degree.value));
  if (isLabel(noun, 'quality')) return degree.value === 'high' || degree.value === 'low';
  return (
    noun !== undefined && (noun.kind === 'noun' || isLabel(noun, 'rim')) && !introducesValue(noun)
  );
}

function scoreUnbound(degree: Term): number {
  if (degree.kind !== 'degree') return degree.kind === 'percentage' ? SCORES.weak + 1 : 0;
  if (describesOtherNoun(degree)) return SCORES.trailing - 1;
  if (followsCorrection(degree)) return SCORES.indirect;
  return isKind(getJoinedNext(degree), ['aroma', 'unknown']) ? SCORES.distant + 1 : 0;
}

/** Lists the plausible readings of `degree`, a degree or a figure. The first leaves it unbound. */
export function listCandidates(degree: Term): Candidate[] {
  const candidates: Candidate[] = [
    { direction: 'none', target: undefined, score: scoreUnbound(degree) },
  ];
  for (const candidate of [findForward(degree), findBackward(degree)]) {
    if (candidate?.target && candidate.score > 0 && canDescribe(degree, candidate.target)) {
      candidates.push(candidate);
    }
  }
  return candidates;
}
