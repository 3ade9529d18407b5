import { createLazyGetter } from '../../caching';
import { AROMA_FAMILIES, AROMA_SYNONYMS } from '../../wine/aromas';
import type { Meaning } from '../terms/term';
import { addPattern, type PhraseIndex } from '../text/phrase-index';
import { normaliseWord } from '../text/tokens';
import { DEGREE_PHRASES } from './degrees';
import { GRAMMAR_PHRASES } from './grammar';
import { ORDINARY_PHRASES } from './ordinary-words';
import { READINESS_PHRASES } from './readiness';
import { SPOKEN_AROMA_PHRASES } from './spoken-aromas';
import { LABEL_PHRASES, SUBJECT_PHRASES } from './subjects';
import {
  CLARITY_PHRASES,
  DEVELOPMENT_PHRASES,
  HUE_PHRASES,
  QUALITY_PHRASES,
  SWEETNESS_PHRASES,
} from './values';

type PhraseTable<Key extends string> = Readonly<Record<Key, readonly string[]>>;

function listAromaPhrases(): PhraseTable<string> {
  const phrases: Record<string, string[]> = {};
  for (const name of AROMA_FAMILIES.flatMap((family) => family.aromas)) {
    const spellings = [name, ...(AROMA_SYNONYMS[name] ?? [])];
    phrases[name] = spellings.map((spelling) => normaliseWord(spelling).replace('-', ' '));
  }
  return phrases;
}

function buildVocabulary(): PhraseIndex<Meaning> {
  const index: PhraseIndex<Meaning> = new Map();
  function addTable<Key extends string>(table: PhraseTable<Key>, toMeaning: (key: Key) => Meaning) {
    for (const key of Object.keys(table) as Key[]) {
      const meaning = toMeaning(key);
      for (const pattern of table[key]) addPattern(index, pattern, meaning);
    }
  }

  // The order settles ties: "lemon" is scanned as a hue, and context may make it an aroma later.
  addTable(DEGREE_PHRASES, (value) => ({ kind: 'degree', value }));
  addTable(SUBJECT_PHRASES, (value) => ({ kind: 'subject', value }));
  addTable(LABEL_PHRASES, (value) => ({ kind: 'label', value }));
  addTable(CLARITY_PHRASES, (value) => ({ kind: 'clarity', value }));
  addTable(HUE_PHRASES, (value) => ({ kind: 'hue', value }));
  addTable(DEVELOPMENT_PHRASES, (value) => ({ kind: 'development', value }));
  addTable(SWEETNESS_PHRASES, (value) => ({ kind: 'sweetness', value }));
  addTable(QUALITY_PHRASES, (value) => ({ kind: 'quality', value }));
  addTable(READINESS_PHRASES, (value) => ({ kind: 'readiness', value }));
  addTable(listAromaPhrases(), (value) => ({ kind: 'aroma', value }));
  addTable(SPOKEN_AROMA_PHRASES, (value) => ({ kind: 'aroma', value }));
  addTable(GRAMMAR_PHRASES, (kind) => ({ kind, value: undefined }) as Meaning);
  addTable(ORDINARY_PHRASES, (kind) => ({ kind, value: undefined }));
  return index;
}

export const getVocabulary = createLazyGetter(buildVocabulary);
