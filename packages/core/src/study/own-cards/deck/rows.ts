import Papa from 'papaparse';

/** Bounds the search for a closing quote. */
const MAX_ROW_LINE_COUNT = 100;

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

function parseRecord(source: string, delimiter: string) {
  // Papa Parse takes a quote literally after a space, as in: Chablis, "dry, crisp"
  const text = source.replace(/([,;\t|]) +(?="[^"]+" *(?:\1|$))/g, (match, character) =>
    character === delimiter ? delimiter : match,
  );
  const { data, errors } = Papa.parse<string[]>(`${text}\n`, { delimiter, newline: '\n' });
  return { cells: data[0] ?? [], errorCode: errors[0]?.code };
}

/** Quizlet quotes nothing, so a cell may merely begin with a quotation. */
function splitLiterally(source: string, delimiter: string): Omit<Row, 'line'> {
  const cells = source.split(delimiter);
  const hasUnclosedQuote = cells.some(
    (cell) => /^"/.test(cell) && cell.split('"').length % 2 === 0,
  );
  return { source, cells: hasUnclosedQuote ? [] : cells, hasUnclosedQuote };
}

function readRow(lines: string[], startIndex: number, delimiter: string): Omit<Row, 'line'> {
  const endIndex = Math.min(lines.length, startIndex + MAX_ROW_LINE_COUNT);
  for (let index = startIndex; index < endIndex; index += 1) {
    if (index > startIndex && !lines[index]?.includes('"')) continue;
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
export function readRows(lines: string[], delimiter: string, maxCount: number): Row[] {
  const rows: Row[] = [];
  for (let index = 0; index < lines.length && rows.length < maxCount; index += 1) {
    if (!isFilled(lines[index])) continue;
    const row = { line: index + 1, ...readRow(lines, index, delimiter) };
    if (row.cells.some(isFilled) || row.hasUnclosedQuote) rows.push(row);
    index += row.source.split('\n').length - 1;
  }
  return rows;
}

/** In an unquoted row such as "Chablis,dry, crisp", a delimiter before a space is punctuation. */
export function joinPunctuatedCells(row: Row, delimiter: string): Row {
  if (![',', ';'].includes(delimiter) || row.cells.join(delimiter) !== row.source) return row;
  const joinedRow = { ...row, cells: row.source.split(new RegExp(`${delimiter}(?! +[^ ,;])`)) };
  return hasTwoSides(joinedRow) ? joinedRow : row;
}
