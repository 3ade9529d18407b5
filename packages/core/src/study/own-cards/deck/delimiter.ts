import { sumBy } from '../../../numbers';
import { HEADER_SEARCH_ROW_COUNT, parseHeader } from './columns';
import { hasTwoSides, readRows, type Delimiter, type Row } from './rows';
import { NON_RANGE_DASH, TYPED_SEPARATORS } from './typed-separators';

const SAMPLE_ROW_COUNT = 200;

/** A comma that is neither before a space nor inside a number such as 13,5. */
const STRUCTURAL_COMMA_PATTERN = /\D,\S|,[^\s\d]/;

/** Quizlet quotes no cell, so text that has one is from elsewhere. */
const CLOSING_QUOTE_PATTERN = /"(?:,\S|\t|$)/m;

/** A dash before any comma or semicolon, or the spaced hyphen that Quizlet offers. */
const STRUCTURAL_DASH_PATTERN = new RegExp(`(?:^[^,;]*|(?= - ))${NON_RANGE_DASH}`);

/** Above a comma or semicolon before a space when structural, and otherwise just below. */
const TYPED_WEIGHTS = { weight: 0.6, punctuationWeight: 0.39 };

/**
 * What each line of a row that a delimiter splits counts for: `weight` when it matches `structuralPattern`,
 * which prose does not, and `punctuationWeight` otherwise. Papa Parse's own guess favours the most
 * columns, so it picks the comma of "13,5" or of a list of grapes.
 */
const CANDIDATES = [
  { delimiter: '\t', structuralPattern: /\t/, weight: 2, punctuationWeight: 0 },
  { delimiter: ';', structuralPattern: /;[^\s,]/, weight: 1, punctuationWeight: 0.5 },
  {
    delimiter: ',',
    structuralPattern: STRUCTURAL_COMMA_PATTERN,
    weight: 1,
    punctuationWeight: 0.4,
  },
  { delimiter: '|', structuralPattern: /\|\S/, weight: 1, punctuationWeight: 0.8 },
  {
    delimiter: TYPED_SEPARATORS.dash,
    structuralPattern: STRUCTURAL_DASH_PATTERN,
    ...TYPED_WEIGHTS,
  },
  { delimiter: TYPED_SEPARATORS.equalsSign, structuralPattern: /^[^,;]* = /, ...TYPED_WEIGHTS },
  // A colon yields to the other two, since a front may hold one: "Rioja: grape - Tempranillo".
  {
    delimiter: TYPED_SEPARATORS.colon,
    structuralPattern: /^[^,;]*: /,
    ...TYPED_WEIGHTS,
    weight: 0.55,
  },
];

function findFirstIndex(text: string, delimiter: Delimiter): number {
  if (typeof delimiter === 'string') return text.indexOf(delimiter);
  return delimiter.map((pattern) => text.search(pattern)).find((index) => index !== -1) ?? -1;
}

function splitsHeader(lines: string[], delimiter: Delimiter): boolean {
  return readRows(lines, delimiter, HEADER_SEARCH_ROW_COUNT).some(({ cells }) =>
    parseHeader(cells),
  );
}

export function detectDelimiter(lines: string[], declaredDelimiter?: string): Delimiter {
  const text = lines.join('\n');
  // A spreadsheet saves an Anki file with its own delimiter, and keeps the old declaration.
  if (declaredDelimiter && text.includes(declaredDelimiter)) return declaredDelimiter;
  const headerCandidate = CANDIDATES.find(({ delimiter }) => splitsHeader(lines, delimiter));
  if (headerCandidate) return headerCandidate.delimiter;

  const scores = CANDIDATES.filter(({ delimiter }) => findFirstIndex(text, delimiter) !== -1).map(
    ({ delimiter, structuralPattern, weight, punctuationWeight }) => ({
      delimiter,
      firstIndex: findFirstIndex(text, delimiter),
      score: sumBy(
        readRows(lines, delimiter, SAMPLE_ROW_COUNT).filter(hasTwoSides),
        ({ source }) =>
          source.split('\n').length * (structuralPattern.test(source) ? weight : punctuationWeight),
      ),
    }),
  );
  // In a tie the earlier one wins, since a back is likelier than a front to hold a list.
  scores.sort((a, b) => b.score - a.score || a.firstIndex - b.firstIndex);
  return scores[0]?.delimiter ?? ',';
}

/** The rows of a Quizlet export that has semicolons between its cards; undefined for other text. */
export function readSemicolonRows(lines: string[]): Row[] | undefined {
  const text = lines.join('\n').trimEnd();
  const isSingleLine = !text.trimStart().includes('\n');
  if (!isSingleLine && (!text.endsWith(';') || text.includes(';\n'))) return undefined;
  if (CLOSING_QUOTE_PATTERN.test(text)) return undefined;

  const delimiter = text.includes('\t') ? '\t' : ',';
  const delimiterPattern = delimiter === ',' ? STRUCTURAL_COMMA_PATTERN : /\t/;
  const sources = text.split(/;(?![ ,\t])/).filter((source) => source !== '');
  const splitLineCounts = sources.map(
    (source) => source.split('\n').filter((line) => delimiterPattern.test(line)).length,
  );
  // Two cards with no semicolon between them show that line breaks separate the cards.
  if (splitLineCounts.some((count) => count > 1)) return undefined;
  const cardCount = splitLineCounts.filter((count) => count === 1).length;
  if (cardCount < 2 || cardCount <= sources.length / 2) return undefined;

  let nextLine = 1;
  return sources.map((source) => {
    const sourceLines = source.split('\n');
    const line = nextLine + Math.max(0, sourceLines.findIndex(Boolean));
    nextLine += sourceLines.length - 1;
    return { line, source, cells: source.split(delimiter) };
  });
}
