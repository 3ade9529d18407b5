import type { NoteSpan } from '@coach/core/notes';

const PARAGRAPH_LENGTH = 240;
/** How far a paragraph may run over while it waits for the end of a sentence. */
const MAX_OVERRUN_LENGTH = 120;
const SENTENCE_END = /[.;!?\n]/;

export interface TranscriptParagraph {
  text: string;
  /** The offsets in `text` of the words that were understood. */
  ranges: Pick<NoteSpan, 'start' | 'end'>[];
}

/** Where the next paragraph starts, if the one from `startIndex` ends with the span at `endIndex`. */
function findBreakIndex(text: string, startIndex: number, endIndex: number): number | undefined {
  const overrunLength =
    endIndex - (Math.floor(startIndex / PARAGRAPH_LENGTH) + 1) * PARAGRAPH_LENGTH;
  if (overrunLength < 0) return undefined;
  const [gap] = /^[.,;!?)]*\s+(?=\S)/.exec(text.slice(endIndex)) ?? [];
  const isBreak = gap && (SENTENCE_END.test(gap) || overrunLength >= MAX_OVERRUN_LENGTH);
  return isBreak ? endIndex + gap.length : undefined;
}

/**
 * Splits a transcript so that a new word lays out one paragraph, not the whole note. A paragraph
 * ends with a span just past a multiple of PARAGRAPH_LENGTH, so one break never moves another.
 */
export function splitIntoParagraphs(transcript: string, spans: NoteSpan[]): TranscriptParagraph[] {
  const paragraphs: TranscriptParagraph[] = [];
  let startIndex = 0;
  let ranges: TranscriptParagraph['ranges'] = [];

  for (const { start, end } of spans) {
    ranges.push({ start: start - startIndex, end: end - startIndex });
    const nextStartIndex = findBreakIndex(transcript, startIndex, end);
    if (nextStartIndex === undefined) continue;
    // The break replaces a typed one.
    const text = transcript.slice(startIndex, nextStartIndex).replace(/\r?\n$/, '');
    paragraphs.push({ text, ranges });
    startIndex = nextStartIndex;
    ranges = [];
  }
  return [...paragraphs, { text: transcript.slice(startIndex), ranges }];
}
