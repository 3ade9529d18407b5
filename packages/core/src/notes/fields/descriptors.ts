import {
  findNextTerm,
  findPreviousTerm,
  isKind,
  isLabel,
  listFollowingTerms,
  listPrecedingTerms,
  startsWithWord,
} from '../terms/navigation';
import type { Term } from '../terms/term';
import { createCall, type Call } from './call';
import {
  findLeadingCue,
  findTrailingCue,
  getCueField,
  isPairedCue,
  type DescriptorField,
} from './descriptor-cues';
import { findDescriptorLists, type DescriptorList } from './descriptor-lists';

/** Distances in terms, which stand in for sentences where there is no punctuation. */
const MAX_PREDICTION_DISTANCE = 8;
const MAX_REASON_DISTANCE = 14;
const MAX_CONCLUSION_DISTANCE = 5;

function isConclusion(term: Term): boolean {
  return isKind(term, ['quality', 'readiness', 'grape', 'place']) || isLabel(term, 'quality');
}

/** "it will develop leather and tobacco" names aromas that the wine does not have yet. */
function isPredicted({ first }: DescriptorList): boolean {
  for (const term of listPrecedingTerms(first, MAX_PREDICTION_DISTANCE)) {
    if (term.kind === 'modal') return term.previous?.text !== 'i' && term.previous?.text !== 'you';
    if (term.value === 'potential' || term.value === 'needsTime') return true;
    if (isKind(term, ['correction', 'reason', 'pronoun', 'degree'])) return false;
  }
  return false;
}

/** "Riesling, because of the lime and petrol" */
function followsConclusion({ first }: DescriptorList): boolean {
  const reason = listPrecedingTerms(first, MAX_REASON_DISTANCE).find(
    ({ kind }) => kind === 'reason',
  );
  return (
    reason !== undefined && listPrecedingTerms(reason, MAX_CONCLUSION_DISTANCE).some(isConclusion)
  );
}

/** "the lime and petrol point to Riesling" */
function leadsToConclusion({ first, last }: DescriptorList): boolean {
  // "aromas of lime suggest Riesling" describes the wine as well.
  if (findPreviousTerm(first, ['of', 'adjective'])?.kind === 'subject') return false;
  const verb = findNextTerm(last, ['noun', 'hedge', 'subject']);
  if (!verb || !startsWithWord(verb, 'inferenceVerb')) return false;
  return listFollowingTerms(verb, MAX_CONCLUSION_DISTANCE).some(isConclusion);
}

/** "I'm also getting mint" goes back to the glass, even in the middle of an argument. */
function isAfterthought({ first }: DescriptorList): boolean {
  const preceding = listPrecedingTerms(first, MAX_CONCLUSION_DISTANCE);
  return (
    preceding.some((term) => startsWithWord(term, 'perceptionVerb')) &&
    preceding.some((term) => startsWithWord(term, 'addition'))
  );
}

function isQuotedInArgument(list: DescriptorList): boolean {
  if (followsConclusion(list) || leadsToConclusion(list)) return true;
  return list.first.isReasoning && !isAfterthought(list);
}

/**
 * The offset from which the palate's descriptors are flavours. Before any cue or aroma, "dry, high
 * acid, lemon" is one undivided description.
 */
function findFirstCueOffset(terms: Term[]): number {
  return terms.find((term) => term.section === 'nose' || getCueField(term))?.start ?? Infinity;
}

function selectFields(list: DescriptorList, firstCueOffset: number): DescriptorField[] {
  const trailingCue = findTrailingCue(list);
  const cue = trailingCue ?? findLeadingCue(list);
  if (cue && isPairedCue(cue)) return ['aromaNotes', 'flavourNotes'];
  const isOnPalate = list.first.section !== 'nose' && list.first.start > firstCueOffset;
  return [getCueField(trailingCue) ?? (isOnPalate ? 'flavourNotes' : 'aromaNotes')];
}

/** Reads the aromas and the flavours that the student finds in the wine now. */
export function readDescriptors(terms: Term[]): Call[] {
  const firstCueOffset = findFirstCueOffset(terms);
  const calls: Call[] = [];
  for (const list of findDescriptorLists(terms)) {
    if (isPredicted(list) || isQuotedInArgument(list)) continue;
    for (const field of selectFields(list, firstCueOffset)) {
      for (const term of list.descriptors.filter(({ isExcluded }) => !isExcluded)) {
        calls.push(createCall(field, term.kind === 'aroma' ? term.value : 'grape', term));
      }
    }
  }
  return calls;
}
