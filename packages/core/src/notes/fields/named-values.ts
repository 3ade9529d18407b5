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
  startsWithWord,
} from '../terms/navigation';
import type { Term } from '../terms/term';
import { isJoined } from '../text/tokenize';
import { LABELLED_WORDS } from '../vocabulary/values';
import { createCall, type Call } from './call';

type NamedField = 'clarity' | 'development' | 'sweetness' | 'quality';

/** The name of `field` directly after or before the value `term`. */
function findLabel(term: Term, field: NamedField): Term | undefined {
  const topic = findTopic(term);
  // In "very good quality, a good wine for…", the label belongs to the first value.
  const isTopicTaken = getJoinedPrevious(topic)?.kind === field;
  return [getJoinedNext(term), isTopicTaken ? undefined : topic].find(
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
  // "a good wine for a picnic" recommends it without grading it.
  const gradesWine = isLabel(term.next, 'wine') && !isKind(getJoinedNext(term.next), ['for', 'to']);
  return !term.isReasoning && (!isJoined(term.next) || gradesWine);
}

/** Whether a one-word value continues a description: "rich and luscious", "leaves my mouth dry". */
function continuesDescription(term: Term): boolean {
  if (term.text.includes(' ')) return false;
  if (startsWithWord(findPrevious(term, ['hedge']), 'impressionVerb')) return true;
  if (term.kind === 'sweetness' && findNext(term, ['and'])?.kind === 'aroma') return true;
  if (term.next?.kind === 'degree' || isSubject(term.next, 'palate')) return false;
  const before = findPrevious(term, ['hedge', 'and']);
  const isConjoined = isJoined(term) || getJoinedNext(term)?.kind === 'and';
  return isConjoined && isKind(before, ['adjective', 'noun', 'aroma']);
}

function isPassingMention(term: Term): boolean {
  if (term.kind === 'quality') return !isAnnouncedGrade(term);
  return term.isReasoning || continuesDescription(term);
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
