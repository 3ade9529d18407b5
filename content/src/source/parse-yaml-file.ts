import { isNode, LineCounter, parseDocument, Scalar, visit, type Document } from 'yaml';
import { readTextFile, type ReadContext } from './read-text-file';

export interface YamlFile {
  file: string;
  /** `null` for a file with no data. */
  data: unknown;
  /** The line of the value at `keyPath`, or of its nearest ancestor if the value is absent. */
  getLine: (keyPath: PropertyKey[]) => number;
}

interface SyntaxProblem {
  offset: number;
  message: string;
}

export function parseYamlFile(context: ReadContext, file: string): YamlFile | undefined {
  const text = readTextFile(context, file);
  if (text === undefined) return undefined;

  const lineCounter = new LineCounter();
  // The failsafe schema keeps every scalar a string, so an unquoted 1855 or 0.50 stays as typed.
  const document = parseDocument(text, { schema: 'failsafe', lineCounter, prettyErrors: false });

  const syntaxProblems = findSyntaxProblems(document);
  const reportedLines = new Set<number>();
  for (const { offset, message } of syntaxProblems) {
    const { line } = lineCounter.linePos(offset);
    if (reportedLines.has(line)) continue;
    reportedLines.add(line);
    context.problems.push({ file, line, itemId: findItemId(text, line), message });
  }
  if (syntaxProblems.length > 0) return undefined;

  const data: unknown = document.toJS();
  return {
    file,
    data: data === '' ? null : data,
    getLine: (keyPath) => lineCounter.linePos(findOffset(document, keyPath)).line,
  };
}

function findSyntaxProblems(document: Document): SyntaxProblem[] {
  // After an unexpected token, such as a tab, the parser rejects every remaining line.
  const fatalIndex = document.errors.findIndex((error) => error.code === 'UNEXPECTED_TOKEN');
  const errors = fatalIndex === -1 ? document.errors : document.errors.slice(0, fatalIndex + 1);
  const problems = errors.map((error) => ({
    offset: error.pos[0],
    message: `invalid YAML (${error.message}); check the indentation and the double quotes`,
  }));
  visit(document, {
    Alias(_key, node) {
      problems.push({
        offset: node.range?.[0] ?? 0,
        message: 'text that starts with * needs double quotes',
      });
    },
    Scalar(_key, node) {
      const message = describeUnquotedText(node);
      if (message) problems.push({ offset: node.range?.[0] ?? 0, message });
    },
  });
  return problems;
}

/** Finds text that is valid YAML, but would not be read as its author meant. */
function describeUnquotedText({ type, comment, source }: Scalar): string | undefined {
  if (type !== Scalar.PLAIN) return undefined;
  // In `back: Bin #389`, "#389" is a comment.
  if (/^\S/.test(comment ?? '')) return 'text that contains # needs double quotes';
  if (/^“[^“”]*”$/.test(source ?? '')) return 'text is in curly quotes; use straight double quotes';
  return undefined;
}

/** Searches the raw text, because a document with a syntax error has no reliable structure. */
function findItemId(text: string, line: number): string | undefined {
  const itemLine = text.split('\n', line).findLast((lineText) => lineText.startsWith('-'));
  return itemLine?.match(/^- id: "?([\w-]+)/)?.[1];
}

function findOffset(document: Document, keyPath: PropertyKey[]): number {
  for (let length = keyPath.length; length > 0; length--) {
    const node = document.getIn(keyPath.slice(0, length), true);
    if (isNode(node) && node.range) return node.range[0];
  }
  return 0;
}
