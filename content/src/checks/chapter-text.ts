import { lexer, type MarkedToken } from 'marked';
import type { Problem } from '../problem';
import type { SourceChapter } from '../source/read-chapter';

const FIRST_HEADING = 'Essentials';
const LAST_HEADING = 'Common mistakes';
const MAX_COLUMN_COUNT = 3;

export function checkChapterText({ markdown: { location, value } }: SourceChapter): Problem[] {
  if (value === undefined) return [];
  // With no extensions, the lexer produces only marked's own token types.
  const tokens = lexer(value) as MarkedToken[];
  const problems: Problem[] = [];

  let line = 1;
  for (const token of tokens) {
    const message = describeUnsupportedBlock(token);
    if (message) problems.push({ ...location, line, message });
    line += token.raw.split('\n').length - 1;
  }

  const firstBlock = tokens.find((token) => token.type !== 'space');
  if (firstBlock?.raw.trim() !== `## ${FIRST_HEADING}`) {
    problems.push({ ...location, message: `the text must open with "## ${FIRST_HEADING}"` });
  }
  const lastSection = tokens.findLast((token) => token.type === 'heading' && token.depth === 2);
  if (lastSection?.raw.trim() !== `## ${LAST_HEADING}`) {
    problems.push({ ...location, message: `the last section must be "## ${LAST_HEADING}"` });
  }
  return problems;
}

function describeUnsupportedBlock(token: MarkedToken): string | undefined {
  if (token.type === 'heading' && token.depth !== 2 && token.depth !== 3) {
    return `heading "${token.text}" must start with ## or ###`;
  }
  if (token.type === 'table' && token.header.length > MAX_COLUMN_COUNT) {
    return `the table has ${token.header.length} columns; expected at most ${MAX_COLUMN_COUNT}`;
  }
  if (token.type === 'code') {
    return 'code blocks are not supported; remove the indentation or the backticks';
  }
  return undefined;
}
