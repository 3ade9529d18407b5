import {
  findNextTerm,
  findTopic,
  getJoinedNext,
  introducesValue,
  isKind,
  isLabel,
} from '../terms/navigation';
import type { Term } from '../terms/term';
import { AROMA_DEGREES, LOOSE_DEGREES } from '../vocabulary/degrees';
import { findBackwardCandidate } from './backward';
import { canDescribe, isUnusualPairing } from './compatibility';
import { findForwardCandidate } from './forward';
import { SCORES, type Candidate } from './scores';

const UNUSUAL_PAIRING_WEIGHT = 0.4;

/** Whether `degree` describes something that is not on the grid: "medium legs", "light cedar". */
export function describesOtherNoun(degree: Term): boolean {
  const noun = findNextTerm(degree, ['adjective']);
  if (noun?.kind === 'aroma')
    return degree.kind === 'degree' && AROMA_DEGREES.includes(degree.value);
  if (isLabel(noun, 'quality')) return degree.value === 'high' || degree.value === 'low';
  return (
    noun !== undefined && (noun.kind === 'noun' || isLabel(noun, 'rim')) && !introducesValue(noun)
  );
}

function scoreUnbound(degree: Term): number {
  if (degree.kind !== 'degree') return degree.kind === 'percentage' ? SCORES.weak + 1 : 0;
  if (describesOtherNoun(degree)) return SCORES.trailing - 1;
  const topic = findTopic(degree);
  if (topic?.kind === 'correction' || (topic?.kind === 'degree' && topic.isExcluded))
    return SCORES.indirect;
  return isKind(getJoinedNext(degree), ['aroma', 'unknown']) ? SCORES.distant + 1 : 0;
}

/** A word that is not the scale's own ("light acidity", "a muted nose") binds only directly. */
function getMinScore(degree: Term, target: Term): number {
  if (isUnusualPairing(degree, target)) return SCORES.trailing;
  return degree.kind === 'degree' && LOOSE_DEGREES.includes(degree.value) ? SCORES.indirect : 0;
}

/** Lists the plausible readings of `degree`, a degree or a figure. The first leaves it unbound. */
export function listCandidates(degree: Term): Candidate[] {
  const candidates: Candidate[] = [
    { direction: 'none', target: undefined, score: scoreUnbound(degree) },
  ];
  for (const candidate of [findForwardCandidate(degree), findBackwardCandidate(degree)]) {
    if (!candidate?.target || !canDescribe(degree, candidate.target)) continue;
    if (candidate.score <= 0 || candidate.score < getMinScore(degree, candidate.target)) continue;
    const weight = isUnusualPairing(degree, candidate.target) ? UNUSUAL_PAIRING_WEIGHT : 1;
    candidates.push({ ...candidate, score: candidate.score * weight });
  }
  return candidates;
}
