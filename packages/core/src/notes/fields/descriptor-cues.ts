import {
  findNextTerm,
  findPreviousTerm,
  getJoinedNext,
  introducesValue,
  isKind,
  isSubject,
  listPrecedingTerms,
  startsWithWord,
} from '../terms/navigation';
import type { Term, TermKind } from '../terms/term';
import { LIST_GAP_KINDS, type DescriptorList } from './descriptor-lists';

export type DescriptorField = 'aromaNotes' | 'flavourNotes';

const MAX_CUE_DISTANCE = 14;
// prettier-ignore
const PREDICATE_KINDS: TermKind[] = [
  'noun', 'adjective', 'other', 'unknown', 'to', 'in', 'hedge', 'article',
];

/** The field that a word such as "nose" or "flavours" points to. */
export function getCueField(term: Term | undefined): DescriptorField | undefined {
  if (isSubject(term, 'nose', 'aromas', 'noseIntensity')) return 'aromaNotes';
  return isSubject(term, 'palate', 'flavours', 'flavourIntensity') ? 'flavourNotes' : undefined;
}

/** Whether `cue` is either half of "aromas and flavours" or "the nose and on the palate". */
export function isPairedCue(cue: Term): boolean {
  const before = findPreviousTerm(cue, ['in', 'article']);
  const after = getJoinedNext(cue);
  const partner =
    (before?.kind === 'and' || before?.kind === 'or' ? getCueField(before.previous) : undefined) ??
    (after?.kind === 'and' ? getCueField(findNextTerm(after, ['in', 'article'])) : undefined);
  return partner !== undefined && partner !== getCueField(cue);
}

/** The nearest cue before `list` in its sentence: "flavours of ripe peach". */
export function findLeadingCue({ first }: DescriptorList): Term | undefined {
  return listPrecedingTerms(first, MAX_CUE_DISTANCE).find(getCueField);
}

/** Whether a partial result ends on the next heading: "on the nose cherry plum on the palate". */
function isPendingHeading(cue: Term, list: DescriptorList): boolean {
  const preceding = listPrecedingTerms(list.first, MAX_CUE_DISTANCE);
  const section = preceding[0]?.section;
  if (cue.next || (section !== 'appearance' && section !== 'nose')) return false;
  const isPunctuated = preceding.some(({ separator }) => separator === 'comma');
  // In "lime on the nose peach on the palate", each cue follows its list.
  const hasTrailingCues = findLeadingCue(list)?.previous?.kind === 'aroma';
  return !isPunctuated && !hasTrailingCues;
}

function endsClause(cue: Term): boolean {
  const next = getJoinedNext(cue);
  return !introducesValue(cue) && (!next || isKind(next, ['and', 'with', 'contrast', 'excess']));
}

/** The noun of "peach and melon flavours", unless it starts a list of its own. */
function findHeadNoun({ last }: DescriptorList): Term | undefined {
  const noun = findNextTerm(last, ['noun', 'adjective']);
  if (!noun || !isSubject(noun, 'aromas', 'flavours') || introducesValue(noun)) return undefined;
  const startsList = isKind(findNextTerm(noun, LIST_GAP_KINDS), ['of', 'aroma', 'degree']);
  return endsClause(noun) || !startsList ? noun : undefined;
}

/** The last words of "peach comes through on the palate", unless they open the next section. */
function findLocation(list: DescriptorList): Term | undefined {
  const cue = findNextTerm(list.last, PREDICATE_KINDS);
  if (!cue || !getCueField(cue)) return undefined;
  const hasPreposition =
    startsWithWord(cue, 'preposition') ||
    findPreviousTerm(cue, ['hedge', 'article'])?.kind === 'in';
  return hasPreposition && endsClause(cue) && !isPendingHeading(cue, list) ? cue : undefined;
}

export function findTrailingCue(list: DescriptorList): Term | undefined {
  return findHeadNoun(list) ?? findLocation(list);
}
