import { findAroma } from '../../wine/aromas';
import {
  findNextTerm,
  findPreviousTerm,
  findTopic,
  getJoinedNext,
  getJoinedPrevious,
  introducesValue,
  isKind,
  isLabel,
  isSubject,
  LEAD_IN_KINDS,
  startsSentence,
} from '../terms/navigation';
import { setMeaning, type Term, type TermKind } from '../terms/term';
import { isJoined } from '../text/tokens';
import { DEGREE_VALUES } from '../vocabulary/degrees';
import { SUBJECTS } from '../vocabulary/subjects';

interface AppearanceState {
  /** No aroma or later section has come since the note or its appearance began. */
  isOpen: boolean;
  /** The note has shown that it is describing the appearance. */
  isAnnounced: boolean;
  hasColour: boolean;
}

const REVISION_KINDS: TermKind[] = [
  ...LEAD_IN_KINDS,
  'correction',
  'denial',
  'contrast',
  'to',
  'or',
];

function describesRim(hue: Term): boolean {
  const after = findNextTerm(hue, ['in', 'article', 'adjective']);
  if (after && isLabel(after, 'rim') && !introducesValue(after)) {
    // In "ruby watery rim" and "core ruby rim garnet", the rim has a description of its own.
    const isCore = isLabel(findTopic(hue), 'core') && getJoinedNext(after)?.kind === 'hue';
    if (!isCore && after.previous?.kind !== 'adjective') return true;
  }
  const before = findPreviousTerm(hue, ['copula', 'hedge', 'article', 'degree']);
  if (before?.kind === 'trace') return true;
  if (!before || !isLabel(before, 'rim') || startsSentence(hue)) return false;
  return introducesValue(before) || !(isLabel(after, 'core') || getJoinedPrevious(before));
}

function isNamedAsColour(hue: Term): boolean {
  const topic = findTopic(hue);
  const after = findNextTerm(hue, ['in', 'article']);
  if (isSubject(after, 'colour', 'appearance') || isLabel(after, 'core')) return true;
  // In "gold in colour, lemon and lime", the word "colour" belongs to the gold.
  if (!topic || !isSubject(topic, 'colour', 'appearance')) return false;
  return introducesValue(topic) || findPreviousTerm(topic, ['in'])?.kind !== 'hue';
}

/** The purple of "ruby with light purple hues". */
function isSecondaryTint(hue: Term, state: AppearanceState): boolean {
  if (!state.isOpen || !state.hasColour || isNamedAsColour(hue) || findAroma(hue.text))
    return false;
  return findPreviousTerm(hue, ['degree', 'adjective', 'article', 'hedge'])?.kind === 'with';
}

/** Whether `hue` corrects or extends the one before: "gold, no, lemon", "lemon to gold". */
function continuesHue(hue: Term): boolean {
  const previous = findPreviousTerm(hue, REVISION_KINDS);
  if (previous?.kind !== 'hue') return false;
  return (
    previous !== hue.previous ||
    hue.separator === 'hyphen' ||
    (hue.separator === 'none' && !findAroma(hue.text))
  );
}

function findDepth(hue: Term): Term | undefined {
  let before = findPreviousTerm(hue, ['adjective', 'of']);
  if (isSubject(before, 'intensity', 'depth')) before = before?.previous;
  return before?.kind === 'degree' && DEGREE_VALUES.colourIntensity?.[before.value]
    ? before
    : undefined;
}

/** Whether a bare `hue` is a thing and not a colour: "we had salmon". */
function isObject(hue: Term): boolean {
  if (!isJoined(hue) || hue.next?.text === 'hue') return false;
  if (hue.value === 'salmon' && hue.previous?.kind === 'unknown') return true;
  return isKind(findPreviousTerm(hue, ['adjective', 'article']), ['have', 'with', 'for']);
}

function isWineColour(hue: Term<'hue'>, state: AppearanceState): boolean {
  const next = getJoinedNext(hue);
  if (isNamedAsColour(hue)) return true;
  if (continuesHue(hue)) return hue.value !== 'other';

  const depth = findDepth(hue);
  const isFirst = state.isOpen && !state.hasColour;
  const modifiesNoun = isKind(next, ['aroma', 'noun']);
  if (hue.value === 'other') return isFirst && (depth !== undefined || state.isAnnounced);
  if (depth?.value === 'pale') return true;
  if (findAroma(hue.text)) return isFruitUsedAsColour(hue, depth, state);
  if (depth) return state.isOpen || !modifiesNoun;
  if (state.hasColour) return false;
  return (state.isOpen && state.isAnnounced) || (!modifiesNoun && !isObject(hue));
}

/** "Lemon" and "orange" are aromas unless the appearance is being described. */
function isFruitUsedAsColour(hue: Term, depth: Term | undefined, state: AppearanceState): boolean {
  const next = getJoinedNext(hue);

  const following = hue.next?.kind === 'and' ? hue.next.next : hue.next;
  const startsAromaList =
    following && isKind(following, ['aroma', 'hue']) && !startsSentence(following);
  if (depth && depth === getJoinedPrevious(hue)) {
    if (state.isOpen) return true;
    const isDepthTaken = depth.previous?.kind === 'subject';
    return !state.hasColour && !startsAromaList && next?.kind !== 'noun' && !isDepthTaken;
  }
  if (!state.isOpen || state.hasColour || isSubject(next, 'aromas', 'flavours')) return false;
  // "Clear and bright. Lemon, lime and pear."
  if (startsAromaList && (startsSentence(hue) || hue.previous?.kind === 'with')) return false;
  return (
    state.isAnnounced || (!startsAromaList && (depth !== undefined || following?.value === 'pale'))
  );
}

function updateState(state: AppearanceState, term: Term): void {
  const section = term.kind === 'subject' ? SUBJECTS[term.value].section : undefined;
  if (
    section === 'appearance' ||
    (state.isOpen && (term.kind === 'clarity' || term.value === 'pale'))
  ) {
    state.isOpen = true;
    state.isAnnounced = true;
  } else if (section || term.kind === 'aroma') {
    state.isOpen = false;
  } else if (term.kind === 'hue') {
    state.hasColour = true;
  } else if (state.hasColour && isSubject(term, 'intensity')) {
    state.isOpen = false;
  }
}

/** Keeps as hues the words that give the wine's colour. The rest become aromas or plain words. */
export function resolveHues(terms: Term[]): void {
  const state: AppearanceState = { isOpen: true, isAnnounced: false, hasColour: false };
  for (const term of terms) {
    if (term.kind === 'hue') {
      const isRim = describesRim(term) || isSecondaryTint(term, state);
      if (isRim || !isWineColour(term, state)) {
        const isTint = isRim && (state.isAnnounced || state.hasColour) && state.isOpen;
        const aroma = isTint ? undefined : findAroma(term.text);
        const kind = isRim ? 'noun' : 'adjective';
        setMeaning(term, aroma ? { kind: 'aroma', value: aroma.name } : { kind, value: undefined });
      }
    }
    updateState(state, term);
  }
}
