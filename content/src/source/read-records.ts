import { z } from 'zod';
import type { SourceLocation } from '../problem';
import { describeIssue } from './describe-issue';
import { parseYamlFile, type YamlFile } from './parse-yaml-file';
import type { ReadContext } from './read-text-file';

export interface SourceRecord<Value> {
  location: SourceLocation;
  /** `undefined` if the record is invalid. */
  value: Value | undefined;
}

const identifiedSchema = z.object({ id: z.string().trim().min(1) });

/** Reads a YAML file that holds one record. */
export function readRecord<Value>(
  context: ReadContext,
  file: string,
  schema: z.ZodType<Value>,
): SourceRecord<Value> {
  const yamlFile = parseYamlFile(context, file);
  if (!yamlFile) return { location: { file }, value: undefined };
  return validateRecord(context, yamlFile, [], yamlFile.data ?? {}, schema);
}

/** Reads a YAML file that holds a list of records. Returns `undefined` if it is unreadable. */
export function readRecordList<Value>(
  context: ReadContext,
  file: string,
  schema: z.ZodType<Value>,
): SourceRecord<Value>[] | undefined {
  const yamlFile = parseYamlFile(context, file);
  if (!yamlFile) return undefined;
  const entries = yamlFile.data ?? [];
  if (!Array.isArray(entries)) {
    context.problems.push({ file, line: 1, message: 'must be a list; start each item with "- "' });
    return undefined;
  }
  return entries.map((entry, index) => validateRecord(context, yamlFile, [index], entry, schema));
}

export function getValidValues<Value>(records: SourceRecord<Value>[] = []): Value[] {
  return records.map((record) => record.value).filter((value) => value !== undefined);
}

function validateRecord<Value>(
  context: ReadContext,
  { file, getLine }: YamlFile,
  keyPath: number[],
  data: unknown,
  schema: z.ZodType<Value>,
): SourceRecord<Value> {
  const itemId = identifiedSchema.safeParse(data).data?.id;
  const result = schema.safeParse(data, { error: describeIssue });
  for (const issue of result.error?.issues ?? []) {
    const subject = issue.path.map((key) => (typeof key === 'number' ? `#${key + 1}` : key));
    context.problems.push({
      file,
      line: getLine([...keyPath, ...getIssuePath(issue)]),
      itemId,
      message: [...subject, issue.message].join(' '),
    });
  }
  return { location: { file, line: getLine(keyPath), itemId }, value: result.data };
}

function getIssuePath(issue: z.core.$ZodIssue): PropertyKey[] {
  return issue.code === 'unrecognized_keys'
    ? issue.path.concat(issue.keys.slice(0, 1))
    : issue.path;
}
