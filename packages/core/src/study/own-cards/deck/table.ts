import {
  findColumns,
  findTopicHeaderIndex,
  HEADER_SEARCH_ROW_COUNT,
  parseHeader,
  type Columns,
} from './columns';
import { detectDelimiter, readSemicolonRows } from './delimiter';
import { readDirectives, type Directives } from './directives';
import { hasRowNumbers } from './row-numbers';
import { joinPunctuatedCells, readRows, splitLine, type Row } from './rows';

export interface Table {
  directives: Directives;
  columns: Columns;
  /** A header that names topics instead of the sides, and so could also be a card. */
  topicHeader?: Row;
  /** The rows above the header. */
  titleRows: Row[];
  rows: Row[];
}

/** Finds the layout of `text`. It reads more than `maxRowCount` rows only to show that there are more. */
export function readTable(text: string, maxRowCount: number): Table {
  const lines = text
    .replace(/\uFEFF/g, '')
    .replace(/\u00A0/g, ' ')
    .normalize('NFC')
    .split(/\r\n|\r|\n/);
  const { directives, bodyLines } = readDirectives(lines);
  const semicolonRows = directives.delimiter ? undefined : readSemicolonRows(bodyLines);
  const delimiter = semicolonRows ? ',' : detectDelimiter(bodyLines, directives.delimiter);
  const allRows =
    semicolonRows ?? readRows(bodyLines, delimiter, HEADER_SEARCH_ROW_COUNT + maxRowCount + 1);

  const leadingRows = allRows.slice(0, directives.isAnki ? 1 : HEADER_SEARCH_ROW_COUNT);
  const sideHeaderIndex = leadingRows.findIndex(({ cells }) => parseHeader(cells));
  const headerIndex = sideHeaderIndex === -1 ? findTopicHeaderIndex(leadingRows) : sideHeaderIndex;
  const topicHeader = sideHeaderIndex === -1 ? allRows[headerIndex] : undefined;
  const { headerLine, metadataColumns } = directives;
  const header =
    allRows[headerIndex]?.cells ?? (headerLine ? splitLine(headerLine, delimiter) : undefined);
  const isTyped =
    typeof delimiter !== 'string' || allRows.some(({ cells }) => cells[1]?.startsWith(' '));
  const isNumberedList = isTyped && hasRowNumbers(allRows, 0);
  const columnCount = header?.length ?? (isNumberedList ? 3 : 2) + metadataColumns.length;
  const rows = allRows
    .slice(headerIndex + 1)
    .map((row) => joinPunctuatedCells(row, delimiter, columnCount));
  const columns = findColumns(header ?? [], rows, directives);
  const titleRows = allRows.slice(0, Math.max(0, headerIndex));
  return { directives, columns, topicHeader, titleRows, rows };
}
