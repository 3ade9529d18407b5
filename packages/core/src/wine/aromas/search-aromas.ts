import { AROMA_FAMILIES, type AromaCluster } from '../data/aromas';
import { normaliseName } from '../names';

/** The families of `cluster` for a blank `query`; otherwise the matches in every cluster. */
export function searchAromaFamilies(cluster: AromaCluster, query: string) {
  const searchText = normaliseName(query);
  if (searchText === '') return AROMA_FAMILIES.filter((family) => family.cluster === cluster);
  return AROMA_FAMILIES.map((family) => ({
    ...family,
    aromas: family.aromas.filter((name) => normaliseName(name).includes(searchText)),
  })).filter((family) => family.aromas.length > 0);
}
