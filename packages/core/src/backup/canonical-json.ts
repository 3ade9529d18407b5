export function isPlainObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function sortKeys(value: unknown): unknown {
  if (!isPlainObject(value)) return value;
  const sorted: Record<string, unknown> = {};
  for (const key of Object.keys(value).sort()) sorted[key] = value[key];
  return sorted;
}

/** JSON with sorted keys and no whitespace, so that equal values give equal text. */
export function toCanonicalJson(
  value: unknown,
  replaceValue = (_key: string, child: unknown) => child,
): string {
  return JSON.stringify(value, (key, child: unknown) => sortKeys(replaceValue(key, child)));
}
