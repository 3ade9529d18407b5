export interface ContentService {
  /** Resolves to the server's pack, not yet validated, or to null if none is newer. */
  downloadPack: (afterVersion: number) => Promise<unknown>;
}

/** Holds the JSON of the newest downloaded pack. A write replaces it whole or not at all. */
export interface PackCache {
  readPack: () => Promise<string | null>;
  writePack: (json: string) => Promise<void>;
}
