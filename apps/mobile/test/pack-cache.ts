import pack from '@coach/content/pack.json';

const PACK_JSON = JSON.stringify({ ...pack, version: pack.version + 1 });

/** Holds the real course, because Jest cannot run the app's dynamic import of the bundled pack. */
export const packCache = { readPack: async () => PACK_JSON };
