import { normaliseText } from '../normalise-text';

/** The Jaccard index of two sets of content words from which their texts count as the same. */
const SIMILARITY_THRESHOLD = 0.75;

const STOP_WORDS = new Set(
  `a an and are as at be by can do does following for from has have how in is it its of on or s so
   that the their them these they this to was what when where which why with`.split(/\s+/),
);

/** Returns the pairs of entries, in input order, whose texts use nearly the same words. */
export function findSimilarPairs<Entry>(
  entries: Entry[],
  getText: (entry: Entry) => string,
): [Entry, Entry][] {
  interface IndexedEntry {
    entry: Entry;
    wordCount: number;
  }
  // An inverted index, so that entries with no word in common are never compared.
  const entriesByWord = new Map<string, IndexedEntry[]>();
  const pairs: [Entry, Entry][] = [];

  for (const entry of entries) {
    const words = getContentWords(getText(entry));
    const current = { entry, wordCount: words.size };
    const sharedCounts = new Map<IndexedEntry, number>();
    for (const word of words) {
      const matches = entriesByWord.get(word) ?? [];
      for (const match of matches) sharedCounts.set(match, (sharedCounts.get(match) ?? 0) + 1);
      matches.push(current);
      entriesByWord.set(word, matches);
    }
    sharedCounts.forEach((sharedCount, earlier) => {
      const unionCount = earlier.wordCount + current.wordCount - sharedCount;
      if (sharedCount / unionCount >= SIMILARITY_THRESHOLD) pairs.push([earlier.entry, entry]);
    });
  }
  return pairs;
}

function getContentWords(text: string): Set<string> {
  const words = normaliseText(text).match(/[\p{Letter}\p{Number}]+/gu) ?? [];
  return new Set(words.filter((word) => !STOP_WORDS.has(word)).map(removePluralSuffix));
}

function removePluralSuffix(word: string): string {
  return word.replace(/s$/, '');
}
