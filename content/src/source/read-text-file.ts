import { isUtf8 } from 'node:buffer';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Problem } from '../problem';

/** Readers append to `problems` and continue, so that one run reports every mistake. */
export interface ReadContext {
  contentDirectory: string;
  problems: Problem[];
}

/** Returns the text with LF line endings, composed accents and no byte-order mark. */
export function readTextFile(context: ReadContext, file: string): string | undefined {
  const filePath = path.join(context.contentDirectory, file);
  if (!existsSync(filePath)) {
    context.problems.push({ file, message: 'the file is missing' });
    return undefined;
  }
  const bytes = readFileSync(filePath);
  if (!isUtf8(bytes)) {
    context.problems.push({ file, message: 'the file is not UTF-8; save it with that encoding' });
    return undefined;
  }
  return new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n').normalize('NFC');
}
