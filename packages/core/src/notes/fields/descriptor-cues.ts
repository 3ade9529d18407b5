import {
  findNext,
  findPrevious,
  getJoinedNext,
  introducesValue,
  isKind,
  isSubject,
  listPreceding,
} from '../terms/navigation';
import type { Term } from '../terms/term';
import { LIST_GAP_KINDS, type DescriptorList } from './descriptor-lists';

export type DescriptorField = 'aromaNotes' | 'flavourNotes';

const MAX_CUE_DISTANCE = 14;

/** The field that a word such as "nose" or "flavours" points to. */
export function getCueField(term: Term | undefined): DescriptorField | undefined {
  if (isSubject(term, 'nose', 'aromas', 'noseIntensity')) return 'aromaNotes';
  return isSubject(term, 'palate', 'flavours', 'flavourIntensity') ? 'flavourNotes' : undefined;
}

/** Whether `cue` is either half of "aromas and flavours" or "the nose and on the palate". */
export function isPairedCue(cue: Term): boolean {
  const before = findPrevious(cue, ['in', 'article']);
  const after = getJoinedNext(cue);
  const partner =
    (before?.kind === 'and' || before?.kind === 'or' ? getCueField(before.previous) : undefined) ??
    (after?.kind === 'and' ? getCueField(findNext(after, ['in', 'article'])) : undefined);
  return partner !== undefined && partner !== getCueField(cue);
}

/** The nearest cue before `list` in its sentence: "flavours of ripe peach". */
export function findLeadingCue({ first }: DescriptorList): Term | undefined {
  return listPreceding(first, MAX_CUE_DISTANCE).find(getCueField);
}

/** The cue that closes `list`, unless it opens what follows: "peach flavours", "peach on the nose". */
export function findTrailingCue({ last }: DescriptorList): Term | undefined {
  const link = findNext(last, ['noun', 'adjective']);
  const cue = link?.kind === 'in' ? findNext(link, ['hedge', 'article']) : link;
  if (!cue || !getCueField(cue) || introducesValue(cue)) return undefined;
  const isPrepositional = link?.kind === 'in' || /^(?:on|in) /.test(cue.text);
  if (!isPrepositional && !isSubject(cue, 'aromas', 'flavours')) return undefined;

  const next = getJoinedNext(cue);
  if (!next || isKind(next, ['and', 'with', 'contrast', 'excess'])) return cue;
  // The nose comes before the palate, so "on the nose" after a list opens no new section.
  if (isPrepositional) return isSubject(cue, 'nose') && last.section === 'nose' ? cue : undefined;
  return next.kind === 'of' || findNext(cue, LIST_GAP_KINDS)?.kind === 'aroma' ? undefined : cue;
}
