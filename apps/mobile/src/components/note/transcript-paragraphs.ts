import type { NoteSpan } from '@coach/core/notes';

const PARAGRAPH_LENGTH = 240;

export interface TranscriptParagraph {
  text: string;
  /** The offsets in `text` of the words that were understood. */
  ranges: Pick<NoteSpan, 'start' | 'end'>[];
}

/** The index of the word that follows `index`, if only punctuation and white space lie between. */
function findNextWordIndex(text: string, index: number): number | undefined {
  const gap = /^[.,;!?)]*\s+(?=\S)/.exec(text.slice(index));
  return gap ? index + gap[0].length : undefined;
}

/**
 * Splits a transcript so that a new word lays out one paragraph, not the whole note. A paragraph
 * ends with the first span past a multiple of PARAGRAPH_LENGTH, so one break never moves another.
 */
export function splitIntoParagraphs(transcript: string, spans: NoteSpan[]): TranscriptParagraph[] {
  const paragraphs: TranscriptParagraph[] = [];
  let startIndex = 0;
  let ranges: TranscriptParagraph['ranges'] = [];

  for (const { start, end } of spans) {
    ranges.push({ start: start - startIndex, end: end - startIndex });
    const isFull = Math.floor(end / PARAGRAPH_LENGTH) > Math.floor(startIndex / PARAGRAPH_LENGTH);
    const nextStartIndex = isFull ? findNextWordIndex(transcript, end) : undefined;
    if (nextStartIndex === undefined) continue;
    // The break replaces a typed one.
    const text = transcript.slice(startIndex, nextStartIndex).replace(/\r?\n$/, '');
    paragraphs.push({ text, ranges });
    startIndex = nextStartIndex;
    ranges = [];
  }
  return [...paragraphs, { text: transcript.slice(startIndex), ranges }];
}
