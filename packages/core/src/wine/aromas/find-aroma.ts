import { createLazyGetter } from '../../caching';
import { foldText } from '../../text';
import { AROMA_FAMILIES, AROMA_SYNONYMS, type AromaCluster } from '../data/aromas';
import { toSingular } from './singular';

export interface Aroma {
  name: string;
  family: string;
  cluster: AromaCluster;
}

function createKey(text: string): string {
  return foldText(text)
    .split(/[^a-z0-9]+/)
    .map(toSingular)
    .join('');
}

function buildIndex(): Map<string, Aroma> {
  const index = new Map<string, Aroma>();
  for (const { name: family, cluster, aromas } of AROMA_FAMILIES) {
    for (const name of aromas) {
      for (const spelling of [name, ...(AROMA_SYNONYMS[name] ?? [])]) {
        index.set(createKey(spelling), { name, family, cluster });
      }
    }
  }
  return index;
}

const getAromaIndex = createLazyGetter(buildIndex);

/** Looks a descriptor up by name or synonym, ignoring case, accents, spacing and plurals. */
export function findAroma(text: string): Aroma | undefined {
  return getAromaIndex().get(createKey(text));
}
