import Papa from 'papaparse';
import {
  FIELD_LABELS,
  getFields,
  isIdentificationField,
  LEVEL_LABELS,
  pickFields,
  type GridValues,
} from '../grid';
import { getCalledValues, getExpectedValues, getNoteFields, type Tasting } from '../tasting';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** A lone sign is text to a spreadsheet, so "-" is not escaped. */
const FORMULA_PATTERN = /^(?:[\t\r]|\s*[=+\-@＝＋－＠]\s*\S)/;

/** Where the list separator is a semicolon, Excel starts a cell at these even inside quotes. */
const INNER_FORMULA_PATTERN = /([;\t\r\n])(?="*[=+\-@])/g;

type CellValue = string | number | string[] | null | undefined;
type Column = [title: string, getValue: (tasting: Tasting, key: GridValues) => CellValue];

/** Level 3 has every field. */
const FIELDS = getFields('L3');

const COLUMNS: Column[] = [
  ['Date', ({ day }) => day],
  ['Level', ({ level }) => LEVEL_LABELS[level]],
  ['Status', ({ status }) => status],
  ['Producer', ({ wine }) => wine?.producer],
  ['Wine', ({ wine }) => wine?.name],
  ['Grapes', ({ wine }) => wine?.grapes],
  ['Region', ({ wine }) => wine?.region],
  ['Country', ({ wine }) => wine?.country],
  ['Vintage', ({ wine }) => wine?.vintage],
  ['Type', ({ wine }) => wine?.type],
  ['ABV', ({ wine }) => wine?.abv],
  ['Points', ({ grade }) => grade?.totalEarned],
  ['Points possible', ({ grade }) => grade?.totalPossible],
  ['Percent', ({ grade }) => grade?.percent],
  ['Result', ({ grade }) => grade && (grade.passed ? 'Pass' : 'Not yet')],
  ['Key from', ({ grade }) => grade?.sourceLabel],
  ['Edited after reveal', ({ blindGrid }) => (blindGrid ? 'yes' : 'no')],
  ...FIELDS.flatMap((field): Column[] => {
    const callColumn: Column = [`${FIELD_LABELS[field]} (call)`, ({ grid }) => grid[field]];
    const keyColumn: Column = [`${FIELD_LABELS[field]} (key)`, (_tasting, key) => key[field]];
    return isIdentificationField(field) ? [callColumn] : [callColumn, keyColumn];
  }),
  ['Work on next', ({ grade }) => grade?.focusPoints.join(' ')],
  ['Note', ({ transcript }) => transcript],
];

/** The key on the scales of the tasting's level; empty until it is graded. */
function getKeyValues(tasting: Tasting): GridValues {
  const { level, grid, wine, grade } = tasting;
  if (!wine || !grade) return {};
  const values = getExpectedValues({ level, grid, wine, answerKey: grade.answerKey });
  return pickFields(values, getNoteFields(tasting));
}

function formatCell(value: CellValue): string {
  const text = Array.isArray(value) ? value.join(', ') : String(value ?? '');
  return text.replace(INNER_FORMULA_PATTERN, '$1 ');
}

/** One row for each tasting, in the order given. */
export function formatTastingsCsv(tastings: Tasting[]): string {
  const rows = tastings.map((tasting) => {
    const key = getKeyValues(tasting);
    const scoredTasting = { ...tasting, grid: getCalledValues(tasting) };
    return COLUMNS.map(([, getValue]) => formatCell(getValue(scoredTasting, key)));
  });
  const titles = COLUMNS.map(([title]) => title);
  const csv = Papa.unparse([titles, ...rows], { escapeFormulae: FORMULA_PATTERN });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
