import type { Directives } from './directives';
import { hasRowNumbers, ROW_NUMBER_PATTERN } from './row-numbers';
import { hasTwoSides, isFilled, type Row } from './rows';

/** A header may follow a title, a date and the like. */
export const HEADER_SEARCH_ROW_COUNT = 5;

const FRONT_NAME_PATTERN =
  /^(?:(?:flash ?)?card )?(?:front|q|question|term|word|prompt|side [1a]|recto|frage|vorderseite|begriff|pregunta|domanda)s?(?: side| text)?$/;
const BACK_NAME_PATTERN =
  /^(?:(?:flash ?)?card |correct )?(?:back|a|answer|definition|meaning|response|side [2b]|verso|réponse|antwort|rückseite|respuesta|risposta)s?(?: side| text)?$/;

/** Words that head a spreadsheet's column without saying which side of a card it is. */
const TOPIC_NAME_PATTERN =
  /^(?:(?:main|key|grape|wine|tasting) )?(?:grape|variet(?:y|ies|al)|wine|name|region|appellation|country|origin|producer|style|type|colou?r|climate|soil|aroma|flavou?r|vintage|year|event|rating|abv|alcohol|topic|concept|fact|note|description|explanation|detail|characteristic|translation|english|french|german|italian|spanish|portuguese|(?:column|field) ?[12ab])s?$/;

const NUMBER_NAME_PATTERN =
  /^(?:(?:card|row|item|question|q|s|sl|sr) ?)?(?:#|№|n[or°º]|num|number|id|index|rank)$|^(?:card|row|s\/n)$/;

/** Brainscape splits each side into columns such as "Q. Body" and "A. Footnote". */
const FRONT_PART_PATTERN = /^q (?:prompt|body|clarifier|footnote)$/;
const BACK_PART_PATTERN = /^a (?:prompt|body|clarifier|footnote)$/;

/** Anki has up to four metadata columns, so its first two fields are among these. */
const LEADING_COLUMNS = [0, 1, 2, 3, 4, 5];

/** Column indexes. */
export interface Columns {
  front: number[];
  back: number[];
  /** Columns of unknown purpose, whose text is left out. */
  surplus: number[];
}

function findSideColumns(names: string[], namePattern: RegExp, partPattern: RegExp): number[] {
  const findColumns = (pattern: RegExp) =>
    names.flatMap((name, index) => (pattern.test(name) ? index : []));
  return [...findColumns(namePattern).slice(0, 1), ...findColumns(partPattern)];
}

function normaliseColumnName(cell: string): string {
  return cell
    .toLowerCase()
    .replace(/\((?:front|back|required)\)/, '')
    .replace(/[\s_.:*]+/g, ' ')
    .trim();
}

/** True for a row such as "Grape, Region", which is a header although it does not name the sides. */
function isTopicHeader(cells: string[]): boolean {
  const names = cells.filter(isFilled).slice(0, 2).map(normaliseColumnName);
  const patterns = [TOPIC_NAME_PATTERN, FRONT_NAME_PATTERN, BACK_NAME_PATTERN];
  return (
    names.length === 2 && names.every((name) => patterns.some((pattern) => pattern.test(name)))
  );
}

/** True for a row such as "No., Cru, Commune" above a numbered row, whatever its other names. */
function isNumberedHeader(cells: string[], nextCells: string[] = []): boolean {
  const column = cells.findIndex(isFilled);
  return (
    NUMBER_NAME_PATTERN.test(normaliseColumnName(cells[column] ?? '')) &&
    ROW_NUMBER_PATTERN.test(nextCells[column] ?? '')
  );
}

/** A cell after a space is left out, because a title such as "Wine, 2027" has one column. */
function countColumns({ cells }: Row): number {
  return cells.filter((cell) => /^\S/.test(cell)).length;
}

/** A title has one cell, or fewer columns than each of `tableRows`. */
function isTitle(row: Row, tableRows: Row[]): boolean {
  return (
    !hasTwoSides(row) || tableRows.every((tableRow) => countColumns(row) < countColumns(tableRow))
  );
}

/** The index of a header of topics that has only titles above it; -1 if there is none. */
export function findTopicHeaderIndex(rows: Row[]): number {
  return rows.findIndex(
    (row, index) =>
      (isTopicHeader(row.cells) || isNumberedHeader(row.cells, rows[index + 1]?.cells)) &&
      rows.slice(0, index).every((rowAbove) => isTitle(rowAbove, rows.slice(index, index + 2))),
  );
}

/** Undefined unless `cells` name both sides. */
export function parseHeader(cells: string[]): Omit<Columns, 'surplus'> | undefined {
  const names = cells.map(normaliseColumnName);
  const front = findSideColumns(names, FRONT_NAME_PATTERN, FRONT_PART_PATTERN);
  const back = findSideColumns(names, BACK_NAME_PATTERN, BACK_PART_PATTERN);
  return front.length > 0 && back.length > 0 ? { front, back } : undefined;
}

function listFilledColumns(rows: Row[]): number[] {
  const indexes = rows.flatMap(({ cells }) =>
    cells.flatMap((cell, index) => (isFilled(cell) ? index : [])),
  );
  return [...new Set(indexes)].sort((a, b) => a - b);
}

/** The first column's name decides whether it holds row numbers; without a name, its cells do. */
function omitRowNumberColumn(columns: number[], header: string[], rows: Row[]): number[] {
  const [firstColumn = 0, ...otherColumns] = columns;
  const name = normaliseColumnName(header[firstColumn] ?? '');
  const isNumbered = name ? NUMBER_NAME_PATTERN.test(name) : hasRowNumbers(rows, firstColumn);
  return isNumbered && otherColumns.length >= 2 ? otherColumns : columns;
}

/** Unless `header` names them, the sides are the first two columns that hold card text. */
function inferColumns(
  header: string[],
  rows: Row[],
  { isAnki, metadataColumns }: Directives,
): Columns {
  const cardRows = rows.filter(hasTwoSides);
  const filledColumns = listFilledColumns(cardRows);
  const [front = 0, back = 1, ...surplus] = isAnki
    ? [...new Set([...LEADING_COLUMNS, ...filledColumns])].filter(
        (column) => !metadataColumns.includes(column),
      )
    : omitRowNumberColumn(filledColumns, header, cardRows);
  return { front: [front], back: [back], surplus };
}

export function findColumns(header: string[], rows: Row[], directives: Directives): Columns {
  const sides = parseHeader(header);
  if (!sides) return inferColumns(header, rows, directives);
  const lastSideColumn = Math.max(...sides.front, ...sides.back);
  const surplus = listFilledColumns(rows).filter(
    (column) => column > lastSideColumn && !isFilled(header[column]),
  );
  return { ...sides, surplus };
}
