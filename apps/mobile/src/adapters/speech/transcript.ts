import { distance } from 'fastest-levenshtein';

/** The words heard so far. A run lasts from one start of the recogniser to its end. */
export interface Transcript {
  earlierRunWords: string[];
  /** The words of this run that the recogniser will not revise. */
  committedWords: string[];
  partialWords: string[];
  partialTimeMs: number;
  /** Kept to recognise a result that the recogniser sends a second time. */
  lastSegmentWords: string[];
  lastRunWords: string[];
}

export interface RecognitionResult {
  text: string;
  isFinal: boolean;
  timeMs: number;
}

export const EMPTY_TRANSCRIPT: Transcript = {
  earlierRunWords: [],
  committedWords: [],
  partialWords: [],
  partialTimeMs: 0,
  lastSegmentWords: [],
  lastRunWords: [],
};

const MIN_PAUSE_MS = 1000;

/** The share of a partial's characters that its revision may change. */
const MAX_REVISION_RATIO = { whileSpeaking: 0.6, afterPause: 0.15 };

/** The share of the committed words that a cumulative result may respell. */
const MAX_RESPELLED_WORD_RATIO = 0.1;

function normaliseWord(word = ''): string {
  return word.toLowerCase().replace(/[.,!?]/g, '');
}

function normaliseWords(words: string[]): string {
  return words.map(normaliseWord).join(' ');
}

function startsWithWords(words: string[], prefix: string[]): boolean {
  if (words.length < prefix.length) return false;
  const respelledWords = prefix.filter(
    (word, index) => normaliseWord(word) !== normaliseWord(words[index]),
  );
  return respelledWords.length <= prefix.length * MAX_RESPELLED_WORD_RATIO;
}

/** False when the recogniser has begun a new segment without finalising the current partial. */
function isRevision(transcript: Transcript, words: string[], timeMs: number): boolean {
  const isAfterPause = timeMs - transcript.partialTimeMs >= MIN_PAUSE_MS;
  if (!isAfterPause && transcript.partialWords.length <= 1) return true;
  const partialText = normaliseWords(transcript.partialWords);
  const editCount = distance(partialText, normaliseWords(words).slice(0, partialText.length));
  const maxRatio = isAfterPause ? MAX_REVISION_RATIO.afterPause : MAX_REVISION_RATIO.whileSpeaking;
  return editCount <= partialText.length * maxRatio;
}

function isRepeat(transcript: Transcript, words: string[]): boolean {
  if (transcript.partialWords.length > 0) return false;
  return [transcript.lastSegmentWords, transcript.lastRunWords].some(
    (earlierWords) => normaliseWords(earlierWords) === normaliseWords(words),
  );
}

function commitSegment(transcript: Transcript, words: string[]): Transcript {
  if (words.length === 0) return transcript;
  const committedWords = [...transcript.committedWords, ...words];
  return { ...transcript, committedWords, partialWords: [], lastSegmentWords: words };
}

export function addResult(transcript: Transcript, result: RecognitionResult): Transcript {
  const resultWords = result.text.split(/\s+/).filter(Boolean);
  const isCumulative = startsWithWords(resultWords, transcript.committedWords);
  const words = isCumulative ? resultWords.slice(transcript.committedWords.length) : resultWords;
  if (words.length === 0 || isRepeat(transcript, words)) return transcript;
  if (result.isFinal) return commitSegment(transcript, words);

  const settled = isRevision(transcript, words, result.timeMs)
    ? transcript
    : commitSegment(transcript, transcript.partialWords);
  return { ...settled, partialWords: words, partialTimeMs: result.timeMs };
}

/** Keeps the last partial, because a run can end without a final result. */
export function endRun(transcript: Transcript): Transcript {
  const settled = commitSegment(transcript, transcript.partialWords);
  return {
    ...settled,
    earlierRunWords: [...settled.earlierRunWords, ...settled.committedWords],
    committedWords: [],
    lastRunWords: settled.committedWords,
  };
}

export function getText({ earlierRunWords, committedWords, partialWords }: Transcript): string {
  return [...earlierRunWords, ...committedWords, ...partialWords].join(' ');
}
