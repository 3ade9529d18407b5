import { foldText } from '../../text';
import { findTerm } from './search-terms';

const SNIPPET_WORD_COUNT = 20;
const LEADING_WORD_COUNT = 6;
const WORD_PATTERN = /([A-Za-z0-9\u00c0-\u036f]+)/;

export interface TextRun {
  text: string;
  isMatch: boolean;
}

function countMatchedTerms(text: string, terms: string[]): number {
  const foldedText = foldText(text);
  return terms.filter((term) => findTerm(foldedText, term) >= 0).length;
}

/** Splits `text` into runs of words that match one of `terms`, and the runs between them. */
export function splitAtMatches(text: string, terms: string[]): TextRun[] {
  const runs: TextRun[] = [];
  const parts = text.split(WORD_PATTERN).filter(Boolean);
  const matches = parts.map((part) => countMatchedTerms(part, terms) > 0);
  for (const [index, part] of parts.entries()) {
    const joinsMatches = part === ' ' && matches[index - 1] && matches[index + 1];
    const isMatch = Boolean(matches[index]) || Boolean(joinsMatches);
    const lastRun = runs.at(-1);
    if (lastRun?.isMatch === isMatch) lastRun.text += part;
    else runs.push({ text: part, isMatch });
  }
  return runs;
}

function removeMarkup(line: string): string {
  return line
    .replace(/^\s*(>|[-+*] |\d+\. )/, '')
    .replace(/[*_`\\]/g, '')
    .split('|')
    .map((cell) => cell.trim())
    .filter((cell) => !/^[-:]*$/.test(cell))
    .join(' · ');
}

function isTableRow(line: string): boolean {
  return line.trimStart().startsWith('|');
}

/** A few words of plain text around the first match in the line that has most of `terms`. */
export function createSnippet(markdown: string, terms: string[]): string {
  const sourceLines = markdown.split('\n');
  // Prose comes first and so wins a tie: a table row makes little sense without its headers.
  const lines = [
    ...sourceLines.filter((line) => !isTableRow(line)),
    ...sourceLines.filter(isTableRow),
  ]
    .map(removeMarkup)
    .filter(Boolean);
  const matchCounts = lines.map((line) => countMatchedTerms(line, terms));
  const words = lines[matchCounts.indexOf(Math.max(...matchCounts))]?.split(' ') ?? [];

  const matchIndex = words.findIndex((word) => countMatchedTerms(word, terms) > 0);
  const lastStartIndex = words.length - SNIPPET_WORD_COUNT;
  const startIndex = Math.max(0, Math.min(matchIndex - LEADING_WORD_COUNT, lastStartIndex));
  const excerpt = words.slice(startIndex, startIndex + SNIPPET_WORD_COUNT).join(' ');
  return `${startIndex > 0 ? '… ' : ''}${excerpt}${startIndex < lastStartIndex ? ' …' : ''}`;
}
