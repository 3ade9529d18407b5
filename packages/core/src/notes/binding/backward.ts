import {
  getJoinedPrevious,
  introducesValue,
  isKind,
  isLabel,
  LEAD_IN_KINDS,
  startsSentence,
} from '../terms/navigation';
import type { Term, TermKind } from '../terms/term';
import { isJoined } from '../text/tokens';
import { LOOSE_DEGREES } from '../vocabulary/degrees';
import { isHeading, isTarget, SCORES, type Candidate } from './scores';

const MAX_BACKWARD_GAP = 16;
const MAX_REMARK_LENGTH = 3;

// prettier-ignore
const BACKWARD_GAP_KINDS: TermKind[] = [
  ...LEAD_IN_KINDS, 'denial', 'excess', 'approximation', 'habit', 'correction', 'between', 'in', 'of', 'to', 'from',
];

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
  if (!isDistantPredicate(degree, target, gap, content)) return 0;
  return introducesValue(target) && gap[0]?.kind === 'verdict' ? SCORES.concluded : SCORES.distant;
}

/** Whether `degree` concludes a remark about `target`: "the finish fades fast, so short". */
function isDistantPredicate(degree: Term, target: Term, gap: Term[], content: Term[]): boolean {
  if (degree.separator === 'colon' || content.some((term) => isLabel(term, 'rim'))) return false;
  const leadIn = gap.find(
    (term) => !isKind(term, ['hedge', 'pronoun', 'relative', 'article', 'in', 'as']),
  );
  // In "the tannins are soft and the price is high", the verb has a subject of its own.
  const leadInSubject = leadIn?.kind === 'copula' ? getJoinedPrevious(leadIn) : undefined;
  const isNoun = isKind(leadInSubject, ['noun', 'aroma', 'label', 'unknown']);
  if (leadInSubject && isNoun && introducesValue(leadInSubject)) return false;

  if (target.kind === 'hue') {
    return leadIn?.kind === 'verdict' && !content.some((term) => isKind(term, ['aroma', 'label']));
  }
  if (isKind(leadIn, ['verdict', 'copula', 'possibility']) || !isJoined(degree)) return true;
  if (content.length > MAX_REMARK_LENGTH || gap.some(startsSentence)) return false;
  return (
    introducesValue(target) || content.every((term) => isKind(term, ['unknown', 'other', 'have']))
  );
}

/** Reads `degree` as describing the previous subject: "the tannins are high". */
export function findBackwardCandidate(degree: Term): Candidate | undefined {
  // "lots of" can only describe what follows it.
  if (degree.text.endsWith(' of')) return undefined;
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
