const ANKI_DIRECTIVE_PATTERN =
  /^#(separator|html|columns|tags|deck|notetype|if matches|match scope|(?:guid|notetype|deck|tags) column) *:(.*)$/i;
const EXCEL_DIRECTIVE_PATTERN = /^"?sep=(.)"?[,;\s]*$/i;

const DELIMITERS_BY_NAME = new Map([
  ['tab', '\t'],
  ['comma', ','],
  ['semicolon', ';'],
  ['pipe', '|'],
  ['colon', ':'],
  ['space', ' '],
]);

/** What Anki's `#key:value` lines and Excel's `sep=` line declare. */
export interface Directives {
  isAnki: boolean;
  delimiter?: string;
  isHtml?: boolean;
  /** The column names, not yet split. */
  headerLine?: string;
  /** The indexes of the guid, note type, deck and tags columns. */
  metadataColumns: number[];
}

function parseDelimiter(value: string): string | undefined {
  const name = /[a-z]+/.exec(value.toLowerCase())?.[0];
  return name ? DELIMITERS_BY_NAME.get(name) : (value.trim()[0] ?? value[0]);
}

function applyAnkiDirective(directives: Directives, key: string, value: string) {
  directives.isAnki = true;
  if (key === 'separator') directives.delimiter = parseDelimiter(value);
  if (key === 'html') directives.isHtml = /true/i.test(value);
  if (key === 'columns') directives.headerLine = value;
  if (key.endsWith(' column')) directives.metadataColumns.push(parseInt(value, 10) - 1);
}

/** In `bodyLines` each directive is blank instead of removed, so that line numbers hold. */
export function readDirectives(lines: string[]) {
  const directives: Directives = { isAnki: false, metadataColumns: [] };
  const bodyLines = [...lines];
  for (const [index, line] of lines.entries()) {
    const [, ankiKey, ankiValue = ''] = ANKI_DIRECTIVE_PATTERN.exec(line) ?? [];
    const [, excelDelimiter] = EXCEL_DIRECTIVE_PATTERN.exec(line) ?? [];
    if (ankiKey) applyAnkiDirective(directives, ankiKey.toLowerCase(), ankiValue);
    if (excelDelimiter) directives.delimiter = excelDelimiter;
    if (ankiKey ?? excelDelimiter) bodyLines[index] = '';
    else if (line.trim() !== '' && !line.startsWith('#')) break;
  }
  return { directives, bodyLines };
}
