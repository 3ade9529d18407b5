import { doubleMetaphone } from 'double-metaphone';
import { distance } from 'fastest-levenshtein';
import { createLazyGetter } from '../../caching';
import { WELL_KNOWN_GRAPES } from '../data/grapes';
import { WELL_KNOWN_REGIONS } from '../data/places';
import type { BlendComponent } from './blend';
import { findPlace } from './find-place';
import { getGrapeByKey } from './grapes';
import { toNameKey } from './normalise';
import { splitSegments } from './place-mentions';
import type { Place } from './places';

/** Among shorter words, too many are one edit from a name by chance. */
const MIN_KEY_LENGTH = 6;
const MAX_EDIT_COUNT = 2;

function sortLetters(key: string): string {
  return key.split('').sort().join('');
}

/** True after one edit, or after two that keep the name's letters or its sound. */
function isMisspelling(typedKey: string, nameKey: string): boolean {
  const editCount = distance(typedKey, nameKey);
  if (editCount > MAX_EDIT_COUNT) return false;
  return (
    editCount < MAX_EDIT_COUNT ||
    sortLetters(typedKey) === sortLetters(nameKey) ||
    doubleMetaphone(typedKey)[0] === doubleMetaphone(nameKey)[0]
  );
}

/** The returned function gives the only one of `names` that its argument misspells, if any. */
function createSpellingCorrector(names: readonly string[]) {
  const getEntries = createLazyGetter(() => names.map((name) => ({ name, key: toNameKey(name) })));
  return function correctSpelling(text: string): string | undefined {
    const typedKey = toNameKey(text);
    if (typedKey.length < MIN_KEY_LENGTH) return undefined;
    const matches = getEntries().filter(({ key }) => isMisspelling(typedKey, key));
    return matches.length === 1 ? matches[0]?.name : undefined;
  };
}

// Only well-known names are candidates: a near miss of a rare name may be another rare name.
const correctGrapeName = createSpellingCorrector(WELL_KNOWN_GRAPES);
const correctRegionName = createSpellingCorrector(WELL_KNOWN_REGIONS);

/** Gives an unlisted name such as "Reisling" the grape that it misspells. */
export function resolveMisspeltGrape(component: BlendComponent): BlendComponent {
  const name = component.grape ? undefined : correctGrapeName(component.name);
  return name ? { ...component, grape: getGrapeByKey(toNameKey(name)) } : component;
}

/** The region that the first name in `text` misspells, as "Malborough, NZ" does. */
export function findMisspeltRegion(text: string): Place | undefined {
  const [typedName = ''] = splitSegments(text);
  const name = findPlace(typedName) ? undefined : correctRegionName(typedName);
  return name ? findPlace(name) : undefined;
}
