import { findPreviousTerm, findTopic, getJoinedNext, isKind, isLabel } from '../terms/navigation';
import type { Term, TermKind } from '../terms/term';

const IDENTITY_KINDS: TermKind[] = ['grape', 'place', 'year'];
const ANNOUNCING_KINDS: TermKind[] = [
  ...IDENTITY_KINDS,
  'verdict',
  'possibility',
  'correction',
  'from',
];

/** The kind of name that the sentence needs from `first` to `last`: "the grape is …", "Malbec from …". */
export function findRequiredKind(first: Term, last: Term): 'grape' | 'place' | undefined {
  const topic = findTopic(first);
  if (isLabel(topic, 'grape') && topic?.previous?.kind !== 'aroma') return 'grape';
  if (isLabel(topic, 'region')) return 'place';
  if (topic?.kind === 'from' && topic.previous?.kind === 'grape') return 'place';
  const next = getJoinedNext(last);
  const origin = next?.next?.kind === 'article' ? next.next.next : next?.next;
  return next?.kind === 'from' && origin?.kind === 'place' ? 'grape' : undefined;
}

/** Whether a name would be natural from `first` to `last`: "I think it's …", "… 2019". */
export function suggestsName(first: Term, last: Term): boolean {
  if (isKind(last.next, IDENTITY_KINDS)) return true;
  if (first !== last && last.kind === 'unknown' && last.next?.kind === 'from') return true;
  const before = findPreviousTerm(first, ['article', 'hedge', 'adjective']);
  if (!before || isKind(before, ANNOUNCING_KINDS) || isLabel(before, 'conclusions')) return true;
  if (before.kind === 'readiness' || before.kind === 'quality') return first.previous === before;
  return (
    before.kind === 'copula' && !isKind(getSubject(before), ['subject', 'noun', 'aroma', 'unknown'])
  );
}

function getSubject(copula: Term): Term | undefined {
  return copula.text.startsWith('it') ? undefined : copula.previous;
}
