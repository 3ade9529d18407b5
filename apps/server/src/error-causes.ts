/** Returns `error` and its causes, outermost first. */
export function listCauses(error: unknown): Error[] {
  if (!(error instanceof Error)) return [];
  // Node reports a failed connection to a host with several addresses as an AggregateError.
  const cause: unknown = error instanceof AggregateError ? error.errors[0] : error.cause;
  return [error, ...listCauses(cause)];
}

/** The innermost message, for a terminal. Drizzle's outer one holds SQL and its parameters. */
export function getRootMessage(error: unknown): string {
  return listCauses(error).at(-1)?.message ?? String(error);
}
