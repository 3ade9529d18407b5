import { distance } from 'fastest-levenshtein';

/** The words heard so far. A run lasts from one start of the recogniser to its end. */
export interface Transcript {
  earlierRunWords: string[];
  /** The words of this run that the recogniser will not revise. */
  committedWords: string[];
  partialWords: string[];
  partialTimeMs: number;
  /** Whether the result that gave `partialWords` also held `committedWords`. */
  isPartialCumulative: boolean;
  /** Kept to recognise a result that the recogniser sends a second time. */
  lastSegmentWords: string[];
  /** Empty once this run has committed a word. */
  lastRunWords: string[];
  /** When the last segment or run ended. */
  endTimeMs: number;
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
  isPartialCumulative: false,
  lastSegmentWords: [],
  lastRunWords: [],
  endTimeMs: 0,
};

const MIN_PAUSE_MS = 1000;

/** The share of a partial's characters that its revision may change. */
const MAX_REVISION_RATIO = { whileSpeaking: 0.6, afterPause: 0.15 };

/** The share of the committed words that a cumulative result may respell. */
const MAX_RESPELLED_WORD_RATIO = 0.1;

/** Speech arrives a few words at a time, so a longer repeat with no partial before it was resent. */
const MAX_FIRST_RESULT_WORD_COUNT = { partial: 3, final: 1 };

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

/** Skips the common prefix, which needs no edit and is nearly all of a long partial. */
function countEdits(first: string, second: string): number {
  let index = 0;
  while (index < first.length && first[index] === second[index]) index += 1;
  return distance(first.slice(index), second.slice(index));
}

/** False when the recogniser has begun a new segment without finalising the current partial. */
function isRevision(transcript: Transcript, words: string[], timeMs: number): boolean {
  const isAfterPause = timeMs - transcript.partialTimeMs >= MIN_PAUSE_MS;
  if (!isAfterPause && transcript.partialWords.length <= 1) return true;
  const partialText = normaliseWords(transcript.partialWords);
  const editCount = countEdits(partialText, normaliseWords(words).slice(0, partialText.length));
  const maxRatio = isAfterPause ? MAX_REVISION_RATIO.afterPause : MAX_REVISION_RATIO.whileSpeaking;
  return editCount <= partialText.length * maxRatio;
}

function isRepeat(transcript: Transcript, words: string[]): boolean {
  if (transcript.partialWords.length > 0) return false;
  return [transcript.lastSegmentWords, transcript.lastRunWords].some(
    (earlierWords) => normaliseWords(earlierWords) === normaliseWords(words),
  );
}

/** Whether a repeat came from the speaker, and not from the recogniser sending a result twice. */
function isSpokenAgain(
  transcript: Transcript,
  words: string[],
  { isFinal, timeMs }: RecognitionResult,
): boolean {
  const maxWordCount = MAX_FIRST_RESULT_WORD_COUNT[isFinal ? 'final' : 'partial'];
  const isAfterPause = timeMs - transcript.endTimeMs >= MIN_PAUSE_MS;
  return isAfterPause && words.length <= maxWordCount && isRepeat(transcript, words);
}

function isCumulativeResult(transcript: Transcript, words: string[]): boolean {
  const { committedWords, partialWords, isPartialCumulative } = transcript;
  if (!startsWithWords(words, committedWords)) return false;
  // A segment may itself begin with the committed words, as "medium body" does after "medium".
  const continuesSegment =
    partialWords.length > 0 && !isPartialCumulative && startsWithWords(words, partialWords);
  return !continuesSegment || startsWithWords(words.slice(committedWords.length), partialWords);
}

function commitSegment(transcript: Transcript, words: string[], timeMs: number): Transcript {
  if (words.length === 0) return transcript;
  return {
    ...transcript,
    committedWords: [...transcript.committedWords, ...words],
    partialWords: [],
    lastSegmentWords: words,
    lastRunWords: [],
    endTimeMs: timeMs,
  };
}

export function addResult(transcript: Transcript, result: RecognitionResult): Transcript {
  const { text, isFinal, timeMs } = result;
  const resultWords = text.split(/\s+/).filter(Boolean);
  const isCumulative =
    isCumulativeResult(transcript, resultWords) && !isSpokenAgain(transcript, resultWords, result);
  const words = isCumulative ? resultWords.slice(transcript.committedWords.length) : resultWords;
  const isResent = isRepeat(transcript, words) && !isSpokenAgain(transcript, words, result);
  if (words.length === 0 || isResent) return transcript;
  if (isFinal) return commitSegment(transcript, words, timeMs);

  const settled = isRevision(transcript, words, timeMs)
    ? transcript
    : commitSegment(transcript, transcript.partialWords, timeMs);
  return {
    ...settled,
    partialWords: words,
    partialTimeMs: timeMs,
    isPartialCumulative: isCumulative,
  };
}

/** Keeps the last partial, because a run can end without a final result. */
export function endRun(transcript: Transcript, timeMs: number): Transcript {
  const settled = commitSegment(transcript, transcript.partialWords, timeMs);
  return {
    ...settled,
    earlierRunWords: [...settled.earlierRunWords, ...settled.committedWords],
    committedWords: [],
    lastRunWords: settled.committedWords,
    endTimeMs: timeMs,
  };
}

export function getText({ earlierRunWords, committedWords, partialWords }: Transcript): string {
  return [...earlierRunWords, ...committedWords, ...partialWords].join(' ');
}
