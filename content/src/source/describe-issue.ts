import type { z } from 'zod';

const TYPE_NAMES: Partial<Record<string, string>> = {
  string: 'text in double quotes',
  array: 'a list',
  object: 'a set of "key: value" lines',
};

/** A Zod error map in the terms of a YAML file. `undefined` keeps Zod's own message. */
export function describeIssue(issue: z.core.$ZodRawIssue): string | undefined {
  if (issue.input === undefined) return 'is missing';
  switch (issue.code) {
    case 'invalid_type':
      return `must be ${TYPE_NAMES[issue.expected] ?? issue.expected}`;
    case 'invalid_value':
      return `is ${JSON.stringify(issue.input)}; expected one of ${issue.values.join(', ')}`;
    case 'unrecognized_keys':
      return `has unknown key ${issue.keys.map((key) => `"${key}"`).join(', ')}`;
    default:
      return undefined;
  }
}
