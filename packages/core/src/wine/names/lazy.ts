/** Returns a getter that calls `build` on first use and caches its result. */
export function createLazyGetter<T extends object>(build: () => T): () => T {
  let value: T | undefined;
  return () => (value ??= build());
}
