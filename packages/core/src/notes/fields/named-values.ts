import type { FieldKey } from '../../grid';
import { isInProse } from '../context/prose';
import {
  findTopic,
  followsCorrection,
  getJoinedNext,
  getJoinedPrevious,
  isKind,
  isLabel,
  startsSentence,
} from '../terms/navigation';
import type { Term } from '../terms/term';
import { isJoined } from '../text/tokens';
import { LABELLED_WORDS } from '../vocabulary/values';
import { isAnchored, isFigurative } from './anchors';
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

function readNamedValue(term: Term<NamedField>, hasFirmCall: boolean): Call | undefined {
  const label = findLabel(term, term.kind);
  if (term.kind === 'clarity' && term.value === 'clear' && !label) {
    const isAboutWine = term.section === 'appearance' || isLabel(findTopic(term), 'wine');
    if (!isAboutWine && (isJoined(term) || isJoined(term.next))) return undefined;
  }
  // "in five years it will be fully developed"
  if (findTopic(term)?.text === 'will') return undefined;
  const isTentative = !label && !followsCorrection(term) && !isAnchored(term, hasFirmCall);
  if (isTentative && isFigurative(term) && !startsSentence(term) && isInProse(term))
    return undefined;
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
  const firmFields = new Set<FieldKey>();
  for (const term of terms) {
    if (term.isExcluded) continue;
    let call: Call | undefined;
    if (
      term.kind === 'clarity' ||
      term.kind === 'development' ||
      term.kind === 'sweetness' ||
      term.kind === 'quality'
    ) {
      call = readNamedValue(term, firmFields.has(term.kind));
    } else if (term.kind === 'hue' && term.value !== 'other') {
      const isTentative = !followsCorrection(term) && !isAnchored(term, firmFields.has('colour'));
      call = createCall('colour', term.value, term, { isTentative });
    } else if (
      term.kind === 'label' &&
      (term.value === 'development' || term.value === 'quality')
    ) {
      call = readLabelledWord(term, term.value);
    }
    if (!call) continue;
    calls.push(call);
    if (!call.isTentative) firmFields.add(call.field);
  }
  return calls;
}
