export { AROMA_CLUSTERS, AROMA_FAMILIES, AROMA_SYNONYMS } from '../data/aromas';
export type { AromaCluster } from '../data/aromas';
export * from './denied-aromas';
export * from './find-aroma';
export * from './search-aromas';
export * from './singular';
export { parseTypedAromas } from './typed-aromas';
