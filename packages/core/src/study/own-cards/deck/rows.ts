import Papa from 'papaparse';
import { splitTypedLine, type TypedSeparator } from './typed-separators';

/** Bounds the search for a closing quote. */
const MAX_ROW_LINE_COUNT = 100;

const BLANK_LINE_PATTERN = /^[\s,;]*$/;

export type Delimiter = string | TypedSeparator;

export interface Row {
  /** The line on which the row begins, counted from 1. */
  line: number;
  source: string;
  /** Empty when `hasUnclosedQuote`. */
  cells: string[];
  hasUnclosedQuote?: boolean;
}

export function isFilled(cell: string | undefined): boolean {
  return Boolean(cell?.trim());
}

export function hasTwoSides({ cells }: Row): boolean {
  return cells.filter(isFilled).length >= 2;
}

function hasUnpairedQuote(text: string): boolean {
  return text.split('"').length % 2 === 0;
}

function parseRecord(source: string, delimiter: string) {
  // Papa Parse takes a quote literally after a space, as in: Chablis, "dry, crisp"
  const text = source.replace(/([,;\t|]) +(?="[^"]+" *(?:\1|$))/g, (match, character) =>
    character === delimiter ? delimiter : match,
  );
  const { data, errors } = Papa.parse<string[]>(`${text}\n`, { delimiter, newline: '\n' });
  return { cells: data[0] ?? [], errorCode: errors[0]?.code };
}

export function splitLine(line: string, delimiter: Delimiter): string[] {
  return typeof delimiter === 'string' ? line.split(delimiter) : splitTypedLine(line, delimiter);
}

/** Quizlet quotes nothing, so a cell may merely begin with a quotation. */
function splitLiterally(source: string, delimiter: Delimiter): Omit<Row, 'line'> {
  const cells = splitLine(source, delimiter);
  const hasUnclosedQuote = cells.some((cell) => cell.startsWith('"') && hasUnpairedQuote(cell));
  return { source, cells: hasUnclosedQuote ? [] : cells, hasUnclosedQuote };
}

function readRow(lines: string[], startIndex: number, delimiter: Delimiter): Omit<Row, 'line'> {
  if (typeof delimiter !== 'string') return splitLiterally(lines[startIndex] ?? '', delimiter);
  const endIndex = Math.min(lines.length, startIndex + MAX_ROW_LINE_COUNT);
  for (let index = startIndex; index < endIndex; index += 1) {
    if (index > startIndex && !hasUnpairedQuote(lines[index] ?? '')) continue;
    const source = lines.slice(startIndex, index + 1).join('\n');
    const { cells, errorCode } = parseRecord(source, delimiter);
    if (!errorCode) return { source, cells };
    if (errorCode !== 'MissingQuotes') break;
  }
  return splitLiterally(lines[startIndex] ?? '', delimiter);
}

/**
 * The first `maxCount` rows that are not blank. Each is parsed alone, because in a single pass an
 * unclosed quote consumes the rows after it.
 */
export function readRows(lines: string[], delimiter: Delimiter, maxCount: number): Row[] {
  const rows: Row[] = [];
  for (let index = 0; index < lines.length && rows.length < maxCount; index += 1) {
    if (BLANK_LINE_PATTERN.test(lines[index] ?? '')) continue;
    const row = { line: index + 1, ...readRow(lines, index, delimiter) };
    if (row.cells.some(isFilled) || row.hasUnclosedQuote) rows.push(row);
    index += row.source.split('\n').length - 1;
  }
  return rows;
}

/**
 * Repairs an unquoted row of more than `columnCount` cells, such as "Chablis,dry, crisp": a
 * delimiter before a space is punctuation. If all of them are, the last column takes the rest.
 */
export function joinPunctuatedCells(row: Row, delimiter: Delimiter, columnCount: number): Row {
  const { cells, source } = row;
  if (typeof delimiter !== 'string') {
    return cells.length > columnCount
      ? { ...row, cells: splitTypedLine(source, delimiter, columnCount) }
      : row;
  }
  const isUnquoted = cells.join(delimiter) === source;
  if (cells.length <= columnCount || !isUnquoted || ![',', ';'].includes(delimiter)) return row;

  const joinedRow = { ...row, cells: source.split(new RegExp(`${delimiter}(?! +[^ ,;])`)) };
  if (joinedRow.cells.length > 1) return hasTwoSides(joinedRow) ? joinedRow : row;
  const lastIndex = columnCount - 1;
  return { ...row, cells: [...cells.slice(0, lastIndex), cells.slice(lastIndex).join(delimiter)] };
}
