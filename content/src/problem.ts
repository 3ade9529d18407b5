export interface SourceLocation {
  /** Relative to the content directory. */
  file: string;
  line?: number;
  itemId?: string;
}

export interface Problem extends SourceLocation {
  message: string;
}

export function formatLocation({ file, line, itemId }: SourceLocation): string {
  const position = line === undefined ? file : `${file}:${line}`;
  return itemId === undefined ? position : `${position} (${itemId})`;
}

/** Returns one line for each problem, sorted by file and line. */
export function formatProblems(problems: Problem[]): string[] {
  return problems
    .toSorted((a, b) => a.file.localeCompare(b.file, 'en') || (a.line ?? 0) - (b.line ?? 0))
    .map((problem) => `${formatLocation(problem)}: ${problem.message}`);
}
