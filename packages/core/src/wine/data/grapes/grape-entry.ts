/** A grape's main name, then its synonyms and the short forms that tasters use. */
export type GrapeEntry = readonly [name: string, ...synonyms: string[]];
