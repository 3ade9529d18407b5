import { findTopic, getJoinedNext, isKind, isLabel, isName } from '../terms/navigation';
import { setMeaning, type Term } from '../terms/term';
import { isJoined } from '../text/tokens';
import { AMBIGUOUS_NAMES, NAME_ALIASES } from '../vocabulary/names';
import { findRequiredKind, suggestsName } from './evidence';
import { findEntries } from './spelling-index';

/** In letters. A shorter name may be an ordinary word by chance. */
const MIN_DISTINCTIVE_LENGTH = 6;

/** "French oak", "a hint of sherry" and "port-like" describe the wine without placing it. */
function isDescriptive(name: Term): boolean {
  const next = getJoinedNext(name);
  if (name.previous?.kind === 'trace' || next?.value === 'oak') return true;
  if (next?.text === 'like' || next?.text === 'style') return true;
  if (next?.kind === 'in' && next.next?.text === 'style') return true;
  if (!Object.hasOwn(NAME_ALIASES.place, name.text) && !AMBIGUOUS_NAMES.has(name.text))
    return false;
  const modified = isKind(next, ['and', 'or']) ? next?.next?.next : next;
  return (
    (next?.kind === 'unknown' && !findRequiredKind(name, name)) ||
    isKind(modified, ['aroma', 'noun', 'hue']) ||
    isLabel(modified, 'rim') ||
    modified?.value === 'colour'
  );
}

function isUsedAsName(name: Term): boolean {
  if (isDescriptive(name)) return false;
  if (findRequiredKind(name, name)) return true;
  if (name.text === 'us') return name.previous?.text === 'the';
  if (suggestsName(name, name)) return true;
  if (AMBIGUOUS_NAMES.has(name.text)) return false;
  const isEndOfClause = !isJoined(name.next);
  return (
    isEndOfClause ||
    name.text.length >= MIN_DISTINCTIVE_LENGTH ||
    findEntries(name.text).some((entry) => entry.isWellKnown)
  );
}

/** Of a grape and a place with one name, takes the one required, or else the better known. */
function resolveKind(term: Term): void {
  const isAfterFrom = isName(term) && findTopic(term)?.kind === 'from';
  const kind = findRequiredKind(term, term) ?? (isAfterFrom ? 'place' : undefined);
  if (!kind && !isName(term)) return;
  const entry = findEntries(term.text).find((candidate) =>
    kind ? candidate.kind === kind : candidate.kind === 'place' && candidate.isWellKnown,
  );
  if (entry) setMeaning(term, { kind: entry.kind, value: entry.value });
}

/** "A kiwi Pinot" names an origin. At the end of a list of aromas, it is the fruit. */
function isKiwiOrigin(term: Term): boolean {
  return (
    term.text === 'kiwi' &&
    getJoinedNext(term)?.kind === 'grape' &&
    !isKind(term.previous, ['aroma', 'and'])
  );
}

/** Decides from its neighbours whether a word such as "Orange" or "Muscadet" is a name, and of what. */
export function resolveHomonyms(terms: Term[]): void {
  for (const term of terms) {
    if (isKiwiOrigin(term)) setMeaning(term, { kind: 'place', value: 'New Zealand' });
    else if (isName(term) && !isUsedAsName(term))
      setMeaning(term, { kind: 'adjective', value: undefined });
    else if (isName(term) || AMBIGUOUS_NAMES.has(term.text)) resolveKind(term);
  }
}
