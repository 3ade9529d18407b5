import {
  findNext,
  findPrevious,
  findTopic,
  followsCorrection,
  getJoinedNext,
  getJoinedPrevious,
  isKind,
  isLabel,
  isSubject,
} from '../terms/navigation';
import type { Term } from '../terms/term';
import { isJoined } from '../text/tokenize';
import { LABELLED_WORDS } from '../vocabulary/values';
import { createCall, type Call } from './call';

type NamedField = 'clarity' | 'development' | 'sweetness' | 'quality';

/** The name of `field` directly after or before the value `term`. */
function findLabel(term: Term, field: NamedField): Term | undefined {
  return [getJoinedNext(term), findTopic(term)].find(
    (candidate) => isKind(candidate, ['label', 'subject']) && candidate?.value === field,
  );
}

/** Whether a grade without the word "quality" is put forward as the verdict. */
function isAnnouncedGrade(term: Term): boolean {
  const topic = findTopic(term);
  if (isLabel(topic, 'wine') || isLabel(topic, 'conclusions')) return true;
  if (
    findPrevious(term, ['copula', 'hedge', 'article', 'pronoun', 'deixis', 'as'])?.kind ===
    'verdict'
  )
    return true;
  const before = getJoinedPrevious(term);
  if (before?.kind === 'noun' || isSubject(before, 'offGrid', 'depth', 'intensity')) return false;
  return !term.isReasoning && (!isJoined(term.next) || isLabel(term.next, 'wine'));
}

function isPassingMention(term: Term): boolean {
  if (term.kind === 'quality') return !isAnnouncedGrade(term);
  const mayDescribeAroma = term.kind === 'sweetness' && findNext(term, ['and'])?.kind === 'aroma';
  return term.isReasoning || mayDescribeAroma;
}

function readNamedValue(term: Term<NamedField>): Call | undefined {
  const label = findLabel(term, term.kind);
  if (term.kind === 'clarity' && term.value === 'clear' && !label) {
    const isAboutWine = term.section === 'appearance' || isLabel(findTopic(term), 'wine');
    if (!isAboutWine && (isJoined(term) || isJoined(term.next))) return undefined;
  }
  const isTentative = isPassingMention(term) && !label && !followsCorrection(term);
  return createCall(term.kind, term.value, term, { label, isTentative });
}

function readLabelledWord(label: Term, field: keyof typeof LABELLED_WORDS): Call | undefined {
  const after = label.next?.kind === 'copula' ? label.next.next : label.next;
  for (const term of [after, label.previous]) {
    const value = term && LABELLED_WORDS[field].get(term.text);
    if (value) return createCall(field, value, term, { label });
  }
  return undefined;
}

/** Reads clarity, colour, development, sweetness and quality, whose values name their own field. */
export function readNamedValues(terms: Term[]): Call[] {
  const calls: Call[] = [];
  for (const term of terms) {
    if (term.isExcluded) continue;
    let call: Call | undefined;
    if (
      term.kind === 'clarity' ||
      term.kind === 'development' ||
      term.kind === 'sweetness' ||
      term.kind === 'quality'
    ) {
      call = readNamedValue(term);
    } else if (term.kind === 'hue' && term.value !== 'other') {
      call = createCall('colour', term.value, term, { isTentative: term.isReasoning });
    } else if (
      term.kind === 'label' &&
      (term.value === 'development' || term.value === 'quality')
    ) {
      call = readLabelledWord(term, term.value);
    }
    if (call) calls.push(call);
  }
  return calls;
}
