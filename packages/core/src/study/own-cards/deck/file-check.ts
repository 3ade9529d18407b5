const MAX_DECK_MEGABYTES = 5;
export const MAX_DECK_BYTES = MAX_DECK_MEGABYTES * 1_000_000;

export const DECK_SIZE_MESSAGE = `This is over the limit of ${MAX_DECK_MEGABYTES} MB. Split the deck into smaller files.`;
const DECK_ENCODING_MESSAGE =
  "This file isn't UTF-8 text, so its accents would be garbled. Save it again as “CSV UTF-8”, or copy its rows and paste them here.";
const DOCUMENT_MESSAGE =
  "This is a workbook, a document or an Anki package, which isn't plain text. Save it as “CSV UTF-8”, or in Anki export “Notes in Plain Text”.";

/** ZIP (xlsx, numbers, apkg), PDF and RTF. */
const DOCUMENT_SIGNATURES = ['PK\u0003\u0004', '%PDF-', '{\\rtf'];

/** A UTF-8 decoder leaves U+FFFD for each invalid byte, and a NUL beside each ASCII letter of UTF-16. */
const UNDECODED_PATTERN = /[\uFFFD\0]/;

/** Why none of `text` can be read, if so. */
export function findFileError(text: string): string | undefined {
  if (text.length > MAX_DECK_BYTES) return DECK_SIZE_MESSAGE;
  if (DOCUMENT_SIGNATURES.some((signature) => text.startsWith(signature))) return DOCUMENT_MESSAGE;
  return UNDECODED_PATTERN.test(text) ? DECK_ENCODING_MESSAGE : undefined;
}
